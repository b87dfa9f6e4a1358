import { RECIPE_CATALOG } from '@/functions/src/recipes/recipeCatalog';
import type { Recipe } from '@/lib/domain/recipe';

export function findRecipe(recipeId: string): Recipe | null {
  return RECIPE_CATALOG.find((recipe) => recipe.id === recipeId) ?? null;
}
