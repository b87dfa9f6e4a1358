import { screen, waitFor } from '@testing-library/react-native';

import { readRecords, writeRecords } from '@/dev/seed/households';
import { buildItem } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

/** Edits a note offline while the server gets `serverItem`, then opens the failed edits. */
async function renderFailedEdit(serverItem) {
  const { device, householdId } = await renderHouseholdApp({ records: { items: [buildItem()] } });
  device.setConnected(false);
  const edit = { previous: { note: null }, next: { note: 'For tacos' } };
  await device.runCommands([
    { type: 'editItem', arguments: { item_id: 'beef', unit: 'pack', edit, food: null } },
  ]);
  await writeRecords(householdId, { items: [serverItem] });
  device.setConnected(true);
  await pressButton('Review');
  return { device, householdId };
}

test('gives the reason why an edit of a deleted item failed', async () => {
  await renderFailedEdit(buildItem({ is_deleted: true }));

  expect(await screen.findByText('That item is no longer in the freezer.')).toBeOnTheScreen();
});

test('still shows what the user typed', async () => {
  await renderFailedEdit(buildItem({ is_deleted: true }));

  expect(await screen.findByText('Note: For tacos')).toBeOnTheScreen();
});

test('discards a failed edit', async () => {
  await renderFailedEdit(buildItem({ is_deleted: true }));

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('writes a field that lost a conflict when it is retried', async () => {
  const laterItem = buildItem({ note: 'For lasagne', updated_at: Date.now() + 60_000 });
  const { device, householdId } = await renderFailedEdit(laterItem);
  device.clock.advanceTime(120_000);

  await pressButton('Retry');

  await waitFor(async () =>
    expect(await readRecords(householdId, 'items')).toMatchObject([{ note: 'For tacos' }]),
  );
});
