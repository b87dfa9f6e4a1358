import { calculateReminderTime } from '@/lib/domain/calculateReminderTime';
import type { Formatter } from '@/lib/domain/createFormatter';
import { getLocalDate } from '@/lib/domain/dates';
import { formatDayAndTime, formatInlineDay } from '@/lib/domain/meals/mealText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export type MealStage =
  | 'nothingToThaw'
  | 'takeOutLater'
  | 'takeOutToday'
  | 'takeOutNow'
  | 'thawing'
  /** Still planned after its date, so it keeps reserving its items. */
  | 'overdue'
  | 'cooked'
  | 'cancelled';

function getTakeOutTime({ date, slot, lead_hours }: MealPlan): Date {
  return calculateReminderTime(date, slot, lead_hours);
}

export function getMealStage(mealPlan: MealPlan, now: number): MealStage {
  if (mealPlan.status !== 'planned') return mealPlan.status;
  if (mealPlan.taken_out_at !== null) return 'thawing';
  if (mealPlan.lines.length === 0) return 'nothingToThaw';

  const today = getLocalDate(now);
  if (mealPlan.date < today) return 'overdue';
  const takeOutTime = getTakeOutTime(mealPlan);
  if (takeOutTime.getTime() <= now) return 'takeOutNow';
  return getLocalDate(takeOutTime) === today ? 'takeOutToday' : 'takeOutLater';
}

export function isTakeOutStage(stage: MealStage): boolean {
  return stage === 'takeOutLater' || stage === 'takeOutToday' || stage === 'takeOutNow';
}

export function formatMealStage(
  mealPlan: MealPlan,
  stage: MealStage,
  today: string,
  formatter: Formatter,
): string {
  switch (stage) {
    case 'nothingToThaw':
      return 'Nothing to thaw';
    case 'takeOutLater':
    case 'takeOutToday':
      return `Take out ${formatDayAndTime(getTakeOutTime(mealPlan), today, formatter)}`;
    case 'takeOutNow':
      return 'Take out now';
    case 'thawing': {
      const takenOutAt = mealPlan.taken_out_at ?? mealPlan.updated_at;
      const date = getLocalDate(takenOutAt);
      return date === today
        ? `Thawing since ${formatter.formatDate(takenOutAt, 'time')}`
        : `Thawing since ${formatInlineDay(date, today, formatter)}`;
    }
    case 'overdue':
      return 'Did you cook this?';
    case 'cooked':
      return 'Cooked';
    case 'cancelled':
      return 'Cancelled';
  }
}
