import { createStore } from 'zustand/vanilla';

import { createFormatter } from '@/lib/domain/createFormatter';
import { reconcileNotifications } from '@/lib/notifications/reconcileNotifications';
import { createPreferencesStore } from '@/lib/preferences/createPreferencesStore';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';
import { createFakeReminderScheduler } from '@/test/fakes/createFakeReminderScheduler';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { buildHouseholdData, buildItem } from '@/test/support/builders';

const formatter = createFormatter('en-SE', 'SEK');

/** Runs `reconcileNotifications` on one device's fakes, from 09:00 on 10 January 2027. */
export function createNotificationHarness() {
  const scheduler = createFakeReminderScheduler();
  const services = {
    reminderScheduler: scheduler,
    storage: createFakeStorage(),
    clock: createFakeClock(new Date('2027-01-10T09:00').getTime()),
    crashReporter: createFakeCrashReporter(),
  };

  /** Each scope is a new process: only the storage and the scheduler outlive it. */
  async function createScope(records, { isLoaded = true, ...preferences } = {}) {
    const data = buildHouseholdData({ items: [buildItem()], ...records });
    const householdClient = {
      store: createStore(() => ({ isLoaded, data, profile: { id: 'owner' } })),
      getStorageKey: (name) => name,
      runExclusive: createSerialExecutor(),
    };
    await services.storage.setItem('preferences', JSON.stringify(preferences));
    const preferencesStore = createPreferencesStore(services, householdClient);
    await preferencesStore.getState().loadPreferences();
    return { services, householdClient, preferencesStore, formatter };
  }

  async function reconcileRecords(records, options?) {
    await reconcileNotifications(await createScope(records, options));
  }

  async function listScheduledIds() {
    return (await scheduler.listScheduledReminders()).map(({ id }) => id);
  }

  return { services, scheduler, createScope, reconcileRecords, listScheduledIds };
}
