import { useDeferredValue, useMemo } from 'react';

import { useRecords } from '@/hooks/useHousehold';
import { evaluateStockRules, type StockLevel } from '@/lib/domain/evaluateStockRules';

export function useStockLevels(): StockLevel[] {
  // Items are edited on other screens, which should paint the edit first.
  const items = useDeferredValue(useRecords('items'));
  const foodTypes = useRecords('foodTypes');
  const stockRules = useRecords('stockRules');
  return useMemo(
    () => evaluateStockRules({ items, foodTypes, stockRules }),
    [items, foodTypes, stockRules],
  );
}
