import type { MealPlan, MealSlot } from '@/lib/domain/records/mealPlan';

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};

/** Falls back from `title` to the recipe title, the first food and the slot. */
export function getMealTitle({ title, recipe_title, lines, slot }: MealPlan): string {
  return title ?? recipe_title ?? lines[0]?.food_name ?? MEAL_SLOT_LABELS[slot];
}
