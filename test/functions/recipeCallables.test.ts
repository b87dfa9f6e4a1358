import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';
import {
  callFunction,
  seedHousehold,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

test('getRecipes suggests recipes for a planned food, also after the trial', async () => {
  const { owner } = await seedHousehold({ trialAgeDays: 31 });

  const output = await callFunction('getRecipes', owner, {
    foodTypes: [{ key: 'minced-beef', name: 'Minced beef' }],
  });

  const { suggestions } = CALLABLE_SCHEMAS.getRecipes.output.parse(output);
  expect(suggestions[0].recipe.food_type_keys).toContain('minced-beef');
});

test('getRecipe returns a recipe by its id', async () => {
  const { owner } = await seedHousehold();
  const foodTypes = [{ key: 'minced-beef', name: 'Minced beef' }];
  const [{ recipe }] = (await callFunction('getRecipes', owner, { foodTypes })).suggestions;

  expect(await callFunction('getRecipe', owner, { recipeId: recipe.id })).toEqual({ recipe });
});

test('getRecipe returns null for an unknown id', async () => {
  const { owner } = await seedHousehold();

  expect(await callFunction('getRecipe', owner, { recipeId: 'unknown' })).toEqual({ recipe: null });
});
