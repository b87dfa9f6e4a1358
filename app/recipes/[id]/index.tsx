import { useLocalSearchParams } from 'expo-router';

import { useMealPlan } from '@/components/meals/hooks/useMealPlan';
import { RecipeLoader } from '@/components/recipes/RecipeLoader';
import { RecipeView } from '@/components/recipes/RecipeView';

export default function RecipeScreen() {
  const { id, mealId } = useLocalSearchParams<{ id: string; mealId?: string }>();
  const mealPlan = useMealPlan(mealId);

  return (
    <RecipeLoader recipeId={id} leading="back">
      {(recipe) => <RecipeView recipe={recipe} mealPlan={mealPlan} />}
    </RecipeLoader>
  );
}
