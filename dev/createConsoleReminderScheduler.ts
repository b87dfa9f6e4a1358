import type { ReminderScheduler } from '@/lib/services/ReminderScheduler';
import { createFakeReminderScheduler } from '@/test/fakes/createFakeReminderScheduler';

/** The browser preview cannot schedule notifications, so it logs what a phone would show. */
export function createConsoleReminderScheduler(): ReminderScheduler {
  const scheduler = createFakeReminderScheduler('undetermined');

  return {
    ...scheduler,
    scheduleReminder(id, fireAt, content) {
      console.info(`Notification at ${fireAt.toLocaleString()}: ${content.title}\n${content.body}`);
      return scheduler.scheduleReminder(id, fireAt, content);
    },
    showNotification(content) {
      console.info(`Notification now: ${content.title}\n${content.body}`);
      return scheduler.showNotification(content);
    },
  };
}
