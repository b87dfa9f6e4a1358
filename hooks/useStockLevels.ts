import { useDeferredValue, useMemo } from 'react';

import { useHousehold } from '@/hooks/useHousehold';
import { evaluateStockRules, type StockLevel } from '@/lib/domain/evaluateStockRules';

/** The result is deferred, so that the screen on which an item is edited paints first. */
export function useStockLevels(): StockLevel[] {
  const { items, foodTypes, stockRules } = useDeferredValue(useHousehold((state) => state.data));
  return useMemo(
    () => evaluateStockRules({ items, foodTypes, stockRules }),
    [items, foodTypes, stockRules],
  );
}
