import type { z } from 'zod';

import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import {
  type FoodTypeFields,
  foodTypeFieldsSchema,
  storageMonthsSchema,
} from '@/lib/domain/records/foodType';

export const storageMonthsInputSchema = createDecimalInputSchema(storageMonthsSchema);

export const foodFormSchema = foodTypeFieldsSchema.extend({
  storage_months: storageMonthsInputSchema,
});
export type FoodFormValues = z.input<typeof foodFormSchema>;

export function createFoodFormValues(fields: FoodTypeFields): FoodFormValues {
  const { name, storage_months, default_unit, category } = fields;
  return { name, storage_months: String(storage_months), default_unit, category };
}
