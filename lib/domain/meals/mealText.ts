import type { Formatter } from '@/lib/domain/createFormatter';
import { countDaysBetween, getLocalDate } from '@/lib/domain/dates';
import { formatNameList } from '@/lib/domain/formatNameList';
import { getMealTitle, MEAL_SLOT_LABELS } from '@/lib/domain/getMealTitle';
import { formatLocation } from '@/lib/domain/locations';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { Item } from '@/lib/domain/records/item';
import type { MealLine, MealPlan } from '@/lib/domain/records/mealPlan';

const MAX_SUMMARY_LINE_COUNT = 2;

function isAdjacentDay(date: string, today: string): boolean {
  return Math.abs(countDaysBetween(today, date)) <= 1;
}

/** Returns "Tomorrow" or "Thursday 14 Jan". */
export function formatDay(date: string, today: string, formatter: Formatter): string {
  const dayName = formatter.formatRelativeDate(date, today, 'weekday');
  return isAdjacentDay(date, today)
    ? dayName
    : `${dayName} ${formatter.formatShortDate(date, today)}`;
}

/** Like `formatDay`, for the middle of a sentence. */
export function formatInlineDay(date: string, today: string, formatter: Formatter): string {
  const day = formatDay(date, today, formatter);
  return isAdjacentDay(date, today) ? day.toLowerCase() : day;
}

/** Returns "today at 18:00" or "Thursday 14 Jan at 18:00". */
export function formatDayAndTime(time: Date, today: string, formatter: Formatter): string {
  const day = formatInlineDay(getLocalDate(time), today, formatter);
  return `${day} at ${formatter.formatDate(time, 'time')}`;
}

/** Returns "Dinner tomorrow" or "Lunch on Thursday 14 Jan". */
export function formatMealTime(
  { date, slot }: Pick<MealPlan, 'date' | 'slot'>,
  today: string,
  formatter: Formatter,
): string {
  const day = formatInlineDay(date, today, formatter);
  return `${MEAL_SLOT_LABELS[slot]} ${isAdjacentDay(date, today) ? day : `on ${day}`}`;
}

function appendOmittedCount(text: string, omittedCount: number): string {
  return omittedCount > 0 ? `${text} + ${omittedCount} more` : text;
}

/** Returns "Lunch · 1 pack Prawns, 1 pack Peas", without a lone food that the title names. */
export function formatMealSummary(mealPlan: MealPlan, formatter: Formatter): string {
  const { slot, lines } = mealPlan;
  const amounts = lines.slice(0, MAX_SUMMARY_LINE_COUNT).map(({ quantity, unit, food_name }) => {
    // No-break spaces keep an amount on the same line as its food.
    const amount = formatter.formatQuantity(quantity, unit).replace(' ', '\u00A0');
    const isNamedByTitle = lines.length === 1 && food_name === getMealTitle(mealPlan);
    return isNamedByTitle ? amount : `${amount}\u00A0${food_name}`;
  });
  const amountsText = appendOmittedCount(amounts.join(', '), lines.length - amounts.length);
  return [MEAL_SLOT_LABELS[slot], amountsText].filter(Boolean).join(' · ');
}

/** Returns "Chest, Top", or "Chest, Top + 1 more" when the items are in several locations. */
export function formatLineLocations(
  lines: readonly Pick<MealLine, 'item_id'>[],
  { items, freezers }: Pick<HouseholdData, 'items' | 'freezers'>,
): string {
  const locations = new Set<string>();
  for (const line of lines) {
    const item = items.get(line.item_id);
    const freezer = item && freezers.get(item.freezer_id);
    if (item && freezer) locations.add(formatLocation(freezer, item.compartment_id));
  }
  const [firstLocation = ''] = locations;
  return appendOmittedCount(firstLocation, locations.size - 1);
}

/** Returns "2 packs available", "1 of 2 packs available" or "All planned". */
export function formatFreeQuantity(item: Item, freeQuantity: number, formatter: Formatter): string {
  if (freeQuantity === 0) return 'All planned';
  const stockText = `${formatter.formatQuantity(item.quantity, item.unit)} available`;
  return freeQuantity < item.quantity
    ? `${formatter.formatNumber(freeQuantity)} of ${stockText}`
    : stockText;
}

/** Returns "for Tacos", or "for dinner" where the meal's title would only repeat its food. */
export function formatMealPurpose({ title, recipe_title, slot }: MealPlan): string {
  return `for ${title ?? recipe_title ?? MEAL_SLOT_LABELS[slot].toLowerCase()}`;
}

/** Names the meal's other foods, because the first take-out cancels the whole meal's reminder. */
export function formatThawingMessage(mealPlan: MealPlan, takenOutItemId: string): string {
  const message = `Thawing ${formatMealPurpose(mealPlan)}`;
  const otherLines = mealPlan.lines.filter((line) => line.item_id !== takenOutItemId);
  if (mealPlan.taken_out_at !== null || otherLines.length === 0) return message;
  return `${message}. Also take out ${formatNameList(otherLines.map((line) => line.food_name))}`;
}
