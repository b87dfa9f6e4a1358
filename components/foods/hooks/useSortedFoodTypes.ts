import { useMemo } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import type { FoodType } from '@/lib/domain/records/foodType';

/** Returns the foods by name, in the order of the device's locale. */
export function useSortedFoodTypes(): FoodType[] {
  const foodTypes = useRecords('foodTypes');
  const { compareNames } = useFormatter();
  return useMemo(
    () => [...foodTypes.values()].sort((left, right) => compareNames(left.name, right.name)),
    [foodTypes, compareNames],
  );
}
