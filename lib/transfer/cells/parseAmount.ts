import { NUMBER_SOURCE } from '@/lib/transfer/cells/parseNumber';
import { findUnit } from '@/lib/transfer/cells/units';

/** The parts of a cell such as "2 x 500 g". */
interface AmountParts {
  multiplier: number;
  numberText: string;
  /** Empty when the cell is only a number. */
  unitText: string;
}

const AMOUNT_PATTERN = new RegExp(
  `^(?:(?:ca\\.?|cirka|about|approx\\.?|[~x×])\\s*)?(?:(\\d+)\\s*[x×*]\\s*)?(${NUMBER_SOURCE})\\s*(\\D*)$`,
  'i',
);

const CURRENCY_SOURCE = '(?:kr\\.?|kronor|sek|nok|dkk|eur|usd|gbp|chf|[$€£]|[:,.]-)';
const PRICE_PATTERN = new RegExp(
  `^${CURRENCY_SOURCE}?\\s*(${NUMBER_SOURCE})\\s*${CURRENCY_SOURCE}?$`,
  'i',
);

/** No amount or price is longer, and the bound keeps the patterns from backtracking for long. */
const MAX_CELL_LENGTH = 40;

export function parseAmount(text: string): AmountParts | null {
  const match = text.length <= MAX_CELL_LENGTH ? AMOUNT_PATTERN.exec(text) : null;
  if (!match) return null;
  const [, multiplier = 1, numberText = '', unitText = ''] = match;
  return { multiplier: Number(multiplier), numberText, unitText };
}

export function isAmount(text: string): boolean {
  const parts = parseAmount(text);
  return parts !== null && (parts.unitText === '' || findUnit(parts.unitText) !== undefined);
}

/** Returns the number in a cell such as "89,90 kr" or "$4.99". */
export function findPriceNumber(text: string): string | null {
  return text.length <= MAX_CELL_LENGTH ? (PRICE_PATTERN.exec(text)?.[1] ?? null) : null;
}
