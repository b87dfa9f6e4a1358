import type { MealPlan } from '@/lib/domain/records/mealPlan';
import type { Command, CommandArguments, ItemAmount, LineEdit } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { losesConflict, mergeEdit } from '@/lib/mutations/edits';
import { removeItems } from '@/lib/mutations/reducers/removeItems';
import { RejectionError } from '@/lib/mutations/rejections';
import {
  getLineQuantity,
  rejectOverplanning,
  setLineQuantity,
} from '@/lib/mutations/steps/mealLines';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';

/** A null quantity removes the line. Removals go first, so a swap fits within the line limit. */
function writeLines(draft: Draft, mealPlanId: string, amounts: readonly ItemAmount[]): void {
  for (const { item_id, quantity } of amounts) {
    if (quantity === null) setLineQuantity(draft, mealPlanId, item_id, 0);
  }
  for (const { item_id, quantity, unit } of amounts) {
    if (quantity === null) continue;
    if (requireRecord(draft, 'items', item_id).unit !== unit)
      throw new RejectionError('unitChanged');
    setLineQuantity(draft, mealPlanId, item_id, quantity);
  }
  rejectOverplanning(draft, mealPlanId);
}

function mergeLineEdits(mealPlan: MealPlan, lineEdits: readonly LineEdit[], editedAt: number) {
  const changedLines: LineEdit[] = [];
  const lostLines: LineEdit[] = [];
  for (const lineEdit of lineEdits) {
    const values = {
      previous: lineEdit.previous_quantity ?? 0,
      current: getLineQuantity(mealPlan, lineEdit.item_id),
      next: lineEdit.quantity ?? 0,
    };
    if (losesConflict(values, { editedAt, updatedAt: mealPlan.updated_at }))
      lostLines.push(lineEdit);
    else if (values.next !== values.current) changedLines.push(lineEdit);
  }
  return { changedLines, lostLines };
}

export function planMeal(draft: Draft, { id, fields, lines }: CommandArguments['planMeal']): void {
  if (draft.findRecord('mealPlans', id)) return;
  draft.putRecord('mealPlans', { ...fields, id, status: 'planned', taken_out_at: null, lines: [] });
  writeLines(draft, id, lines);
}

export function editMeal(
  draft: Draft,
  { meal_plan_id, edit, line_edits }: CommandArguments['editMeal'],
): Command | void {
  const { editedAt } = draft.context;
  const mealPlan = requireRecord(draft, 'mealPlans', meal_plan_id);
  if (mealPlan.status !== 'planned') throw new RejectionError('mealNotPlanned');

  const { changedFields, lostEdit } = mergeEdit(mealPlan, edit, editedAt, [
    ['recipe_id', 'recipe_title'],
  ]);
  const { changedLines, lostLines } = mergeLineEdits(mealPlan, line_edits, editedAt);
  if (changedFields) draft.putRecord('mealPlans', { ...mealPlan, ...changedFields });
  writeLines(draft, meal_plan_id, changedLines);

  if (lostEdit || lostLines.length > 0) {
    const remainingEdit = lostEdit ?? { previous: {}, next: {} };
    return {
      type: 'editMeal',
      arguments: { meal_plan_id, edit: remainingEdit, line_edits: lostLines },
    };
  }
}

export function deleteMeal(
  draft: Draft,
  { meal_plan_id, removal }: CommandArguments['deleteMeal'],
): void {
  const mealPlan = draft.findRecord('mealPlans', meal_plan_id);
  if (!mealPlan) return;
  draft.deleteRecord('mealPlans', mealPlan);
  if (removal && mealPlan.status === 'planned') removeItems(draft, removal);
}
