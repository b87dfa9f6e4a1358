export { calculateReminderTime } from '@/lib/domain/calculateReminderTime';
export { calculateBestBefore, calculateDaysLeft } from '@/lib/domain/expiry';
export { parseDecimal } from '@/lib/domain/parseDecimal';
export { matchesSearch } from '@/lib/domain/search';
