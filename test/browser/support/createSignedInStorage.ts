import type { Browser } from 'playwright-core';

import type { Account } from '@/dev/seed/accounts';
import { createPage, openRoute } from '@/test/browser/support/previewPage';
import { trackListeners } from '@/test/browser/support/trackListeners';

/** Returns the browser storage of a preview that has signed in and pulled its household. */
export async function createSignedInStorage(browser: Browser, { email, password }: Account) {
  const page = await createPage(browser);
  const closePage = trackListeners(page);
  try {
    await openRoute(page, '/');
    await page.evaluate(`(async ({ session }) => {
      await session.start();
      await session.signIn(${JSON.stringify(email)}, ${JSON.stringify(password)});
      await session.store.getState().householdClient?.synchronize();
    })(globalThis.rimfrost)`);
    return await page.context().storageState();
  } finally {
    await closePage();
  }
}
