import type { Page } from 'playwright-core';

import { pressButton } from '@/test/browser/support/interactions';
import { disconnectPage } from '@/test/browser/support/previewPage';
import type { Scenario } from '@/test/browser/support/Scenario';

async function submitSignIn(page: Page) {
  await page.getByLabel('E-mail address').fill('nobody@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await pressButton(page, 'Sign in');
}

export const scenarios: Scenario[] = [
  { name: 'welcome', variant: 'signedOut' },
  {
    name: 'welcome offline',
    variant: 'signedOut',
    steps: async (page) => {
      await page.getByText('Rimfrost').waitFor();
      await disconnectPage(page);
      await submitSignIn(page);
      await page.getByText('needs a connection').waitFor();
    },
  },
  { name: 'register', variant: 'signedOut', path: '/register' },
  {
    name: 'register errors',
    variant: 'signedOut',
    path: '/register',
    steps: (page) => pressButton(page, 'Create account'),
  },
  { name: 'forgot password', variant: 'signedOut', path: '/forgot-password' },
  {
    name: 'reset link sent',
    variant: 'signedOut',
    path: '/forgot-password?email=nobody@example.com',
    steps: async (page) => {
      await pressButton(page, 'Send reset link');
      await page.getByText('Link sent').waitFor();
    },
  },
  { name: 'check mail', variant: 'unconfirmed' },
  { name: 'create household', variant: 'noHousehold' },
  {
    name: 'code not found',
    variant: 'noHousehold',
    steps: async (page) => {
      await page.getByRole('radio', { name: 'Join with code' }).click();
      await page.getByLabel('Invite code').fill('ABCD2345');
      await pressButton(page, 'Join household');
      await page.getByText('Code not found').waitFor();
    },
  },
  { name: 'delete account', path: '/delete-account' },
  { name: 'unknown link', path: '/unknown' },
];
