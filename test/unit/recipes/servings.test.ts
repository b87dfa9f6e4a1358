import { parseServingCount } from '@/lib/domain/recipes/servings';

test('reads a serving count', () => {
  expect(parseServingCount('6', 4)).toBe(6);
});

test.each([undefined, '', '0', '25', '1.5', 'many'])('uses the default for %j', (text) => {
  expect(parseServingCount(text, 4)).toBe(4);
});
