import { writeRecords } from '@/dev/seed/households';
import { disconnectPage } from '@/test/browser/support/previewPage';
import type { Scenario } from '@/test/browser/support/Scenario';
import { buildMealLine, buildMealPlan } from '@/test/support/builders';

const RECIPE_PATH = '/recipes/mild-chicken-curry?mealId=meal-5';
const COOKING_PATH = '/recipes/mild-chicken-curry/cook?mealId=meal-5&servings=3';

function seedMeal(food_type_id: string, food_name: string): Scenario['seed'] {
  const mealPlan = buildMealPlan({ lines: [buildMealLine({ food_type_id, food_name })] });
  return ({ householdId }) => writeRecords(householdId, { mealPlans: [mealPlan] });
}

export const scenarios: Scenario[] = [
  {
    name: 'ideas',
    path: '/meals/meal-5/recipes',
    steps: (page) => page.getByText('View recipe').first().waitFor(),
  },
  {
    name: 'ideas substitute',
    variant: 'empty',
    path: '/meals/monday/recipes',
    seed: seedMeal('minced-turkey', 'Minced turkey'),
    steps: (page) =>
      page
        .getByText(/can replace/)
        .first()
        .waitFor(),
  },
  {
    name: 'ideas no match',
    variant: 'empty',
    path: '/meals/monday/recipes',
    seed: seedMeal('leftovers', 'Leftovers'),
    steps: (page) => page.getByText('No recipes for this food').waitFor(),
  },
  {
    name: 'ideas offline',
    path: '/meals/meal-5',
    async steps(page) {
      await page.getByText('Recipe ideas').waitFor();
      await disconnectPage(page);
      await page.getByText('Recipe ideas').click();
      await page.getByText('Recipes need a connection.').waitFor();
    },
  },
  { name: 'recipe', path: RECIPE_PATH, steps: (page) => page.getByText('4 servings').waitFor() },
  {
    name: 'recipe scrolled',
    path: RECIPE_PATH,
    async steps(page) {
      await page.getByRole('button', { name: 'Fewer servings' }).click();
      await page.getByText(/^Brown the chicken/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'cooking', path: COOKING_PATH, steps: (page) => page.getByText('Step 1 of').waitFor() },
];
