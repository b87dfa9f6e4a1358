import { screen } from '@testing-library/react-native';

import { listEmailLinks } from '@/dev/authEmulator';
import { ACCOUNT_PASSWORD, createAccount, createUniqueEmail } from '@/dev/seed/accounts';
import { BackendError } from '@/lib/services/BackendError';
import { submitInviteCode, submitSignIn } from '@/test/screens/support/authForms';
import { createDevice } from '@/test/support/createDevice';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp, resumeApp } from '@/test/support/renderApp';

async function submitRegistration(email, password, confirmation = password) {
  await renderApp(await createDevice(), '/register');
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await fillField('Confirm password', confirmation);
  await pressButton('Create account');
}

async function renderCheckMail() {
  const email = createUniqueEmail();
  const device = await createDevice();
  await device.getSession().register(email, ACCOUNT_PASSWORD);
  await renderApp(device);
  await screen.findByText('Check your mail');
  return { email, device };
}

describe('sign-in', () => {
  test('opens in place of a household route while signed out', async () => {
    await renderApp(await createDevice(), '/settings');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    const { email } = await createAccount();
    await renderApp(await createDevice());

    await submitSignIn(email, 'wrong-password');

    expect(await screen.findByText(/don’t match/)).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const device = await createDevice();
    device.setConnected(false);
    await renderApp(device);

    await submitSignIn(createUniqueEmail(), ACCOUNT_PASSWORD);

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('sends a password reset link', async () => {
    const { email } = await createAccount();
    await renderApp(await createDevice(), '/forgot-password');

    await fillField('E-mail address', email);
    await pressButton('Send reset link');
    await screen.findByText('Link sent');

    expect(await listEmailLinks(email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });
});

describe('registration', () => {
  test('refuses a password of 7 characters', async () => {
    await submitRegistration(createUniqueEmail(), '1234567');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('refuses a confirmation that differs', async () => {
    await submitRegistration(createUniqueEmail(), ACCOUNT_PASSWORD, 'another-password');

    expect(await screen.findByText('The passwords don’t match.')).toBeOnTheScreen();
  });

  test('reports an address that has an account', async () => {
    await submitRegistration((await createAccount()).email, ACCOUNT_PASSWORD);

    expect(await screen.findByText(/already an account/)).toBeOnTheScreen();
  });
});

describe('Check your mail', () => {
  test('disables resending during the cooldown', async () => {
    await renderCheckMail();

    expect(screen.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  });

  test('resends after 60 seconds', async () => {
    const { email, device } = await renderCheckMail();
    device.clock.advanceTime(60_000);

    await pressButton('Resend e-mail');
    await screen.findByText('E-mail sent');

    expect(await listEmailLinks(email)).toHaveLength(2);
  });

  test('moves on when the user returns from the confirmation link', async () => {
    const { email } = await renderCheckMail();

    await fetch((await listEmailLinks(email))[0].oobLink);
    await resumeApp();

    expect(await screen.findByText('Your household')).toBeOnTheScreen();
  });
});

describe('joining a household', () => {
  test('reports an unknown code', async () => {
    await renderApp(await createDevice({ account: await createAccount() }));

    await submitInviteCode('ABCD2345');

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const device = await createDevice({ account: await createAccount() });
    await renderApp(device);
    device.setConnected(false);

    await submitInviteCode('ABCD2345');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});

test('asks before signing out while the household is unreachable', async () => {
  const { email } = await createAccount({ isConfirmed: true });
  const device = await createDevice();
  jest
    .spyOn(device.getServices().backend, 'readProfile')
    .mockRejectedValue(new BackendError('offline'));
  await renderApp(device);
  await submitSignIn(email, ACCOUNT_PASSWORD);

  await pressButton('Sign out');

  await screen.findByText('Any changes that haven’t synced will be lost.');
  expect(device.getSession().store.getState().status).toBe('loadingProfile');
});
