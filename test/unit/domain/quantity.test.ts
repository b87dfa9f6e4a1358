import { stepQuantity, subtractQuantities, sumQuantities } from '@/lib/domain/quantity';

test('sums decimals without a floating-point residue', () => {
  expect(sumQuantities([0.1, 0.7])).toBe(0.8);
});

test('never returns negative zero', () => {
  expect(subtractQuantities(0.3, 0.1 + 0.2)).toBe(0);
});

test('steps grams by 50', () => {
  expect(stepQuantity(500, 'g', 1)).toBe(550);
});

test('does not step down to 0', () => {
  expect(stepQuantity(1, 'pack', -1)).toBe(1);
});
