import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildItem, buildStockRule } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

function renderShortfall(initialUrl) {
  const items = [buildItem({ quantity: 1, unit_price: 45 })];
  return renderHouseholdApp({
    records: { items, stockRules: [buildStockRule({ min_quantity: 3 })] },
    initialUrl,
  });
}

test('creates a new food with the storage time entered in the form', async () => {
  const { device } = await renderShortfall('/stock-rules/new');
  await fillField('Search foods or type your own', 'Kroppkakor XL');
  await pressButton(/^Add .Kroppkakor XL/);

  await fillField('Months it keeps', '6');
  await pressButton('Save');

  await waitFor(() =>
    expect([...device.getHouseholdState().data.foodTypes.values()]).toContainEqual(
      expect.objectContaining({ name: 'Kroppkakor XL', storage_months: 6 }),
    ),
  );
});

test('starts a minimum in the unit that is in stock', async () => {
  await renderHouseholdApp({
    records: { items: [buildItem({ quantity: 2, unit: 'kg' })] },
    initialUrl: '/stock-rules/new',
  });

  await pressButton('Minced beef');

  expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
});

test('refuses a second minimum for the same food and unit', async () => {
  await renderShortfall('/stock-rules/new');

  await pressButton('Minced beef');
  await pressButton('Save');

  expect(await screen.findByText(/already has a minimum/)).toBeOnTheScreen();
});

test('shows OK after the minimum is lowered', async () => {
  await renderShortfall('/stock');

  await pressButton(/Minced beef/);
  await fillField('Minimum', '1');
  await pressButton('Save');

  expect(await screen.findByText('OK')).toBeOnTheScreen();
});

test('brings a deleted minimum back with Undo', async () => {
  await renderShortfall('/stock');
  await pressButton(/Minced beef/);
  await pressButton('Delete');
  await screen.findByText('Never run out');

  await pressButton('Undo');

  expect(await screen.findByText('Below · buy 2')).toBeOnTheScreen();
});

test('adds the shortfall at the last location and price when a line is ticked offline', async () => {
  const { device } = await renderShortfall('/stock?view=shopping');
  device.setConnected(false);

  await pressButton('Bought 2 packs of Minced beef');
  await pressButton('Save');

  await waitFor(() =>
    expect([...device.getHouseholdState().data.items.values()]).toContainEqual(
      expect.objectContaining({ quantity: 2, unit_price: 45, compartment_id: 'top' }),
    ),
  );
});

test('shares the shopping list as text', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderShortfall('/stock?view=shopping');

  await pressButton('Share the list');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'For the freezer:\n• Minced beef, 2 packs' });
});
