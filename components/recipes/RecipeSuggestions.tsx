import { router } from 'expo-router';

import { useRecipeQuery } from '@/components/recipes/hooks/useRecipeQuery';
import { RecipeCard } from '@/components/recipes/RecipeCard';
import { RecipeQueryFallback } from '@/components/recipes/RecipeQueryFallback';
import { closeRoute } from '@/components/ui/closeRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PlannedFood } from '@/lib/domain/recipe';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

export function RecipeSuggestions({
  mealPlan,
  foods,
}: {
  mealPlan: MealPlan;
  foods: PlannedFood[];
}) {
  const { query, retryQuery } = useRecipeQuery(JSON.stringify(foods), (client) =>
    client.fetchSuggestions(foods),
  );

  if (query.status !== 'loaded') {
    return <RecipeQueryFallback status={query.status} onRetry={retryQuery} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        artworkId="open-book"
        title="No recipes for this food"
        message="Add meat, fish, vegetables or fruit to the meal to get ideas."
        action={{ label: 'Back to the meal', onPress: closeRoute }}
      />
    );
  }

  return query.data.map((suggestion) => (
    <RecipeCard
      key={suggestion.recipe.id}
      suggestion={suggestion}
      plannedFoodCount={foods.length}
      isAttached={suggestion.recipe.id === mealPlan.recipe_id}
      onOpen={() =>
        router.navigate({
          pathname: '/recipes/[id]',
          params: { id: suggestion.recipe.id, mealId: mealPlan.id },
        })
      }
    />
  ));
}
