import { LIMITS } from '@/constants/limits';
import { calculatePlannedQuantities, listPlannedUses } from '@/lib/domain/plannedQuantities';
import { addQuantities, subtractQuantities, sumQuantities } from '@/lib/domain/quantity';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';
import type { MealLine, MealPlan } from '@/lib/domain/records/mealPlan';
import type { Draft } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';

type PlanReductions = ItemEvent['plan_reductions'];

export function createMealLine(draft: Draft, itemId: string, quantity: number): MealLine {
  const { unit, food_type_id, label } = requireRecord(draft, 'items', itemId);
  const food_name = label || requireRecord(draft, 'foodTypes', food_type_id).name;
  return { item_id: itemId, quantity, unit, food_type_id, food_name };
}

/** Returns 0 when the meal has no line for the item. */
export function getLineQuantity(mealPlan: MealPlan, itemId: string): number {
  return mealPlan.lines.find((line) => line.item_id === itemId)?.quantity ?? 0;
}

/** Adds, changes or, for a quantity of 0, removes the item's line. */
export function setLineQuantity(
  draft: Draft,
  mealPlanId: string,
  itemId: string,
  quantity: number,
): void {
  const mealPlan = requireRecord(draft, 'mealPlans', mealPlanId);
  const lines =
    getLineQuantity(mealPlan, itemId) === 0
      ? [...mealPlan.lines, createMealLine(draft, itemId, quantity)]
      : mealPlan.lines.map((line) => (line.item_id === itemId ? { ...line, quantity } : line));
  const remainingLines = lines.filter((line) => line.quantity > 0);
  if (remainingLines.length > LIMITS.mealLineCount) throw new RejectionError('mealLineLimit');
  draft.putRecord('mealPlans', { ...mealPlan, lines: remainingLines });
}

/** Rejects the mutation unless the stock covers every planned use of the meal's items. */
export function rejectOverplanning(draft: Draft, mealPlanId: string): void {
  const plannedQuantities = calculatePlannedQuantities(draft.listRecords('mealPlans'));
  for (const line of requireRecord(draft, 'mealPlans', mealPlanId).lines) {
    const item = requireRecord(draft, 'items', line.item_id);
    if (item.unit !== line.unit) throw new RejectionError('unitChanged');
    if ((plannedQuantities.get(item.id) ?? 0) > item.quantity) {
      throw new RejectionError('planExceedsStock');
    }
  }
}

/**
 * Shrinks the item's plan lines to fit `stockQuantity`, from the latest meal backwards. Thawing
 * meals are reduced last, because their food has already left the freezer.
 */
export function reducePlanLines(
  draft: Draft,
  itemId: string,
  stockQuantity: number,
): PlanReductions {
  const uses = listPlannedUses(draft.listRecords('mealPlans'), itemId);
  const plannedQuantity = sumQuantities(uses.map(({ line }) => line.quantity));
  let excessQuantity = subtractQuantities(plannedQuantity, stockQuantity);

  const thawingUses = uses.filter(({ mealPlan }) => mealPlan.taken_out_at !== null);
  const frozenUses = uses.filter(({ mealPlan }) => mealPlan.taken_out_at === null);
  const reductions: PlanReductions = [];
  for (const { mealPlan, line } of [...thawingUses, ...frozenUses].reverse()) {
    if (excessQuantity <= 0) break;
    const quantity = Math.min(line.quantity, excessQuantity);
    setLineQuantity(draft, mealPlan.id, itemId, subtractQuantities(line.quantity, quantity));
    reductions.push({ meal_plan_id: mealPlan.id, quantity });
    excessQuantity = subtractQuantities(excessQuantity, quantity);
  }
  return reductions;
}

/** Plans the reduced quantities of the item again, for the meals that are still planned. */
export function restorePlanLines(draft: Draft, itemId: string, reductions: PlanReductions): void {
  for (const { meal_plan_id, quantity } of reductions) {
    const mealPlan = draft.findRecord('mealPlans', meal_plan_id);
    if (mealPlan?.status !== 'planned') continue;
    const restoredQuantity = addQuantities(getLineQuantity(mealPlan, itemId), quantity);
    setLineQuantity(draft, mealPlan.id, itemId, restoredQuantity);
  }
}
