import type { Page } from 'playwright-core';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { waitForText } from '@/test/browser/support/interactions';
import type { Scenario } from '@/test/browser/support/Scenario';

type Outcome = 'stalled' | 'failed';

async function reloadWithBlockedRequests(page: Page, urlPart: string, outcome: Outcome) {
  await page.route(
    (url) => url.hostname === LOOPBACK_HOST && url.pathname.includes(urlPart),
    (route) => (outcome === 'failed' ? route.abort() : undefined),
  );
  await page.reload();
}

/** Takes effect when the page next loads, before the app starts. */
function removeStoredKeys(page: Page, keyPart: string) {
  return page.addInitScript((part) => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes(part)) localStorage.removeItem(key);
    }
  }, keyPart);
}

function createFirstPullStep(outcome: Outcome) {
  return async (page: Page) => {
    await removeStoredKeys(page, '/copy/');
    await reloadWithBlockedRequests(page, '/documents', outcome);
    if (outcome === 'failed') await waitForText(page, 'Can’t reach your freezers');
  };
}

export const scenarios: Scenario[] = [
  { name: 'inventory', steps: createFirstPullStep('stalled') },
  { name: 'meal plan', path: '/plan', steps: createFirstPullStep('stalled') },
  { name: 'stock watch', path: '/stock', steps: createFirstPullStep('stalled') },
  { name: 'foods', path: '/foods', steps: createFirstPullStep('stalled') },
  { name: 'add item', path: '/items/new', steps: createFirstPullStep('stalled') },
  { name: 'inventory failed', steps: createFirstPullStep('failed') },
  { name: 'meal plan failed', path: '/plan', steps: createFirstPullStep('failed') },
  {
    name: 'profile failed',
    steps: async (page) => {
      await removeStoredKeys(page, 'rimfrost/');
      await reloadWithBlockedRequests(page, '/documents', 'failed');
      await waitForText(page, 'Can’t reach your household');
    },
  },
  {
    name: 'recipes',
    path: '/meals/meal-5/recipes',
    steps: (page) => reloadWithBlockedRequests(page, 'getRecipes', 'stalled'),
  },
  {
    name: 'recipes failed',
    path: '/meals/meal-5/recipes',
    steps: async (page) => {
      await reloadWithBlockedRequests(page, 'getRecipes', 'failed');
      await waitForText(page, 'Retry');
    },
  },
];
