import type { Page } from 'playwright-core';

import { closePaywall, pressButton, waitForText } from '@/test/browser/support/interactions';
import type { Scenario } from '@/test/browser/support/Scenario';

const searchItems = (page: Page, query: string) =>
  page.getByLabel('Search your freezers').fill(query);

async function openItem(page: Page, query: string) {
  await searchItems(page, query);
  await pressButton(page, new RegExp(`^${query}.*, frozen`));
  await page.getByRole('button', { name: 'More actions' }).waitFor();
}

async function chooseMenuAction(page: Page, query: string, label: string) {
  await openItem(page, query);
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

async function selectCompartment(page: Page) {
  await pressButton(page, 'Select items');
  await page
    .getByRole('checkbox', { name: /^Select all in/ })
    .first()
    .click();
}

async function openAmountSheet(page: Page) {
  await searchItems(page, 'Strawberries');
  await pressButton(page, 'Take out Strawberries');
  await waitForText(page, 'Take out how much?');
}

export const scenarios: Scenario[] = [
  { name: 'list', steps: (page) => waitForText(page, 'Bacon') },
  { name: 'list-empty', variant: 'empty', steps: (page) => waitForText(page, 'No items yet') },
  { name: 'list-long-names', variant: 'longNames', steps: (page) => waitForText(page, 'Bacon') },
  {
    name: 'list-read-only',
    variant: 'readOnly',
    steps: closePaywall,
  },
  {
    name: 'list-offline',
    variant: 'offline',
    isIsolated: true,
    async steps(page) {
      await pressButton(page, 'Take out Sausages');
      await waitForText(page, 'Took out');
    },
  },
  {
    name: 'list-expiring',
    path: '/?filter=expiring',
    steps: (page) => waitForText(page, 'Pancakes'),
  },
  {
    name: 'list-collapsed',
    async steps(page) {
      await pressButton(page, /^Top drawer/);
      await waitForText(page, 'Middle drawer');
    },
  },
  {
    name: 'list-search',
    async steps(page) {
      await searchItems(page, 'chicken');
      await waitForText(page, 'Whole chicken');
    },
  },
  {
    name: 'list-no-results',
    async steps(page) {
      await searchItems(page, 'pineapple');
      await waitForText(page, 'Nothing found');
    },
  },
  {
    name: 'list-categories',
    async steps(page) {
      await pressButton(page, 'Category');
      await waitForText(page, 'All categories');
    },
  },
  { name: 'list-selection', steps: selectCompartment },
  {
    name: 'action-move-selection',
    async steps(page) {
      await selectCompartment(page);
      await pressButton(page, 'Move');
      await waitForText(page, 'Move to');
    },
  },
  {
    name: 'action-plan-reduction',
    async steps(page) {
      await pressButton(page, 'Select items');
      await pressButton(page, 'Select all');
      await pressButton(page, 'Throw away');
      await waitForText(page, 'Throw away anyway');
    },
  },
  {
    name: 'action-meal-question',
    async steps(page) {
      await pressButton(page, 'Take out Salmon fillet');
      await waitForText(page, 'Is this for a planned meal?');
    },
  },
  { name: 'action-amount', steps: openAmountSheet },
  {
    name: 'action-amount-error',
    async steps(page) {
      await openAmountSheet(page);
      await pressButton(page, 'Another amount');
      await page.getByLabel('Amount', { exact: true }).fill('900');
      await pressButton(page, 'Take out');
      await waitForText(page, 'You only have');
    },
  },
  {
    name: 'action-move-part',
    async steps(page) {
      await chooseMenuAction(page, 'Pork chops', 'Move');
      await pressButton(page, 'Garage chest · Left basket');
      await pressButton(page, 'Another amount');
      await waitForText(page, 'Amount in');
    },
  },
  { name: 'detail', steps: (page) => openItem(page, 'Minced beef') },
  { name: 'detail-expired', steps: (page) => openItem(page, 'Bacon') },
  { name: 'detail-long-names', variant: 'longNames', steps: (page) => openItem(page, 'Grandma') },
  {
    name: 'detail-menu',
    async steps(page) {
      await openItem(page, 'Salmon fillet');
      await pressButton(page, 'More actions');
      await waitForText(page, 'Counts as waste');
    },
  },
  {
    name: 'detail-missing',
    path: '/items/unknown',
    steps: (page) => waitForText(page, 'No longer in the freezer'),
  },
];
