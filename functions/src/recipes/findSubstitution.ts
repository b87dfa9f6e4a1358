import foodTypes from '@/functions/data/food-types.json';
import substitutesJson from '@/functions/data/recipe-substitutes.json';
import type { Recipe } from '@/lib/domain/recipe';

type SubstituteRule = {
  substitute_keys: string[];
  replaced_keys: string[];
  /** Limits the rule to these recipes. */
  recipe_ids?: string[];
  advice?: string;
};

type Substitution = { replacedKey: string; note: string };

const SUBSTITUTE_RULES: SubstituteRule[] = substitutesJson;

/** Returns the first rule's way to use a food with one of `foodKeys` in `recipe`, or null. */
export function findSubstitution(
  recipe: Recipe,
  foodName: string,
  foodKeys: string[],
): Substitution | null {
  for (const rule of SUBSTITUTE_RULES) {
    if (rule.recipe_ids && !rule.recipe_ids.includes(recipe.id)) continue;
    if (!rule.substitute_keys.some((key) => foodKeys.includes(key))) continue;

    const replacedKey = recipe.food_type_keys.find((key) => rule.replaced_keys.includes(key));
    const replacedFood = foodTypes.find((foodType) => foodType.key === replacedKey);
    if (!replacedFood) continue;

    const statement = `${foodName} can replace the ${replacedFood.name.toLowerCase()}.`;
    const note = rule.advice ? `${statement} ${rule.advice}` : statement;
    return { replacedKey: replacedFood.key, note };
  }
  return null;
}
