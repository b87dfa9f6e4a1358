import dayjs from 'dayjs';

import type { MealSlot } from '@/lib/domain/records/mealPlan';

const MEAL_SLOT_HOURS: Record<MealSlot, number> = { breakfast: 8, lunch: 12, dinner: 18 };

/** `leadHours` is elapsed time, so the wall-clock hour shifts across a daylight saving change. */
export function calculateReminderTime(date: string, slot: MealSlot, leadHours: number): Date {
  return dayjs(date).hour(MEAL_SLOT_HOURS[slot]).subtract(leadHours, 'hour').toDate();
}
