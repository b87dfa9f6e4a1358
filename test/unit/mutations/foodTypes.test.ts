import {
  buildFoodReference,
  buildFoodType,
  buildItem,
  buildStockRule,
} from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

const EDITED_PREDEFINED_FOOD = buildFoodType({
  name: 'Mince',
  storage_months: 2,
  is_predefined: true,
  default_storage_months: 4,
  predefined_name: 'Minced beef',
  predefined_unit: 'pack',
});
const DELETION = { food_type_id: 'minced-beef' };
const RESET = { food_type_ids: ['minced-beef'] };

test('rejects renaming a food to the name of another', () => {
  const foodTypes = [buildFoodType(), buildFoodType({ id: 'elk', name: 'Elk' })];
  const edit = { previous: { name: 'Minced beef' }, next: { name: 'elk' } };

  const result = createReducerHarness({ foodTypes }).runCommand('editFoodType', {
    food: buildFoodReference(),
    edit,
  });

  expect(result.rejection).toBe('duplicateFoodName');
});

test.each([
  ['an item', { items: [buildItem()] }],
  ['a stock rule', { stockRules: [buildStockRule()] }],
])('rejects deleting a food that %s uses', (_, records) => {
  expect(createReducerHarness(records).runCommand('deleteFoodType', DELETION).rejection).toBe(
    'foodTypeInUse',
  );
});

test('rejects deleting a predefined food', () => {
  const { runCommand } = createReducerHarness({ foodTypes: [EDITED_PREDEFINED_FOOD] });

  expect(runCommand('deleteFoodType', DELETION).rejection).toBe('foodTypePredefined');
});

test('resets a predefined food', () => {
  const { data, runCommand } = createReducerHarness({ foodTypes: [EDITED_PREDEFINED_FOOD] });

  runCommand('resetFoodTypes', RESET);

  expect(data.foodTypes.get('minced-beef')).toMatchObject({
    name: 'Minced beef',
    storage_months: 4,
  });
});

test('keeps the current name on reset when a custom food has the predefined one', () => {
  const foodTypes = [EDITED_PREDEFINED_FOOD, buildFoodType({ id: 'custom', name: 'Minced beef' })];
  const { data, runCommand } = createReducerHarness({ foodTypes });

  runCommand('resetFoodTypes', RESET);

  expect(data.foodTypes.get('minced-beef').name).toBe('Mince');
});

test('leaves a custom food alone on reset', () => {
  expect(createReducerHarness().runCommand('resetFoodTypes', RESET).changes).toEqual({});
});
