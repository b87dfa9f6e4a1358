import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { TAB_ROLE } from '@/constants/accessibility';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { beef, renderMeals, tacos, TUESDAY_MORNING } from '@/test/screens/support/renderMeals';
import { buildMealLine, buildMealPlan } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { restartApp } from '@/test/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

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
  });

  test('plans the expiring item that an empty day suggests', async () => {
    await renderMeals('/plan', { items: [{ ...beef, best_before_override: '2027-01-16' }] });

    await pressButton(/Minced beef has 11 days left/);

    expect(await screen.findByLabelText('Amount of Minced beef')).toHaveDisplayValue('1');
    expect(screen).toHaveSearchParams({ date: '2027-01-05', itemId: 'beef' });
  });

  test('shares "Taken out" as thawing, without deducting', async () => {
    const { readSynchronizedRecords } = await renderMeals('/plan');
    await screen.findByText('Take out today at 18:00\nChest, Top');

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

describe('a meal', () => {
  test('opens from a link on an offline cold start', async () => {
    const { device } = await renderMeals('/plan');
    device.setConnected(false);

    await restartApp(device, '/meals/tacos');

    expect(await screen.findByText('1 pack · Chest, Top')).toBeOnTheScreen();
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

    await screen.findByText('Some of its food is no longer available');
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
