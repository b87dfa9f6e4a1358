import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { writeRecords } from '@/dev/seed/households';
import { beef, renderMeals, tacos } from '@/test/screens/support/renderMeals';
import { buildItem, buildMealLine } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';

test('lists items by best-before date, with what is still available', async () => {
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
  expect(beefRow).toHaveAccessibleName(/^Minced beef, 1 of 2 packs available/);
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
  await screen.findByText(/1 of 2 packs available/);

  await pressButton('Save');

  expect(await screen.findByText('Only 1 pack available.')).toBeOnTheScreen();
});

test('edits a meal that reserves the whole item', async () => {
  const mealPlans = [{ ...tacos, lines: [buildMealLine({ quantity: 2 })] }];
  const { readSynchronizedRecords } = await renderMeals('/meals/tacos', { mealPlans });
  await pressButton('Edit');

  await userEvent.press(await screen.findByRole('radio', { name: 'Lunch' }));
  await pressButton('Decrease Hours to thaw');
  await pressButton('Save');

  await screen.findByText('Take out today at 18:00\nChest, Top');
  await screen.findByText('Lunch tomorrow');
  expect(await readSynchronizedRecords('mealPlans')).toMatchObject([
    { slot: 'lunch', lead_hours: 18, lines: [{ quantity: 2 }] },
  ]);
});

test('warns "Take out now" when the reminder time has passed', async () => {
  await renderMeals('/meals/new?itemId=beef&date=2027-01-05');
  await screen.findByText('Take out now. The meal is sooner than that.');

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
