import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { useRecipeQuery } from '@/components/recipes/hooks/useRecipeQuery';
import { RecipeQueryFallback } from '@/components/recipes/RecipeQueryFallback';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { Recipe } from '@/lib/domain/recipe';

interface RecipeLoaderProps {
  recipeId: string;
  leading: 'back' | 'close';
  children: (recipe: Recipe) => ReactNode;
}

/** Fills the route with the loading, offline, failed or missing state until the recipe is there. */
export function RecipeLoader({ recipeId, leading, children }: RecipeLoaderProps) {
  const { query, retryQuery } = useRecipeQuery(recipeId, (client) => client.loadRecipe(recipeId));

  if (query.status !== 'loaded') {
    return (
      <ScrollScreen header={<StackHeader leading={leading} />}>
        <RecipeQueryFallback status={query.status} onRetry={retryQuery} />
      </ScrollScreen>
    );
  }
  if (!query.data) {
    return (
      <MissingRecordScreen
        title="This recipe is gone"
        message="Choose another one under Recipe ideas."
        leading={leading}
      />
    );
  }
  return children(query.data);
}
