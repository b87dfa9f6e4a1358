import { calculateReminderTime } from '@/lib/domain/calculateReminderTime';
import type { Formatter } from '@/lib/domain/createFormatter';
import { getLocalDate } from '@/lib/domain/dates';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import { findInventoryEntry } from '@/lib/domain/inventoryEntries';
import { getMealStage, isTakeOutStage } from '@/lib/domain/meals/mealStage';
import { formatInlineDay, formatLineLocations } from '@/lib/domain/meals/mealText';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { MealLine, MealPlan } from '@/lib/domain/records/mealPlan';
import type { Reminder } from '@/lib/services/ReminderScheduler';

function formatLine(line: MealLine, data: HouseholdData, formatter: Formatter): string {
  const entry = findInventoryEntry(data, line.item_id);
  const foodName = entry?.foodType.name ?? line.food_name;
  const label = entry?.item.label ? ` (${entry.item.label})` : '';
  const food = `${formatter.formatQuantity(line.quantity, line.unit)} ${foodName}${label}`;
  return [food, formatLineLocations([line], data)].filter(Boolean).join(' from ');
}

function createReminder(mealPlan: MealPlan, data: HouseholdData, formatter: Formatter): Reminder {
  const { id, date, slot, lines } = mealPlan;
  const fireAt = calculateReminderTime(date, slot, mealPlan.lead_hours);
  // The text is read on the day of `fireAt`, not on the day it is scheduled.
  const day = formatInlineDay(date, getLocalDate(fireAt), formatter);
  const lineTexts = lines.map((line) => formatLine(line, data, formatter));
  return {
    id,
    fireAt,
    content: {
      kind: 'takeOut',
      title: `Time to thaw: ${getMealTitle(mealPlan)}`,
      body: `Take out for ${slot} ${day}:\n${lineTexts.join('\n')}`,
      url: `/meals/${encodeURIComponent(id)}`,
    },
  };
}

/** Lists a reminder for each meal from today on whose food is still in the freezer. */
export function listTakeOutReminders(
  data: HouseholdData,
  now: number,
  formatter: Formatter,
): Reminder[] {
  return [...data.mealPlans.values()]
    .filter((mealPlan) => isTakeOutStage(getMealStage(mealPlan, now)))
    .map((mealPlan) => createReminder(mealPlan, data, formatter));
}
