import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { calculateReminderTime } from '@/lib/domain/calculateReminderTime';
import type { Formatter } from '@/lib/domain/createFormatter';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import { getDefaultQuantity } from '@/lib/domain/quantity';
import { createTextSchema, dateSchema, quantitySchema } from '@/lib/domain/records/fields';
import {
  DEFAULT_LEAD_HOURS,
  leadHoursSchema,
  mealLineSchema,
  type MealPlan,
  mealSlotSchema,
} from '@/lib/domain/records/mealPlan';

/** Returns what other meals leave of the item, or null when the item no longer exists. */
export type GetFreeQuantity = (itemId: string) => number | null;

export const leadHoursInputSchema = createDecimalInputSchema(leadHoursSchema);

function createLineSchema(getFreeQuantity: GetFreeQuantity, formatter: Formatter) {
  return mealLineSchema
    .extend({ quantity: createDecimalInputSchema(quantitySchema) })
    .superRefine(({ item_id, quantity, unit }, context) => {
      const addError = (message: string) =>
        context.addIssue({ code: 'custom', path: ['quantity'], message });
      const freeQuantity = getFreeQuantity(item_id);

      if (freeQuantity === null) addError('This item is no longer in the freezer. Remove it.');
      else if (freeQuantity === 0) addError('All of this is planned for other meals.');
      else if (quantity > freeQuantity) {
        addError(`Only ${formatter.formatQuantity(freeQuantity, unit)} available.`);
      }
    });
}

export function createMealFormSchema(getFreeQuantity: GetFreeQuantity, formatter: Formatter) {
  return z
    .object({
      date: dateSchema,
      slot: mealSlotSchema,
      title: createTextSchema(LIMITS.mealTitleLength).transform((title) => title || null),
      lead_hours: leadHoursInputSchema,
      lines: z.array(createLineSchema(getFreeQuantity, formatter)),
    })
    .refine(({ title, lines }) => title !== null || lines.length > 0, {
      path: ['title'],
      message: 'Add something from the freezer, or give the meal a title.',
    });
}

export type MealFormValues = z.input<ReturnType<typeof createMealFormSchema>>;
export type MealFormOutput = z.output<ReturnType<typeof createMealFormSchema>>;
export type MealFormLine = MealFormValues['lines'][number];

export function createFormLine(
  { item, foodType }: InventoryEntry,
  freeQuantity: number,
  formatter: Formatter,
): MealFormLine {
  const quantity = Math.min(getDefaultQuantity(item.unit), freeQuantity || item.quantity);
  return {
    item_id: item.id,
    quantity: formatter.formatDecimalInput(quantity),
    unit: item.unit,
    food_type_id: foodType.id,
    food_name: item.label || foodType.name,
  };
}

/** Returns the first day whose dinner leaves the default time to thaw. */
export function getDefaultMealDate(now: number): string {
  const tomorrow = addDays(getLocalDate(now), 1);
  const takeOutTime = calculateReminderTime(tomorrow, 'dinner', DEFAULT_LEAD_HOURS);
  return takeOutTime.getTime() > now ? tomorrow : addDays(tomorrow, 1);
}

export function createNewMealValues(date: string, lines: MealFormLine[]): MealFormValues {
  return { date, slot: 'dinner', title: '', lead_hours: String(DEFAULT_LEAD_HOURS), lines };
}

export function createMealValues(mealPlan: MealPlan, formatter: Formatter): MealFormValues {
  return {
    date: mealPlan.date,
    slot: mealPlan.slot,
    title: mealPlan.title ?? '',
    lead_hours: String(mealPlan.lead_hours),
    lines: mealPlan.lines.map((line) => ({
      ...line,
      quantity: formatter.formatDecimalInput(line.quantity),
    })),
  };
}
