import type { Page } from 'playwright-core';

import { writeRecords } from '@/dev/seed/households';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import { closePaywall, pressButton } from '@/test/browser/support/interactions';
import type { Scenario } from '@/test/browser/support/Scenario';
import { buildMealPlan } from '@/test/support/builders';

async function openPicker(page: Page) {
  await pressButton(page, /Add from the freezer/);
  await page.getByRole('checkbox').nth(1).click();
}

export const scenarios: Scenario[] = [
  { name: 'plan', path: '/plan' },
  { name: 'plan next week', path: '/plan', steps: (page) => pressButton(page, 'Next week') },
  { name: 'plan empty', variant: 'empty', path: '/plan' },
  { name: 'plan long names', variant: 'longNames', path: '/plan' },
  { name: 'plan offline', variant: 'offline', path: '/plan' },
  {
    name: 'plan overdue',
    path: '/plan',
    seed: ({ householdId }) =>
      writeRecords(householdId, {
        mealPlans: [buildMealPlan({ date: addDays(getLocalDate(new Date()), -8) })],
      }),
  },
  { name: 'form new', path: '/meals/new' },
  { name: 'form picker', path: '/meals/new', steps: openPicker },
  { name: 'form picker long names', variant: 'longNames', path: '/meals/new', steps: openPicker },
  { name: 'form edit', path: '/meals/meal-3/edit' },
  {
    name: 'form errors',
    variant: 'longNames',
    path: `/meals/new?itemId=item-1&date=${getLocalDate(new Date())}`,
    async steps(page) {
      await page.getByRole('textbox', { name: /^Amount of/ }).fill('99');
      await pressButton(page, 'Save');
      await page.getByText(/^Only .* available/).waitFor();
    },
  },
  { name: 'form calendar', path: '/meals/new', steps: (page) => pressButton(page, /Day/) },
  { name: 'detail planned', path: '/meals/meal-3' },
  { name: 'detail thawing', variant: 'longNames', path: '/meals/meal-2' },
  { name: 'detail cooked', path: '/meals/meal-1' },
  { name: 'detail cancelled', path: '/meals/meal-0' },
  {
    name: 'detail menu',
    path: '/meals/meal-2',
    steps: (page) => pressButton(page, 'More actions'),
  },
  {
    name: 'detail cancel thawing',
    path: '/meals/meal-2',
    steps: async (page) => {
      await pressButton(page, 'More actions');
      await pressButton(page, /Cancel meal/);
    },
  },
  { name: 'plan read-only', variant: 'readOnly', path: '/plan', steps: closePaywall },
  { name: 'detail missing', path: '/meals/unknown' },
];
