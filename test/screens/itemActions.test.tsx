import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Keyboard } from 'react-native';

import { writeRecords } from '@/dev/seed/households';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import { buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const TODAY = getLocalDate(Date.now());

async function renderItem(itemFields = {}, { mealPlans = [], ...options } = {}) {
  const items = [buildItem({ frozen_on: TODAY, ...itemFields })];
  const { device, householdId } = await renderHouseholdApp({
    records: { items, mealPlans },
    ...options,
  });
  const listRecords = (name) => [...device.getHouseholdState().data[name].values()];
  return { householdId, listRecords };
}

const buildTacos = (dayOffset: number, fields = {}) =>
  buildMealPlan({ title: 'Tacos', date: addDays(TODAY, dayOffset), ...fields });

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

const findRow = () => screen.findByLabelText(/^Minced beef, /);

async function runSwipeAction(actionName: string) {
  fireEvent(await findRow(), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('taking out', () => {
  test('takes one pack in one tap, with haptics and Undo', async () => {
    jest.mocked(Haptics.impactAsync).mockClear();
    await renderItem({ quantity: 3 });

    await pressButton('Take out Minced beef');
    await screen.findByText('Took out 1 pack of Minced beef');
    expect(await findRow()).toHaveAccessibleName(/2 packs/);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);

    await pressButton('Undo');
    await screen.findByLabelText(/^Minced beef, 3 packs/);
  });

  test('dismisses the keyboard, which would cover Undo', async () => {
    await renderItem();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Take out Minced beef');

    await screen.findByText('Took out 1 pack of Minced beef');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('asks how much of a weight', async () => {
    const { listRecords } = await renderItem({ quantity: 750, unit: 'g' });

    await pressButtons('Take out Minced beef', 'Half (375 g)');

    await screen.findByText('Took out 375 g of Minced beef');
    expect(listRecords('items')).toMatchObject([{ quantity: 375 }]);
  });

  test('refuses a typed amount above the stock, then takes a corrected one', async () => {
    const { listRecords } = await renderItem({ quantity: 0.9, unit: 'kg' });
    await pressButtons('Take out Minced beef', 'Another amount');

    await fillField('Amount', '1');
    await pressButton('Take out');
    await screen.findByText('You only have 0,9 kg.');
    await fillField('Amount', '0,3');
    await pressButton('Take out');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(listRecords('items')).toMatchObject([{ quantity: 0.6 }]);
  });

  test('opens the paywall in read-only mode', async () => {
    const { listRecords } = await renderItem({}, { trialAgeDays: 31 });
    await pressButton('Close');
    await waitFor(() => expect(screen).toHavePathname('/'));

    await pressButton('Take out Minced beef');

    expect(screen).toHavePathname('/paywall');
    expect(listRecords('items')).toMatchObject([{ quantity: 2 }]);
  });
});

describe('an item that a meal uses', () => {
  test('marks the meal as thawing and deducts nothing', async () => {
    const { listRecords } = await renderItem({}, { mealPlans: [buildTacos(1)] });

    await pressButtons('Take out Minced beef', 'Yes, for Tacos');

    await screen.findByText('Thawing for Tacos');
    expect(listRecords('mealPlans')).toMatchObject([{ taken_out_at: expect.any(Number) }]);
    expect(listRecords('items')).toMatchObject([{ quantity: 2 }]);
  });

  test('offers no Undo of an earlier take-out for the same meal', async () => {
    await renderItem({}, { mealPlans: [buildTacos(0, { taken_out_at: 1000 })] });

    await pressButtons('Take out Minced beef', 'Yes, for Tacos');

    await screen.findByText('Thawing for Tacos');
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('asks before a take-out for something else reduces the plan', async () => {
    const mealPlans = [buildTacos(1, { lines: [buildMealLine({ quantity: 2 })] })];
    const { listRecords } = await renderItem({}, { mealPlans });

    await pressButtons('Take out Minced beef', 'No, for something else', 'Take out anyway');

    await screen.findByText('Took out 1 pack of Minced beef');
    expect(listRecords('mealPlans')).toMatchObject([{ lines: [{ quantity: 1 }] }]);
  });

  test('is deleted only after a confirmation that names the meal', async () => {
    const { listRecords } = await renderItem({}, { mealPlans: [buildTacos(7)] });

    await runSwipeAction('Delete');
    await screen.findByText(/Dinner on .*: Tacos/);
    await pressButton('Cancel');
    expect(listRecords('items')).toHaveLength(1);

    await runSwipeAction('Delete');
    await pressButton('Delete anyway');
    await screen.findByText('Deleted Minced beef');
    expect(listRecords('mealPlans')).toMatchObject([{ lines: [] }]);
  });
});

describe('an expired item', () => {
  const EXPIRED_FIELDS = { best_before_override: addDays(TODAY, -1) };

  test('offers "Throw away" first', async () => {
    await renderItem(EXPIRED_FIELDS);

    const actionNames = (await findRow()).props.accessibilityActions.map(({ name }) => name);

    expect(actionNames).toEqual(['Throw away', 'Take out', 'Delete']);
  });

  test('records the part that is thrown away as waste', async () => {
    const { listRecords } = await renderItem(EXPIRED_FIELDS);

    await runSwipeAction('Throw away');
    await pressButton('1 pack');

    await screen.findByText('Threw away 1 pack of Minced beef');
    expect(listRecords('itemEvents')).toMatchObject([{ type: 'discarded', quantity_delta: -1 }]);
  });
});

describe('Item detail', () => {
  const DETAIL = { initialUrl: '/items/beef' };

  test('shows the fields and the planned meals', async () => {
    const fields = { label: 'Box 12', unit_price: 45, note: 'Extra lean' };
    await renderItem(fields, { ...DETAIL, mealPlans: [buildTacos(1)] });

    expect(await screen.findByRole('heading', { name: 'Box 12' })).toBeOnTheScreen();
    expect(screen.getByText('Minced beef · 2 packs · Chest, Top')).toBeOnTheScreen();
    for (const label of [
      'Value: 90 kr',
      'Per pack: 45 kr',
      'Keeps: 4 months',
      'Note: Extra lean',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Dinner tomorrow')).toBeOnTheScreen();
  });

  test('returns to the inventory, with Undo, after the last pack is taken out', async () => {
    await renderItem();

    await pressButtons(/^Minced beef, /, 'Take out', 'All (2 packs)');
    await waitFor(() => expect(screen).toHavePathname('/'));
    await pressButton('Undo');

    expect(await findRow()).toHaveAccessibleName(/2 packs/);
  });

  test('says so when another member removes the item', async () => {
    const { householdId } = await renderItem({}, DETAIL);
    await screen.findByRole('heading', { name: 'Minced beef' });

    await writeRecords(householdId, { items: [buildItem({ is_deleted: true })] });

    expect(await screen.findByText('No longer in the freezer')).toBeOnTheScreen();
  });

  test('moves a typed part to another location', async () => {
    const { listRecords } = await renderItem({ quantity: 5 }, DETAIL);

    await pressButtons('More actions', 'Move', 'Chest', 'Another amount');
    await pressButtons('Increase Amount', 'Move');

    await screen.findByText('Moved 2 packs of Minced beef to Chest');
    expect(listRecords('items')).toMatchObject([
      { compartment_id: 'top', quantity: 3 },
      { compartment_id: null, quantity: 2 },
    ]);
  });

  test('asks for a location when a link names a freezer that does not exist', async () => {
    await renderItem({}, { initialUrl: '/items/beef/move?freezerId=unknown' });

    await pressButton('Move');

    expect(await screen.findByText('Choose another place to move it to.')).toBeOnTheScreen();
  });
});
