import { Badge } from '@/components/ui/Badge';
import { formatDaysLeft, getExpiryStatus } from '@/lib/domain/expiry';

export function ExpiryBadge({ daysLeft }: { daysLeft: number }) {
  return <Badge label={formatDaysLeft(daysLeft)} tone={getExpiryStatus(daysLeft)} />;
}
