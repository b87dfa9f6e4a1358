import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { TAB_ROLE } from '@/constants/accessibility';
import { readRecords, writeRecords } from '@/dev/seed/households';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { expectAccessibleControls } from '@/test/support/expectAccessibleControls';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp, restartApp } from '@/test/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const TUESDAY_MORNING = Date.parse('2027-01-05T10:00');
const beef = buildItem({ frozen_on: '2027-01-05' });
const tacos = buildMealPlan({ id: 'tacos', title: 'Tacos', date: '2027-01-06' });

async function renderMeals(initialUrl, records = {}, options = {}) {
  const app = await renderHouseholdApp({
    initialUrl,
    time: TUESDAY_MORNING,
    records: { items: [beef], mealPlans: [tacos], ...records },
    ...options,
  });
  async function readSynchronizedRecords(collectionName) {
    await app.device.synchronize();
    return readRecords(app.householdId, collectionName);
  }
  return { ...app, readSynchronizedRecords };
}

function listDayNames() {
  return screen.getAllByLabelText(/^\w+ \d+ \w+/).map(({ props }) => props.accessibilityLabel);
}

describe('the week', () => {
  test('pages across the end of daylight saving time with 31 October once', async () => {
    const time = Date.parse('2027-10-25T10:00');
    const trialAgeDays = Math.round((Date.now() - time) / MILLISECONDS_PER_DAY);
    await renderMeals('/plan', { mealPlans: [] }, { time, trialAgeDays });
    await screen.findByText('25–31 October · week 43');
    expect(listDayNames().filter((name) => name.includes('31 October'))).toHaveLength(1);

    await pressButton('Next week');

    expect(listDayNames()[0]).toBe('Monday 1 November');
    expect(screen.queryByText('31 Oct')).toBeNull();
  });

  test('returns to this week', async () => {
    await renderMeals('/plan');

    await pressButton('Previous week');
    await pressButton('Back to this week');

    expect(screen.getByRole(TAB_ROLE, { name: 'Today 5 January' })).toBeSelected();
    expectAccessibleControls();
  });

  test('plans the expiring item that an empty day suggests', async () => {
    await renderMeals('/plan', { items: [{ ...beef, best_before_override: '2027-01-16' }] });

    await pressButton(/Minced beef has 11 days left/);

    expect(await screen.findByLabelText('Amount of Minced beef')).toHaveDisplayValue('1');
    expect(screen).toHaveSearchParams({ date: '2027-01-05', itemId: 'beef' });
  });

  test('shares "Taken out" as thawing, without deducting', async () => {
    const { readSynchronizedRecords } = await renderMeals('/plan');
    await screen.findByText('Take out at 18:00 · Chest, Top');

    await pressButton('Taken out: Tacos');

    await screen.findByText(/^Thawing since 10:0/);
    expect(await readSynchronizedRecords('mealPlans')).toMatchObject([
      { taken_out_at: expect.any(Number) },
    ]);
    expect(await readSynchronizedRecords('items')).toMatchObject([{ quantity: 2 }]);
  });

  test('points to a meal of an earlier week that is still planned', async () => {
    await renderMeals('/plan', { mealPlans: [{ ...tacos, date: '2027-01-02' }] });

    await pressButton('Review');

    expect(await screen.findByText('Did you cook this?')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('lists items by best-before date, with what is still free', async () => {
    const peas = buildItem({
      id: 'peas',
      food_type_id: 'green-peas',
      best_before_override: '2027-01-10',
    });
    const lines = [buildMealLine(), buildMealLine({ item_id: 'peas', quantity: 2 })];
    await renderMeals('/meals/new', { items: [beef, peas], mealPlans: [{ ...tacos, lines }] });

    await pressButton(/Add from the freezer/);

    const [peasRow, beefRow] = await screen.findAllByRole('checkbox');
    expect(peasRow).toHaveAccessibleName(/^Green peas, All planned, 5 days left/);
    expect(peasRow).toBeDisabled();
    expect(beefRow).toHaveAccessibleName(/^Minced beef, 1 of 2 packs free/);
    expectAccessibleControls();
  });

  test('adds the item to use first with one tap', async () => {
    await renderMeals('/meals/new');

    await userEvent.press(await screen.findByRole('checkbox', { name: /^Minced beef/ }));

    expect(screen.getByLabelText('Amount of Minced beef')).toHaveDisplayValue('1');
  });

  test('searches the items', async () => {
    const peas = buildItem({ id: 'peas', food_type_id: 'green-peas' });
    await renderMeals('/meals/new', { items: [beef, peas] });
    await pressButton(/Add from the freezer/);

    await fillField('Search your freezers', 'PEAS');

    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Green peas/));
  });

  test('refuses a 21st item', async () => {
    const items = Array.from({ length: 21 }, (_, index) =>
      buildItem({ id: `item-${index}`, label: `Box ${index}` }),
    );
    const lines = items.slice(1).map(({ id }) => buildMealLine({ item_id: id }));
    await renderMeals('/meals/tacos/edit', { items, mealPlans: [{ ...tacos, lines }] });
    await userEvent.press(await screen.findByText('Add from the freezer'));

    await userEvent.press(await screen.findByText('Box 0'));

    expect(await screen.findByText('A meal can use 20 items.')).toBeOnTheScreen();
  });

  test('refuses an amount that another device has planned meanwhile', async () => {
    const { householdId } = await renderMeals('/meals/new?itemId=beef', { mealPlans: [] });
    await fillField('Amount of Minced beef', '2');
    await writeRecords(householdId, { mealPlans: [tacos] });
    await screen.findByText(/1 of 2 packs free/);

    await pressButton('Save');

    expect(await screen.findByText('Only 1 pack free to plan.')).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('edits a meal that reserves the whole item', async () => {
    const mealPlans = [{ ...tacos, lines: [buildMealLine({ quantity: 2 })] }];
    const { readSynchronizedRecords } = await renderMeals('/meals/tacos', { mealPlans });
    await pressButton('Edit');

    await userEvent.press(await screen.findByRole('radio', { name: 'Lunch' }));
    await pressButton('Decrease Hours to thaw');
    await pressButton('Save');

    await screen.findByText('Take out at 18:00 · Chest, Top');
    await screen.findByText('Lunch tomorrow');
    expect(await readSynchronizedRecords('mealPlans')).toMatchObject([
      { slot: 'lunch', lead_hours: 18, lines: [{ quantity: 2 }] },
    ]);
  });

  test('warns "Take out now" when the reminder time has passed', async () => {
    await renderMeals('/meals/new?itemId=beef&date=2027-01-05');
    await screen.findByText('Take out now. It was due yesterday at 18:00.');

    await pressButton('Save');

    expect(await screen.findByText('Take out now · Chest, Top')).toBeOnTheScreen();
  });

  test('asks for notification permission after saving', async () => {
    const { device } = await renderMeals('/meals/new?itemId=beef');
    device.reminderScheduler.setPermissionStatus('undetermined');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await device.reminderScheduler.getPermissionStatus()).toBe('granted'),
    );
  });

  test('saves once when Save is tapped twice', async () => {
    const { device } = await renderMeals('/meals/new?itemId=beef', { mealPlans: [] });
    const enqueueCommands = jest.spyOn(device.getHouseholdClient(), 'enqueueCommands');
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText(/ is planned$/);
    expect(enqueueCommands).toHaveBeenCalledTimes(1);
  });

  test('saves offline and with notifications denied', async () => {
    const { device } = await renderMeals('/plan', { mealPlans: [] });
    device.reminderScheduler.setPermissionStatus('denied');
    device.setConnected(false);

    await pressButton('Add a meal for Friday 8 Jan');
    await fillField('Title (optional)', 'Eating out');
    await pressButton('Save');

    expect(await screen.findByText('Eating out')).toBeOnTheScreen();
  });

  test('ignores an invalid date and an unknown item in a link', async () => {
    await renderMeals('/meals/new?date=2027-02-31&itemId=unknown');
    await screen.findByText('Tomorrow');

    await pressButton('Save');

    expect(await screen.findByText(/^Add something from the freezer/)).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await renderMeals('/meals/tacos');
    await pressButton('Edit');
    await pressButton('Increase Amount of Minced beef');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('stays open and explains when another device has deleted the meal', async () => {
    const { householdId, device } = await renderMeals('/meals/tacos/edit');
    await fillField('Title (optional)', 'Burritos');
    await writeRecords(householdId, { mealPlans: [{ ...tacos, is_deleted: true }] });
    await device.synchronize();

    await pressButton('Save');

    expect(await screen.findByText('That meal has been deleted.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Burritos')).toBeOnTheScreen();
  });
});

describe('a meal', () => {
  test('opens from a link on an offline cold start', async () => {
    const { device } = await renderMeals('/plan');
    device.setConnected(false);

    await restartApp(device, '/meals/tacos');

    expect(await screen.findByText('1 pack · Chest, Top')).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('confirms cooking with haptics, and Undo restores the item', async () => {
    const { readSynchronizedRecords } = await renderMeals('/meals/tacos');

    await pressButton('Mark cooked');
    await pressButton('Undo');

    await screen.findByRole('button', { name: 'Taken out' });
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(await readSynchronizedRecords('items')).toMatchObject([{ quantity: 2 }]);
  });

  test('offers to freeze leftovers once it is cooked', async () => {
    await renderMeals('/meals/tacos');

    await pressButton('Mark cooked');
    await pressButton('Freeze leftovers');

    expect(screen).toHavePathname('/items/new');
    expect(screen).toHaveSearchParams({ foodTypeId: 'leftovers', unit: 'portion', label: 'Tacos' });
  });

  test('offers a new meal in place of planning it again when its food has gone to another meal', async () => {
    const otherMeal = buildMealPlan({ lines: [buildMealLine({ quantity: 2 })] });
    await renderMeals('/meals/tacos', {
      mealPlans: [{ ...tacos, status: 'cancelled' }, otherMeal],
    });

    await pressButton('Plan again');

    await screen.findByText('Some of its food is no longer free');
    await pressButton('Plan a new meal');
    expect(screen).toHavePathname('/meals/new');
  });

  test('asks what happened to its thawing food when it is cancelled', async () => {
    const { readSynchronizedRecords } = await renderMeals('/meals/tacos', {
      mealPlans: [{ ...tacos, taken_out_at: TUESDAY_MORNING }],
    });

    await pressButton('More actions');
    await pressButton('Cancel meal');
    await pressButton('Thrown away');

    await screen.findByText('Tacos is cancelled');
    expect(await readSynchronizedRecords('items')).toMatchObject([{ quantity: 1 }]);
  });

  test('is deleted after a confirmation', async () => {
    const { device } = await renderMeals('/plan');
    await pressButton(/Dinner · 1 pack/);

    await pressButton('More actions');
    await pressButton('Delete meal');
    await pressButton('Delete');

    await waitFor(() => expect(screen).toHavePathname('/plan'));
    expect(device.getHouseholdState().data.mealPlans.size).toBe(0);
  });

  test('opens the paywall in place of cooking when the household is read-only', async () => {
    await renderMeals('/meals/tacos', {}, { trialAgeDays: 31, time: Date.now() });
    await pressButton('Close');

    await pressButton('Mark cooked');

    expect(screen).toHavePathname('/paywall');
  });

  test('is listed on the detail of its item', async () => {
    await renderMeals('/items/beef');
    await screen.findByText('1 of 2 packs');

    await pressButton(/Dinner tomorrow/);

    expect(screen).toHavePathname('/meals/tacos');
  });
});
