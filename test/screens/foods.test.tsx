import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildFoodType, buildItem, buildStockRule } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const customFood = buildFoodType({ id: 'palt', name: 'Palt' });

const renderFoods = (records = {}) => renderHouseholdApp({ records, initialUrl: '/foods' });
const getFoodTypes = (device) => device.getHouseholdState().data.foodTypes;

async function openFood(name) {
  await fillField('Search foods', name);
  await pressButton(new RegExp(`^${name}, `));
}

async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname('/foods'));
}

afterEach(() => jest.restoreAllMocks());

test('sorts foods in Swedish order in a Swedish locale', async () => {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'useLocales')
    .mockReturnValue([{ languageTag: 'sv-SE' }]);
  const names = ['Ärtor', 'Zucchini', 'Öring', 'Ål', 'abborre'];
  await renderFoods({
    foodTypes: names.map((name, index) => buildFoodType({ id: `custom-${index}`, name })),
  });

  await userEvent.press(await screen.findByLabelText('Your own'));

  const titles = screen.getAllByText(new RegExp(`^(${names.join('|')})$`));
  expect(titles.map(({ props }) => props.children).join()).toBe('abborre,Zucchini,Ål,Ärtor,Öring');
});

test('finds a food by its Swedish alias', async () => {
  await renderFoods();

  await fillField('Search foods', 'nötfärs');

  expect(await screen.findByLabelText('Minced beef, 4 months · packs')).toBeOnTheScreen();
});

test('filters by category', async () => {
  await renderFoods();

  await pressButton('Poultry');

  expect(await screen.findByText('Chicken thighs')).toBeOnTheScreen();
  expect(screen.queryByText('Bacon')).toBeNull();
});

test('adds a food from a search without results', async () => {
  await renderFoods();

  await fillField('Search foods', 'Kroppkakor');
  await pressButton('Add as a new food');
  await saveForm();

  expect(await screen.findByLabelText(/^Kroppkakor, 3 months · pcs, Your own/)).toBeOnTheScreen();
});

test('refuses a name that another food has', async () => {
  await renderHouseholdApp({ initialUrl: '/food-types/new' });

  await fillField('Name', ' MINCED BEEF');
  await pressButton('Save');

  expect(await screen.findByText('You already have a food with that name.')).toBeOnTheScreen();
});

test('restores one food’s defaults in its form', async () => {
  await renderHouseholdApp({ initialUrl: '/food-types/minced-beef' });
  await fillField('Months it keeps', '9');

  await pressButton('Use default');

  expect(screen.getByLabelText('Months it keeps')).toHaveDisplayValue('4');
});

test('offers no Delete for a predefined food', async () => {
  await renderHouseholdApp({ initialUrl: '/food-types/minced-beef' });

  await screen.findByText('Edit food');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('deletes a custom food, with Undo', async () => {
  const { device } = await renderFoods({ foodTypes: [customFood] });
  await openFood('Palt');

  await pressButton('Delete');
  await waitFor(() => expect(screen).toHavePathname('/foods'));
  expect(getFoodTypes(device).has('palt')).toBe(false);
  await pressButton('Undo');

  await waitFor(() => expect(getFoodTypes(device).has('palt')).toBe(true));
});

test('says what uses a food that cannot be deleted', async () => {
  const records = {
    foodTypes: [customFood],
    items: [buildItem({ food_type_id: 'palt' })],
    stockRules: [buildStockRule({ food_type_id: 'palt' })],
  };
  await renderHouseholdApp({ records, initialUrl: '/food-types/palt' });

  await pressButton('Delete');

  expect(
    await screen.findByText(/used by 1 item in your freezers and 1 minimum in Stock watch/),
  ).toBeOnTheScreen();
});

test('resets a changed food after saying how many items change, and keeps custom foods', async () => {
  const { device } = await renderFoods({ foodTypes: [customFood], items: [buildItem()] });
  await openFood('Minced beef');
  await fillField('Months it keeps', '2');
  await saveForm();
  await screen.findByLabelText(/^Minced beef, 2 months · packs, Changed/);

  await pressButton('Reset to defaults');
  await screen.findByText(/changes to 1 food\..* 1 item gets a new best-before date/);
  await pressButton('Reset');

  await waitFor(() => expect(getFoodTypes(device).get('minced-beef').storage_months).toBe(4));
  expect(getFoodTypes(device).has('palt')).toBe(true);
});

test('opens the paywall instead of a food in read-only mode', async () => {
  await renderHouseholdApp({ initialUrl: '/foods', trialAgeDays: 31 });
  await pressButton('Close');

  await pressButton(/^Bacon, /);

  await waitFor(() => expect(screen).toHavePathname('/paywall'));
});
