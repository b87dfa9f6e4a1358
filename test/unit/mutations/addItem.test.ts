import {
  buildFoodReference,
  buildFoodType,
  buildItem,
  buildItemFields,
} from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

function buildNewItem({ food = {}, fields = {} } = {}) {
  return { id: 'new', food: buildFoodReference(food), fields: buildItemFields(fields) };
}

test('records who added the item and how much', () => {
  const { runCommand } = createReducerHarness();

  const { changes } = runCommand('addItem', buildNewItem({ fields: { quantity: 3 } }));

  expect(changes.itemEvents).toMatchObject([
    { type: 'added', quantity_delta: 3, author_id: 'member' },
  ]);
});

test('changes nothing when the same item is added again', () => {
  const { runCommand } = createReducerHarness();
  runCommand('addItem', buildNewItem());

  expect(runCommand('addItem', buildNewItem()).changes).toEqual({});
});

test('creates a custom food from an unknown reference', () => {
  const { data, runCommand } = createReducerHarness();

  runCommand('addItem', buildNewItem({ food: { id: 'elk', name: 'Älgfärs' } }));

  expect(data.foodTypes.get('elk')).toMatchObject({ name: 'Älgfärs', is_predefined: false });
});

test('uses the food that another device created under the same name', () => {
  const foodTypes = [buildFoodType({ id: 'first', name: 'Älgfärs' })];
  const { data, runCommand } = createReducerHarness({ foodTypes });

  runCommand('addItem', buildNewItem({ food: { id: 'second', name: 'ÄLGFÄRS ' } }));

  expect(data.items.get('new').food_type_id).toBe('first');
});

test('rejects an item for a deleted freezer', () => {
  const { runCommand } = createReducerHarness();

  const result = runCommand('addItem', buildNewItem({ fields: { freezer_id: 'deleted' } }));

  expect(result.rejection).toBe('freezerNotFound');
});

test('rejects item number 5,001', () => {
  const items = Array.from({ length: 5000 }, (_, index) => buildItem({ id: `item-${index}` }));

  expect(createReducerHarness({ items }).runCommand('addItem', buildNewItem()).rejection).toBe(
    'itemLimit',
  );
});

test('creates one food for several imported rows that name it', () => {
  const { runCommand } = createReducerHarness();
  const items = ['a', 'b'].map((id) => ({ ...buildNewItem({ food: { id, name: 'Elk' } }), id }));

  expect(runCommand('importItems', { items, row_count: 2 }).changes.foodTypes).toHaveLength(1);
});
