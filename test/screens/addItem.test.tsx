import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readRecords } from '@/dev/seed/households';
import { listItems, pressRadio, saveForm, waitForInventory } from '@/test/screens/support/itemForm';
import { buildFoodType, buildFreezer, buildItem, buildStockRule } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const SEARCH_LABEL = 'Search foods or type your own';
const BEEF_URL = '/items/new?foodTypeId=minced-beef';

test('adds a recent food in three taps', async () => {
  const { device, householdId } = await renderHouseholdApp({ records: { items: [buildItem()] } });

  await pressButton('Add item');
  await pressButton('Green peas');
  await saveForm();

  expect(screen.getByText(/^Added .* of Green peas$/)).toBeOnTheScreen();
  await act(() => device.synchronize());
  expect(await readRecords(householdId, 'items')).toHaveLength(2);
});

test('adds one item when Save is tapped twice', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: BEEF_URL });
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForInventory();

  expect(listItems(device)).toHaveLength(1);
});

test('shows the value of 1,5 kg at 89,90 before saving', async () => {
  await renderHouseholdApp({ initialUrl: BEEF_URL });

  await pressRadio('kg');
  await fillField('Quantity', '1,5');
  await pressButton(/^Price/);
  await fillField('Price', '89,90');

  expect(await screen.findByText(/= 134,85\skr$/)).toBeOnTheScreen();
});

test('shows and stores a total price for 750 g', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: BEEF_URL });

  await pressRadio('g');
  await fillField('Quantity', '750');
  await pressButton(/^Price/);
  await fillField('Price', '49.90');
  expect(await screen.findByText(/^49,90\skr in total$/)).toBeOnTheScreen();
  await saveForm();

  expect(listItems(device)[0].unit_price).toBe(49.9 / 750);
});

test.each([
  ['g', 0.1],
  ['pack', null],
])(
  'changes a suggested price of 100 per kg, for the unit %s, to %s',
  async (unit, expectedPrice) => {
    const { device } = await renderHouseholdApp({
      initialUrl: `${BEEF_URL}&unit=kg&quantity=2&unitPrice=100`,
    });
    await screen.findByText('Where');

    await pressRadio(unit);
    await fillField('Quantity', '500');
    await saveForm();

    expect(listItems(device)).toMatchObject([{ unit, unit_price: expectedPrice }]);
  },
);

test('shows the errors of a missing food and the quantity 1,5,2', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: '/items/new' });

  await fillField('Quantity', '1,5,2');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount, such as 2 or 1.5.')).toBeOnTheScreen();
  expect(screen.getByText(/^Choose a food/)).toBeOnTheScreen();
  expect(listItems(device)).toEqual([]);
});

test('creates a food from free text with an edited storage time', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: '/items/new' });

  await fillField(SEARCH_LABEL, 'Palt');
  await pressButton('Add “Palt” as a new food');
  expect(screen.getByLabelText('Months it keeps')).toHaveDisplayValue('3');
  await pressButton('Increase Months it keeps');
  await saveForm();

  const foodType = device.getHouseholdState().data.foodTypes.get(listItems(device)[0].food_type_id);
  expect(foodType).toMatchObject({ name: 'Palt', storage_months: 4, is_predefined: false });
});

test('offers the existing Älgfärs, and no new food, for another case or form', async () => {
  const foodTypes = [buildFoodType({ id: 'custom-elk', name: 'Älgfärs' })];
  await renderHouseholdApp({ records: { foodTypes }, initialUrl: '/items/new' });

  for (const query of ['älgfärs', 'ÄLGFÄRS ', 'Älgfärs'.normalize('NFD')]) {
    await fillField(SEARCH_LABEL, query);

    expect(await screen.findByRole('button', { name: 'Älgfärs' })).toBeOnTheScreen();
    expect(screen.queryByText('As a new food of your own')).toBeNull();
  }
});

test('selects the unit of the chosen food’s stock rule', async () => {
  const stockRules = [buildStockRule({ unit: 'g' })];
  await renderHouseholdApp({ records: { stockRules }, initialUrl: '/items/new' });

  await pressButton('Minced beef');

  expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('500');
});

test('keeps the location and the frozen date after "Save and add more"', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: BEEF_URL });
  await pressButton(/^Where/);
  await pressButton('Chest · Top');
  await pressButton(/^Frozen/);
  await pressButton('Yesterday');

  await pressButton('Save and add more');
  await screen.findByText('What are you freezing?');
  await pressButton('Green peas');
  await saveForm();

  const [{ frozen_on }, secondItem] = listItems(device);
  expect(secondItem).toMatchObject({ compartment_id: 'top', frozen_on });
});

test('shows the new row when it is in another freezer', async () => {
  const freezers = [buildFreezer(), buildFreezer({ id: 'kitchen', name: 'Kitchen', sort: 1 })];
  await renderHouseholdApp({
    records: { freezers },
    initialUrl: `${BEEF_URL}&freezerId=kitchen`,
  });

  await saveForm();

  expect(await screen.findByRole('button', { name: /^Minced beef, 1 pack/ })).toBeOnTheScreen();
});

test('expands the collapsed compartment of the new row', async () => {
  await renderHouseholdApp({ records: { items: [buildItem()] } });
  await pressButton(/^Top/);
  act(() => router.push(`${BEEF_URL}&compartmentId=top`));

  await saveForm();

  expect(await screen.findByRole('button', { name: /^Minced beef, 1 pack/ })).toBeOnTheScreen();
});

test('stores a label, a note and a best-before override', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: BEEF_URL });

  await pressButton(/^Label/);
  await fillField('Label', 'Box 12');
  await pressButton(/^Note/);
  await fillField('Note', 'For tacos');
  await pressButton('Change best-before date');
  await pressButton('15');
  await saveForm();

  expect(listItems(device)[0]).toMatchObject({
    label: 'Box 12',
    note: 'For tacos',
    best_before_override: expect.stringMatching(/-15$/),
  });
});

test('keeps the form open when the device cannot store the item', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: BEEF_URL });
  device.storage.setFull(true);

  await pressButton('Save');

  expect(await screen.findAllByText(/Free up some space/)).not.toHaveLength(0);
  expect(screen).toHavePathname('/items/new');
});
