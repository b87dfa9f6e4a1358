import { z } from 'zod';

import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { storageMonthsInputSchema } from '@/lib/domain/foods/foodFormSchema';
import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import { dateSchema, quantitySchema, type Unit, unitSchema } from '@/lib/domain/records/fields';
import { itemFieldsSchema, itemLocationSchema, unitPriceSchema } from '@/lib/domain/records/item';
import { calculateUnitPrice, type PriceBasis, type PriceInput } from '@/lib/itemForm/priceInput';
import type { FoodReference, NewItem } from '@/lib/mutations/commands';

interface ItemFormConstraints {
  latestFrozenOn: string;
  /** The item's unit while a planned meal uses the item, otherwise null. */
  lockedUnit: Unit | null;
}

export const quantityInputSchema = createDecimalInputSchema(quantitySchema);

function createOptionalTextSchema(fieldSchema: z.ZodNullable<z.ZodString>) {
  return fieldSchema.unwrap().transform((text) => text || null);
}

function createInputSchema({ latestFrozenOn, lockedUnit }: ItemFormConstraints) {
  return z.object({
    food: z
      .custom<FoodReference | null>()
      .refine((food) => food !== null, 'Choose a food, or type a name of your own.'),
    /** Search text that is left over would otherwise be saved as the previously chosen food. */
    foodQuery: z.string().trim().max(0, 'Choose a food from the list, or clear the search.'),
    /** Saved only with a food that does not exist yet. */
    storageMonths: storageMonthsInputSchema,
    quantity: quantityInputSchema,
    unit: unitSchema.refine(
      (unit) => lockedUnit === null || unit === lockedUnit,
      REJECTION_MESSAGES.unitPlanned,
    ),
    /** While true, the value follows the chosen food. */
    isQuantityDefault: z.boolean(),
    isUnitDefault: z.boolean(),
    location: itemLocationSchema,
    frozenOn: dateSchema.refine(
      (date) => date <= latestFrozenOn,
      'The frozen date can’t be in the future.',
    ),
    bestBeforeOverride: itemFieldsSchema.shape.best_before_override,
    price: z.custom<PriceInput>(),
    priceBasis: z.custom<PriceBasis>(),
    label: createOptionalTextSchema(itemFieldsSchema.shape.label),
    note: createOptionalTextSchema(itemFieldsSchema.shape.note),
  });
}

export type ItemFormValues = z.input<ReturnType<typeof createInputSchema>>;
export type ItemFormOutput = Omit<NewItem, 'id'>;

export function createItemFormSchema(constraints: ItemFormConstraints) {
  return createInputSchema(constraints).transform((values, context): ItemFormOutput => {
    const { food, quantity, unit } = values;
    const unitPrice = unitPriceSchema
      .nullable()
      .safeParse(calculateUnitPrice(values.price, quantity));
    for (const { message } of unitPrice.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['price'], message });
    }
    if (!food || !unitPrice.success) return z.NEVER;

    return {
      food: { ...food, storage_months: values.storageMonths, default_unit: unit },
      fields: {
        ...values.location,
        quantity,
        unit,
        unit_price: unitPrice.data,
        frozen_on: values.frozenOn,
        best_before_override: values.bestBeforeOverride,
        label: values.label,
        note: values.note,
      },
    };
  });
}
