import type { Page } from 'playwright-core';

import type { Scenario } from '@/test/browser/support/Scenario';

function openSummary(page: Page) {
  return page.getByRole('radio', { name: 'Eaten and wasted' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'activity', path: '/history' },
  { name: 'activity long names', variant: 'longNames', path: '/history' },
  { name: 'no activity', variant: 'empty', path: '/history' },
  { name: 'summary', path: '/history', steps: openSummary },
  { name: 'no summary', variant: 'empty', path: '/history', steps: openSummary },
];
