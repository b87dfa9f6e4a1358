import { countDaysBetween } from '@/lib/domain/dates';
import {
  calculatePlannedQuantities,
  compareMealPlans,
  listPlannedUses,
  type PlannedUse,
} from '@/lib/domain/plannedQuantities';
import { subtractQuantities } from '@/lib/domain/quantity';
import type { Item } from '@/lib/domain/records/item';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

const UPCOMING_DAY_COUNT = 3;

export interface Removal {
  item: Item;
  quantity: number;
}

/**
 * Lists the uses that a take-out may be for. Overdue and thawing meals are included, since cooking
 * them would otherwise deduct the item a second time.
 */
export function listUpcomingUses(
  mealPlans: Iterable<MealPlan>,
  itemId: string,
  today: string,
): PlannedUse[] {
  return listPlannedUses(mealPlans, itemId).filter(
    ({ mealPlan }) =>
      mealPlan.taken_out_at !== null ||
      countDaysBetween(today, mealPlan.date) <= UPCOMING_DAY_COUNT,
  );
}

/** Lists the planned meals that use an item of which `removals` leave less than is planned. */
export function listAffectedMeals(
  mealPlans: readonly MealPlan[],
  removals: readonly Removal[],
): MealPlan[] {
  const plannedQuantities = calculatePlannedQuantities(mealPlans);
  const overplannedItemIds = new Set<string>();
  for (const { item, quantity } of removals) {
    const plannedQuantity = plannedQuantities.get(item.id) ?? 0;
    if (plannedQuantity > subtractQuantities(item.quantity, quantity)) {
      overplannedItemIds.add(item.id);
    }
  }
  return mealPlans
    .filter(({ status }) => status === 'planned')
    .filter(({ lines }) => lines.some((line) => overplannedItemIds.has(line.item_id)))
    .sort(compareMealPlans);
}
