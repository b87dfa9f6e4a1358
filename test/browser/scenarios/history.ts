import type { Page } from 'playwright-core';

import type { Scenario } from '@/test/browser/support/Scenario';

function openSummary(page: Page) {
  return page.getByRole('radio', { name: 'Eaten and wasted' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'activity', path: '/history' },
  { name: 'activity long names', variant: 'longNames', path: '/history' },
  {
    name: 'bulk move',
    isIsolated: true,
    steps: async (page) => {
      await page.getByRole('button', { name: 'Select items' }).click();
      await page
        .getByLabel(/^Select all in/)
        .first()
        .click();
      await page.getByRole('button', { name: /^Move/ }).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /Garage/ })
        .first()
        .click();
      await page.getByRole('button', { name: 'History' }).click();
      await page.getByText(/moved them to/).click();
    },
  },
  { name: 'no activity', variant: 'empty', path: '/history' },
  { name: 'summary', path: '/history', steps: openSummary },
  { name: 'no summary', variant: 'empty', path: '/history', steps: openSummary },
];
