import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { readRecords } from '@/dev/seed/households';
import { createItemAmount, createMoveCommands } from '@/lib/mutations/commandBuilders';
import { buildFreezer, buildItem, buildItemEvent, buildItemFields } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

/** The event's author is not a member, and its item is gone. */
function renderDiscardEvent() {
  const item = buildItemFields({ unit_price: 45 });
  const event = buildItemEvent({
    type: 'discarded',
    item,
    quantity_delta: -2,
    occurred_at: Date.now(),
  });
  return renderHouseholdApp({ records: { itemEvents: [event] }, initialUrl: '/history' });
}

async function openSummary() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Eaten and wasted' }));
}

test('says who did what', async () => {
  const { device } = await renderHouseholdApp({
    records: { items: [buildItem()] },
    initialUrl: '/history',
  });
  const amounts = [{ item_id: 'beef', quantity: 1, unit: 'pack' }];

  await device.runCommands([{ type: 'removeItems', arguments: { reason: 'taken_out', amounts } }]);

  expect(await screen.findByText(/anna took out 1 pack/)).toBeOnTheScreen();
});

test('names someone who has left as a former member', async () => {
  await renderDiscardEvent();

  expect(await screen.findByText(/Former member threw away 2 packs/)).toBeOnTheScreen();
});

test('restores a removed item', async () => {
  const { householdId } = await renderDiscardEvent();

  await pressButton('Put back Minced beef');

  await waitFor(async () =>
    expect(await readRecords(householdId, 'items')).toMatchObject([{ quantity: 2 }]),
  );
});

describe('a move of three items', () => {
  beforeEach(async () => {
    const items = ['first', 'second', 'third'].map((id) => buildItem({ id }));
    const freezers = [buildFreezer(), buildFreezer({ id: 'garage', name: 'Garage', sort: 1 })];
    const { device } = await renderHouseholdApp({
      records: { items, freezers },
      initialUrl: '/history',
    });
    const amounts = items.map((item) => createItemAmount(item));
    const destination = { freezer_id: 'garage', compartment_id: null };
    await device.runCommands(createMoveCommands(destination, amounts));
  });

  test('is one row', async () => {
    expect(await screen.findByText(/anna moved them to Garage/)).toBeOnTheScreen();
    expect(screen.queryAllByText('Minced beef')).toHaveLength(0);
  });

  test('lists its items when pressed', async () => {
    await pressButton(/3 items/);

    expect(await screen.findAllByText('Minced beef')).toHaveLength(3);
  });
});

test('sums up the value thrown away', async () => {
  await renderDiscardEvent();

  await openSummary();

  expect(await screen.findByLabelText(/Thrown away: 90/)).toBeOnTheScreen();
});
