import { useLocalSearchParams } from 'expo-router';

import { useMealPlan } from '@/components/meals/hooks/useMealPlan';
import { MissingMealScreen } from '@/components/meals/MissingMealScreen';
import { useMealFoods } from '@/components/recipes/hooks/useMealFoods';
import { MealFoodChips } from '@/components/recipes/MealFoodChips';
import { RecipeSuggestions } from '@/components/recipes/RecipeSuggestions';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';

export default function RecipeSuggestionsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mealPlan = useMealPlan(id);
  const foods = useMealFoods(mealPlan);
  if (!mealPlan) return <MissingMealScreen />;

  return (
    <ScrollScreen header={<StackHeader title="Recipe ideas" />}>
      <MealFoodChips foods={foods} />
      <RecipeSuggestions mealPlan={mealPlan} foods={foods} />
    </ScrollScreen>
  );
}
