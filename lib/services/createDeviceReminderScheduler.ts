import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import {
  type PermissionStatus,
  type ReminderContent,
  REMINDER_KINDS,
  type ReminderScheduler,
} from '@/lib/services/ReminderScheduler';
import type { Services } from '@/lib/services/Services';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';

const LAST_RESPONSE_KEY = 'rimfrost/last-notification-response';

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

/** Android fixes a channel's importance when the channel is created. Its id is the kind. */
const CHANNELS: Record<ReminderContent['kind'], Notifications.NotificationChannelInput> = {
  takeOut: { name: 'Take-out reminders', importance: HIGH },
  stockAlert: { name: 'Stock alerts', importance: DEFAULT },
  expirySummary: { name: 'Weekly expiry summary', importance: DEFAULT },
};

/** The data repeats the time, because iOS reports a date trigger back as an interval. */
const notificationDataSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  url: z.string().regex(/^\/(?!\/)/),
  fireTime: z.number().default(0),
});

/** Android 13 shows the permission prompt only after a channel exists. iOS ignores channels. */
async function createChannels(): Promise<void> {
  await Promise.all(
    REMINDER_KINDS.map((kind) => Notifications.setNotificationChannelAsync(kind, CHANNELS[kind])),
  );
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before the first prompt too.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

/** Local notifications through expo-notifications. Create one for each process. */
export function createDeviceReminderScheduler({
  storage,
  crashReporter,
}: Pick<Services, 'storage' | 'crashReporter'>): ReminderScheduler {
  const runExclusive = createSerialExecutor();
  const channelCreation = createChannels().catch(crashReporter.recordError);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Android can deliver a response again after the process has died, so the last one is stored. */
  async function handleResponse(
    { notification }: Notifications.NotificationResponse,
    listener: (url: string) => void,
  ): Promise<void> {
    const responseId = `${notification.request.identifier}@${notification.date}`;
    const url = notificationDataSchema.safeParse(notification.request.content.data).data?.url;
    Notifications.clearLastNotificationResponse();
    if (!url || (await storage.getItem(LAST_RESPONSE_KEY)) === responseId) return;

    listener(url);
    await storage.setItem(LAST_RESPONSE_KEY, responseId);
  }

  return {
    async scheduleReminder(id, fireAt, { kind, title, body, url }) {
      await channelCreation;
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { kind, url, fireTime: fireAt.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: kind,
        },
      });
    },

    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async clearReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    async listScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(({ identifier, content: { title, body, data } }) => {
        const parsedData = notificationDataSchema.safeParse(data).data;
        if (!parsedData) return [];

        const { kind, url, fireTime } = parsedData;
        const content = { kind, url, title: title ?? '', body: body ?? '' };
        return [{ id: identifier, fireAt: new Date(fireTime), content }];
      });
    },

    async showNotification({ kind, title, body, url }) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { kind, url } },
        trigger: { channelId: kind },
      });
    },

    getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await channelCreation;
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    onOpen(listener) {
      function enqueueResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        runExclusive(() => handleResponse(response, listener)).catch(crashReporter.recordError);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(enqueueResponse);
      enqueueResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
