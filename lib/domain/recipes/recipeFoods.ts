import type { PlannedFood } from '@/lib/domain/recipe';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { MealLine } from '@/lib/domain/records/mealPlan';

export interface MealFood extends PlannedFood {
  foodTypeId: string;
}

/** Lists each food of the meal once, under its current name. */
export function listMealFoods(
  lines: readonly MealLine[],
  { items, foodTypes }: Pick<HouseholdData, 'items' | 'foodTypes'>,
): MealFood[] {
  const foodsById = new Map<string, MealFood>();
  for (const line of lines) {
    const foodTypeId = items.get(line.item_id)?.food_type_id ?? line.food_type_id;
    const { key = null, name = line.food_name } = foodTypes.get(foodTypeId) ?? {};
    foodsById.set(foodTypeId, { foodTypeId, key, name });
  }
  return [...foodsById.values()];
}

/** Returns the keys of the predefined foods that any freezer holds. */
export function getStockedFoodKeys({
  items,
  foodTypes,
}: Pick<HouseholdData, 'items' | 'foodTypes'>): Set<string> {
  const keys = new Set<string>();
  for (const item of items.values()) {
    const key = foodTypes.get(item.food_type_id)?.key;
    if (key) keys.add(key);
  }
  return keys;
}
