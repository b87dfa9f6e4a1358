import { z } from 'zod';

import type { Formatter } from '@/lib/domain/createFormatter';
import { createCustomFood } from '@/lib/domain/foods/createCustomFood';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { findCompartment, sortFreezers } from '@/lib/domain/locations';
import { findByName } from '@/lib/domain/normalizeName';
import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import { getDefaultQuantity } from '@/lib/domain/quantity';
import { idSchema, unitSchema } from '@/lib/domain/records/fields';
import { DEFAULT_STORAGE_MONTHS, foodNameSchema } from '@/lib/domain/records/foodType';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import { itemFieldsSchema, type ItemLocation, unitPriceSchema } from '@/lib/domain/records/item';
import { calculateItemValue } from '@/lib/domain/value';
import { type ItemFormValues, quantityInputSchema } from '@/lib/itemForm/createItemFormSchema';
import { getInitialUnit } from '@/lib/itemForm/getInitialUnit';
import { createPriceInput } from '@/lib/itemForm/priceInput';
import { createFoodReference } from '@/lib/mutations/commandBuilders';
import type { FoodReference } from '@/lib/mutations/commands';

function createParamSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().catch(null);
}

/** A link can hold anything, so a missing or invalid parameter reads as null. */
const prefillSchema = z.object({
  foodTypeId: createParamSchema(idSchema),
  foodName: createParamSchema(foodNameSchema),
  quantity: createParamSchema(quantityInputSchema),
  unit: createParamSchema(unitSchema),
  unitPrice: createParamSchema(createDecimalInputSchema(unitPriceSchema)),
  label: createParamSchema(itemFieldsSchema.shape.label),
  freezerId: createParamSchema(idSchema),
  compartmentId: createParamSchema(idSchema),
});
type Prefill = z.infer<typeof prefillSchema>;

interface NewItemContext {
  data: HouseholdData;
  lastLocation: ItemLocation | null;
  frozenOn: string;
  formatter: Formatter;
  createId: () => string;
}

function resolveFood(prefill: Prefill, { data, createId }: NewItemContext): FoodReference | null {
  const { foodTypeId, foodName } = prefill;
  const foodType =
    data.foodTypes.get(foodTypeId ?? '') ?? findByName(data.foodTypes.values(), foodName ?? '');
  if (foodType) return createFoodReference(foodType);
  return foodName === null ? null : { ...createCustomFood(foodName), id: createId() };
}

/** Returns the first that still exists: the requested location, the last one, the first freezer. */
function resolveLocation(prefill: Prefill, { data, lastLocation }: NewItemContext): ItemLocation {
  const freezer =
    data.freezers.get(prefill.freezerId ?? '') ??
    data.freezers.get(lastLocation?.freezer_id ?? '') ??
    sortFreezers(data.freezers.values())[0];
  if (!freezer) throw new RangeError('data.freezers must hold at least 1 freezer, received 0');

  const compartment =
    findCompartment(freezer, prefill.compartmentId) ??
    findCompartment(freezer, lastLocation?.compartment_id ?? null);
  return { freezer_id: freezer.id, compartment_id: compartment?.id ?? null };
}

export function createNewItemValues(routeParams: object, context: NewItemContext): ItemFormValues {
  const prefill = prefillSchema.parse(routeParams);
  const food = resolveFood(prefill, context);
  const unit = prefill.unit ?? (food ? getInitialUnit(food, context.data.stockRules) : 'pcs');

  return {
    food,
    foodQuery: '',
    storageMonths: String(food?.storage_months ?? DEFAULT_STORAGE_MONTHS),
    quantity: context.formatter.formatDecimalInput(prefill.quantity ?? getDefaultQuantity(unit)),
    unit,
    isQuantityDefault: prefill.quantity === null,
    isUnitDefault: prefill.unit === null,
    location: resolveLocation(prefill, context),
    frozenOn: context.frozenOn,
    bestBeforeOverride: null,
    price: createPriceInput(unit, prefill.unitPrice),
    priceBasis: { unit, unitPrice: prefill.unitPrice, storedValue: null },
    label: prefill.label ?? '',
    note: '',
  };
}

export function createEditItemValues(
  { item, foodType }: InventoryEntry,
  formatter: Formatter,
): ItemFormValues {
  return {
    food: createFoodReference(foodType),
    foodQuery: '',
    storageMonths: String(foodType.storage_months),
    quantity: formatter.formatDecimalInput(item.quantity),
    unit: item.unit,
    isQuantityDefault: false,
    isUnitDefault: false,
    location: { freezer_id: item.freezer_id, compartment_id: item.compartment_id },
    frozenOn: item.frozen_on,
    bestBeforeOverride: item.best_before_override,
    price: createPriceInput(item.unit, item.unit_price),
    priceBasis: {
      unit: item.unit,
      unitPrice: item.unit_price,
      storedValue: calculateItemValue(item),
    },
    label: item.label ?? '',
    note: item.note ?? '',
  };
}
