import { createFormatter } from '@/lib/domain/createFormatter';
import { getInventoryEntry } from '@/lib/domain/inventoryEntries';
import {
  createFormLine,
  createMealFormSchema,
  createNewMealValues,
  getDefaultMealDate,
} from '@/lib/domain/meals/mealForm';
import { buildFoodType, buildItem, buildMealLine } from '@/test/support/builders';

const formatter = createFormatter('en-SE', 'SEK');

function parseForm({ quantity = '1', freeQuantity = 2, ...overrides }) {
  const values = createNewMealValues('2027-01-11', [buildMealLine({ quantity })]);
  return createMealFormSchema(() => freeQuantity, formatter).safeParse({ ...values, ...overrides });
}

test('reads a decimal comma', () => {
  expect(parseForm({ quantity: '1,5' }).data.lines).toMatchObject([{ quantity: 1.5 }]);
});

test('stores a blank title as null', () => {
  expect(parseForm({ title: ' ' }).data.title).toBeNull();
});

test('starts with a lead time of 24 hours', () => {
  expect(parseForm({}).data.lead_hours).toBe(24);
});

test.each([
  [{ quantity: '2.001' }, 'Only 2 packs available.'],
  [{ freeQuantity: 0 }, 'All of this is planned for other meals.'],
  [{ freeQuantity: null }, 'This item is no longer in the freezer. Remove it.'],
  [{ quantity: '0' }, 'The amount must be more than 0.'],
  [{ quantity: '1,5,2' }, 'Enter an amount, such as 2 or 1.5.'],
  [{ lead_hours: '73' }, 'Enter a whole number of hours from 1 to 72.'],
  [{ lines: [] }, 'Add something from the freezer, or give the meal a title.'],
])('refuses %j', (input, expected) => {
  expect(parseForm(input).error.issues[0].message).toBe(expected);
});

test('accepts a titled meal without items', () => {
  expect(parseForm({ title: 'Eating out', lines: [] }).success).toBe(true);
});

test('starts a line with no more than is free', () => {
  const entry = getInventoryEntry(buildItem({ quantity: 900, unit: 'g' }), buildFoodType());

  expect(createFormLine(entry, 300, formatter).quantity).toBe('300');
});

test.each([
  ['2027-01-10T17:59', '2027-01-11'],
  ['2027-01-10T18:00', '2027-01-12'],
])('at %s defaults to %s, which leaves time to thaw', (time, expected) => {
  expect(getDefaultMealDate(Date.parse(time))).toBe(expected);
});
