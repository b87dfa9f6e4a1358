export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export const REMINDER_KINDS = ['takeOut', 'stockAlert', 'expirySummary'] as const;

export interface ReminderContent {
  kind: (typeof REMINDER_KINDS)[number];
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

export interface Reminder {
  /** The meal plan id, for a take-out reminder. */
  id: string;
  fireAt: Date;
  content: ReminderContent;
}

/** Local notifications. */
export interface ReminderScheduler {
  /** Replaces a scheduled reminder that has the same id. */
  scheduleReminder(id: string, fireAt: Date, content: ReminderContent): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels every scheduled reminder and dismisses the delivered ones. */
  clearReminders(): Promise<void>;
  listScheduledReminders(): Promise<Reminder[]>;
  showNotification(content: ReminderContent): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (url: string) => void): () => void;
}
