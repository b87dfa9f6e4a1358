import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ACCOUNT_PASSWORD, callFunctionAs } from '@/dev/seed/accounts';
import { readHousehold, updateHousehold } from '@/dev/seed/households';
import { createTestMember } from '@/test/support/createTestHousehold';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderHouseholdApp } from '@/test/support/renderApp';

function renderSettings(options = {}) {
  return renderHouseholdApp({ initialUrl: '/settings', ...options });
}

test('renames the household', async () => {
  const { householdId } = await renderSettings();

  await pressButton(/Home/);
  await fillField('Household name', 'Villa Frost');
  await pressButton('Save');

  await waitFor(async () => expect((await readHousehold(householdId)).name).toBe('Villa Frost'));
});

test('changes the display name', async () => {
  await renderSettings();

  await pressButton(/Change your name/);
  await fillField('Display name', 'Anna L');
  await pressButton('Save');

  expect(await screen.findByText('Anna L (you)')).toBeOnTheScreen();
});

test('gives a member none of the owner’s controls', async () => {
  await renderSettings({ role: 'member' });
  await screen.findByText('erik (you)');

  expect(screen.queryByRole('button', { name: /Get a new code|Remove anna|Currency/ })).toBeNull();
});

test('shows the new invite code after replacing it', async () => {
  const { householdId } = await renderSettings();

  await pressButton('Get a new code');
  await pressButton('Replace code');
  await screen.findByText('The invite code was replaced');

  const { invite_code } = await readHousehold(householdId);
  expect(
    await screen.findByLabelText(`Invite code ${[...invite_code].join(' ')}`),
  ).toBeOnTheScreen();
});

test('removes a member', async () => {
  const { householdId } = await renderSettings();
  await createTestMember(householdId);

  await pressButton('Remove erik');
  await pressButton('Remove');

  expect(await screen.findByText('1 person')).toBeOnTheScreen();
});

test('tells a removed member and opens Household setup', async () => {
  const { owner, account } = await renderSettings({ role: 'member' });

  await callFunctionAs(owner, 'removeMember', { userId: account.id });

  expect(await screen.findByText(/no longer in your household/)).toBeOnTheScreen();
});

test('asks before signing out with an unsynced edit', async () => {
  const { device } = await renderSettings();
  device.setConnected(false);
  await device.runCommands([{ type: 'editHousehold', arguments: { currency: 'EUR' } }]);

  await pressButton(/Sign out/);

  expect(await screen.findByText('1 change has not synced and will be lost.')).toBeOnTheScreen();
});

test('warns the last member that leaving deletes the household', async () => {
  await renderSettings();

  await pressButton(/Leave household/);

  expect(await screen.findByText(/last member, so Home is deleted/)).toBeOnTheScreen();
});

test('opens Household setup after leaving', async () => {
  await renderSettings({ role: 'member' });

  await pressButton(/Leave household/);
  await pressButton('Leave');

  expect(await screen.findByText('Your household')).toBeOnTheScreen();
});

test('warns a subscriber that the store keeps billing after deletion', async () => {
  const { householdId } = await renderSettings();
  await updateHousehold(householdId, { subscription_expires_at: Date.now() + 86_400_000 });

  await pressButton(/Delete account/);

  expect(await screen.findByText(/keeps billing you/)).toBeOnTheScreen();
});

test.each([
  ['wrong-password', 'That isn’t your password.'],
  [ACCOUNT_PASSWORD, 'Create an account'],
])(
  'answers account deletion with the password %s by showing "%s"',
  async (password, expectedText) => {
    await renderSettings();

    await pressButton(/Delete account/);
    await fillField('Password', password);
    await pressButton('Delete my account');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('rereads the membership on pull-to-refresh', async () => {
  const { device } = await renderSettings();
  await screen.findByText('Members');
  const readProfile = jest.spyOn(device.getServices().backend, 'readProfile');

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(readProfile).toHaveBeenCalled();
});
