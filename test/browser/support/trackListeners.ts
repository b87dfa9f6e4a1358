import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Request } from 'playwright-core';

const REMOVAL_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 50;

export function isListenChannel(url: URL): boolean {
  return url.pathname.endsWith('/Listen/channel');
}

function countMessages(request: Request, messageType: string): number {
  if (!isListenChannel(new URL(request.url()))) return 0;
  return (request.postData() ?? '').split(messageType).length - 1;
}

/**
 * Returns a function that removes the page's Firestore listeners and then closes it. The emulator
 * keeps the listeners of a closed page, and runs their queries on every later commit.
 */
export function trackListeners(page: Page): () => Promise<void> {
  let listenerCount = 0;
  page.on('request', (request) => {
    // The listeners of an earlier document can no longer be removed.
    if (request.isNavigationRequest()) listenerCount = 0;
    listenerCount += countMessages(request, 'addTarget');
  });
  page.on('response', (response) => {
    listenerCount -= countMessages(response.request(), 'removeTarget');
  });

  return async function closePage() {
    await page.evaluate('globalThis.rimfrost?.session.stop()');
    const deadline = Date.now() + REMOVAL_TIMEOUT_MS;
    do await sleep(POLL_INTERVAL_MS);
    while (listenerCount > 0 && Date.now() < deadline);
    await page.close();
  };
}
