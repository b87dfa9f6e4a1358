import { addQuantities } from '@/lib/domain/quantity';
import type { MealLine, MealPlan } from '@/lib/domain/records/mealPlan';

export interface PlannedUse {
  mealPlan: MealPlan;
  line: MealLine;
}

const SLOT_ORDER = { breakfast: 0, lunch: 1, dinner: 2 };

/** Orders meals from the earliest to the latest, the same way on every device. */
export function compareMealPlans(left: MealPlan, right: MealPlan): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return SLOT_ORDER[left.slot] - SLOT_ORDER[right.slot] || (left.id < right.id ? -1 : 1);
}

/** Lists the lines of planned meals that reserve the item, the earliest meal first. */
export function listPlannedUses(mealPlans: Iterable<MealPlan>, itemId: string): PlannedUse[] {
  const uses: PlannedUse[] = [];
  for (const mealPlan of mealPlans) {
    if (mealPlan.status !== 'planned') continue;
    const line = mealPlan.lines.find((candidate) => candidate.item_id === itemId);
    if (line) uses.push({ mealPlan, line });
  }
  return uses.sort((left, right) => compareMealPlans(left.mealPlan, right.mealPlan));
}

/** Returns the reserved quantity by item id, leaving out the meal `excludedMealPlanId`. */
export function calculatePlannedQuantities(
  mealPlans: Iterable<MealPlan>,
  excludedMealPlanId?: string,
): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const mealPlan of mealPlans) {
    if (mealPlan.status !== 'planned' || mealPlan.id === excludedMealPlanId) continue;
    for (const line of mealPlan.lines) {
      quantities.set(line.item_id, addQuantities(quantities.get(line.item_id) ?? 0, line.quantity));
    }
  }
  return quantities;
}
