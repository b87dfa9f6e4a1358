import type { Formatter } from '@/lib/domain/createFormatter';
import { applyReminders } from '@/lib/notifications/applyReminders';
import { listExpectedReminders } from '@/lib/notifications/listExpectedReminders';
import { createStockAlert, recordStockTransitions } from '@/lib/notifications/stockAlerts';
import type { PreferencesStore } from '@/lib/preferences/createPreferencesStore';
import type { Services } from '@/lib/services/Services';
import type { HouseholdClient } from '@/lib/sync/HouseholdClient';

export type NotificationServices = Pick<
  Services,
  'reminderScheduler' | 'storage' | 'clock' | 'crashReporter'
>;

interface NotificationScope {
  services: NotificationServices;
  householdClient: HouseholdClient;
  preferencesStore: PreferencesStore;
  formatter: Formatter;
}

async function reconcileReminders(scope: NotificationScope, isAllowed: boolean): Promise<void> {
  const { services, householdClient, preferencesStore, formatter } = scope;
  const { data } = householdClient.store.getState();
  const { preferences } = preferencesStore.getState();
  const now = services.clock.getTime();
  await applyReminders(
    services,
    isAllowed ? listExpectedReminders({ data, preferences, now, formatter }) : [],
  );
}

async function reconcileStockAlerts(scope: NotificationScope, isAllowed: boolean): Promise<void> {
  const { services, householdClient, preferencesStore, formatter } = scope;
  // Transitions are recorded while alerts are off too, so that enabling them raises no backlog.
  const alert = createStockAlert(
    await recordStockTransitions(services, householdClient),
    formatter,
  );
  if (alert && isAllowed && preferencesStore.getState().preferences.isStockAlertEnabled) {
    await services.reminderScheduler.showNotification(alert);
  }
}

/**
 * Brings the device's notifications in line with the household. Runs never overlap, and none runs
 * once the user has signed out or left. Never rejects.
 */
export function reconcileNotifications(scope: NotificationScope): Promise<void> {
  const { services, householdClient, preferencesStore } = scope;
  const reportError = (error: unknown) => services.crashReporter.recordError(error);

  return householdClient
    .runExclusive(async () => {
      // Until both are loaded, the empty state would cancel valid reminders.
      if (!householdClient.store.getState().isLoaded) return;
      if (!preferencesStore.getState().isLoaded) return;

      const isAllowed = (await services.reminderScheduler.getPermissionStatus()) === 'granted';
      await reconcileStockAlerts(scope, isAllowed).catch(reportError);
      await reconcileReminders(scope, isAllowed);
    })
    .catch(reportError);
}
