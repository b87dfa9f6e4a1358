import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import { readRecords } from '@/dev/seed/households';
import { buildFoodType, buildFreezer, buildItem } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp, restartApp, resumeApp } from '@/test/support/renderApp';

const BEFORE_MIDNIGHT = new Date(2027, 0, 10, 23, 59).getTime();
const FREEZERS = [
  buildFreezer(),
  buildFreezer({ id: 'kitchen', name: 'Kitchen', sort: 1, compartments: [] }),
];
const IN_KITCHEN = { freezer_id: 'kitchen', compartment_id: null };
const DATED_ITEMS = ['09', '10', '24', '25'].map((day) =>
  buildItem({ id: day, label: `Box ${day}`, best_before_override: `2027-01-${day}` }),
);

async function renderInventory(records, options = {}) {
  const app = await renderHouseholdApp({ records, time: BEFORE_MIDNIGHT, ...options });
  await screen.findByRole('button', { name: 'Add item' });
  return app;
}

async function selectOption(role: 'radio' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function listRowLabels(): string[] {
  return screen.queryAllByLabelText(/, frozen /).map((row) => row.props.accessibilityLabel);
}

function waitForRows(expectedNames: string[]) {
  return waitFor(() =>
    expect(
      listRowLabels()
        .map((label) => label.split(', ')[0])
        .sort(),
    ).toEqual(expectedNames),
  );
}

test('offers adding and importing while there are no items', async () => {
  await renderInventory({});

  expect(screen.getByText('No items yet — add your first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add an item' })).toBeOnTheScreen();
  await pressButton('Import a list');
  expect(screen).toHavePathname('/import');
});

test('sums the value of the selected freezer and counts its unpriced items', async () => {
  const items = [
    buildItem({ id: 'priced', quantity: 400, unit: 'g', unit_price: 0.125 }),
    buildItem({ id: 'unpriced' }),
    buildItem({ id: 'elsewhere', quantity: 1.5, unit: 'kg', unit_price: 89.9, ...IN_KITCHEN }),
  ];
  await renderInventory({ freezers: FREEZERS, items });

  expect(screen.getByText('50 kr · 2 items · 1 item unpriced')).toBeOnTheScreen();
  await selectOption('radio', 'Kitchen');
  expect(screen.getByText('134,85 kr · 1 item')).toBeOnTheScreen();
  await selectOption('radio', 'All freezers');
  expect(screen.getByText('184,85 kr · 3 items · 1 item unpriced')).toBeOnTheScreen();
});

describe('days left', () => {
  test('lists the soonest best-before date first, with the days left in words', async () => {
    await renderInventory({ items: DATED_ITEMS });

    expect(listRowLabels()).toEqual([
      'Box 09, Minced beef, 2 packs, frozen 10 Jan, 1 day over, best before 9 Jan',
      'Box 10, Minced beef, 2 packs, frozen 10 Jan, Last day, best before 10 Jan',
      'Box 24, Minced beef, 2 packs, frozen 10 Jan, 14 days left, best before 24 Jan',
      'Box 25, Minced beef, 2 packs, frozen 10 Jan, 15 days left, best before 25 Jan',
    ]);
  });

  test('filters by expiring and expired', async () => {
    await renderInventory({ items: DATED_ITEMS });

    await pressButton('Expiring 2');
    await waitForRows(['Box 10', 'Box 24']);
    await pressButton('Expired 1');
    await waitForRows(['Box 09']);
  });

  test('counts an item as expired from midnight', async () => {
    const { device } = await renderInventory({ items: DATED_ITEMS });
    await pressButton('Expired 1');
    await waitForRows(['Box 09']);

    device.clock.advanceTime(60_000);
    await resumeApp();
    await waitForRows(['Box 09', 'Box 10']);
  });

  test('shows the expiring items of every freezer each time the link is opened', async () => {
    const kitchenItem = buildItem({ best_before_override: '2027-01-12', ...IN_KITCHEN });
    const records = { freezers: FREEZERS, items: [...DATED_ITEMS, kitchenItem] };
    await renderInventory(records, { initialUrl: '/?filter=expiring' });
    await waitForRows(['Box 10', 'Box 24', 'Minced beef']);

    await pressButton('Expired 1');
    act(() => router.navigate('/?filter=expiring'));

    await waitForRows(['Box 10', 'Box 24', 'Minced beef']);
  });
});

describe('finding items', () => {
  const records = {
    freezers: FREEZERS,
    foodTypes: [buildFoodType({ id: 'räkor', name: 'Räkor', category: 'shellfish' })],
    items: [buildItem(), buildItem({ id: 'prawns', food_type_id: 'räkor', ...IN_KITCHEN })],
  };
  const searchItems = (query: string) => fillField('Search your freezers', query);

  test('searches every freezer and shows where the match is', async () => {
    await renderInventory(records);

    await searchItems('RÄK');

    await waitForRows(['Räkor']);
    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  test('returns to the selected freezer from a search without matches', async () => {
    await renderInventory(records);
    await searchItems('pineapple');
    await screen.findByText('Nothing found');

    await pressButton('Show everything');

    await waitForRows(['Minced beef']);
  });

  test('filters by category', async () => {
    await renderInventory(records);
    await selectOption('radio', 'All freezers');

    await pressButton('Category');
    await pressButton('Shellfish');

    await waitForRows(['Räkor']);
  });

  test('keeps a compartment collapsed across a restart, except in a search', async () => {
    const { device } = await renderInventory(records);

    await pressButton(/^Top/);
    await restartApp(device);
    await screen.findByRole('button', { name: /^Top/, expanded: false });
    await waitForRows([]);

    await searchItems('beef');
    await waitForRows(['Minced beef']);
  });
});

describe('selection', () => {
  // More items than one mutation holds, so that one Undo has to reverse several.
  const items = Array.from({ length: 35 }, (_, index) => buildItem({ id: `item-${index}` }));

  test('moves a whole compartment, and one Undo moves it back', async () => {
    const { device, householdId } = await renderInventory({ freezers: FREEZERS, items });
    async function readFreezerIds() {
      await device.synchronize();
      return new Set((await readRecords(householdId, 'items')).map((item) => item.freezer_id));
    }

    await pressButton(/^Top/);
    await pressButton('Select items');
    await selectOption('checkbox', 'Select all in Chest, Top');
    await pressButton('Move');
    await pressButton('Kitchen');
    await screen.findByText('Moved 35 items to Kitchen');
    expect(screen.getByText('This freezer is empty')).toBeOnTheScreen();

    await pressButton('Undo');
    await screen.findByText(/35 items unpriced/);
    expect(await readFreezerIds()).toEqual(new Set(['chest']));
  });

  test('throws away the items chosen after a long press', async () => {
    await renderInventory({ items: DATED_ITEMS });

    await userEvent.longPress(screen.getByLabelText(/^Box 09/));
    await selectOption('checkbox', /^Box 24/);
    await pressButton('Throw away');

    await screen.findByText('Threw away 2 items');
    await waitForRows(['Box 10', 'Box 25']);
  });

  test('says how many selected items a filter hides', async () => {
    await renderInventory({ items: DATED_ITEMS });

    await pressButton('Select items');
    await pressButton('Select all');
    await pressButton('Expired 1');

    expect(screen.getByText('4 items selected · 3 not shown')).toBeOnTheScreen();
  });
});

test('sends a waiting change on pull-to-refresh', async () => {
  const { device, householdId } = await renderInventory({ items: [buildItem()] });
  device.setServerReachable(false);
  await pressButton('Take out Minced beef');
  await screen.findByText('Offline — changes will sync');

  device.setServerReachable(true);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await readRecords(householdId, 'items')).toMatchObject([{ quantity: 1 }]);
  expect(screen.queryByLabelText(/waiting to sync/)).not.toBeOnTheScreen();
});
