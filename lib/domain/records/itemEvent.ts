import { z } from 'zod';

import {
  idSchema,
  quantitySchema,
  recordMetadataSchema,
  timestampSchema,
} from '@/lib/domain/records/fields';
import { foodNameSchema } from '@/lib/domain/records/foodType';
import { itemFieldsSchema, itemLocationSchema } from '@/lib/domain/records/item';

/** `adjusted` is an edit of the quantity or the unit; `deleted` corrects a mistake. */
export const itemEventTypeSchema = z.enum([
  'added',
  'taken_out',
  'cooked',
  'discarded',
  'deleted',
  'moved',
  'adjusted',
]);
export type ItemEventType = z.infer<typeof itemEventTypeSchema>;

export const itemEventSchema = recordMetadataSchema.extend({
  type: itemEventTypeSchema,
  item_id: idSchema,
  /** The item before a removal or a move, and after an add or an adjustment. */
  item: itemFieldsSchema,
  food_name: foodNameSchema,
  /** The change that was applied: negative for a removal, 0 for a move. */
  quantity_delta: z.number(),
  occurred_at: timestampSchema,
  author_id: idSchema,
  is_undone: z.boolean(),
  /** Set for `cooked`. */
  meal_plan_id: idSchema.nullable(),
  /** Set for `moved`. After a partial move, `item_id` is the item that was split off. */
  destination: itemLocationSchema
    .extend({ item_id: idSchema, quantity: quantitySchema })
    .nullable(),
  /** What the change took from planned meals, so that Undo can give it back. */
  plan_reductions: z.array(z.object({ meal_plan_id: idSchema, quantity: quantitySchema })),
});
export type ItemEvent = z.infer<typeof itemEventSchema>;
