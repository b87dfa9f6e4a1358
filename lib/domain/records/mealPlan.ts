import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  quantitySchema,
  recordMetadataSchema,
  timestampSchema,
  unitSchema,
} from '@/lib/domain/records/fields';
import { foodNameSchema } from '@/lib/domain/records/foodType';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export const mealSlotSchema = z.enum(MEAL_SLOTS);
export type MealSlot = z.infer<typeof mealSlotSchema>;

export const DEFAULT_LEAD_HOURS = 24;

const LEAD_HOURS_MESSAGE = `Enter a whole number of hours from 1 to ${LIMITS.leadHours}.`;

export const leadHoursSchema = z
  .int(LEAD_HOURS_MESSAGE)
  .min(1, LEAD_HOURS_MESSAGE)
  .max(LIMITS.leadHours, LEAD_HOURS_MESSAGE);

/**
 * A meal has one line for each item, so `item_id` identifies the line. The food and the unit are
 * copied from the item because a cooked meal outlives it.
 */
export const mealLineSchema = z.object({
  item_id: idSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  food_type_id: idSchema,
  /** The item's label, or else the name of its food. */
  food_name: foodNameSchema,
});
export type MealLine = z.infer<typeof mealLineSchema>;

export const mealPlanFieldsSchema = z.object({
  date: dateSchema,
  slot: mealSlotSchema,
  title: createTextSchema(LIMITS.mealTitleLength).nullable(),
  lead_hours: leadHoursSchema,
  recipe_id: idSchema.nullable(),
  recipe_title: createTextSchema(LIMITS.mealTitleLength).nullable(),
});

export const mealPlanSchema = recordMetadataSchema.extend({
  ...mealPlanFieldsSchema.shape,
  status: z.enum(['planned', 'cooked', 'cancelled']),
  /** Set while the meal's food is thawing. The deduction waits for the status `cooked`. */
  taken_out_at: timestampSchema.nullable(),
  lines: z.array(mealLineSchema).max(LIMITS.mealLineCount),
});
export type MealPlan = z.infer<typeof mealPlanSchema>;
