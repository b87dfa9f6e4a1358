import sharp from 'sharp';

import foodTypes from '@/functions/data/food-types.json';
import substituteRules from '@/functions/data/recipe-substitutes.json';
import vocabulary from '@/functions/data/recipe-vocabulary.json';
import { RECIPE_CATALOG } from '@/functions/src/recipes/recipeCatalog';
import { readRecipeFiles } from '@/scripts/recipes/readRecipeFiles';

const CATEGORIES_BY_KEY = new Map(foodTypes.map(({ key, category }) => [key, category]));

function listRecipeIds(predicate) {
  return RECIPE_CATALOG.filter(predicate).map((recipe) => recipe.id);
}

function listIngredientKeys(recipe) {
  return recipe.ingredients.flatMap((ingredient) => ingredient.food_type_key ?? []);
}

function decodeImage(recipe) {
  return Buffer.from(recipe.image_uri.split(',')[1], 'base64');
}

function getMainCategory(recipe) {
  return CATEGORIES_BY_KEY.get(recipe.food_type_keys[0]);
}

test('holds at least 80 recipes', () => {
  expect(RECIPE_CATALOG.length).toBeGreaterThanOrEqual(80);
});

test('is up to date with the recipe files', () => {
  const sourceFields = readRecipeFiles().map(({ artwork, ...fields }) => fields);

  expect(RECIPE_CATALOG).toMatchObject(sourceFields);
});

test('gives each recipe its own dish artwork', () => {
  const dishIds = new Set(readRecipeFiles().map(({ artwork }) => artwork.dish_id));

  expect(dishIds.size).toBe(RECIPE_CATALOG.length);
});

test('draws the dish at the center of the image', async () => {
  const image = decodeImage(RECIPE_CATALOG[0]);

  const center = await sharp(image)
    .extract({ left: 290, top: 83, width: 200, height: 200 })
    .toBuffer();

  // The gradient alone has a standard deviation below 10.
  const { channels } = await sharp(center).stats();
  expect(Math.max(...channels.map((channel) => channel.stdev))).toBeGreaterThan(20);
});

test('keeps each image under 20 KB', () => {
  const isOversized = (recipe) => decodeImage(recipe).length >= 20_000;

  expect(listRecipeIds(isOversized)).toEqual([]);
});

test('refers only to predefined foods', () => {
  const referencedKeys = [
    ...RECIPE_CATALOG.flatMap(listIngredientKeys),
    ...substituteRules.flatMap((rule) => rule.substitute_keys),
    ...vocabulary.general_terms.flatMap((term) => term.keys),
  ];

  expect(referencedKeys.filter((key) => !CATEGORIES_BY_KEY.has(key))).toEqual([]);
});

test('lists each of food_type_keys as an ingredient', () => {
  const hasUnlistedKey = (recipe) =>
    recipe.food_type_keys.some((key) => !listIngredientKeys(recipe).includes(key));

  expect(listRecipeIds(hasUnlistedKey)).toEqual([]);
});

test('has no ingredient amount in a step', () => {
  const hasAmount = ({ steps }) => /\d\s?(g|kg|ml|l|tsp|tbsp)\b/.test(steps.join(' '));

  expect(listRecipeIds(hasAmount)).toEqual([]);
});

test('states 74 °C in every poultry recipe', () => {
  const lacksTemperature = (recipe) =>
    getMainCategory(recipe) === 'poultry' && !recipe.steps.join(' ').includes('74 °C');

  expect(listRecipeIds(lacksTemperature)).toEqual([]);
});

test('states a core temperature in every meat and fish recipe', () => {
  const lacksTemperature = (recipe) =>
    ['meat', 'fish'].includes(getMainCategory(recipe)) &&
    !/\b(6[3-9]|[7-9]\d) °C/.test(recipe.steps.join(' '));

  expect(listRecipeIds(lacksTemperature)).toEqual([]);
});

test('has a recipe for each replaced food and recipe id of a substitute rule', () => {
  const recipeKeysAndIds = RECIPE_CATALOG.flatMap(({ id, food_type_keys }) => [
    id,
    ...food_type_keys,
  ]);
  const references = substituteRules.flatMap((rule) => [
    ...rule.replaced_keys,
    ...(rule.recipe_ids ?? []),
  ]);

  expect(references.filter((reference) => !recipeKeysAndIds.includes(reference))).toEqual([]);
});
