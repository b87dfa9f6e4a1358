import { getFoodDefaults } from '@/lib/domain/foods/foodDefaults';
import { findByName } from '@/lib/domain/normalizeName';
import type { Command, CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { createEdit, mergeEdit } from '@/lib/mutations/edits';
import { RejectionError } from '@/lib/mutations/rejections';
import { rejectDuplicateName } from '@/lib/mutations/steps/rejectDuplicateName';
import { findFoodType, resolveFoodType } from '@/lib/mutations/steps/resolveFoodType';

/** Two devices that create the same name offline end with one food, so a duplicate is no error. */
export function createFoodType(draft: Draft, food: CommandArguments['createFoodType']): void {
  resolveFoodType(draft, food);
}

export function editFoodType(
  draft: Draft,
  { food, edit }: CommandArguments['editFoodType'],
): Command | void {
  const foodType = findFoodType(draft, food);
  if (!foodType) throw new RejectionError('foodTypeNotFound');

  const { changedFields, lostEdit } = mergeEdit(foodType, edit, draft.context.editedAt);
  if (changedFields) {
    if (changedFields.category && foodType.is_predefined) throw new RejectionError('invalidEdit');
    const editedFoodType = { ...foodType, ...changedFields };
    rejectDuplicateName(draft.listRecords('foodTypes'), editedFoodType, 'duplicateFoodName');
    draft.putRecord('foodTypes', editedFoodType);
  }
  if (lostEdit) return { type: 'editFoodType', arguments: { food, edit: lostEdit } };
}

export function deleteFoodType(
  draft: Draft,
  { food_type_id }: CommandArguments['deleteFoodType'],
): void {
  const foodType = draft.findRecord('foodTypes', food_type_id);
  if (!foodType) return;
  if (foodType.is_predefined) throw new RejectionError('foodTypePredefined');

  const referrers = [...draft.listRecords('items'), ...draft.listRecords('stockRules')];
  if (referrers.some((record) => record.food_type_id === food_type_id)) {
    throw new RejectionError('foodTypeInUse');
  }
  draft.deleteRecord('foodTypes', foodType);
}

export function resetFoodTypes(
  draft: Draft,
  { food_type_ids }: CommandArguments['resetFoodTypes'],
): void {
  for (const foodTypeId of food_type_ids) {
    const foodType = draft.findRecord('foodTypes', foodTypeId);
    if (!foodType) continue;

    const defaults = getFoodDefaults(foodType);
    // Names stay unique: a food keeps its current name while another one has its predefined name.
    const nameMatch = findByName(draft.listRecords('foodTypes'), defaults.name);
    const name = nameMatch && nameMatch.id !== foodType.id ? foodType.name : defaults.name;
    const { next } = createEdit(foodType, { ...defaults, name });
    if (Object.keys(next).length > 0) draft.putRecord('foodTypes', { ...foodType, ...next });
  }
}
