import { RECIPE_CATALOG } from '@/functions/src/recipes/recipeCatalog';
import { formatIngredientAmount } from '@/lib/domain/recipes/formatIngredientAmount';
import { MAX_SERVING_COUNT } from '@/lib/domain/recipes/servings';

test.each([
  [600, 'g', 0.75, '450 g'],
  [125, 'g', 1 / 3, '40 g'],
  [600, 'g', 2, '1.2 kg'],
  [1.2, 'kg', 0.5, '600 g'],
  [5, 'g', 0.05, '1 g'],
  [499, 'ml', 2, '1 l'],
  [1.5, 'l', 0.25, '375 ml'],
  [0.5, 'tsp', 0.5, '¼ tsp'],
  [0.5, 'tsp', 3, '1½ tsp'],
  [1.5, 'tsp', 2, '1 tbsp'],
  [1, 'tbsp', 0.5, '1½ tsp'],
  [2, 'tbsp', 0.75, '1½ tbsp'],
  [7, 'tbsp', 0.4, '3 tbsp'],
  [0.5, null, 0.5, '¼'],
  [3, null, 0.5, '1½'],
  [5, null, 1.25, '6'],
  [null, null, 2, ''],
])('scales %s %s by %d to "%s"', (quantity, unit, scaleFactor, expected) => {
  expect(formatIngredientAmount({ quantity, unit }, scaleFactor, String)).toBe(expected);
});

test('gives a positive, measurable amount for every recipe and serving count', () => {
  const amounts = RECIPE_CATALOG.flatMap(({ ingredients, serving_count }) =>
    Array.from({ length: MAX_SERVING_COUNT }, (_, index) => (index + 1) / serving_count).flatMap(
      (scaleFactor) =>
        ingredients
          .filter(({ quantity }) => quantity !== null)
          .map((ingredient) => formatIngredientAmount(ingredient, scaleFactor, String)),
    ),
  );
  const amountPattern = /^([1-9]\d*(\.\d\d?|[¼½¾])?|[¼½¾])( (g|kg|ml|l|tsp|tbsp))?$/;

  expect(amounts.filter((amount) => !amountPattern.test(amount))).toEqual([]);
});

test('keeps every weight and volume as written at the recipe’s own serving count', () => {
  const changedIngredients = RECIPE_CATALOG.flatMap(({ ingredients }) => ingredients)
    .filter(({ unit }) => ['g', 'kg', 'ml', 'l'].includes(unit))
    .filter(
      (ingredient) =>
        formatIngredientAmount(ingredient, 1, String) !==
        `${ingredient.quantity} ${ingredient.unit}`,
    );

  expect(changedIngredients).toEqual([]);
});
