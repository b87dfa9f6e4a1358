import { LIMITS } from '@/constants/limits';
import { findByName } from '@/lib/domain/normalizeName';
import type { FoodType } from '@/lib/domain/records/foodType';
import type { FoodReference } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';

/** The name finds a food that another device created first, under another id. */
export function findFoodType(draft: Draft, food: FoodReference): FoodType | undefined {
  return (
    draft.findRecord('foodTypes', food.id) ?? findByName(draft.listRecords('foodTypes'), food.name)
  );
}

/** Finds the food, or creates it as a custom one. */
export function resolveFoodType(draft: Draft, food: FoodReference): FoodType {
  const foodType = findFoodType(draft, food);
  if (foodType) return foodType;

  if (draft.countRecords('foodTypes') >= LIMITS.foodTypeCount) {
    throw new RejectionError('foodTypeLimit');
  }
  draft.putRecord('foodTypes', {
    id: food.id,
    name: food.name,
    storage_months: food.storage_months,
    default_unit: food.default_unit,
    category: food.category,
    is_predefined: false,
    key: null,
    aliases: [],
    artwork_id: null,
    default_storage_months: null,
    predefined_name: null,
    predefined_unit: null,
  });
  return requireRecord(draft, 'foodTypes', food.id);
}
