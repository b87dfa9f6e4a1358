import { useCallback, useMemo } from 'react';

import { useRecords } from '@/hooks/useHousehold';
import { calculateFreeQuantity } from '@/lib/domain/meals/calculateFreeQuantity';
import type { GetFreeQuantity } from '@/lib/domain/meals/mealForm';
import { calculatePlannedQuantities } from '@/lib/domain/plannedQuantities';

/** What the meal `mealPlanId` itself reserves counts as free. */
export function useFreeQuantities(mealPlanId: string): GetFreeQuantity {
  const items = useRecords('items');
  const mealPlans = useRecords('mealPlans');
  const plannedQuantities = useMemo(
    () => calculatePlannedQuantities(mealPlans.values(), mealPlanId),
    [mealPlans, mealPlanId],
  );

  return useCallback(
    (itemId) => {
      const item = items.get(itemId);
      return item ? calculateFreeQuantity(item, plannedQuantities) : null;
    },
    [items, plannedQuantities],
  );
}
