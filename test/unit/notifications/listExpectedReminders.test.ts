import { createFormatter } from '@/lib/domain/createFormatter';
import { listExpectedReminders } from '@/lib/notifications/listExpectedReminders';
import {
  buildHouseholdData,
  buildItem,
  buildMealLine,
  buildMealPlan,
} from '@/test/support/builders';

const SUNDAY = '2027-01-10';
const formatter = createFormatter('en-SE', 'SEK');

function listReminders(records, { today = SUNDAY, ...preferences } = {}) {
  return listExpectedReminders({
    data: buildHouseholdData({ items: [buildItem()], ...records }),
    preferences: { isTakeOutReminderEnabled: true, isExpirySummaryEnabled: true, ...preferences },
    now: new Date(`${today}T09:00`).getTime(),
    formatter,
  });
}

function buildExpiringItem(label, bestBefore) {
  return buildItem({ id: label, label, best_before_override: bestBefore });
}

describe('take-out reminders', () => {
  test('names the food, the amount, the freezer and the compartment', () => {
    expect(listReminders({ mealPlans: [buildMealPlan({ title: 'Tacos' })] })).toEqual([
      {
        id: 'monday',
        fireAt: new Date('2027-01-10T18:00'),
        content: {
          kind: 'takeOut',
          title: 'Time to thaw: Tacos',
          body: 'Take out for dinner tomorrow:\n1 pack Minced beef from Chest, Top',
          url: '/meals/monday',
        },
      },
    ]);
  });

  test('gives each item its own line, with its label and location', () => {
    const items = [buildItem(), buildItem({ id: 'box', label: 'Box 12', compartment_id: null })];
    const lines = [buildMealLine(), buildMealLine({ item_id: 'box', quantity: 2 })];

    const [reminder] = listReminders({ items, mealPlans: [buildMealPlan({ lines })] });

    expect(reminder.content.body).toMatch(/Chest, Top\n2 packs Minced beef \(Box 12\) from Chest$/);
  });

  test('names the day as it reads when the reminder fires', () => {
    const mealPlans = [buildMealPlan({ date: '2027-01-20', lead_hours: 6 })];

    expect(listReminders({ mealPlans })[0].content.body).toContain('dinner today');
  });

  test('counts the lead time as elapsed time across a daylight saving change', () => {
    const mealPlans = [buildMealPlan({ date: '2027-03-28' })];

    expect(listReminders({ mealPlans })[0].fireAt).toEqual(new Date('2027-03-27T17:00'));
  });

  test.each([
    ['is cooked', { status: 'cooked' }],
    ['is cancelled', { status: 'cancelled' }],
    ['is thawing', { taken_out_at: 1000 }],
    ['has no items', { lines: [] }],
    ['was yesterday', { date: '2027-01-09' }],
  ])('lists none for a meal that %s', (_description, fields) => {
    expect(listReminders({ mealPlans: [buildMealPlan(fields)] })).toEqual([]);
  });
});

describe('expiry summaries', () => {
  test('names what reaches its date within 14 days, the soonest first', () => {
    const items = [
      buildExpiringItem('Day 15', '2027-01-25'),
      buildExpiringItem('Day 14', '2027-01-24'),
      buildExpiringItem('Day 0', SUNDAY),
      buildExpiringItem('Expired', '2027-01-09'),
    ];

    expect(listReminders({ items })[0]).toMatchObject({
      fireAt: new Date('2027-01-10T17:00'),
      content: {
        title: '2 items to eat soon',
        body: 'Best before within 14 days: Day 0 and Day 14.',
        url: '/?filter=expiring',
      },
    });
  });

  test('is silent when every item has expired or keeps for long', () => {
    expect(listReminders({ items: [buildItem(), buildExpiringItem('Old', '2026-06-01')] })).toEqual(
      [],
    );
  });

  test('gives each coming week its own text and skips the empty weeks', () => {
    const items = [buildExpiringItem('Cod', '2027-01-20'), buildExpiringItem('Peas', '2027-02-24')];

    const summaries = listReminders({ items }, { today: '2027-01-11' });

    expect(summaries.map(({ fireAt, content }) => [fireAt, content.body])).toEqual([
      [new Date('2027-01-17T17:00'), expect.stringMatching(/: Cod\.$/)],
      [new Date('2027-02-14T17:00'), expect.stringMatching(/: Peas\.$/)],
      [new Date('2027-02-21T17:00'), expect.stringMatching(/: Peas\.$/)],
    ]);
  });

  test('counts the names that do not fit', () => {
    const items = [...'ABCDEFG'].map((label) => buildExpiringItem(label, SUNDAY));

    expect(listReminders({ items })[0].content.body).toContain('A, B, C, D, E and 2 more');
  });
});

test.each([
  [{}, ['expirySummary', 'takeOut']],
  [{ isTakeOutReminderEnabled: false }, ['expirySummary']],
  [{ isExpirySummaryEnabled: false }, ['takeOut']],
])('with the preferences %j lists %j, in order of time', (preferences, expectedKinds) => {
  const records = {
    items: [buildItem({ best_before_override: SUNDAY })],
    mealPlans: [buildMealPlan()],
  };

  expect(listReminders(records, preferences).map(({ content }) => content.kind)).toEqual(
    expectedKinds,
  );
});
