import { listInventoryEntries } from '@/lib/domain/inventoryEntries';
import { createAgenda, listOverdueMeals } from '@/lib/domain/meals/agenda';
import {
  buildHouseholdData,
  buildItem,
  buildMealLine,
  buildMealPlan,
} from '@/test/support/builders';

function buildAgenda({ items = [], mealPlans = [], today = '2027-01-11' }) {
  const entries = listInventoryEntries(buildHouseholdData({ items }));
  return createAgenda({ weekStart: '2027-01-11', today, mealPlans, entries });
}

function getSuggestions(input) {
  const days = buildAgenda(input).filter((day) => day.suggestion);
  return Object.fromEntries(days.map((day) => [day.date, day.suggestion.item.id]));
}

function buildExpiringItem(id, best_before_override) {
  return buildItem({ id, best_before_override });
}

test('orders a day’s meals by slot', () => {
  const mealPlans = [buildMealPlan({ id: 'a' }), buildMealPlan({ id: 'b', slot: 'breakfast' })];

  expect(buildAgenda({ mealPlans })[0].mealPlans.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('adds tomorrow on the last day of the week', () => {
  expect(buildAgenda({ today: '2027-01-17' }).at(-1).date).toBe('2027-01-18');
  expect(buildAgenda({ today: '2027-01-16' }).at(-1).date).toBe('2027-01-17');
});

test('suggests each expiring item once, the soonest first, from today on', () => {
  const items = [buildExpiringItem('late', '2027-01-20'), buildExpiringItem('soon', '2027-01-14')];

  expect(getSuggestions({ items, today: '2027-01-13' })).toEqual({
    '2027-01-13': 'soon',
    '2027-01-14': 'late',
  });
});

test('suggests neither an expired nor a fresh item', () => {
  const items = [buildExpiringItem('old', '2027-01-10'), buildExpiringItem('new', '2027-01-26')];

  expect(getSuggestions({ items })).toEqual({});
});

test('suggests nothing for a day after the best-before date', () => {
  const items = [buildExpiringItem('beef', '2027-01-11')];

  expect(getSuggestions({ items, mealPlans: [buildMealPlan()] })).toEqual({});
});

test('does not suggest an item that is fully planned', () => {
  const items = [buildExpiringItem('beef', '2027-01-20')];
  const mealPlans = [buildMealPlan({ lines: [buildMealLine({ quantity: 2 })] })];

  expect(getSuggestions({ items, mealPlans })).toEqual({});
});

test('treats a day with only a cancelled meal as empty', () => {
  const items = [buildExpiringItem('beef', '2027-01-20')];
  const mealPlans = [buildMealPlan({ status: 'cancelled' })];

  expect(getSuggestions({ items, mealPlans })).toEqual({ '2027-01-11': 'beef' });
});

test('lists as overdue only earlier meals that still reserve items', () => {
  const mealPlans = [
    buildMealPlan({ id: 'overdue' }),
    buildMealPlan({ id: 'cooked', status: 'cooked' }),
    buildMealPlan({ id: 'no-lines', lines: [] }),
    buildMealPlan({ id: 'current', date: '2027-01-18' }),
  ];

  expect(listOverdueMeals(mealPlans, '2027-01-18').map(({ id }) => id)).toEqual(['overdue']);
});
