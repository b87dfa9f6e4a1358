import { buildFreezer, buildItem } from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

const CHEST = { freezer_id: 'chest' };

test('rejects deleting a freezer that holds items', () => {
  expect(
    createReducerHarness({ items: [buildItem()] }).runCommand('deleteFreezer', CHEST).rejection,
  ).toBe('freezerNotEmpty');
});

test('rejects deleting the only freezer', () => {
  expect(createReducerHarness().runCommand('deleteFreezer', CHEST).rejection).toBe('lastFreezer');
});

test('rejects a second freezer with the same name', () => {
  const freezer = { id: 'new', name: 'chest', compartments: [] };

  expect(createReducerHarness().runCommand('createFreezer', freezer).rejection).toBe(
    'duplicateFreezerName',
  );
});

test('rejects freezer number 21', () => {
  const freezers = Array.from({ length: 20 }, (_, index) =>
    buildFreezer({ id: `${index}`, name: `${index}` }),
  );
  const freezer = { id: 'new', name: 'Garage', compartments: [] };

  expect(createReducerHarness({ freezers }).runCommand('createFreezer', freezer).rejection).toBe(
    'freezerLimit',
  );
});

test('puts a compartment that a reorder does not name last', () => {
  const compartments = ['a', 'b', 'c'].map((id) => ({ id, name: id }));
  const { data, runCommand } = createReducerHarness({ freezers: [buildFreezer({ compartments })] });

  runCommand('reorderCompartments', { ...CHEST, compartment_ids: ['c', 'b'] });

  expect(data.freezers.get('chest').compartments.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

test('deletes a compartment without rewriting its items', () => {
  const { runCommand } = createReducerHarness({ items: [buildItem()] });

  const { changes } = runCommand('deleteCompartment', { ...CHEST, compartment_id: 'top' });

  expect(Object.keys(changes)).toEqual(['freezers']);
});
