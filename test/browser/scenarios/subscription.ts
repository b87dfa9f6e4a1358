import { setTrialAge, updateHousehold } from '@/dev/seed/households';
import type { Scenario } from '@/test/browser/support/Scenario';

function reopenPaywall(script: string, expectedText: RegExp): Scenario['steps'] {
  return async (page) => {
    await page.getByRole('button', { name: 'Close' }).click();
    await page.evaluate(script);
    await page.getByRole('button', { name: 'Subscribe to edit' }).click();
    await page.getByText(expectedText).waitFor();
  };
}

const showSubscriptionSection: Scenario['steps'] = (page) =>
  page
    .getByRole('heading', { name: 'Subscription' })
    .evaluate((heading) => heading.scrollIntoView());

export const scenarios: Scenario[] = [
  { name: 'paywall', variant: 'readOnly' },
  { name: 'paywall-trial', path: '/paywall' },
  {
    name: 'paywall-unavailable',
    variant: 'readOnly',
    steps: reopenPaywall(
      `rimfrost.services.billing.setBehavior('unavailable')`,
      /aren’t available/,
    ),
  },
  {
    name: 'paywall-failure',
    variant: 'readOnly',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Restore purchases' }).click();
      await page.getByText(/subscription to restore/).waitFor();
    },
  },
  {
    name: 'subscribed',
    variant: 'readOnly',
    isIsolated: true,
    steps: async (page) => {
      await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
      await page.getByText('You’re subscribed').waitFor();
    },
  },
  { name: 'countdown', seed: ({ householdId }) => setTrialAge(householdId, 25) },
  { name: 'settings-trial', path: '/settings', steps: showSubscriptionSection },
  {
    name: 'settings-subscribed',
    path: '/settings',
    seed: ({ householdId }) =>
      updateHousehold(householdId, { subscription_expires_at: Date.now() + 3_600_000 }),
    steps: async (page, fixture) => {
      await page.evaluate(`rimfrost.services.reminderScheduler.setPermissionStatus('denied');
        document.dispatchEvent(new Event('visibilitychange'))`);
      await showSubscriptionSection(page, fixture);
    },
  },
  {
    name: 'crash',
    variant: 'readOnly',
    steps: reopenPaywall('rimfrost.services.legalLinks = null', /Something went wrong/),
  },
  {
    name: 'sandbox-panel',
    path: '/?billing',
    isIsolated: true,
    steps: async (page) => {
      await page.getByRole('button', { name: 'Sandbox billing' }).click();
      await page.getByText('31', { exact: true }).click();
      await page.getByText('Keep wasting less').waitFor();
    },
  },
];
