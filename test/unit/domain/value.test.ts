import { calculateFreezerValue } from '@/lib/domain/value';
import { buildItem } from '@/test/support/builders';

test('multiplies the quantity by the unit price', () => {
  const items = [buildItem({ quantity: 1.5, unit_price: 89.9 })];

  expect(calculateFreezerValue(items).totalValue).toBeCloseTo(134.85, 10);
});

test('leaves an item without a price out of the total and counts it', () => {
  const items = [buildItem({ quantity: 400, unit_price: 0.125 }), buildItem({ unit_price: null })];

  expect(calculateFreezerValue(items)).toEqual({ totalValue: 50, unpricedItemCount: 1 });
});

test('counts a free item as priced', () => {
  expect(calculateFreezerValue([buildItem({ unit_price: 0 })]).unpricedItemCount).toBe(0);
});
