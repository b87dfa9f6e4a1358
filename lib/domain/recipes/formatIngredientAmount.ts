import type { RecipeIngredient } from '@/lib/domain/recipe';

type FormatNumber = (value: number) => string;

const TEASPOONS_PER_TABLESPOON = 3;
/** Above this, an amount is measured in tablespoons even when it has to be rounded. */
const MAX_TEASPOON_COUNT = 6;
const METRIC_PREFIX_FACTOR = 1000;
const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Never returns 0, so that no ingredient disappears from a small batch. */
function roundToStep(value: number, step: number): number {
  return Math.max(Math.round(value / step), 1) * step;
}

/** `value` is a multiple of 0.25. */
function formatFraction(value: number, formatNumber: FormatNumber): string {
  const wholePart = Math.floor(value);
  return `${wholePart > 0 ? formatNumber(wholePart) : ''}${FRACTION_GLYPHS[value % 1] ?? ''}`;
}

function formatCount(count: number, formatNumber: FormatNumber): string {
  if (count < 0.5) return formatFraction(roundToStep(count, 0.25), formatNumber);
  return formatFraction(roundToStep(count, count < 3 ? 0.5 : 1), formatNumber);
}

function formatSpoons(teaspoonCount: number, formatNumber: FormatNumber): string {
  const roundedCount = roundToStep(teaspoonCount, teaspoonCount < 2 ? 0.25 : 0.5);
  const tablespoonCount = roundToStep(roundedCount / TEASPOONS_PER_TABLESPOON, 0.5);
  const isExact =
    tablespoonCount >= 1 && tablespoonCount * TEASPOONS_PER_TABLESPOON === roundedCount;
  return isExact || roundedCount > MAX_TEASPOON_COUNT
    ? `${formatFraction(tablespoonCount, formatNumber)} tbsp`
    : `${formatFraction(roundedCount, formatNumber)} tsp`;
}

function getMetricStep(amount: number): number {
  if (amount < 20) return 1;
  if (amount < 500) return 5;
  return amount < METRIC_PREFIX_FACTOR ? 10 : 50;
}

/** `amount` is in `smallUnit`. */
function formatMetric(
  amount: number,
  [smallUnit, largeUnit]: [string, string],
  formatNumber: FormatNumber,
): string {
  const roundedAmount = roundToStep(amount, getMetricStep(amount));
  return roundedAmount < METRIC_PREFIX_FACTOR
    ? `${formatNumber(roundedAmount)} ${smallUnit}`
    : `${formatNumber(roundedAmount / METRIC_PREFIX_FACTOR)} ${largeUnit}`;
}

/** Scales to an amount that a kitchen can measure. Returns '' for an ingredient added to taste. */
export function formatIngredientAmount(
  { quantity, unit }: Pick<RecipeIngredient, 'quantity' | 'unit'>,
  scaleFactor: number,
  formatNumber: FormatNumber,
): string {
  if (quantity === null) return '';
  const amount = quantity * scaleFactor;

  switch (unit) {
    case null:
      return formatCount(amount, formatNumber);
    case 'tsp':
      return formatSpoons(amount, formatNumber);
    case 'tbsp':
      return formatSpoons(amount * TEASPOONS_PER_TABLESPOON, formatNumber);
    case 'g':
      return formatMetric(amount, ['g', 'kg'], formatNumber);
    case 'kg':
      return formatMetric(amount * METRIC_PREFIX_FACTOR, ['g', 'kg'], formatNumber);
    case 'ml':
      return formatMetric(amount, ['ml', 'l'], formatNumber);
    case 'l':
      return formatMetric(amount * METRIC_PREFIX_FACTOR, ['ml', 'l'], formatNumber);
  }
}
