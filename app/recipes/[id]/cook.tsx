import { useLocalSearchParams } from 'expo-router';

import { useMealPlan } from '@/components/meals/hooks/useMealPlan';
import { CookingMode } from '@/components/recipes/CookingMode';
import { RecipeLoader } from '@/components/recipes/RecipeLoader';
import { parseServingCount } from '@/lib/domain/recipes/servings';

export default function CookingScreen() {
  const { id, mealId, servings } = useLocalSearchParams<{
    id: string;
    mealId?: string;
    servings?: string;
  }>();
  const mealPlan = useMealPlan(mealId);

  return (
    <RecipeLoader recipeId={id} leading="close">
      {(recipe) => (
        <CookingMode
          recipe={recipe}
          servingCount={parseServingCount(servings, recipe.serving_count)}
          mealPlan={mealPlan}
        />
      )}
    </RecipeLoader>
  );
}
