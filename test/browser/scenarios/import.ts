import type { Page } from 'playwright-core';

import type { Scenario } from '@/test/browser/support/Scenario';

const CLEAN_LIST = `Vara;Antal;Enhet;Infryst;Frys;Fack;Styckpris;Kommentar;Ägare
Älgfärs;1,5;kg;2026-10-03;Garage;Korg;189;Från Per;Anna
Kanelbullar;12;st;2026-12-24;Kitchen;;;;Erik
Gumbo;4;portioner;2026-11-15;Garage;Korg;;Stark;Anna
Blåbär;750;g;2026-08-14;Chest;;;;Anna`;

const FAULTY_LIST = `Our freezer
Item,Qty,Date frozen
Pork chops,4 lb,1/14/2026
Peas,a few,11/2/2026
Lasagne,2 portions,last autumn
,3,12/1/2026
Soup,2,3 Oct`;

const LONG_NAME_LIST = `Name,Label,Qty,Freezer,Drawer
Slow-cooked venison and chanterelle stew with juniper berry,Grandma’s recipe from the autumn hunt in box twelve,4 portions,The old chest in the garage,The basket under the ice packs`;

async function chooseFile(page: Page, content: string, name = 'freezer.csv'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function previewFile(page: Page, content: string): Promise<void> {
  await chooseFile(page, content);
  await page.getByText(/^All \d/).waitFor();
}

async function openConfirmation(page: Page, content: string): Promise<void> {
  await previewFile(page, content);
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await page.getByText(/^Import .* items\?/).waitFor();
}

async function importFile(page: Page, content: string): Promise<void> {
  await openConfirmation(page, content);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
}

const importScenarios: Scenario[] = [
  { name: 'source' },
  {
    name: 'workbook',
    steps: async (page) => {
      await chooseFile(page, 'PK', 'freezer.xlsx');
      await page.getByText(/workbook/).waitFor();
    },
  },
  { name: 'preview', steps: (page) => previewFile(page, CLEAN_LIST) },
  {
    name: 'preview-failed',
    steps: async (page) => {
      await page.evaluate(`void (rimfrost.services.createId = null)`);
      await chooseFile(page, CLEAN_LIST);
      await page.getByText(/couldn’t be read/).waitFor();
    },
  },
  { name: 'problems', steps: (page) => previewFile(page, FAULTY_LIST) },
  { name: 'question', steps: (page) => previewFile(page, 'Name,Frozen\nSoup,03/04/2026') },
  {
    name: 'columns',
    steps: async (page) => {
      await previewFile(page, CLEAN_LIST);
      await page.getByText('Columns').click();
      await page.getByText('Ägare', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'member', variant: 'member', steps: (page) => previewFile(page, CLEAN_LIST) },
  {
    name: 'long-names',
    steps: async (page) => {
      await previewFile(page, LONG_NAME_LIST);
      await page.getByRole('checkbox').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'limit',
    steps: (page) => previewFile(page, 'soup\n'.repeat(5000)),
  },
  { name: 'confirmation', steps: (page) => openConfirmation(page, CLEAN_LIST) },
  {
    name: 'offline-progress',
    variant: 'offline',
    isIsolated: true,
    steps: async (page) => {
      await importFile(page, CLEAN_LIST);
      await page.getByRole('progressbar', { name: 'Import progress' }).waitFor();
    },
  },
  {
    name: 'done',
    variant: 'empty',
    isIsolated: true,
    steps: async (page) => {
      await importFile(page, CLEAN_LIST);
      await page.getByText('4 items imported').waitFor();
    },
  },
  {
    name: 'duplicates',
    variant: 'empty',
    isIsolated: true,
    steps: async (page) => {
      await importFile(page, '2 salmon fillets\npeas 500g');
      await page.getByText('2 items imported').waitFor();
      await page.goto(page.url());
      await previewFile(page, '2 salmon fillets\npeas 500g\nsoup');
    },
  },
];

export const scenarios = importScenarios.map((scenario) => ({ ...scenario, path: '/import' }));
