import foodTypes from '@/functions/data/food-types.json';
import { suggestRecipes } from '@/functions/src/recipes/suggestRecipes';
import { getRecipesOutputSchema } from '@/lib/domain/recipe';

const CHICKEN = { key: 'chicken-thighs', name: 'Chicken thighs' };
const PEAS = { key: 'green-peas', name: 'Green peas' };
const BUTTER = { key: 'butter', name: 'Butter' };

test.each(['meat', 'poultry', 'fish', 'shellfish', 'vegetables'])(
  'finds a recipe for every predefined food in the category %s',
  (category) => {
    const foods = foodTypes.filter((foodType) => foodType.category === category);

    const unmatchedKeys = foods
      .filter(({ key, name }) => suggestRecipes([{ key, name }]).length === 0)
      .map(({ key }) => key);

    expect(foods.length).toBeGreaterThan(0);
    expect(unmatchedKeys).toEqual([]);
  },
);

test('ranks by the number of planned foods that a recipe uses', () => {
  const matchCounts = suggestRecipes([CHICKEN, PEAS]).map(({ matches }) => matches.length);

  expect(matchCounts).toEqual([...matchCounts].sort().reverse());
  expect(new Set(matchCounts)).toEqual(new Set([2, 1]));
});

test('ranks a main ingredient above a side dish', () => {
  expect(suggestRecipes([PEAS])[0].recipe.id).toBe('green-pea-soup');
});

test('ranks a direct match above a substitute', () => {
  const suggestions = suggestRecipes([{ key: 'haddock-fillet', name: 'Haddock fillet' }]);

  expect(suggestions[0].recipe.id).toBe('fish-and-chips');
  expect(suggestions[0].matches[0].substitute_note).toBeNull();
});

test('states a substitute under the name that the household uses', () => {
  const [suggestion] = suggestRecipes([{ key: 'sardines', name: 'Sardiner' }]).filter(
    ({ recipe }) => recipe.id === 'fried-herring-with-mash',
  );

  expect(suggestion.matches).toEqual([
    { food_name: 'Sardiner', substitute_note: 'Sardiner can replace the herring.' },
  ]);
});

test('gives the poultry core temperature when poultry replaces red meat', () => {
  const [suggestion] = suggestRecipes([{ key: 'minced-turkey', name: 'Minced turkey' }]);

  expect(suggestion.matches[0].substitute_note).toContain('74 °C');
});

test('applies a restricted substitute only to its recipes', () => {
  const suggestions = suggestRecipes([{ key: 'nettles', name: 'Nettles' }]);

  expect(suggestions.map(({ recipe }) => recipe.id)).toEqual(['spinach-soup-with-egg']);
});

test('finds chicken recipes for a custom food by its name', () => {
  const suggestions = suggestRecipes([{ key: null, name: 'Chicken wings from the farm' }]);

  expect(suggestions[0].recipe.id).toBe('honey-glazed-chicken-wings');
});

test('suggests only dishes based on stock for chicken stock', () => {
  const suggestions = suggestRecipes([{ key: null, name: 'Chicken stock' }]);

  expect(suggestions.map(({ recipe }) => recipe.id)).toEqual([
    'chicken-noodle-soup',
    'one-pan-chicken-rice',
  ]);
});

test('does not suggest a dish for a staple that it only fries in', () => {
  const recipeIds = suggestRecipes([BUTTER]).map(({ recipe }) => recipe.id);

  expect(recipeIds).not.toContain('pan-fried-perch');
});

test('counts a staple in a recipe that another planned food matches', () => {
  const [suggestion] = suggestRecipes([{ key: 'perch', name: 'Perch' }, BUTTER]);

  expect(suggestion.matches.map((match) => match.food_name)).toEqual(['Perch', 'Butter']);
});

test('counts a repeated food once', () => {
  expect(suggestRecipes([PEAS, PEAS])[0].matches).toHaveLength(1);
});

test('suggests nothing for an unknown food', () => {
  expect(suggestRecipes([{ key: null, name: 'Dog food' }])).toEqual([]);
});

test('returns at most 12 suggestions', () => {
  expect(suggestRecipes([CHICKEN, PEAS, { key: 'carrots', name: 'Carrots' }])).toHaveLength(12);
});

test('returns suggestions that the output schema accepts', () => {
  const output = { suggestions: suggestRecipes([CHICKEN]) };

  expect(getRecipesOutputSchema.parse(output)).toEqual(output);
});
