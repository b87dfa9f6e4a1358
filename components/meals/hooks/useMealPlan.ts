import { useHousehold } from '@/hooks/useHousehold';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function useMealPlan(mealPlanId: string | undefined): MealPlan | null {
  return useHousehold((state) => (mealPlanId && state.data.mealPlans.get(mealPlanId)) || null);
}
