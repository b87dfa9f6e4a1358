import { parseDecimal } from '@/lib/domain';
import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import { quantitySchema } from '@/lib/domain/records/fields';

test.each([
  ['1,5', 1.5],
  ['89.90', 89.9],
  [' 2 ', 2],
  [',5', 0.5],
  ['3.', 3],
  ['1 250,50', 1250.5],
])('parses "%s" as %d', (text, expectedNumber) => {
  expect(parseDecimal(text)).toBe(expectedNumber);
});

test.each(['1,5,2', '', ' ', '.', '-1', '1e3', '0x10', 'two', '1 5', '1.234,5', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['abc', 'Enter an amount, such as 2 or 1.5.'],
  ['0', 'The amount must be more than 0.'],
  ['1000001', 'The amount can be at most 1,000,000.'],
  ['0,0005', 'Use at most 3 decimals.'],
])('tells why the quantity "%s" is invalid', (text, expectedMessage) => {
  const { error } = createDecimalInputSchema(quantitySchema).safeParse(text);

  expect(error.issues[0].message).toBe(expectedMessage);
});
