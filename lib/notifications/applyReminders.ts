import isEqual from 'fast-deep-equal';

import type { Reminder } from '@/lib/services/ReminderScheduler';
import type { Services } from '@/lib/services/Services';

/** iOS holds 64 pending notifications, and past that drops the earliest added without an error. */
export const MAX_REMINDER_COUNT = 60;

/** Changes only what differs from `expectedReminders`, which must be sorted by time. */
export async function applyReminders(
  { reminderScheduler, clock }: Pick<Services, 'reminderScheduler' | 'clock'>,
  expectedReminders: readonly Reminder[],
): Promise<void> {
  const scheduledReminders = await reminderScheduler.listScheduledReminders();
  const scheduledById = new Map(scheduledReminders.map((reminder) => [reminder.id, reminder]));
  const isUpcoming = ({ fireAt }: Reminder) => fireAt.getTime() > clock.getTime();
  // Android can deliver an alarm late, so a due reminder that is still pending is left alone.
  const isPending = ({ id, fireAt }: Reminder) => isEqual(scheduledById.get(id)?.fireAt, fireAt);

  const reminders = expectedReminders
    .filter((reminder) => isUpcoming(reminder) || isPending(reminder))
    .slice(0, MAX_REMINDER_COUNT);
  const reminderIds = new Set(reminders.map(({ id }) => id));

  // Cancelling first keeps the count under the cap at every step.
  for (const { id } of scheduledReminders) {
    if (!reminderIds.has(id)) await reminderScheduler.cancelReminder(id);
  }
  for (const reminder of reminders) {
    if (isUpcoming(reminder) && !isEqual(scheduledById.get(reminder.id), reminder)) {
      await reminderScheduler.scheduleReminder(reminder.id, reminder.fireAt, reminder.content);
    }
  }
}
