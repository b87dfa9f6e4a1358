import { findRecipe } from '@/functions/src/recipes/findRecipe';

test('returns the recipe with the id', () => {
  expect(findRecipe('mild-chicken-curry').title).toBe('Mild chicken curry');
});

test('returns null for an unknown id', () => {
  expect(findRecipe('removed-recipe')).toBeNull();
});
