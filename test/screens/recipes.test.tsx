import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { BackendError } from '@/lib/services/BackendError';
import { buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp, restartApp } from '@/test/support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const CURRY_URL = '/recipes/mild-chicken-curry?mealId=monday';
const CURRY_FIELDS = { recipe_id: 'mild-chicken-curry', recipe_title: 'Mild chicken curry' };

function renderRecipes(initialUrl, { food_type_id = 'chicken-thighs', ...mealFields } = {}) {
  const records = {
    items: [
      buildItem({ id: 'main', food_type_id }),
      buildItem({ id: 'peas', food_type_id: 'green-peas' }),
    ],
    mealPlans: [
      buildMealPlan({ lines: [buildMealLine({ item_id: 'main', food_type_id })], ...mealFields }),
    ],
  };
  return renderHouseholdApp({ initialUrl, records });
}

describe('suggestions', () => {
  test('state a substitute, also in the recipe', async () => {
    await renderRecipes('/meals/monday/recipes', { food_type_id: 'minced-turkey' });
    await screen.findAllByText(/^Minced turkey can replace/);

    await pressButton('View recipe: Friday beef tacos');

    await screen.findByText('Ingredients');
    expect(await screen.findByText(/^Minced turkey can replace/)).toBeOnTheScreen();
  });

  test('say what to do when nothing matches', async () => {
    await renderRecipes('/meals/monday/recipes', { food_type_id: 'leftovers' });

    expect(await screen.findByText('No recipes for this food')).toBeOnTheScreen();
  });

  test('offer Retry after a failure', async () => {
    const { device } = await renderRecipes('/meals/monday');
    jest.spyOn(device.getServices().backend, 'callFunction').mockRejectedValueOnce(new Error());
    await pressButton(/Recipe ideas/);
    await screen.findByText('The recipes couldn’t be loaded.');

    await pressButton('Retry');

    expect(await screen.findByText('Mild chicken curry')).toBeOnTheScreen();
  });

  test('report a server error as a failure while the device is online', async () => {
    const { device } = await renderRecipes('/meals/monday');
    jest
      .spyOn(device.getServices().backend, 'callFunction')
      .mockRejectedValueOnce(new BackendError('offline'));

    await pressButton(/Recipe ideas/);

    expect(await screen.findByText('The recipes couldn’t be loaded.')).toBeOnTheScreen();
  });

  test('load when the connection returns', async () => {
    const { device } = await renderRecipes('/meals/monday');
    device.setConnected(false);
    await pressButton(/Recipe ideas/);
    await screen.findByText('Recipes need a connection.');

    device.setConnected(true);

    expect(await screen.findByText('Mild chicken curry')).toBeOnTheScreen();
  });
});

describe('a recipe', () => {
  test('scales its ingredients by servings', async () => {
    await renderRecipes(CURRY_URL);
    await screen.findByText('600 g');

    await pressButton('Fewer servings');

    expect(screen.getByText('450 g')).toBeOnTheScreen();
    expect(screen.getAllByText('1½ tbsp')).toHaveLength(3);
  });

  test('marks the ingredients that are in the freezer', async () => {
    await renderRecipes(CURRY_URL);

    expect(await screen.findAllByText('Planned for this meal')).toHaveLength(1);
    expect(screen.getAllByText('In the freezer')).toHaveLength(1);
  });

  test('is attached to the meal and reopens after a restart', async () => {
    const { device } = await renderRecipes('/meals/monday');
    await pressButton(/Recipe ideas/);
    await pressButton('View recipe: Mild chicken curry');

    await pressButton('Add to meal');
    await waitFor(() => expect(screen).toHavePathname('/meals/monday'));
    await restartApp(device, '/meals/monday');
    await pressButton(/Open the recipe/);

    expect(await screen.findByText('Coconut milk')).toBeOnTheScreen();
  });

  test('is removed from the meal, with Undo', async () => {
    await renderRecipes('/meals/monday', CURRY_FIELDS);

    await pressButton('Remove recipe');
    await waitFor(() => expect(screen.queryByText('Open the recipe')).toBeNull());
    await pressButton('Undo');

    expect(await screen.findByText('Open the recipe')).toBeOnTheScreen();
  });

  test('says so when its id is unknown', async () => {
    await renderRecipes('/recipes/unknown');

    expect(await screen.findByText('This recipe is gone')).toBeOnTheScreen();
  });
});

describe('cooking step by step', () => {
  test('keeps the screen on and ends in "Mark cooked", also when the connection drops', async () => {
    const { device } = await renderRecipes(CURRY_URL);
    await screen.findByText('Ingredients');
    device.setConnected(false);

    await pressButton('Start cooking');
    for (const stepNumber of [1, 2, 3]) {
      await screen.findByText(`Step ${stepNumber} of 4`);
      await pressButton('Next');
    }
    await pressButton('Mark cooked');

    await screen.findByRole('button', { name: 'Freeze leftovers' });
    expect(useKeepAwake).toHaveBeenCalled();
    expect(device.getHouseholdState().data.items.get('main').quantity).toBe(1);
  });

  test('shows the ingredients for the chosen servings', async () => {
    await renderRecipes(CURRY_URL);
    await pressButton('More servings');

    await pressButton('Start cooking');

    await screen.findByText('For 5 servings');
    expect(screen.getByText('750 g')).toBeOnTheScreen();
  });
});
