import type { Formatter } from '@/lib/domain/createFormatter';
import { parseDecimal } from '@/lib/domain/parseDecimal';
import type { Unit } from '@/lib/domain/records/fields';

type PriceMode = 'unit' | 'total';

export interface PriceInput {
  mode: PriceMode;
  /** Null until the user types, so that an untouched price is never parsed from rounded text. */
  text: string | null;
  initialUnitPrice: number | null;
}

/** A price for one gram is too small to read, so grams start with the total. */
export function createPriceInput(unit: Unit, initialUnitPrice: number | null): PriceInput {
  return { mode: unit === 'g' ? 'total' : 'unit', text: null, initialUnitPrice };
}

/** Returns `input` as if `total` had been typed as the price of the whole amount. */
export function withTotalPrice(input: PriceInput, total: number, formatter: Formatter): PriceInput {
  return { ...input, mode: 'total', text: formatter.formatDecimalInput(Number(total.toFixed(2))) };
}

/** A price for one unit is wrong for another, so a change of unit keeps the initial total. */
export function convertInitialPrice(
  initialUnitPrice: number | null,
  initialAmount: { quantity: number; unit: Unit },
  unit: Unit,
  formatter: Formatter,
): PriceInput {
  const input = createPriceInput(unit, initialUnitPrice);
  if (initialUnitPrice === null || unit === initialAmount.unit) return input;
  return withTotalPrice(input, initialUnitPrice * initialAmount.quantity, formatter);
}

/** Returns the unrounded unit price: null without a price, NaN when `text` is not a number. */
export function calculateUnitPrice(input: PriceInput, quantity: number): number | null {
  if (input.text === null) return input.initialUnitPrice;
  if (input.text.trim() === '') return null;

  const amount = parseDecimal(input.text) ?? Number.NaN;
  return input.mode === 'total' ? amount / quantity : amount;
}

/** Returns the rounded amount that the field shows while `text` is null. */
export function calculateInitialAmount(input: PriceInput, quantity: number): number | null {
  if (input.initialUnitPrice === null) return null;
  return input.mode === 'total'
    ? Number((input.initialUnitPrice * quantity).toFixed(2))
    : Number(input.initialUnitPrice.toFixed(4));
}
