import { randomUUID } from 'node:crypto';

import predefinedFoods from '@/functions/data/food-types.json';
import { type FoodType, foodTypeSchema } from '@/lib/domain/records/foodType';
import type { Freezer } from '@/lib/domain/records/freezer';

export const INITIAL_VERSION = 1;

/** Returns the records that a new household starts with. */
export function createInitialRecords(
  ownerId: string,
  now: number,
): { freezers: Freezer[]; foodTypes: FoodType[] } {
  const metadata = {
    version: INITIAL_VERSION,
    is_deleted: false,
    updated_at: now,
    updated_by: ownerId,
  };
  return {
    freezers: [{ ...metadata, id: randomUUID(), name: 'Freezer', sort: 0, compartments: [] }],
    foodTypes: predefinedFoods.map((food) =>
      foodTypeSchema.parse({
        ...food,
        ...metadata,
        id: food.key,
        is_predefined: true,
        default_storage_months: food.storage_months,
        predefined_name: food.name,
        predefined_unit: food.default_unit,
      }),
    ),
  };
}
