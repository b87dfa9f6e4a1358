import { useRecords } from '@/hooks/useHousehold';
import { listMealFoods, type MealFood } from '@/lib/domain/recipes/recipeFoods';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function useMealFoods(mealPlan: MealPlan | null): MealFood[] {
  const items = useRecords('items');
  const foodTypes = useRecords('foodTypes');
  return listMealFoods(mealPlan?.lines ?? [], { items, foodTypes });
}
