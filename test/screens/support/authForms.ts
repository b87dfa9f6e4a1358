import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/support/interactions';

export async function submitSignIn(email, password) {
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function submitInviteCode(code) {
  await userEvent.press(await screen.findByRole('radio', { name: 'Join with code' }));
  await fillField('Invite code', code);
  await pressButton('Join household');
}
