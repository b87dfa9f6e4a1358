import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { BackHandler } from 'react-native';

import { readRecords, writeRecords } from '@/dev/seed/households';
import { buildFoodType, buildFreezer, buildItem, buildItemFields } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp, restartApp } from '@/test/support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function openFile(content, options = {}) {
  const app = await renderHouseholdApp({ initialUrl: '/import', ...options });
  app.device.fileTransfer.setPickedFile('freezer.csv', content);
  await pressButton('Choose a file');
  return app;
}

async function confirmImport(buttonName) {
  await pressButton(buttonName);
  await pressButton('Import');
}

async function readImportedItems(householdId) {
  await screen.findByText(/items? imported$/);
  return readRecords(householdId, 'items');
}

test('imports a file with a new freezer', async () => {
  const { householdId } = await openFile('Vara;Antal;Enhet;Frys\nÄlgfärs;1,5;kg;Garage');
  await screen.findByText('1 new freezer: Garage');

  await confirmImport('Import 1 item');

  const items = await readImportedItems(householdId);
  const garage = (await readRecords(householdId, 'freezers')).find(({ name }) => name === 'Garage');
  expect(items).toMatchObject([
    { food_type_id: 'minced-elk', quantity: 1.5, freezer_id: garage.id },
  ]);
});

test('saves nothing when the confirmation is cancelled', async () => {
  const { device } = await openFile('soup');

  await pressButton('Import 1 item');
  await pressButton('Cancel');

  expect(device.getHouseholdState().data.items.size).toBe(0);
});

test('previews the clipboard with each problem and its line', async () => {
  getStringAsync.mockResolvedValue('Name\tQty\nSoup\t2\nPeas\tlots');
  await renderHouseholdApp({ initialUrl: '/import' });

  await pressButton('Paste what you copied');

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText(/“lots” isn’t an amount/)).toBeOnTheScreen();
});

test('keeps typed text when the user goes back from the preview', async () => {
  await renderHouseholdApp({ initialUrl: '/import' });
  fireEvent.changeText(await screen.findByLabelText('Or type your list'), 'peas 500g');
  await pressButton('Preview');
  await screen.findByText('1 row has no frozen date, so today is used.');

  await pressButton('Back');

  expect(screen.getByLabelText('Or type your list')).toHaveDisplayValue('peas 500g');
});

test('refuses a file that is not UTF-8', async () => {
  await openFile(Uint8Array.from(Buffer.from('Blåbär', 'latin1')));

  expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
});

test('imports an ambiguous date only after the order is answered', async () => {
  const { householdId } = await openFile('Name,Frozen\nSoup,03/04/2026\nPizza,2026-05-06');
  expect(await screen.findByRole('button', { name: 'Answer to continue' })).toBeDisabled();

  await userEvent.press(screen.getByText('Month first'));
  await confirmImport('Import 2 items');

  const items = await readImportedItems(householdId);
  expect(items.map((item) => item.frozen_on).sort()).toEqual(['2026-03-04', '2026-05-06']);
});

test('applies a changed column mapping', async () => {
  await openFile('Name,Left\nSoup,3 portions');
  await userEvent.press(await screen.findByText('Columns'));

  await pressButton('Left: Not imported');
  await userEvent.press(await screen.findByText('Quantity'));

  expect(await screen.findByText(/3 portions · frozen today/)).toBeOnTheScreen();
});

test('lets a member pick an existing freezer for an unknown one', async () => {
  const freezers = [buildFreezer(), buildFreezer({ id: 'cellar', name: 'Cellar', sort: 1 })];
  const { householdId } = await openFile('Name,Freezer\nSoup,Garage', {
    role: 'member',
    records: { freezers },
  });

  await userEvent.press(await screen.findByText('“Garage”'));
  await userEvent.press(await screen.findByText('Cellar'));
  await confirmImport('Import 1 item');

  expect(await readImportedItems(householdId)).toMatchObject([{ freezer_id: 'cellar' }]);
});

test('marks a row that is past its best-before date', async () => {
  await openFile('Name,Frozen\nSoup,2020-05-06');

  expect(await screen.findByText('Past its best')).toBeOnTheScreen();
});

test('leaves a duplicate out until it is ticked', async () => {
  await openFile('2 packs minced beef', { records: { items: [buildItem()] } });
  await screen.findByText('Already in the freezer');

  await userEvent.press(screen.getByRole('checkbox', { checked: false }));

  expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeEnabled();
});

test('resumes an offline import exactly once after a restart', async () => {
  const { device, householdId } = await openFile('soup\n'.repeat(70));
  await act(async () => device.setConnected(false));
  await confirmImport('Import 70 items');
  await screen.findByText('0 of 70');

  await restartApp(device);
  await screen.findByText('0 of 70');
  await act(async () => {
    device.setConnected(true);
    // The first call can join an attempt that began offline, and ends when that attempt fails.
    await device.synchronize();
    await device.synchronize();
  });

  expect(await readRecords(householdId, 'items')).toHaveLength(70);
  expect(screen.queryByRole('progressbar', { name: 'Import progress' })).toBeNull();
});

test('exports the inventory from Settings in read-only mode', async () => {
  const { device } = await renderHouseholdApp({
    initialUrl: '/settings',
    trialAgeDays: 31,
    records: { items: [buildItem()] },
  });
  await waitFor(() => expect(screen).toHavePathname('/paywall'));
  await pressButton('Close');

  await pressButton(/Export/);

  await waitFor(() => expect(device.fileTransfer.sharedFiles[0]?.content).toContain('Minced beef'));
});

test('returns from the preview with the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openFile('soup');
  await screen.findByText('Check your list');

  const [, lastBackListener] = addEventListener.mock.lastCall;
  await act(async () => void lastBackListener());

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('reports success although an earlier import has failed', async () => {
  const { device, householdId } = await openFile('soup');
  const item = {
    id: 'earlier',
    food: buildFoodType(),
    fields: buildItemFields({ freezer_id: 'garage' }),
  };
  const garage = buildFreezer({ id: 'garage', name: 'Garage' });
  await writeRecords(householdId, { freezers: [garage] });
  await device.synchronize();
  device.setConnected(false);
  await device.runCommands([{ type: 'importItems', arguments: { items: [item], row_count: 1 } }]);
  await writeRecords(householdId, { freezers: [{ ...garage, is_deleted: true }] });
  device.setConnected(true);
  await screen.findByRole('button', { name: 'Review' });

  await confirmImport('Import 1 item');

  expect(await screen.findByText('1 item imported')).toBeOnTheScreen();
});

test('ends on Inventory when it was opened from Settings', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: '/settings' });
  device.fileTransfer.setPickedFile('freezer.csv', 'soup');
  await pressButton(/^Import/);
  await pressButton('Choose a file');
  await confirmImport('Import 1 item');

  await pressButton('Go to Inventory');

  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('says so when the server refuses the rows', async () => {
  const garage = buildFreezer({ id: 'garage', name: 'Garage', sort: 1 });
  const { device, householdId } = await openFile('Name,Freezer\nSoup,Garage', {
    records: { freezers: [buildFreezer(), garage] },
  });
  await act(async () => device.setConnected(false));
  await confirmImport('Import 1 item');
  await screen.findByText('1 item saved on this phone');

  await writeRecords(householdId, { freezers: [{ ...garage, is_deleted: true }] });
  await act(async () => device.setConnected(true));

  expect(await screen.findByText('Some rows weren’t saved')).toBeOnTheScreen();
});

test('says so when the preview cannot be created', async () => {
  const { device } = await renderHouseholdApp({ initialUrl: '/import' });
  device.fileTransfer.setPickedFile('freezer.csv', 'Name,Freezer\nSoup,Garage');
  jest.spyOn(device.getServices(), 'createId').mockImplementationOnce(() => {
    throw new Error('The random source is unavailable');
  });

  await pressButton('Choose a file');

  expect(await screen.findByText(/That list couldn’t be read/)).toBeOnTheScreen();
});
