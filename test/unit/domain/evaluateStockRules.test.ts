import { evaluateStockRules } from '@/lib/domain/evaluateStockRules';
import { buildHouseholdData, buildItem, buildStockRule } from '@/test/support/builders';

function evaluateRule(rule, items) {
  return evaluateStockRules(buildHouseholdData({ stockRules: [buildStockRule(rule)], items }))[0];
}

test('meets a minimum of 0.8 kg with items of 0.1 kg and 0.7 kg', () => {
  const items = [0.1, 0.7].map((quantity) =>
    buildItem({ id: `${quantity}`, quantity, unit: 'kg' }),
  );

  expect(evaluateRule({ min_quantity: 0.8, unit: 'kg' }, items).shortfall).toBe(0);
});

test('is short of the whole minimum when nothing is left', () => {
  expect(evaluateRule({ min_quantity: 2 }, [])).toMatchObject({ totalQuantity: 0, shortfall: 2 });
});

test('lists an item in another unit as not counted', () => {
  const level = evaluateRule({ unit: 'pack' }, [buildItem({ quantity: 400, unit: 'g' })]);

  expect(level).toMatchObject({
    totalQuantity: 0,
    uncountedAmounts: [{ quantity: 400, unit: 'g' }],
  });
});
