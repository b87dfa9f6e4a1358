import type { HouseholdData } from '@/lib/domain/records/householdData';

/** Counts the items whose best-before date moves when foods get the months in `monthsByFoodTypeId`. */
export function countRedatedItems(
  { items, foodTypes }: Pick<HouseholdData, 'items' | 'foodTypes'>,
  monthsByFoodTypeId: ReadonlyMap<string, number>,
): number {
  return [...items.values()].filter(({ food_type_id, best_before_override }) => {
    const monthCount = monthsByFoodTypeId.get(food_type_id);
    if (monthCount === undefined || best_before_override !== null) return false;
    return monthCount !== foodTypes.get(food_type_id)?.storage_months;
  }).length;
}
