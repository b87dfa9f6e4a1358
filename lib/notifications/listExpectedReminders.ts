import type { Formatter } from '@/lib/domain/createFormatter';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import { listExpirySummaries } from '@/lib/notifications/listExpirySummaries';
import { listTakeOutReminders } from '@/lib/notifications/listTakeOutReminders';
import type { Preferences } from '@/lib/preferences/createPreferencesStore';
import type { Reminder } from '@/lib/services/ReminderScheduler';

interface ReminderInput {
  data: HouseholdData;
  preferences: Pick<Preferences, 'isTakeOutReminderEnabled' | 'isExpirySummaryEnabled'>;
  now: number;
  formatter: Formatter;
}

/** Lists what should be scheduled, the soonest first. The first ones can be due already. */
export function listExpectedReminders({
  data,
  preferences,
  now,
  formatter,
}: ReminderInput): Reminder[] {
  return [
    ...(preferences.isTakeOutReminderEnabled ? listTakeOutReminders(data, now, formatter) : []),
    ...(preferences.isExpirySummaryEnabled ? listExpirySummaries(data, now, formatter) : []),
  ].sort(
    (left, right) =>
      left.fireAt.getTime() - right.fireAt.getTime() || (left.id < right.id ? -1 : 1),
  );
}
