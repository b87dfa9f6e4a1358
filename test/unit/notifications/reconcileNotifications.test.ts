import { createStore } from 'zustand/vanilla';

import { createFormatter } from '@/lib/domain/createFormatter';
import { addDays } from '@/lib/domain/dates';
import { MAX_REMINDER_COUNT } from '@/lib/notifications/applyReminders';
import { reconcileNotifications } from '@/lib/notifications/reconcileNotifications';
import { createPreferencesStore } from '@/lib/preferences/createPreferencesStore';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';
import { createFakeReminderScheduler } from '@/test/fakes/createFakeReminderScheduler';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import {
  buildFoodType,
  buildHouseholdData,
  buildItem,
  buildMealPlan,
  buildStockRule,
} from '@/test/support/builders';

const formatter = createFormatter('en-SE', 'SEK');

let services;
let scheduler;

beforeEach(() => {
  scheduler = createFakeReminderScheduler();
  services = {
    reminderScheduler: scheduler,
    storage: createFakeStorage(),
    clock: createFakeClock(new Date('2027-01-10T09:00').getTime()),
    crashReporter: createFakeCrashReporter(),
  };
});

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

function buildDailyMeals(firstDate, mealCount) {
  const dates = Array.from({ length: mealCount }, (_, index) => addDays(firstDate, index));
  return dates.map((date) => buildMealPlan({ id: date, date }));
}

describe('reminders', () => {
  const mealPlans = [buildMealPlan()];

  test('schedules nothing again after a restart', async () => {
    await reconcileRecords({ mealPlans });
    const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');

    await reconcileRecords({ mealPlans });

    expect(scheduleReminder).not.toHaveBeenCalled();
    expect(await listScheduledIds()).toEqual(['monday']);
  });

  test('reschedules when the lead time changes', async () => {
    await reconcileRecords({ mealPlans });

    await reconcileRecords({ mealPlans: [buildMealPlan({ lead_hours: 6 })] });

    expect(await scheduler.listScheduledReminders()).toMatchObject([
      { fireAt: new Date('2027-01-11T12:00') },
    ]);
  });

  test('rewrites the text when the item moves', async () => {
    await reconcileRecords({ mealPlans });

    await reconcileRecords({ mealPlans, items: [buildItem({ compartment_id: null })] });

    expect((await scheduler.listScheduledReminders())[0].content.body).toMatch(/from Chest$/);
  });

  test('cancels when the food has been taken out', async () => {
    await reconcileRecords({ mealPlans });

    await reconcileRecords({ mealPlans: [buildMealPlan({ taken_out_at: 1000 })] });

    expect(await listScheduledIds()).toEqual([]);
  });

  test('cancels when an edit moves the time into the past', async () => {
    await reconcileRecords({ mealPlans });

    await reconcileRecords({ mealPlans: [buildMealPlan({ lead_hours: 48 })] });

    expect(await listScheduledIds()).toEqual([]);
  });

  test('keeps a due reminder that the system has not delivered yet', async () => {
    await reconcileRecords({ mealPlans });
    services.clock.setTime(new Date('2027-01-10T18:20').getTime());

    await reconcileRecords({ mealPlans });

    expect(await listScheduledIds()).toEqual(['monday']);
  });

  test('does not repeat a delivered reminder', async () => {
    await reconcileRecords({ mealPlans });
    services.clock.setTime(new Date('2027-01-10T18:20').getTime());
    await scheduler.cancelReminder('monday');

    await reconcileRecords({ mealPlans });

    expect(await listScheduledIds()).toEqual([]);
  });

  test('keeps the soonest reminders, and stays under the cap while replacing later ones', async () => {
    const options = { isExpirySummaryEnabled: false };
    await reconcileRecords({ mealPlans: buildDailyMeals('2027-02-01', 80) }, options);
    const { scheduleReminder } = scheduler;
    const pendingCounts = [];
    scheduler.scheduleReminder = async (...parameters) => {
      await scheduleReminder(...parameters);
      pendingCounts.push((await listScheduledIds()).length);
    };
    const meals = buildDailyMeals('2027-01-11', 100);

    await reconcileRecords({ mealPlans: [...meals].reverse() }, options);

    const expectedIds = meals.slice(0, MAX_REMINDER_COUNT).map(({ id }) => id);
    expect((await listScheduledIds()).sort()).toEqual(expectedIds);
    expect(Math.max(...pendingCounts)).toBeLessThan(64);
  });

  test.each(['denied', 'undetermined'])(
    'schedules nothing while permission is %s',
    async (status) => {
      scheduler.setPermissionStatus(status);

      await reconcileRecords({ mealPlans });

      expect(await listScheduledIds()).toEqual([]);
    },
  );

  test('cancels nothing before the household has loaded', async () => {
    await reconcileRecords({ mealPlans });

    await reconcileRecords({}, { isLoaded: false });

    expect(await listScheduledIds()).toEqual(['monday']);
  });

  test('reports a scheduler failure instead of rejecting', async () => {
    const error = new Error('The scheduler failed');
    jest.spyOn(scheduler, 'scheduleReminder').mockRejectedValue(error);

    await reconcileRecords({ mealPlans });

    expect(services.crashReporter.errors).toEqual([error]);
  });
});

describe('stock alerts', () => {
  function buildStock(quantity, ruleFields = {}) {
    return {
      items: quantity > 0 ? [buildItem({ quantity })] : [],
      stockRules: [buildStockRule(ruleFields)],
    };
  }

  async function reconcileQuantities(quantities, options?) {
    for (const quantity of quantities) await reconcileRecords(buildStock(quantity), options);
  }

  test('minimum 2, stock 2; taking out one and then the other gives exactly one alert', async () => {
    await reconcileQuantities([2, 1, 0]);

    expect(scheduler.shownNotifications).toEqual([
      {
        kind: 'stockAlert',
        title: 'Running low: Minced beef',
        body: '1 pack left. Buy 1 pack to reach your minimum.',
        url: '/stock?view=shopping',
      },
    ]);
  });

  test.each([
    ['on a new device', [1], 0],
    ['after a restart', [2, 1, 1], 1],
    ['after restocking', [2, 1, 3, 0], 2],
  ])('%s, the quantities %j give %i alerts', async (_description, quantities, alertCount) => {
    await reconcileQuantities(quantities);

    expect(scheduler.shownNotifications).toHaveLength(alertCount);
  });

  test('0.1 kg and 0.7 kg meet a minimum of 0.8 kg', async () => {
    const stockRules = [buildStockRule({ min_quantity: 0.8, unit: 'kg' })];
    const items = [0.1, 0.7].map((quantity) =>
      buildItem({ id: `${quantity}`, quantity, unit: 'kg' }),
    );
    await reconcileRecords({ stockRules, items: [buildItem({ unit: 'kg' })] });

    await reconcileRecords({ stockRules, items });

    expect(scheduler.shownNotifications).toEqual([]);
  });

  test.each([
    ['another member', 'erik', 1],
    ['this user', 'owner', 0],
  ])('a new rule from %s that is already below', async (_description, userId, alertCount) => {
    await reconcileRecords({});

    await reconcileRecords(buildStock(1, { updated_by: userId }));

    expect(scheduler.shownNotifications).toHaveLength(alertCount);
  });

  test('rules that fall below together share one alert', async () => {
    const foodTypes = [buildFoodType(), buildFoodType({ id: 'peas', name: 'Peas' })];
    const stockRules = [
      buildStockRule(),
      buildStockRule({ id: 'peas-rule', food_type_id: 'peas' }),
    ];
    const items = [buildItem(), buildItem({ id: 'bag', food_type_id: 'peas' })];
    await reconcileRecords({ foodTypes, stockRules, items });

    await reconcileRecords({ foodTypes, stockRules, items: [] });

    expect(scheduler.shownNotifications).toMatchObject([
      { title: '2 foods running low', body: 'On the shopping list: Minced beef and Peas.' },
    ]);
  });

  test('two simultaneous runs give one alert', async () => {
    await reconcileQuantities([2]);
    const scope = await createScope(buildStock(1));

    await Promise.all([reconcileNotifications(scope), reconcileNotifications(scope)]);

    expect(scheduler.shownNotifications).toHaveLength(1);
  });

  test('a transition while alerts were off is not raised later', async () => {
    await reconcileQuantities([2, 1], { isStockAlertEnabled: false });

    await reconcileQuantities([1]);

    expect(scheduler.shownNotifications).toEqual([]);
  });

  test('a full storage holds the alert back and still schedules reminders', async () => {
    await reconcileQuantities([2]);
    const scope = await createScope({ ...buildStock(1), mealPlans: [buildMealPlan()] });
    services.storage.setFull(true);

    await reconcileNotifications(scope);

    expect(scheduler.shownNotifications).toEqual([]);
    expect(await listScheduledIds()).toEqual(['monday']);
  });
});
