import { reconcileNotifications } from '@/lib/notifications/reconcileNotifications';
import { buildFoodType, buildItem, buildMealPlan, buildStockRule } from '@/test/support/builders';
import { createNotificationHarness } from '@/test/unit/notifications/createNotificationHarness';

let harness;

beforeEach(() => {
  harness = createNotificationHarness();
});

function buildStock(quantity, ruleFields = {}) {
  return {
    items: quantity > 0 ? [buildItem({ quantity })] : [],
    stockRules: [buildStockRule(ruleFields)],
  };
}

async function reconcileQuantities(quantities, options?) {
  for (const quantity of quantities) await harness.reconcileRecords(buildStock(quantity), options);
}

test('minimum 2, stock 2; taking out one and then the other gives exactly one alert', async () => {
  await reconcileQuantities([2, 1, 0]);

  expect(harness.scheduler.shownNotifications).toEqual([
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

  expect(harness.scheduler.shownNotifications).toHaveLength(alertCount);
});

test('0.1 kg and 0.7 kg meet a minimum of 0.8 kg', async () => {
  const stockRules = [buildStockRule({ min_quantity: 0.8, unit: 'kg' })];
  const items = [0.1, 0.7].map((quantity) =>
    buildItem({ id: `${quantity}`, quantity, unit: 'kg' }),
  );
  await harness.reconcileRecords({ stockRules, items: [buildItem({ unit: 'kg' })] });

  await harness.reconcileRecords({ stockRules, items });

  expect(harness.scheduler.shownNotifications).toEqual([]);
});

test.each([
  ['another member', 'erik', 1],
  ['this user', 'owner', 0],
])('a new rule from %s that is already below', async (_description, userId, alertCount) => {
  await harness.reconcileRecords({});

  await harness.reconcileRecords(buildStock(1, { updated_by: userId }));

  expect(harness.scheduler.shownNotifications).toHaveLength(alertCount);
});

test('rules that fall below together share one alert', async () => {
  const foodTypes = [buildFoodType(), buildFoodType({ id: 'peas', name: 'Peas' })];
  const stockRules = [buildStockRule(), buildStockRule({ id: 'peas-rule', food_type_id: 'peas' })];
  const items = [buildItem(), buildItem({ id: 'bag', food_type_id: 'peas' })];
  await harness.reconcileRecords({ foodTypes, stockRules, items });

  await harness.reconcileRecords({ foodTypes, stockRules, items: [] });

  expect(harness.scheduler.shownNotifications).toMatchObject([
    { title: '2 foods running low', body: 'On the shopping list: Minced beef and Peas.' },
  ]);
});

test('two simultaneous runs give one alert', async () => {
  await reconcileQuantities([2]);
  const scope = await harness.createScope(buildStock(1));

  await Promise.all([reconcileNotifications(scope), reconcileNotifications(scope)]);

  expect(harness.scheduler.shownNotifications).toHaveLength(1);
});

test('a transition while alerts were off is not raised later', async () => {
  await reconcileQuantities([2, 1], { isStockAlertEnabled: false });

  await reconcileQuantities([1]);

  expect(harness.scheduler.shownNotifications).toEqual([]);
});

test('a full storage holds the alert back and still schedules reminders', async () => {
  await reconcileQuantities([2]);
  const scope = await harness.createScope({ ...buildStock(1), mealPlans: [buildMealPlan()] });
  harness.services.storage.setFull(true);

  await reconcileNotifications(scope);

  expect(harness.scheduler.shownNotifications).toEqual([]);
  expect(await harness.listScheduledIds()).toEqual(['monday']);
});
