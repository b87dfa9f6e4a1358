import type { Browser, Page } from 'playwright-core';

import { seedDemoHousehold } from '@/dev/seed/seedDemoHousehold';
import { createSignedInStorage } from '@/test/browser/support/createSignedInStorage';
import { launchChromium } from '@/test/browser/support/launchChromium';
import { createPage, openRoute, waitForStablePage } from '@/test/browser/support/previewPage';
import { trackListeners } from '@/test/browser/support/trackListeners';

/** Includes Metro's first build of the app. */
const SETUP_TIMEOUT_MS = 360_000;
const ITEM_ROW = '[aria-label*=", best before "]';

let browser: Browser;
let storageState;
let page: Page;
let closePage: () => Promise<void>;

beforeAll(async () => {
  browser = await launchChromium();
  const { owner } = await seedDemoHousehold({ itemCount: 200 });
  storageState = await createSignedInStorage(browser, owner);
}, SETUP_TIMEOUT_MS);

afterAll(() => browser?.close());

beforeEach(async () => {
  page = await createPage(browser, { storageState });
  closePage = trackListeners(page);
  await openRoute(page, '/');
  await page.locator(ITEM_ROW).first().waitFor();
  await waitForStablePage(page);
});

afterEach(() => closePage?.());

const getDeleteButton = () => page.getByRole('button', { name: 'Delete', exact: true });

/** Returns the vertical position of the swiped row. */
async function swipeRow(index = 0): Promise<number> {
  const { y, height } = await page.locator(ITEM_ROW).nth(index).boundingBox();
  const centerY = y + height / 2;
  await page.mouse.move(300, centerY);
  await page.mouse.down();
  await page.mouse.move(40, centerY, { steps: 10 });
  await page.mouse.up();
  await waitForStablePage(page);
  return centerY;
}

test('a swipe reveals the actions of a row', async () => {
  await swipeRow();

  expect(await getDeleteButton().count()).toBe(1);
  expect(new URL(page.url()).pathname).toBe('/');
});

test('a tap on a swiped row closes it without opening the item', async () => {
  const centerY = await swipeRow();

  await page.mouse.click(40, centerY);
  await getDeleteButton().waitFor({ state: 'detached' });

  expect(new URL(page.url()).pathname).toBe('/');
});

test('a swipe closes the row that was open', async () => {
  await swipeRow(0);

  const centerY = await swipeRow(2);

  const { y, height } = await getDeleteButton().boundingBox();
  expect(await getDeleteButton().count()).toBe(1);
  expect(y + height / 2).toBeCloseTo(centerY, -1);
});

test('a filter also updates the rows below the screen', async () => {
  await page.getByLabel('Search your freezers').fill('chicken');
  await waitForStablePage(page);

  const rowTexts = await page.locator(ITEM_ROW).allTextContents();
  expect(rowTexts.length).toBeGreaterThan(10);
  expect(rowTexts.filter((text) => !/chicken/i.test(text))).toEqual([]);
});

test('a list under a form mounts no further rows', async () => {
  const rowCount = await page.locator(ITEM_ROW).count();

  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByLabel('Search foods or type your own').waitFor();
  await waitForStablePage(page);

  expect(await page.locator(ITEM_ROW).count()).toBe(rowCount);
});
