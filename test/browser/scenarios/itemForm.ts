import type { Page } from 'playwright-core';

import { pressButton } from '@/test/browser/support/interactions';
import type { Scenario } from '@/test/browser/support/Scenario';

const ADD_PATH = '/items/new';
const PREFILLED_PATH = `${ADD_PATH}?foodTypeId=chicken-thighs&quantity=2&unit=pack&unitPrice=45`;

const searchFoods = (page: Page, query: string) =>
  page.getByLabel('Search foods or type your own').fill(query);

export const scenarios: Scenario[] = [
  { name: 'add-start', variant: 'empty', path: ADD_PATH },
  { name: 'add-filled', path: PREFILLED_PATH },
  { name: 'add-search', path: ADD_PATH, steps: (page) => searchFoods(page, 'chick') },
  {
    name: 'add-new-food',
    path: ADD_PATH,
    steps: async (page) => {
      await searchFoods(page, 'Grandma’s slow-cooked elk casserole with juniper and cream');
      await pressButton(page, /as a new food$/);
    },
  },
  { name: 'add-price', path: PREFILLED_PATH, steps: (page) => pressButton(page, /^Price/) },
  { name: 'add-note', path: PREFILLED_PATH, steps: (page) => pressButton(page, /^Note/) },
  {
    name: 'add-errors',
    path: ADD_PATH,
    steps: async (page) => {
      await page.getByLabel('Quantity', { exact: true }).fill('1,5,2');
      await pressButton(page, 'Save');
    },
  },
  { name: 'add-frozen-date', path: PREFILLED_PATH, steps: (page) => pressButton(page, /^Frozen/) },
  {
    name: 'add-best-before',
    path: PREFILLED_PATH,
    steps: (page) => pressButton(page, 'Change best-before date'),
  },
  { name: 'add-offline', variant: 'offline', path: PREFILLED_PATH },
  { name: 'edit', path: '/items/item-1/edit' },
  { name: 'edit-long-names', variant: 'longNames', path: '/items/item-1/edit' },
  {
    name: 'edit-unit-planned',
    path: '/items/item-1/edit',
    steps: (page) => page.getByRole('radio', { name: 'g', exact: true }).click(),
  },
  {
    name: 'edit-unit-value',
    path: '/items/item-3/edit',
    steps: async (page) => {
      await page.getByRole('radio', { name: 'g', exact: true }).click();
      await page.getByLabel('Quantity', { exact: true }).fill('600');
    },
  },
  { name: 'edit-missing', path: '/items/unknown/edit' },
];
