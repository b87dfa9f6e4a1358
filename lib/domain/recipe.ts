import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

const MAX_IDENTIFIER_LENGTH = 100;

const identifierSchema = z.string().min(1).max(MAX_IDENTIFIER_LENGTH);

const recipeIngredientSchema = z.object({
  name: z.string().min(1),
  /** Null for an ingredient that is added to taste. */
  quantity: z.number().positive().nullable(),
  /** Null for a count. `tsp` is 5 ml and `tbsp` is 15 ml. */
  unit: z.enum(['g', 'kg', 'ml', 'l', 'tsp', 'tbsp']).nullable(),
  food_type_key: identifierSchema.nullable(),
});

export const recipeSchema = z.object({
  id: identifierSchema,
  title: z.string().min(1).max(LIMITS.mealTitleLength),
  serving_count: z.number().int().positive(),
  duration_minutes: z.number().int().positive(),
  /** The predefined foods that the recipe is suggested for, main ingredient first. */
  food_type_keys: z.array(identifierSchema).min(1),
  ingredients: z.array(recipeIngredientSchema).min(1),
  /** Steps hold no ingredient amounts, because those scale with the serving count. */
  steps: z.array(z.string().min(1)).min(1),
  image_uri: z.string().startsWith('data:image/webp;base64,'),
});

const plannedFoodSchema = z.object({
  /** Null for a custom food type. */
  key: identifierSchema.nullable(),
  name: z.string().min(1).max(LIMITS.foodNameLength),
});

const recipeMatchSchema = z.object({
  /** The planned food's `name`, as it was sent. */
  food_name: z.string(),
  /** A sentence for the user, set when the planned food replaces another ingredient. */
  substitute_note: z.string().nullable(),
});

const recipeSuggestionSchema = z.object({
  recipe: recipeSchema,
  matches: z.array(recipeMatchSchema).min(1),
});

export const getRecipesInputSchema = z.object({
  foodTypes: z.array(plannedFoodSchema).min(1).max(LIMITS.mealLineCount),
});
export const getRecipesOutputSchema = z.object({ suggestions: z.array(recipeSuggestionSchema) });

export const getRecipeInputSchema = z.object({ recipeId: identifierSchema });
export const getRecipeOutputSchema = z.object({ recipe: recipeSchema.nullable() });

export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type PlannedFood = z.infer<typeof plannedFoodSchema>;
export type RecipeMatch = z.infer<typeof recipeMatchSchema>;
export type RecipeSuggestion = z.infer<typeof recipeSuggestionSchema>;
