import { buildFoodReference, buildStockRule } from '@/test/support/builders';
import { createReducerHarness } from '@/test/unit/mutations/createReducerHarness';

function createSecondRule(unit) {
  const { runCommand } = createReducerHarness({ stockRules: [buildStockRule({ unit: 'pack' })] });
  return runCommand('createStockRule', {
    id: 'new',
    food: buildFoodReference(),
    fields: { min_quantity: 1, unit },
  });
}

test('rejects a second rule for the same food and unit', () => {
  expect(createSecondRule('pack').rejection).toBe('duplicateStockRule');
});

test('accepts a second rule for the same food in another unit', () => {
  expect(createSecondRule('kg').status).toBe('applied');
});

test('never merges a minimum with the unit of another edit', () => {
  const stockRules = [buildStockRule({ min_quantity: 2, unit: 'kg' })];
  const { data, runCommand } = createReducerHarness({ stockRules });
  const edit = {
    previous: { min_quantity: 2, unit: 'pack' },
    next: { min_quantity: 5, unit: 'pack' },
  };

  runCommand('editStockRule', { stock_rule_id: 'beef-rule', edit }, 500);

  expect(data.stockRules.get('beef-rule')).toMatchObject({ min_quantity: 2, unit: 'kg' });
});
