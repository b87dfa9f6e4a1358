import { useFormatter } from '@/hooks/useFormatter';
import { useTime, useToday } from '@/hooks/useTime';
import { formatMealStage, getMealStage } from '@/lib/domain/meals/mealStage';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function useMealStage(mealPlan: MealPlan) {
  const formatter = useFormatter();
  const today = useToday();
  const stage = useTime((now) => getMealStage(mealPlan, now));
  return { stage, stageText: formatMealStage(mealPlan, stage, today, formatter) };
}
