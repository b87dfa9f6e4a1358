import { ITEM_LOCATION_KEYS } from '@/lib/domain/records/item';
import { createEdit } from '@/lib/mutations/edits';
import { buildFreezer, buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

const EARLIER_THAN_RECORD = 500;

function buildEdit(previous, next, unit = 'pack') {
  return { item_id: 'beef', unit, edit: { previous, next }, food: null };
}

test('merges an earlier edit of a field that nobody else changed', () => {
  const { data, runCommand } = createReducerHarness({ items: [buildItem({ quantity: 1 })] });

  runCommand('editItem', buildEdit({ note: null }, { note: 'Tacos' }), EARLIER_THAN_RECORD);

  expect(data.items.get('beef')).toMatchObject({ quantity: 1, note: 'Tacos' });
});

test('never decreases updated_at', () => {
  const { data, runCommand } = createReducerHarness({ items: [buildItem({ updated_at: 1000 })] });

  runCommand('editItem', buildEdit({ note: null }, { note: 'Tacos' }), EARLIER_THAN_RECORD);

  expect(data.items.get('beef').updated_at).toBe(1000);
});

test('lets the later edit of a conflicting field win', () => {
  const { data, runCommand } = createReducerHarness({ items: [buildItem({ note: 'Theirs' })] });

  runCommand('editItem', buildEdit({ note: null }, { note: 'Mine' }));

  expect(data.items.get('beef').note).toBe('Mine');
});

test('returns only the losing field of an earlier edit', () => {
  const { runCommand } = createReducerHarness({ items: [buildItem({ note: 'Theirs' })] });
  const edit = buildEdit({ note: null, label: null }, { note: 'Mine', label: 'Box 12' });

  const { lostCommand } = runCommand('editItem', edit, EARLIER_THAN_RECORD);

  expect(lostCommand.arguments.edit.next).toEqual({ note: 'Mine' });
});

test('keeps the unit when the quantity that goes with it loses', () => {
  const { data, runCommand } = createReducerHarness({
    items: [buildItem({ quantity: 1, unit: 'kg' })],
  });
  const edit = buildEdit({ quantity: 2, unit: 'kg' }, { quantity: 2000, unit: 'g' }, 'kg');

  runCommand('editItem', edit, EARLIER_THAN_RECORD);

  expect(data.items.get('beef')).toMatchObject({ quantity: 1, unit: 'kg' });
});

test('rejects a quantity that was entered in a unit the item no longer has', () => {
  const { runCommand } = createReducerHarness({
    items: [buildItem({ quantity: 2000, unit: 'g' })],
  });

  const result = runCommand('editItem', buildEdit({ quantity: 2 }, { quantity: 3 }, 'kg'));

  expect(result.rejection).toBe('unitChanged');
});

test('rejects changing 2 kg to 2000 g while 1 kg is planned', () => {
  const { runCommand } = createReducerHarness({
    items: [buildItem({ quantity: 2, unit: 'kg' })],
    mealPlans: [buildMealPlan({ lines: [buildMealLine({ quantity: 1, unit: 'kg' })] })],
  });
  const edit = buildEdit({ quantity: 2, unit: 'kg' }, { quantity: 2000, unit: 'g' }, 'kg');

  expect(runCommand('editItem', edit).rejection).toBe('unitPlanned');
});

test('reduces a plan line that a lower quantity cannot cover', () => {
  const { data, runCommand } = createReducerHarness({
    items: [buildItem({ quantity: 2 })],
    mealPlans: [buildMealPlan({ lines: [buildMealLine({ quantity: 2 })] })],
  });

  runCommand('editItem', buildEdit({ quantity: 2 }, { quantity: 1 }));

  expect(data.mealPlans.get('monday').lines[0].quantity).toBe(1);
});

test('records a change of location as a move', () => {
  const { runCommand } = createReducerHarness({ items: [buildItem()] });

  const { changes } = runCommand(
    'editItem',
    buildEdit({ compartment_id: 'top' }, { compartment_id: null }),
  );

  expect(changes.itemEvents).toMatchObject([{ type: 'moved', item: { compartment_id: 'top' } }]);
});

test('lets a delete win over an edit', () => {
  const result = createReducerHarness().runCommand(
    'editItem',
    buildEdit({ note: null }, { note: 'Tacos' }),
  );

  expect(result.rejection).toBe('itemNotFound');
});

test.each([
  [2000, { freezer_id: 'chest', compartment_id: null }],
  [EARLIER_THAN_RECORD, { freezer_id: 'garage', compartment_id: null }],
])('merges freezer and compartment together for an edit at %i', (editedAt, expectedLocation) => {
  const { data, runCommand } = createReducerHarness({
    freezers: [buildFreezer(), buildFreezer({ id: 'garage', name: 'Garage', compartments: [] })],
    items: [buildItem({ freezer_id: 'garage', compartment_id: null })],
  });
  const location = { freezer_id: 'chest', compartment_id: null };
  const { previous, next } = createEdit(buildItem(), location, ITEM_LOCATION_KEYS);

  runCommand('editItem', buildEdit(previous, next), editedAt);

  expect(data.items.get('beef')).toMatchObject(expectedLocation);
});
