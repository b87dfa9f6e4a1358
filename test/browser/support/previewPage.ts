import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { getPreviewUrl } from '@/scripts/lib/preview';
import { isListenChannel } from '@/test/browser/support/trackListeners';

/** Metro compiles the whole app for the first request. */
const BUNDLE_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 20_000;
const IDLE_PERIOD_MS = 300;
const MAX_SETTLE_TIME_MS = 4000;

export const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** Opens a blank page with storage of its own. `page.close()` releases both. */
export async function createPage(browser: Browser, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({
    baseURL: getPreviewUrl(),
    viewport: VIEWPORTS[0],
    deviceScaleFactor: 2,
    locale: 'en-SE',
    timezoneId: 'Europe/Stockholm',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
  // Without Metro's sockets, an edit of a source file cannot reload the page.
  await page.routeWebSocket(/./, () => {});
  return page;
}

export async function openRoute(page: Page, routePath: string): Promise<void> {
  const bundleResponse = page.waitForResponse(
    (response) => response.request().resourceType() === 'script',
    { timeout: BUNDLE_TIMEOUT_MS },
  );
  const [response] = await Promise.all([bundleResponse, page.goto(routePath)]);
  if (!response.ok()) {
    throw new Error(`Metro could not build the app: ${(await response.text()).slice(0, 1000)}`);
  }
}

/** Fails the page's requests to the emulators and tells NetInfo so. */
export async function disconnectPage(page: Page): Promise<void> {
  await page.route(
    // The listeners' channel stays open, so that they can still be removed.
    (url) => url.hostname === LOOPBACK_HOST && !isListenChannel(url),
    (route) => route.abort('internetdisconnected'),
  );
  await page.evaluate(`
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));
  `);
}

/** Waits until the page has text, its fonts and pictures are loaded, and it has stopped changing. */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.waitForFunction(`document.getElementById('root').innerText.trim() !== ''`);
  await page.evaluate(`new Promise((resolve) => {
    const startTime = performance.now();
    let changeTime = startTime;
    const observer = new MutationObserver(() => (changeTime = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const interval = setInterval(() => {
      const isLoading = document.fonts.status === 'loading' ||
        [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
      const isIdle = !isLoading && performance.now() - changeTime > ${IDLE_PERIOD_MS};
      if (!isIdle && performance.now() - startTime < ${MAX_SETTLE_TIME_MS}) return;
      clearInterval(interval);
      observer.disconnect();
      resolve();
    }, 50);
  })`);
}
