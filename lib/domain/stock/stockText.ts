import type { Formatter } from '@/lib/domain/createFormatter';
import type { StockLevel } from '@/lib/domain/evaluateStockRules';

/** Returns "1 of 2 packs · 400 g not counted", or "3 packs · minimum 2". */
export function describeStockLevel(
  { rule, totalQuantity, shortfall, uncountedAmounts }: StockLevel,
  { formatNumber, formatQuantity }: Formatter,
): string {
  const stock =
    shortfall > 0
      ? `${formatNumber(totalQuantity)} of ${formatQuantity(rule.min_quantity, rule.unit)}`
      : `${formatQuantity(totalQuantity, rule.unit)} · minimum ${formatNumber(rule.min_quantity)}`;
  const uncounted = uncountedAmounts.map(({ quantity, unit }) => formatQuantity(quantity, unit));
  return uncounted.length > 0 ? `${stock} · ${uncounted.join(' and ')} not counted` : stock;
}

export function formatShoppingList(
  shortLevels: readonly StockLevel[],
  { formatQuantity }: Formatter,
): string {
  const lines = shortLevels.map(
    ({ foodType, rule, shortfall }) =>
      `• ${foodType.name}, ${formatQuantity(shortfall, rule.unit)}`,
  );
  return ['For the freezer:', ...lines].join('\n');
}
