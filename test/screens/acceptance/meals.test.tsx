import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { readRecords } from '@/dev/seed/households';
import { buildItem, buildMealLine, buildMealPlan } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

const TUESDAY_MORNING = Date.parse('2027-01-05T10:00');
const beef = buildItem({ frozen_on: '2027-01-05' });

async function planDinnerTomorrow() {
  const app = await renderHouseholdApp({
    time: TUESDAY_MORNING,
    records: { items: [beef] },
    initialUrl: '/plan',
  });
  await pressButton('Add a meal for tomorrow');
  await pressButton(/Add from the freezer/);
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Minced beef/ }));
  await pressButton('Done (1)');
  await pressButton('Save');
  await pressButton(/Dinner · 1 pack/);
  return app;
}

test('acceptance check 6: dinner tomorrow has one reminder, today at 18:00, until it is cancelled', async () => {
  const { device } = await planDinnerTomorrow();
  const listReminderTimes = async () =>
    (await device.reminderScheduler.listScheduledReminders()).map(({ fireAt }) => fireAt);

  await waitFor(async () =>
    expect(await listReminderTimes()).toEqual([new Date('2027-01-05T18:00')]),
  );

  await pressButton('More actions');
  await pressButton('Cancel meal');
  await waitFor(async () => expect(await listReminderTimes()).toEqual([]));
});

test('acceptance check 7: marking the meal cooked lowers the item from 2 to 1', async () => {
  const { device, householdId } = await planDinnerTomorrow();

  await pressButton('Mark cooked');
  await screen.findByText('Minced beef is cooked');
  await device.synchronize();

  expect(await readRecords(householdId, 'items')).toMatchObject([{ id: 'beef', quantity: 1 }]);
});

test('acceptance check 9: a chicken meal lists recipes with images, or the offline message', async () => {
  const chicken = { food_type_id: 'chicken-thighs' };
  const records = {
    items: [buildItem(chicken)],
    mealPlans: [
      buildMealPlan({ lines: [buildMealLine({ ...chicken, food_name: 'Chicken thighs' })] }),
    ],
  };
  const { device } = await renderHouseholdApp({
    time: TUESDAY_MORNING,
    records,
    initialUrl: '/meals/monday',
  });

  await pressButton(/Recipe ideas/);
  for (const title of ['Mild chicken curry', 'One-pan chicken rice']) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Picture of ${title}`)).toHaveProp('source', [
      { uri: expect.stringMatching(/^data:image\/webp;base64,/) },
    ]);
  }

  await pressButton('Back');
  device.setConnected(false);
  await pressButton(/Recipe ideas/);
  expect(await screen.findByText('Recipes need a connection.')).toBeOnTheScreen();
  expect(screen.queryByText('Mild chicken curry')).toBeNull();
});
