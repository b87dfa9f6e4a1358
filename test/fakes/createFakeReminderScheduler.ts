import type { PermissionStatus, Reminder, ReminderContent } from '@/lib/services/ReminderScheduler';

/** An in-memory `ReminderScheduler`. A permission request is granted unless it was denied. */
export function createFakeReminderScheduler(initialPermissionStatus: PermissionStatus = 'granted') {
  const reminders = new Map<string, Reminder>();
  const shownNotifications: ReminderContent[] = [];
  const openListeners = new Set<(url: string) => void>();
  let permissionStatus = initialPermissionStatus;

  return {
    shownNotifications,
    setPermissionStatus(status: PermissionStatus): void {
      permissionStatus = status;
    },
    /** Acts as a tap on a notification. */
    openNotification: (url: string) => openListeners.forEach((listener) => listener(url)),

    async scheduleReminder(id: string, fireAt: Date, content: ReminderContent) {
      reminders.set(id, { id, fireAt, content });
    },
    cancelReminder: async (id: string) => void reminders.delete(id),
    async clearReminders() {
      reminders.clear();
      shownNotifications.length = 0;
    },
    listScheduledReminders: async () => [...reminders.values()],
    showNotification: async (content: ReminderContent) => void shownNotifications.push(content),
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = 'granted';
      return permissionStatus;
    },
    onOpen(listener: (url: string) => void) {
      openListeners.add(listener);
      return () => void openListeners.delete(listener);
    },
  };
}
