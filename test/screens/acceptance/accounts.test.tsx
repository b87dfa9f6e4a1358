import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { listEmailLinks } from '@/dev/authEmulator';
import { createSandboxBilling } from '@/dev/billing/createSandboxBilling';
import { ACCOUNT_PASSWORD, createAccount, createUniqueEmail } from '@/dev/seed/accounts';
import { readHousehold } from '@/dev/seed/households';
import { submitInviteCode, submitSignIn } from '@/test/screens/support/authForms';
import { waitForServerQuantity } from '@/test/screens/support/waitForServerQuantity';
import { buildItem } from '@/test/support/builders';
import { createDevice } from '@/test/support/createDevice';
import { createTestHousehold } from '@/test/support/createTestHousehold';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp, renderHouseholdApp } from '@/test/support/renderApp';

test('acceptance check 1: sign-in leads to Household setup only after confirming', async () => {
  const email = createUniqueEmail();
  await renderApp(await createDevice());

  await pressButton('Create an account');
  await fillField('Confirm password', ACCOUNT_PASSWORD);
  await fillField('E-mail address', email);
  await fillField('Password', ACCOUNT_PASSWORD);
  await pressButton('Create account');
  expect(await screen.findByText('Check your mail')).toBeOnTheScreen();

  await pressButton('Sign out');
  await submitSignIn(email, ACCOUNT_PASSWORD);
  expect(await screen.findByText('Check your mail')).toBeOnTheScreen();

  await pressButton('Sign out');
  await fetch((await listEmailLinks(email)).at(-1).oobLink);
  await submitSignIn(email, ACCOUNT_PASSWORD);
  expect(await screen.findByText('Your household')).toBeOnTheScreen();
});

test('acceptance check 2: a new household has the predefined foods and a 30-day trial', async () => {
  await renderApp(await createDevice({ account: await createAccount() }));

  await fillField('Household name', 'Home');
  await pressButton('Create household');

  await userEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Foods' }));
  expect(await screen.findByText('Apple pie')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole(TAB_ROLE, { name: 'Inventory' }));
  await pressButton('Settings');
  expect(await screen.findByText(/30 days left/)).toBeOnTheScreen();
});

test('acceptance check 5: an item that a new member adds appears on the first device', async () => {
  const { householdId, owner } = await createTestHousehold();
  const ownerDevice = await createDevice({ account: owner });
  const memberDevice = await createDevice({ account: await createAccount() });
  await renderApp(memberDevice);

  await submitInviteCode((await readHousehold(householdId)).invite_code);
  await screen.findByText('No items yet — add your first');
  await pressButton('Add item');
  await pressButton('Minced beef');
  await pressButton('Save');
  await memberDevice.synchronize();

  screen.unmount();
  await renderApp(ownerDevice);
  await ownerDevice.synchronize();
  expect(await screen.findByText('Minced beef')).toBeOnTheScreen();
});

test('acceptance check 11: an ended trial blocks editing until a sandbox purchase', async () => {
  const { householdId } = await renderHouseholdApp({
    records: { items: [buildItem()] },
    trialAgeDays: 31,
    services: { billing: createSandboxBilling(randomUUID) },
  });
  await screen.findByText('29 kr');
  expect(screen).toHavePathname('/paywall');

  await pressButton('Close');
  await pressButton('Take out Minced beef');
  expect(screen).toHavePathname('/paywall');
  await waitForServerQuantity(householdId, 2);

  await screen.findByText('29 kr');
  await pressButton('Subscribe');
  await pressButton('Continue');
  await pressButton('Take out Minced beef');

  await waitForServerQuantity(householdId, 1);
});

test('acceptance check 12: a freezer that holds items cannot be deleted', async () => {
  const { device } = await renderHouseholdApp({
    records: { items: [buildItem()] },
    initialUrl: '/freezers',
  });

  await pressButton(/Chest/);
  await pressButton(/Delete freezer/);

  expect(await screen.findByText('Empty this freezer before deleting it.')).toBeOnTheScreen();
  expect(device.getHouseholdState().data.freezers.has('chest')).toBe(true);
});
