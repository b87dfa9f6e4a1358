import { createAmountInputSchema, listAmountShortcuts } from '@/lib/domain/inventory/amounts';

test.each([
  [3, 'pack', ['one 1', 'all 3']],
  [1, 'portion', ['all 1']],
  [0.5, 'pcs', ['all 0.5']],
  [750, 'g', ['all 750', 'half 375']],
  [0.125, 'kg', ['all 0.125', 'half 0.063']],
  [0.001, 'l', ['all 0.001']],
])('the shortcuts for %d %s are %j', (quantity, unit, expected) => {
  const shortcuts = listAmountShortcuts({ quantity, unit });

  expect(shortcuts.map((shortcut) => `${shortcut.kind} ${shortcut.quantity}`)).toEqual(expected);
});

describe('an amount typed for a stock of 1.5', () => {
  const schema = createAmountInputSchema(1.5, 'Too much');

  test('accepts the whole stock with a decimal comma', () => {
    expect(schema.parse('1,5')).toBe(1.5);
  });

  test.each([
    ['1,6', 'Too much'],
    ['0', 'The amount must be more than 0.'],
    ['1,5,2', 'Enter an amount, such as 2 or 1.5.'],
    ['0,0001', 'Use at most 3 decimals.'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});
