import type { Page } from 'playwright-core';

import { readRecords, writeRecords } from '@/dev/seed/households';
import { closePaywall } from '@/test/browser/support/interactions';
import { disconnectPage } from '@/test/browser/support/previewPage';
import type { Scenario } from '@/test/browser/support/Scenario';

function createButtonStep(name: string) {
  return (page: Page) => page.getByRole('button', { name }).first().click();
}

function createScrollStep(text: string) {
  return (page: Page) => page.getByText(text, { exact: true }).scrollIntoViewIfNeeded();
}

const CLIENT = 'rimfrost.session.store.getState().householdClient';
const FAILING_COMMAND = {
  type: 'removeItems',
  arguments: { reason: 'taken_out', amounts: [{ item_id: 'item-1', quantity: 1, unit: 'pack' }] },
};

export const scenarios: Scenario[] = [
  { name: 'top', path: '/settings' },
  { name: 'middle', path: '/settings', steps: createScrollStep('Notifications') },
  { name: 'bottom', path: '/settings', steps: createScrollStep('Delete account') },
  { name: 'member', variant: 'member', path: '/settings' },
  { name: 'long names', variant: 'longNames', path: '/settings' },
  { name: 'read-only', variant: 'readOnly', path: '/settings', steps: closePaywall },
  { name: 'currency', path: '/settings', steps: createButtonStep('Currency') },
  { name: 'leave', path: '/settings', steps: createButtonStep('Leave household') },
  { name: 'display name', path: '/settings/display-name' },
  { name: 'household name', path: '/settings/household-name' },
  { name: 'credits', path: '/settings/credits' },
  { name: 'freezers', path: '/freezers' },
  { name: 'freezers as member', variant: 'member', path: '/freezers' },
  { name: 'freezer', path: '/freezers/chest' },
  { name: 'freezer long names', variant: 'longNames', path: '/freezers/chest' },
  { name: 'freezer not empty', path: '/freezers/chest', steps: createButtonStep('Delete freezer') },
  { name: 'freezer missing', path: '/freezers/deleted' },
  { name: 'add freezer', path: '/freezers/name' },
  { name: 'add compartment', path: '/freezers/compartment?freezerId=chest' },
  { name: 'no failed edits', path: '/failed-edits' },
  {
    name: 'failed edit',
    path: '/failed-edits',
    isIsolated: true,
    steps: async (page, { householdId = '' }) => {
      await page.waitForFunction(`${CLIENT}?.store.getState().isLoaded`);
      await disconnectPage(page);
      await page.evaluate(`${CLIENT}.enqueueCommands([${JSON.stringify(FAILING_COMMAND)}])`);
      const items = await readRecords(householdId, 'items');
      await writeRecords(householdId, {
        items: items.map((item) => ({ ...item, is_deleted: true })),
      });
      await page.unrouteAll();
      await page.reload();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
