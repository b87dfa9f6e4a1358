import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { lightTheme } from '@/constants/theme';
import { readRecords } from '@/dev/seed/households';
import { createFormatter } from '@/lib/domain/createFormatter';
import { addMonths, getLocalDate } from '@/lib/domain/dates';
import { buildItem } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const OFFLINE_MESSAGE = 'Offline — changes will sync';

const today = getLocalDate(Date.now());
const { formatShortDate } = createFormatter('en-SE', 'SEK');

const pressTab = async (name) => userEvent.press(await screen.findByRole(TAB_ROLE, { name }));
const findBestBefore = (monthCount) =>
  screen.findByText(`by ${formatShortDate(addMonths(today, monthCount), today)}`);

test('acceptance check 3: an added item shows its best-before date, badge and value', async () => {
  const { device, householdId } = await renderHouseholdApp();

  await pressButton('Add item');
  await pressButton('Minced beef');
  await pressButton('Increase Quantity');
  await pressButton(/^Where/);
  await pressButton('Chest · Top');
  await pressButton(/^Price/);
  await fillField('Price', '45');
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname('/'));

  expect(await findBestBefore(4)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ days left$/)).toHaveStyle({ color: lightTheme.tones.fresh.text });
  expect(screen.getByText(/^90\skr$/)).toBeOnTheScreen();
  await act(() => device.synchronize());
  expect(await readRecords(householdId, 'items')).toMatchObject([
    { compartment_id: 'top', quantity: 2, unit: 'pack', unit_price: 45, frozen_on: today },
  ]);
});

test('acceptance check 4: a shorter storage time moves the best-before date', async () => {
  const items = [buildItem({ frozen_on: today })];
  const { device, householdId } = await renderHouseholdApp({ records: { items } });
  await findBestBefore(4);

  await pressTab('Foods');
  await fillField('Search foods', 'Minced beef');
  await pressButton(/^Minced beef, 4 months/);
  await pressButton('Decrease Months it keeps');
  expect(await screen.findByText('1 item gets a new best-before date.')).toBeOnTheScreen();
  await pressButton('Save');
  await pressTab('Inventory');

  expect(await findBestBefore(3)).toBeOnTheScreen();
  await act(() => device.synchronize());
  expect(await readRecords(householdId, 'foodTypes')).toContainEqual(
    expect.objectContaining({ name: 'Minced beef', storage_months: 3 }),
  );
});

test('acceptance check 8: a minimum of 2 with 1 in stock is below, with a shortfall of 1', async () => {
  await renderHouseholdApp({
    records: { items: [buildItem({ quantity: 1 })] },
    initialUrl: '/stock',
  });

  await pressButton('Add a minimum');
  await pressButton('Minced beef');
  await fillField('Minimum', '2');
  await pressButton('Save');
  expect(await screen.findByText('Below · buy 1')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: 'Shopping list (1)' }));
  expect(await screen.findByText('Buy 1 pack')).toBeOnTheScreen();
});

test('acceptance check 10: an item added in airplane mode shows at once and syncs later', async () => {
  const { device, householdId } = await renderHouseholdApp();
  act(() => device.setConnected(false));

  await pressButton('Add item');
  await pressButton('Minced beef');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Minced beef, .*waiting to sync$/)).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(await readRecords(householdId, 'items')).toEqual([]);

  act(() => device.setConnected(true));

  await waitFor(() => expect(screen.queryByLabelText(/waiting to sync/)).not.toBeOnTheScreen());
  expect(screen.getByLabelText(/^Minced beef, /)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  expect(await readRecords(householdId, 'items')).toMatchObject([{ food_type_id: 'minced-beef' }]);
});
