import { summarizeHistory } from '@/lib/domain/history/summarizeHistory';
import { buildItemEvent, buildItemFields } from '@/test/support/builders';

const TODAY = '2027-01-10';

function buildEvent({ item = {}, ...overrides } = {}) {
  const occurred_at = new Date(2027, 0, 5).getTime();
  return buildItemEvent({
    occurred_at,
    item: buildItemFields({ unit_price: 45, ...item }),
    ...overrides,
  });
}

function summarizeCurrentMonth(event) {
  return summarizeHistory([event], TODAY).months.at(-1);
}

test.each([
  ['taken_out', 90, 0],
  ['cooked', 90, 0],
  ['discarded', 0, 90],
  ['deleted', 0, 0],
  ['adjusted', 0, 0],
])('counts a %s event as %i eaten and %i thrown away', (type, eatenValue, discardedValue) => {
  expect(summarizeCurrentMonth(buildEvent({ type, quantity_delta: -2 }))).toMatchObject({
    eatenValue,
    discardedValue,
  });
});

test('does not count an undone event', () => {
  expect(summarizeHistory([buildEvent({ is_undone: true })], TODAY).eventCount).toBe(0);
});

test('starts the first month at local midnight on 1 February of last year', () => {
  const boundary = new Date(2026, 1, 1).getTime();
  const events = [buildEvent({ occurred_at: boundary - 1 }), buildEvent({ occurred_at: boundary })];

  expect(summarizeHistory(events, TODAY).months[0].eatenValue).toBe(45);
});

test('counts the events that have no price', () => {
  expect(
    summarizeHistory([buildEvent({ item: { unit_price: null } })], TODAY).unpricedEventCount,
  ).toBe(1);
});

test('ranks wasted foods by how often, not by value', () => {
  const bread = buildEvent({ type: 'discarded', item: { food_type_id: 'bread', unit_price: 1 } });
  const { wastedFoods } = summarizeHistory(
    [buildEvent({ type: 'discarded' }), bread, bread],
    TODAY,
  );

  expect(wastedFoods.map((food) => food.foodTypeId)).toEqual(['bread', 'minced-beef']);
});
