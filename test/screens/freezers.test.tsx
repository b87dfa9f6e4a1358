import { screen, waitFor } from '@testing-library/react-native';

import { sortFreezers } from '@/lib/domain/locations';
import { buildFreezer, buildItem } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const TWO_FREEZERS = [buildFreezer(), buildFreezer({ id: 'kitchen', name: 'Kitchen', sort: 1 })];

function listFreezerNames(device) {
  return sortFreezers(device.getHouseholdState().data.freezers.values()).map(({ name }) => name);
}

test('adds a freezer', async () => {
  await renderHouseholdApp({ initialUrl: '/freezers' });

  await pressButton('Add freezer');
  await fillField('Freezer name', 'Garage');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Move Garage up' })).toBeOnTheScreen();
});

test('refuses the name of another freezer beside the field', async () => {
  await renderHouseholdApp({ records: { freezers: TWO_FREEZERS }, initialUrl: '/freezers/chest' });

  await pressButton(/Rename freezer/);
  await fillField('Freezer name', 'kitchen');
  await pressButton('Save');

  expect(await screen.findByText('You already have a freezer with that name.')).toBeOnTheScreen();
});

test('reorders the freezers', async () => {
  const { device } = await renderHouseholdApp({
    records: { freezers: TWO_FREEZERS },
    initialUrl: '/freezers',
  });

  await pressButton('Move Kitchen up');

  await waitFor(() => expect(listFreezerNames(device)).toEqual(['Kitchen', 'Chest']));
});

test('deletes an empty freezer', async () => {
  const { device } = await renderHouseholdApp({
    records: { freezers: TWO_FREEZERS },
    initialUrl: '/freezers/chest',
  });

  await pressButton(/Delete freezer/);

  await waitFor(() => expect(listFreezerNames(device)).toEqual(['Kitchen']));
});

test('adds a compartment', async () => {
  await renderHouseholdApp({ initialUrl: '/freezers/chest' });

  await pressButton('Add compartment');
  await fillField('Compartment name', 'Basket');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Move Basket up' })).toBeOnTheScreen();
});

test('puts the items back when deleting a compartment is undone', async () => {
  await renderHouseholdApp({ records: { items: [buildItem()] }, initialUrl: '/freezers/chest' });

  await pressButton(/Top/);
  await pressButton(/Its items stay/);
  await pressButton('Undo');

  expect(await screen.findByText('1 item')).toBeOnTheScreen();
});

test('tells a member who can change the freezers', async () => {
  await renderHouseholdApp({ role: 'member', initialUrl: '/freezers' });

  expect(await screen.findByText(/Only anna, the owner, can change/)).toBeOnTheScreen();
});
