import { useMemo } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import { calculateStockTotals } from '@/lib/domain/evaluateStockRules';

/** Returns the food's total in each unit, as "2 packs + 500 g", or null when none is in stock. */
export function useFormattedStock(foodTypeId: string | undefined): string | null {
  const { formatQuantity } = useFormatter();
  const items = useRecords('items');
  const totalsByUnit = useMemo(
    () => (foodTypeId ? calculateStockTotals(items.values()).get(foodTypeId) : undefined),
    [items, foodTypeId],
  );
  const amounts = [...(totalsByUnit ?? [])].map(([unit, total]) => formatQuantity(total, unit));
  return amounts.join(' + ') || null;
}
