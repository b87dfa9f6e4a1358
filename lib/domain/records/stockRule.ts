import { z } from 'zod';

import {
  idSchema,
  quantitySchema,
  recordMetadataSchema,
  unitSchema,
} from '@/lib/domain/records/fields';

export const stockRuleFieldsSchema = z.object({ min_quantity: quantitySchema, unit: unitSchema });
export type StockRuleFields = z.infer<typeof stockRuleFieldsSchema>;

export const stockRuleSchema = recordMetadataSchema.extend({
  ...stockRuleFieldsSchema.shape,
  food_type_id: idSchema,
});
export type StockRule = z.infer<typeof stockRuleSchema>;
