import type { RecordMetadata } from '@/lib/domain/records/fields';
import type { FoodType } from '@/lib/domain/records/foodType';

export interface SeedContext {
  now: number;
  ownerId: string;
  memberId: string;
  foodTypesByKey: ReadonlyMap<string, FoodType>;
}

export function createMetadata(context: SeedContext, id: string): RecordMetadata {
  return {
    id,
    version: 1,
    is_deleted: false,
    updated_at: context.now,
    updated_by: context.ownerId,
  };
}

export function getFoodType(context: SeedContext, foodKey: string): FoodType {
  const foodType = context.foodTypesByKey.get(foodKey);
  if (!foodType) throw new Error(`No predefined food has the key ${foodKey}`);
  return foodType;
}

/** Wraps around, so that any non-negative `index` is valid. */
export function getElementCyclic<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new RangeError('elements must not be empty');
  return element;
}
