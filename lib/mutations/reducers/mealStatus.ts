import type { MealPlan } from '@/lib/domain/records/mealPlan';
import type { CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { removeItems } from '@/lib/mutations/reducers/removeItems';
import { RejectionError } from '@/lib/mutations/rejections';
import { deductQuantity } from '@/lib/mutations/steps/deductQuantity';
import { createMealLine, rejectOverplanning } from '@/lib/mutations/steps/mealLines';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';
import { resolveAmounts } from '@/lib/mutations/steps/resolveAmounts';
import { undoItemEvent } from '@/lib/mutations/steps/undoItemEvent';

/** Returns null when another member has already given the meal `status`. */
function findMealToFinish(
  draft: Draft,
  mealPlanId: string,
  status: 'cooked' | 'cancelled',
): MealPlan | null {
  const mealPlan = requireRecord(draft, 'mealPlans', mealPlanId);
  if (mealPlan.status === status) return null;
  if (mealPlan.status !== 'planned') throw new RejectionError('mealNotPlanned');
  return mealPlan;
}

export function setMealThawing(
  draft: Draft,
  { meal_plan_id, is_thawing }: CommandArguments['setMealThawing'],
): void {
  const mealPlan = requireRecord(draft, 'mealPlans', meal_plan_id);
  if (is_thawing === (mealPlan.taken_out_at !== null)) return;
  if (mealPlan.status !== 'planned') throw new RejectionError('mealNotPlanned');
  const taken_out_at = is_thawing ? draft.context.editedAt : null;
  draft.putRecord('mealPlans', { ...mealPlan, taken_out_at });
}

export function cookMeal(draft: Draft, { meal_plan_id }: CommandArguments['cookMeal']): void {
  const mealPlan = findMealToFinish(draft, meal_plan_id, 'cooked');
  if (!mealPlan) return;

  // The lines are rebuilt so that they name each item's food as it is now.
  const amounts = resolveAmounts(draft, mealPlan.lines);
  const lines = amounts.map(({ item, quantity }) => createMealLine(draft, item.id, quantity));
  draft.putRecord('mealPlans', { ...mealPlan, status: 'cooked', lines });
  for (const amount of amounts) deductQuantity(draft, amount, { type: 'cooked', meal_plan_id });
}

export function cancelMeal(
  draft: Draft,
  { meal_plan_id, removal }: CommandArguments['cancelMeal'],
): void {
  const mealPlan = findMealToFinish(draft, meal_plan_id, 'cancelled');
  if (!mealPlan) return;
  draft.putRecord('mealPlans', { ...mealPlan, status: 'cancelled' });
  if (removal) removeItems(draft, removal);
}

export function reopenMeal(
  draft: Draft,
  { meal_plan_id, previous_status, cooked_event_id }: CommandArguments['reopenMeal'],
): void {
  const mealPlan = requireRecord(draft, 'mealPlans', meal_plan_id);
  if (mealPlan.status !== previous_status) return;
  // Cooking a meal without lines records no event.
  if (cooked_event_id && mealPlan.lines.length > 0) {
    const cookedEvent = draft.findRecord('itemEvents', cooked_event_id);
    if (!cookedEvent || cookedEvent.is_undone) return;
  }

  for (const event of draft.listRecords('itemEvents')) {
    if (event.meal_plan_id === meal_plan_id) undoItemEvent(draft, event);
  }
  draft.putRecord('mealPlans', { ...mealPlan, status: 'planned' });
  rejectOverplanning(draft, meal_plan_id);
}
