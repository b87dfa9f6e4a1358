import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import { createSandboxBilling } from '@/dev/billing/createSandboxBilling';
import { expectAccessibleControls } from '@/test/screens/support/expectAccessibleControls';
import { renderMeals, TUESDAY_MORNING } from '@/test/screens/support/renderMeals';
import { buildItemEvent, buildStockRule } from '@/test/support/builders';
import { createDevice } from '@/test/support/createDevice';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const RECORDS = {
  stockRules: [buildStockRule({ min_quantity: 3 })],
  itemEvents: [
    buildItemEvent({ type: 'discarded', quantity_delta: -1, occurred_at: TUESDAY_MORNING }),
  ],
};

describe('every control has a role and a label', () => {
  test.each([
    ['/', 'Minced beef'],
    ['/items/beef', 'Dinner tomorrow'],
    ['/items/beef/edit', 'Where'],
    ['/items/beef/remove', 'Take out'],
    ['/items/new', 'Where'],
    ['/plan', 'Tacos'],
    ['/meals/tacos', '1 pack · Chest, Top'],
    ['/meals/tacos/edit', 'Add from the freezer'],
    ['/meals/tacos/recipes', 'Friday beef tacos'],
    ['/recipes/mild-chicken-curry', 'Ingredients'],
    ['/stock', 'Running low'],
    ['/stock?view=shopping', 'Minced beef'],
    ['/stock-rules/beef-rule', 'Save'],
    ['/foods', 'Minced beef'],
    ['/food-types/minced-beef', 'Save'],
    ['/history', 'Minced beef'],
    ['/freezers', 'Chest'],
    ['/freezers/chest', 'Compartments'],
    ['/settings', 'Members'],
    ['/import', 'Choose a file'],
    ['/delete-account', 'Delete my account'],
  ])('on %s', async (url, loadedText) => {
    await renderMeals(url, RECORDS);
    await screen.findAllByText(loadedText);

    expectAccessibleControls();
  });

  test.each([
    ['/', 'Sign in'],
    ['/register', 'Create account'],
    ['/forgot-password', 'Send reset link'],
  ])('on %s while signed out', async (url, loadedText) => {
    await renderApp(await createDevice(), url);
    await screen.findAllByText(loadedText);

    expectAccessibleControls();
  });

  test('on the paywall', async () => {
    await renderMeals('/paywall', {}, { services: { billing: createSandboxBilling(randomUUID) } });
    await screen.findByText('Rimfrost Household');

    expectAccessibleControls();
  });

  test('in the item picker', async () => {
    await renderMeals('/meals/new');
    await pressButton(/Add from the freezer/);
    await screen.findAllByRole('checkbox');

    expectAccessibleControls();
  });

  test('in the import preview', async () => {
    await renderMeals('/import');
    await fillField('Or type your list', 'peas 500g');
    await pressButton('Preview');
    await screen.findByText('Import 1 item');

    expectAccessibleControls();
  });

  test('in the waste summary', async () => {
    await renderMeals('/history', RECORDS);
    await userEvent.press(await screen.findByRole('radio', { name: 'Eaten and wasted' }));

    expectAccessibleControls();
  });
});
