import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** The paywall opens by itself when the app starts in read-only mode. */
export async function closePaywall(page: Page): Promise<void> {
  await pressButton(page, 'Close');
  await waitForText(page, 'Subscribe to edit');
}
