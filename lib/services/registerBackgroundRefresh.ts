import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getLocales } from 'expo-localization';
import { defineTask } from 'expo-task-manager';

import type { NotificationServices } from '@/lib/notifications/reconcileNotifications';
import { refreshNotifications } from '@/lib/notifications/refreshNotifications';
import type { Session } from '@/lib/session/Session';

const TASK_NAME = 'refresh-notifications';
/** A lower bound: the operating system decides when the task runs. */
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called while the entry point loads, because Android runs the task without a screen. */
export function registerBackgroundRefresh(services: NotificationServices, session: Session): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshNotifications(services, session, getLocales()[0].languageTag);
      return BackgroundTaskResult.Success;
    } catch (error) {
      services.crashReporter.recordError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    services.crashReporter.recordError,
  );
}
