import { useLocalSearchParams } from 'expo-router';

import { MealDetail } from '@/components/meals/detail/MealDetail';
import { useMealPlan } from '@/components/meals/hooks/useMealPlan';
import { MissingMealScreen } from '@/components/meals/MissingMealScreen';

export default function MealScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mealPlan = useMealPlan(id);
  return mealPlan ? <MealDetail mealPlan={mealPlan} /> : <MissingMealScreen />;
}
