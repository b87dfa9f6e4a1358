import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import { createSandboxBilling } from '@/dev/billing/createSandboxBilling';
import { SAMPLE_LEGAL_LINKS } from '@/dev/sampleLegalLinks';
import { callFunctionAs } from '@/dev/seed/accounts';
import { readHousehold, setTrialAge, updateHousehold } from '@/dev/seed/households';
import { waitForServerQuantity } from '@/test/screens/support/waitForServerQuantity';
import { buildItem } from '@/test/support/builders';
import { createDevice } from '@/test/support/createDevice';
import { createTestHousehold } from '@/test/support/createTestHousehold';
import { pressButton } from '@/test/support/interactions';
import { renderApp, renderHouseholdApp, restartApp, resumeApp } from '@/test/support/renderApp';

const SUBSCRIBED_TITLE = 'You’re subscribed';

let billing;

beforeEach(() => {
  billing = createSandboxBilling(randomUUID);
});

async function renderPaywall() {
  const records = { items: [buildItem()] };
  const app = await renderHouseholdApp({ records, trialAgeDays: 31, services: { billing } });
  await screen.findByText('29 kr');
  return app;
}

test('the paywall states the terms that the stores require', async () => {
  await renderPaywall();
  const openURL = jest.spyOn(jest.requireMock('expo-linking'), 'openURL').mockResolvedValue(true);

  await userEvent.press(screen.getByRole('link', { name: 'Terms of use' }));

  expect(screen.getByText('Rimfrost Household')).toBeOnTheScreen();
  expect(screen.getByText('1 month, renews automatically')).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith(SAMPLE_LEGAL_LINKS.termsUrl);
});

test('a closed paywall stays closed when the app resumes', async () => {
  await renderPaywall();
  await pressButton('Close');

  await resumeApp();

  expect(screen).toHavePathname('/');
});

test('a build without a store says that purchases are unavailable', async () => {
  await renderHouseholdApp({ trialAgeDays: 31 });

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test.each([
  ['failing', 'Subscribe', /The store couldn’t finish/],
  ['normal', 'Restore purchases', /no Rimfrost subscription to restore/],
])('with a %s store, %s explains the outcome', async (behavior, buttonName, expectedMessage) => {
  await renderPaywall();
  billing.setBehavior(behavior);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an edit queued before the trial ended goes through after a purchase', async () => {
  const records = { items: [buildItem()] };
  const { device, householdId } = await renderHouseholdApp({ records, services: { billing } });
  device.setConnected(false);
  await pressButton('Take out Minced beef');
  await setTrialAge(householdId, 31);
  device.setConnected(true);
  await screen.findByText(/1 change is waiting/);
  await screen.findByText('29 kr');

  await pressButton('Subscribe');

  await screen.findByText(SUBSCRIBED_TITLE);
  await waitForServerQuantity(householdId, 1);
});

test('a purchase whose check failed is confirmed after a restart, with no tap', async () => {
  const { device, householdId } = await renderPaywall();
  device.setServerReachable(false);
  await pressButton('Subscribe');
  await screen.findByText(/Your purchase is safe/);

  device.setServerReachable(true);
  await restartApp(device);

  await screen.findByText(SUBSCRIBED_TITLE);
  expect((await readHousehold(householdId)).subscription_status).toBe('active');
});

test('Subscribe does not charge again for an unconfirmed purchase', async () => {
  const { device } = await renderPaywall();
  const purchaseSubscription = jest.spyOn(billing, 'purchaseSubscription');
  device.setServerReachable(false);
  await pressButton('Subscribe');
  await screen.findByText(/Your purchase is safe/);

  device.setServerReachable(true);
  await pressButton('Subscribe');

  await screen.findByText(SUBSCRIBED_TITLE);
  expect(purchaseSubscription).toHaveBeenCalledTimes(1);
});

test('a change in the store updates Settings', async () => {
  await renderHouseholdApp({ initialUrl: '/settings', services: { billing } });
  await screen.findByText('30 days left');

  billing.setAccountState('active');

  expect(await screen.findByText('Subscribed')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Manage subscription/ })).toBeOnTheScreen();
});

test('a subscription that only looks expired is rechecked without a paywall', async () => {
  const { owner, householdId } = await createTestHousehold({ trialAgeDays: 31 });
  const purchase = await createSandboxBilling(randomUUID).purchaseSubscription(householdId);
  await callFunctionAs(owner, 'checkSubscription', { purchase });
  await updateHousehold(householdId, { subscription_expires_at: Date.now() - 1000 });

  await renderApp(await createDevice({ account: owner }), '/settings');

  await screen.findByText('Subscribed');
  expect(screen).toHavePathname('/settings');
});

test('Inventory counts down the trial’s last week only', async () => {
  const records = { items: [buildItem()] };
  const { householdId } = await renderHouseholdApp({ records, trialAgeDays: 22.5 });
  await screen.findByText('Minced beef');
  expect(screen.queryByText(/left of your trial/)).toBeNull();

  await setTrialAge(householdId, 23.5);

  expect(await screen.findByText('7 days left of your trial')).toBeOnTheScreen();
});
