import type { FoodType } from '@/lib/domain/records/foodType';
import type { HouseholdData } from '@/lib/domain/records/householdData';

const RECENT_FOOD_COUNT = 10;

/** Common foods, which fill the list until the household has added enough of its own. */
const STARTER_FOOD_KEYS = [
  'minced-beef',
  'chicken-breast',
  'bread',
  'green-peas',
  'salmon-fillet',
  'leftovers',
  'blueberries',
  'meatballs',
  'soup',
  'ice-cream',
];

/** Lists the foods that were added last, also those that have been used up since. */
export function listRecentFoodTypes({
  foodTypes,
  items,
  itemEvents,
}: Pick<HouseholdData, 'foodTypes' | 'items' | 'itemEvents'>): FoodType[] {
  // A stocked food without an event follows the others, since the device keeps only recent history.
  const addedTimes = new Map<string, number>();
  for (const item of items.values()) addedTimes.set(item.food_type_id, 0);
  for (const { type, is_undone, item, occurred_at } of itemEvents.values()) {
    if (type !== 'added' || is_undone) continue;
    const previousTime = addedTimes.get(item.food_type_id) ?? 0;
    addedTimes.set(item.food_type_id, Math.max(previousTime, occurred_at));
  }

  const recentFoodTypes = [...addedTimes]
    .sort(([, leftTime], [, rightTime]) => rightTime - leftTime)
    .flatMap(([foodTypeId]) => foodTypes.get(foodTypeId) ?? []);
  const foodTypesByKey = new Map([...foodTypes.values()].map((food) => [food.key, food]));
  const starterFoodTypes = STARTER_FOOD_KEYS.flatMap((key) => foodTypesByKey.get(key) ?? []);
  return [...new Set([...recentFoodTypes, ...starterFoodTypes])].slice(0, RECENT_FOOD_COUNT);
}
