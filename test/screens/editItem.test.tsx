import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRemoveCommands } from '@/lib/mutations/commandBuilders';
import { listItems, pressRadio, saveForm, waitForInventory } from '@/test/screens/support/itemForm';
import { buildItem, buildMealPlan, buildMealLine } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

async function openEditForm(records) {
  const app = await renderHouseholdApp({ records });
  act(() => router.push('/items/beef/edit'));
  await screen.findByText('Edit item');
  return app;
}

const plannedRecords = {
  items: [buildItem({ quantity: 2, unit: 'kg' })],
  mealPlans: [buildMealPlan({ lines: [buildMealLine({ quantity: 1, unit: 'kg' })] })],
};

test('keeps an untouched price exactly', async () => {
  const item = buildItem({ quantity: 750, unit: 'g', unit_price: 49.9 / 750 });
  const { device } = await openEditForm({ items: [item] });

  await pressButton(/^Price/);
  await pressButton('Decrease Quantity');
  await saveForm();

  expect(listItems(device)[0]).toMatchObject({ quantity: 700, unit_price: 49.9 / 750 });
});

test('refuses 2000 g for 2 kg that a meal uses', async () => {
  const { device } = await openEditForm(plannedRecords);

  await fillField('Quantity', '2000');
  await pressRadio('g');
  await pressButton('Save');

  expect(await screen.findByText(/^A planned meal uses this item/)).toBeOnTheScreen();
  expect(listItems(device)[0]).toMatchObject({ quantity: 2, unit: 'kg' });
});

describe('a change of unit', () => {
  const records = { items: [buildItem({ unit: 'kg', unit_price: 100 })] };

  test('keeps the value', async () => {
    const { device } = await openEditForm(records);

    await pressRadio('g');
    await fillField('Quantity', '2000');
    await screen.findByText(/The value stays 200\skr/);
    await saveForm();

    expect(listItems(device)[0]).toMatchObject({ quantity: 2000, unit: 'g', unit_price: 0.1 });
  });

  test('that is reverted keeps the unit price', async () => {
    const { device } = await openEditForm(records);

    await pressRadio('g');
    await pressRadio('kg');
    await fillField('Quantity', '3');
    await saveForm();

    expect(listItems(device)[0]).toMatchObject({ quantity: 3, unit: 'kg', unit_price: 100 });
  });

  test('keeps the value after a switch to the unit price', async () => {
    const { device } = await openEditForm(records);
    await pressRadio('g');
    await fillField('Quantity', '2000');

    await pressButton(/Price/);
    await pressRadio('Per g');
    await saveForm();

    expect(listItems(device)[0]).toMatchObject({ quantity: 2000, unit: 'g', unit_price: 0.1 });
  });

  async function changeUnitAfterTypingPrice() {
    const app = await openEditForm(records);
    await pressButton(/Price/);
    await fillField('Price', '90');
    await pressRadio('g');
    await fillField('Quantity', '2000');
    return app;
  }

  test('shows the value that a typed price gives', async () => {
    await changeUnitAfterTypingPrice();

    expect(await screen.findByText(/the value becomes 180\s000\skr/)).toBeOnTheScreen();
  });

  test('can restore the previous value over a typed price', async () => {
    const { device } = await changeUnitAfterTypingPrice();

    await pressButton(/^Keep 200/);
    await saveForm();

    expect(listItems(device)[0]).toMatchObject({ quantity: 2000, unit: 'g', unit_price: 0.1 });
  });
});

test('asks before lowering the quantity below the planned one', async () => {
  const { device } = await openEditForm(plannedRecords);

  await fillField('Quantity', '0,5');
  await pressButton('Save');
  await pressButton('Save anyway');
  await waitForInventory();

  expect(device.getHouseholdState().data.mealPlans.get('monday').lines[0].quantity).toBe(0.5);
});

test('keeps a take-out that happens while the note is being edited', async () => {
  const { device } = await openEditForm({ items: [buildItem()] });
  await pressButton(/^Note/);
  await fillField('Note', 'For tacos');

  const amounts = [{ item_id: 'beef', quantity: 1, unit: 'pack' }];
  await act(() => device.runCommands(createRemoveCommands('taken_out', amounts)));
  await screen.findByText(/^The amount changed to 1 pack/);
  await saveForm();

  expect(listItems(device)[0]).toMatchObject({ quantity: 1, note: 'For tacos' });
});

test('takes out one pack and closes', async () => {
  const { device } = await openEditForm({ items: [buildItem({ quantity: 3 })] });

  await pressButton('Take out');
  await pressButton(/1 pack/);
  await waitForInventory();

  expect(listItems(device)[0].quantity).toBe(2);
});

test('deletes the item and closes, also with unsaved changes', async () => {
  const { device } = await openEditForm({ items: [buildItem()] });
  await pressButton('Increase Quantity');

  await pressButton('Delete');
  await waitForInventory();

  expect(listItems(device)).toEqual([]);
});

test('asks before discarding changes', async () => {
  await openEditForm({ items: [buildItem()] });
  await pressButton('Increase Quantity');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
