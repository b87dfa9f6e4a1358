import { z } from 'zod';

import { idSchema, quantitySchema, timestampSchema, unitSchema } from '@/lib/domain/records/fields';
import { foodTypeFieldsSchema } from '@/lib/domain/records/foodType';
import { compartmentSchema, freezerSchema, locationNameSchema } from '@/lib/domain/records/freezer';
import { householdFieldsSchema } from '@/lib/domain/records/household';
import { itemFieldsSchema, itemLocationSchema } from '@/lib/domain/records/item';
import { mealPlanFieldsSchema } from '@/lib/domain/records/mealPlan';
import { stockRuleFieldsSchema } from '@/lib/domain/records/stockRule';
import type { Rejection } from '@/lib/mutations/rejections';

/** Each entry writes up to 3 documents, and a commit stays under 100. */
export const MAX_BATCH_SIZE = 30;

function createBatchSchema<Entry extends z.ZodType>(entrySchema: Entry) {
  return z.array(entrySchema).min(1).max(MAX_BATCH_SIZE);
}

/** The changed fields of a record, with the values that the user saw. See `createEdit`. */
function createEditSchema<Shape extends z.ZodRawShape>(fieldsSchema: z.ZodObject<Shape>) {
  return z.object({ previous: fieldsSchema.partial(), next: fieldsSchema.partial() });
}

/** Resolved by id, then by normalized name; otherwise the food is created from these fields. */
const foodReferenceSchema = foodTypeFieldsSchema.extend({ id: idSchema });
export type FoodReference = z.infer<typeof foodReferenceSchema>;

const newItemSchema = z.object({
  id: idSchema,
  food: foodReferenceSchema,
  fields: itemFieldsSchema.omit({ food_type_id: true }),
});
export type NewItem = z.infer<typeof newItemSchema>;

/** `unit` is the one that the user saw. A null `quantity` means all that is left. */
const itemAmountSchema = z.object({
  item_id: idSchema,
  quantity: quantitySchema.nullable(),
  unit: unitSchema,
});
export type ItemAmount = z.infer<typeof itemAmountSchema>;

const removalSchema = z.object({
  reason: z.enum(['taken_out', 'discarded', 'deleted']),
  amounts: createBatchSchema(itemAmountSchema),
});
export type ItemRemoval = z.infer<typeof removalSchema>;

/** A null quantity means that the meal has no line for the item. */
const lineEditSchema = z.object({
  item_id: idSchema,
  unit: unitSchema,
  previous_quantity: quantitySchema.nullable(),
  quantity: quantitySchema.nullable(),
});
export type LineEdit = z.infer<typeof lineEditSchema>;

const freezerIdSchema = z.object({ freezer_id: idSchema });
const mealPlanIdSchema = z.object({ meal_plan_id: idSchema });
/** `removal` deducts a thawing meal's food, and applies only while the meal is planned. */
const mealRemovalSchema = mealPlanIdSchema.extend({ removal: removalSchema.nullable() });
const nameEditSchema = createEditSchema(z.object({ name: locationNameSchema }));

function defineCommand<Type extends string, Arguments extends z.ZodType>(
  type: Type,
  argumentsSchema: Arguments,
) {
  return z.object({ type: z.literal(type), arguments: argumentsSchema });
}

/** One command for each user action. These are stored in the queue: see docs/data-model.md. */
export const commandSchema = z.discriminatedUnion('type', [
  defineCommand('addItem', newItemSchema),
  defineCommand(
    'importItems',
    // `row_count` is the size of the whole import, so that its progress survives a restart.
    z.object({ items: createBatchSchema(newItemSchema), row_count: z.int().positive() }),
  ),
  defineCommand(
    'editItem',
    z.object({
      item_id: idSchema,
      /** The unit that the user saw before the edit. */
      unit: unitSchema,
      edit: createEditSchema(itemFieldsSchema),
      /** Set when `edit` changes `food_type_id`. */
      food: foodReferenceSchema.nullable(),
    }),
  ),
  defineCommand('removeItems', removalSchema),
  defineCommand(
    'moveItems',
    z.object({ destination: itemLocationSchema, amounts: createBatchSchema(itemAmountSchema) }),
  ),
  defineCommand('undoItemEvents', z.object({ event_ids: createBatchSchema(idSchema) })),

  defineCommand('createFoodType', foodReferenceSchema),
  defineCommand(
    'editFoodType',
    z.object({ food: foodReferenceSchema, edit: createEditSchema(foodTypeFieldsSchema) }),
  ),
  defineCommand('deleteFoodType', z.object({ food_type_id: idSchema })),
  defineCommand('resetFoodTypes', z.object({ food_type_ids: createBatchSchema(idSchema) })),

  defineCommand('createFreezer', freezerSchema.pick({ id: true, name: true, compartments: true })),
  defineCommand('renameFreezer', freezerIdSchema.extend({ edit: nameEditSchema })),
  defineCommand('reorderFreezers', z.object({ freezer_ids: z.array(idSchema) })),
  defineCommand('deleteFreezer', freezerIdSchema),
  defineCommand('addCompartment', freezerIdSchema.extend({ compartment: compartmentSchema })),
  defineCommand(
    'renameCompartment',
    freezerIdSchema.extend({ compartment_id: idSchema, edit: nameEditSchema }),
  ),
  defineCommand(
    'reorderCompartments',
    freezerIdSchema.extend({ compartment_ids: z.array(idSchema) }),
  ),
  defineCommand('deleteCompartment', freezerIdSchema.extend({ compartment_id: idSchema })),

  defineCommand(
    'planMeal',
    z.object({
      id: idSchema,
      fields: mealPlanFieldsSchema,
      lines: z.array(itemAmountSchema.extend({ quantity: quantitySchema })),
    }),
  ),
  defineCommand(
    'editMeal',
    mealPlanIdSchema.extend({
      edit: createEditSchema(mealPlanFieldsSchema),
      line_edits: z.array(lineEditSchema),
    }),
  ),
  defineCommand('setMealThawing', mealPlanIdSchema.extend({ is_thawing: z.boolean() })),
  defineCommand('cookMeal', mealPlanIdSchema),
  defineCommand('cancelMeal', mealRemovalSchema),
  defineCommand(
    'reopenMeal',
    mealPlanIdSchema.extend({
      /** The status to reverse. A meal with another status is left unchanged. */
      previous_status: z.enum(['cooked', 'cancelled']),
      /** Set by the Undo of `cookMeal`, so that it reverses no other member's cooking. */
      cooked_event_id: idSchema.nullable(),
    }),
  ),
  defineCommand('deleteMeal', mealRemovalSchema),

  defineCommand(
    'createStockRule',
    z.object({ id: idSchema, food: foodReferenceSchema, fields: stockRuleFieldsSchema }),
  ),
  defineCommand(
    'editStockRule',
    z.object({
      stock_rule_id: idSchema,
      // A minimum means nothing without its unit, so the edit always carries both.
      edit: z.object({ previous: stockRuleFieldsSchema, next: stockRuleFieldsSchema }),
    }),
  ),
  defineCommand('deleteStockRule', z.object({ stock_rule_id: idSchema })),

  defineCommand('editHousehold', householdFieldsSchema.partial()),
]);

export type Command = z.infer<typeof commandSchema>;
export type CommandType = Command['type'];
export type CommandArguments = { [Variant in Command as Variant['type']]: Variant['arguments'] };

/** A command with the identity and the time that the queue gave it. */
export const mutationSchema = commandSchema.and(
  z.object({ id: idSchema, edited_at: timestampSchema }),
);
export type Mutation = z.infer<typeof mutationSchema>;

/** After a conflict, `mutation` holds only the fields that lost, so that Retry writes only those. */
export interface FailedEdit {
  mutation: Mutation;
  rejection: Rejection;
}

const OWNER_COMMAND_TYPES: readonly CommandType[] = [
  'createFreezer',
  'renameFreezer',
  'reorderFreezers',
  'deleteFreezer',
  'addCompartment',
  'renameCompartment',
  'reorderCompartments',
  'deleteCompartment',
  'editHousehold',
];

export function requiresOwner(command: Command): boolean {
  return OWNER_COMMAND_TYPES.includes(command.type);
}
