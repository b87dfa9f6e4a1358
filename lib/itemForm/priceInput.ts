import { parseDecimal } from '@/lib/domain/parseDecimal';
import { GRAMS_PER_KILOGRAM } from '@/lib/domain/quantity';
import type { Unit } from '@/lib/domain/records/fields';

type PriceMode = 'unit' | 'total';

export interface PriceInput {
  mode: PriceMode;
  /** Null until the user types, so that an untouched price is never parsed from rounded text. */
  text: string | null;
  initialUnitPrice: number | null;
  /** While `text` is null, this total applies to any quantity in place of `initialUnitPrice`. */
  fixedTotal: number | null;
}

/** The price that a form opened with. */
export interface PriceBasis {
  unit: Unit;
  unitPrice: number | null;
  /** The value of the item being edited. Null for a new item. */
  storedValue: number | null;
}

/** A price for one gram is too small to read, so grams start with the total. */
export function createPriceInput(unit: Unit, initialUnitPrice: number | null): PriceInput {
  return { mode: unit === 'g' ? 'total' : 'unit', text: null, initialUnitPrice, fixedTotal: null };
}

export function createFixedTotalInput(fixedTotal: number): PriceInput {
  return { mode: 'total', text: null, initialUnitPrice: null, fixedTotal };
}

function convertUnitPrice({ unit, unitPrice }: PriceBasis, nextUnit: Unit): number | null {
  if (unitPrice === null || unit === nextUnit) return unitPrice;
  if (unit === 'kg' && nextUnit === 'g') return unitPrice / GRAMS_PER_KILOGRAM;
  if (unit === 'g' && nextUnit === 'kg') return unitPrice * GRAMS_PER_KILOGRAM;
  return null;
}

/** In another unit, a stored item keeps its value. A new item keeps only a price by weight. */
export function convertPrice(basis: PriceBasis, nextUnit: Unit): PriceInput {
  return nextUnit !== basis.unit && basis.storedValue !== null
    ? createFixedTotalInput(basis.storedValue)
    : createPriceInput(nextUnit, convertUnitPrice(basis, nextUnit));
}

/** Returns the unrounded unit price: null without a price, NaN when `text` is not a number. */
export function calculateUnitPrice(input: PriceInput, quantity: number): number | null {
  if (input.text === null) {
    return input.fixedTotal === null ? input.initialUnitPrice : input.fixedTotal / quantity;
  }
  if (input.text.trim() === '') return null;

  const amount = parseDecimal(input.text) ?? Number.NaN;
  return input.mode === 'total' ? amount / quantity : amount;
}

/** Returns the rounded amount that the field shows while `text` is null. */
export function calculateInitialAmount(input: PriceInput, quantity: number): number | null {
  const unitPrice = calculateUnitPrice(input, quantity);
  // A fixed total has no unit price while the quantity is 0.
  if (unitPrice === null || !Number.isFinite(unitPrice)) return null;
  return input.mode === 'total'
    ? Number((unitPrice * quantity).toFixed(2))
    : Number(unitPrice.toFixed(4));
}
