import { requireHouseholdId } from '@/functions/src/households/membership';
import { suggestRecipes } from '@/functions/src/recipes/suggestRecipes';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

export const getRecipes = defineCallable(
  CALLABLE_SCHEMAS.getRecipes,
  async ({ foodTypes }, auth) => {
    const caller = await requireConfirmedCaller(auth);
    await requireHouseholdId(caller.id);
    return { suggestions: suggestRecipes(foodTypes) };
  },
);
