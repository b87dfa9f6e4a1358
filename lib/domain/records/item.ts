import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  quantitySchema,
  recordMetadataSchema,
  unitSchema,
} from '@/lib/domain/records/fields';

export const unitPriceSchema = z
  .number('Enter a price, such as 45 or 49.90.')
  .nonnegative('The price cannot be negative.')
  .max(LIMITS.unitPrice, 'The price can be at most 1,000,000.');

/** A `compartment_id` that the freezer does not have reads as no compartment. */
export const itemLocationSchema = z.object({
  freezer_id: idSchema,
  compartment_id: idSchema.nullable(),
});
export type ItemLocation = z.infer<typeof itemLocationSchema>;

export const itemFieldsSchema = itemLocationSchema.extend({
  food_type_id: idSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  unit_price: unitPriceSchema.nullable(),
  frozen_on: dateSchema,
  best_before_override: dateSchema.nullable(),
  label: createTextSchema(LIMITS.labelLength).nullable(),
  note: createTextSchema(LIMITS.noteLength).nullable(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** A deleted item keeps its last positive `quantity`. */
export const itemSchema = recordMetadataSchema.extend(itemFieldsSchema.shape);
export type Item = z.infer<typeof itemSchema>;

/** A compartment belongs to one freezer, so an edit carries both fields or neither. */
export const ITEM_LOCATION_KEYS = itemLocationSchema.keyof().options;
