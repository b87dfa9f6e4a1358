import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { createNameSchema, recordMetadataSchema, unitSchema } from '@/lib/domain/records/fields';

export const FOOD_CATEGORIES = [
  'meat',
  'poultry',
  'fish',
  'shellfish',
  'vegetables',
  'fruit',
  'herbs',
  'bakery',
  'dairy',
  'meals',
  'desserts',
  'other',
] as const;
const foodCategorySchema = z.enum(FOOD_CATEGORIES);
export type FoodCategory = z.infer<typeof foodCategorySchema>;

/** The storage time that a food created from free text starts with. */
export const DEFAULT_STORAGE_MONTHS = 3;

const STORAGE_MONTHS_MESSAGE = `Enter a whole number of months from 1 to ${LIMITS.storageMonths}.`;

export const storageMonthsSchema = z
  .int(STORAGE_MONTHS_MESSAGE)
  .min(1, STORAGE_MONTHS_MESSAGE)
  .max(LIMITS.storageMonths, STORAGE_MONTHS_MESSAGE);

export const foodNameSchema = createNameSchema(LIMITS.foodNameLength);

/** The fields that a member can edit. A predefined food keeps its `category`. */
export const foodTypeFieldsSchema = z.object({
  name: foodNameSchema,
  storage_months: storageMonthsSchema,
  default_unit: unitSchema,
  category: foodCategorySchema,
});
export type FoodTypeFields = z.infer<typeof foodTypeFieldsSchema>;

/** Only the server writes the fields after the editable ones; a custom food has none set. */
export const foodTypeSchema = recordMetadataSchema.extend({
  ...foodTypeFieldsSchema.shape,
  is_predefined: z.boolean(),
  key: z.string().nullable(),
  aliases: z.array(z.string()),
  artwork_id: z.string().nullable(),
  // The values that "Reset to defaults" restores.
  default_storage_months: storageMonthsSchema.nullable(),
  predefined_name: foodNameSchema.nullable(),
  predefined_unit: unitSchema.nullable(),
});
export type FoodType = z.infer<typeof foodTypeSchema>;
