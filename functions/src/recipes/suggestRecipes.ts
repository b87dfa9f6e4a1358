import { findSubstitution } from '@/functions/src/recipes/findSubstitution';
import { RECIPE_CATALOG } from '@/functions/src/recipes/recipeCatalog';
import { resolveFoodTypeKeys } from '@/functions/src/recipes/resolveFoodTypeKeys';
import type { PlannedFood, Recipe, RecipeSuggestion } from '@/lib/domain/recipe';

const MAX_SUGGESTION_COUNT = 12;

type ResolvedFood = { name: string; keys: string[] };
type FoodUse = { foodName: string; ingredientKey: string; substituteNote: string | null };
type Candidate = { recipe: Recipe; uses: FoodUse[] };

function findFoodUse(recipe: Recipe, food: ResolvedFood): FoodUse | null {
  const ingredientKey = food.keys.find((key) =>
    recipe.ingredients.some((ingredient) => ingredient.food_type_key === key),
  );
  if (ingredientKey) return { foodName: food.name, ingredientKey, substituteNote: null };

  const substitution = findSubstitution(recipe, food.name, food.keys);
  if (!substitution) return null;
  return {
    foodName: food.name,
    ingredientKey: substitution.replacedKey,
    substituteNote: substitution.note,
  };
}

/** A staple such as butter counts in the ranking, but does not make a recipe relevant alone. */
function isRelevant({ recipe, uses }: Candidate): boolean {
  return uses.some((use) => recipe.food_type_keys.includes(use.ingredientKey));
}

function usesMainIngredient({ recipe, uses }: Candidate): boolean {
  return uses.some((use) => use.ingredientKey === recipe.food_type_keys[0]);
}

function countSubstitutes({ uses }: Candidate): number {
  return uses.filter((use) => use.substituteNote !== null).length;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.uses.length - first.uses.length ||
    Number(usesMainIngredient(second)) - Number(usesMainIngredient(first)) ||
    countSubstitutes(first) - countSubstitutes(second) ||
    first.recipe.duration_minutes - second.recipe.duration_minutes
  );
}

/** Returns the recipes that use the planned foods, those that use the most first. */
export function suggestRecipes(foodTypes: PlannedFood[]): RecipeSuggestion[] {
  // Two items of one food type in a meal count as one planned food.
  const foodsByName = new Map(foodTypes.map((food) => [food.name, food]));
  const foods = [...foodsByName.values()].map((food) => ({
    name: food.name,
    keys: resolveFoodTypeKeys(food),
  }));

  return RECIPE_CATALOG.map((recipe) => ({
    recipe,
    uses: foods.flatMap((food) => findFoodUse(recipe, food) ?? []),
  }))
    .filter(isRelevant)
    .sort(compareCandidates)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ recipe, uses }) => ({
      recipe,
      matches: uses.map((use) => ({
        food_name: use.foodName,
        substitute_note: use.substituteNote,
      })),
    }));
}
