import type { PlannedFood, Recipe, RecipeSuggestion } from '@/lib/domain/recipe';
import { getRecipeInputSchema } from '@/lib/domain/recipe';
import type { Backend } from '@/lib/services/Backend';

export interface RecipeClient {
  /** Never reuses an earlier response. */
  fetchSuggestions(foods: PlannedFood[]): Promise<RecipeSuggestion[]>;
  /** Reuses an earlier response for the same foods. */
  loadSuggestions(foods: PlannedFood[]): Promise<RecipeSuggestion[]>;
  /** Reuses a recipe from any earlier response. Resolves with null for an unknown id. */
  loadRecipe(recipeId: string): Promise<Recipe | null>;
}

function createRecipeClient(backend: Backend): RecipeClient {
  const recipesById = new Map<string, Recipe>();
  const suggestionsByFoods = new Map<string, RecipeSuggestion[]>();

  async function fetchSuggestions(foods: PlannedFood[]) {
    if (foods.length === 0) return [];

    const foodTypes = foods.map(({ key, name }) => ({ key, name }));
    const { suggestions } = await backend.callFunction('getRecipes', { foodTypes });
    suggestionsByFoods.set(JSON.stringify(foods), suggestions);
    for (const { recipe } of suggestions) recipesById.set(recipe.id, recipe);
    return suggestions;
  }

  async function fetchRecipe(recipeId: string) {
    if (!getRecipeInputSchema.safeParse({ recipeId }).success) return null;
    const { recipe } = await backend.callFunction('getRecipe', { recipeId });
    if (recipe) recipesById.set(recipeId, recipe);
    return recipe;
  }

  return {
    fetchSuggestions,
    loadSuggestions: async (foods) =>
      suggestionsByFoods.get(JSON.stringify(foods)) ?? fetchSuggestions(foods),
    loadRecipe: async (recipeId) => recipesById.get(recipeId) ?? fetchRecipe(recipeId),
  };
}

const clientsByBackend = new WeakMap<Backend, RecipeClient>();

/** The routes share one client, so that cooking goes on when the connection drops. */
export function getRecipeClient(backend: Backend): RecipeClient {
  const client = clientsByBackend.get(backend) ?? createRecipeClient(backend);
  clientsByBackend.set(backend, client);
  return client;
}
