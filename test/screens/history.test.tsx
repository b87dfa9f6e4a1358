import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { readRecords } from '@/dev/seed/households';
import { buildItem, buildItemEvent, buildItemFields } from '@/test/support/builders';
import { expectAccessibleControls } from '@/test/support/expectAccessibleControls';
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

test('sums up the value thrown away', async () => {
  await renderDiscardEvent();

  await openSummary();

  expect(await screen.findByLabelText(/Thrown away: 90/)).toBeOnTheScreen();
});

test('gives every control of the summary a role and a label', async () => {
  await renderDiscardEvent();
  await openSummary();

  expectAccessibleControls();
});
