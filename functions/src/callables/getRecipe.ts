import { requireHouseholdId } from '@/functions/src/households/membership';
import { findRecipe } from '@/functions/src/recipes/findRecipe';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

export const getRecipe = defineCallable(CALLABLE_SCHEMAS.getRecipe, async ({ recipeId }, auth) => {
  const caller = await requireConfirmedCaller(auth);
  await requireHouseholdId(caller.id);
  return { recipe: findRecipe(recipeId) };
});
