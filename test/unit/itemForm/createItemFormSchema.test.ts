import { createFormatter } from '@/lib/domain/createFormatter';
import { getInventoryEntry } from '@/lib/domain/inventoryEntries';
import { createItemFormSchema } from '@/lib/itemForm/createItemFormSchema';
import { createEditItemValues } from '@/lib/itemForm/initialValues';
import { calculateItemValue } from '@/lib/domain/value';
import { buildFoodType, buildItem } from '@/test/support/builders';

const formatter = createFormatter('sv-SE', 'SEK');

function parseForm(changes, { itemFields = {}, lockedUnit = null } = {}) {
  const entry = getInventoryEntry(buildItem(itemFields), buildFoodType());
  const schema = createItemFormSchema({ latestFrozenOn: '2027-01-10', lockedUnit });
  return schema.safeParse({ ...createEditItemValues(entry, formatter), ...changes });
}

const buildPrice = (mode, text) => ({ mode, text, initialUnitPrice: 10, fixedTotal: null });
const listErrorPaths = (result) => result.error.issues.map(({ path }) => path[0]);

test('values 1,5 kg at 89,90 as 134.85', () => {
  const { data } = parseForm({ quantity: '1,5', unit: 'kg', price: buildPrice('unit', '89,90') });

  expect(calculateItemValue(data.fields)).toBeCloseTo(134.85, 10);
});

test('divides a total price without rounding', () => {
  const { data } = parseForm({ quantity: '750', unit: 'g', price: buildPrice('total', '49.90') });

  expect(data.fields.unit_price).toBe(49.9 / 750);
});

test('keeps an untouched unit price exactly when the quantity changes', () => {
  const itemFields = { quantity: 750, unit: 'g', unit_price: 49.9 / 750 };

  expect(parseForm({ quantity: '500' }, { itemFields }).data.fields.unit_price).toBe(49.9 / 750);
});

test('removes the price when its text is cleared', () => {
  expect(parseForm({ price: buildPrice('unit', '') }).data.fields.unit_price).toBeNull();
});

test('stores a blank label and note as null', () => {
  expect(parseForm({ label: ' ', note: '\n' }).data.fields).toMatchObject({
    label: null,
    note: null,
  });
});

test.each([
  ['a missing food', { food: null }, 'food'],
  ['unresolved search text', { foodQuery: 'elk' }, 'foodQuery'],
  ['the quantity 1,5,2', { quantity: '1,5,2' }, 'quantity'],
  ['the quantity 0', { quantity: '0' }, 'quantity'],
  ['37 storage months', { storageMonths: '37' }, 'storageMonths'],
  ['a future frozen date', { frozenOn: '2027-01-11' }, 'frozenOn'],
  ['a price that is not a number', { price: buildPrice('unit', 'free') }, 'price'],
  [
    'a total that exceeds the unit price limit',
    { quantity: '0,001', price: buildPrice('total', '2000') },
    'price',
  ],
  ['a note of 501 characters', { note: 'x'.repeat(501) }, 'note'],
])('rejects %s', (_title, changes, expectedPath) => {
  expect(listErrorPaths(parseForm(changes))).toEqual([expectedPath]);
});

test('rejects a unit other than lockedUnit', () => {
  expect(listErrorPaths(parseForm({ unit: 'g' }, { lockedUnit: 'pack' }))).toEqual(['unit']);
});
