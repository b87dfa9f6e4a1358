import { createFormatter } from '@/lib/domain/createFormatter';
import {
  type NotificationServices,
  reconcileNotifications,
} from '@/lib/notifications/reconcileNotifications';
import { createPreferencesStore } from '@/lib/preferences/createPreferencesStore';
import type { Session } from '@/lib/session/Session';

/** Syncs and reconciles without a screen. It leaves `session` running, since the app shares it. */
export async function refreshNotifications(
  services: NotificationServices,
  session: Session,
  locale: string,
): Promise<void> {
  await session.start();
  const sessionState = session.store.getState();
  if (sessionState.status !== 'inHousehold') return;

  const { householdClient } = sessionState;
  await householdClient.synchronize();
  const preferencesStore = createPreferencesStore(services, householdClient);
  await preferencesStore.getState().loadPreferences();
  const formatter = createFormatter(locale, householdClient.store.getState().household.currency);
  await reconcileNotifications({ services, householdClient, preferencesStore, formatter });
}
