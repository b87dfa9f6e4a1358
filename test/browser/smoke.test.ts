import { seedDemoHousehold } from '@/dev/seed/seedDemoHousehold';
import { launchChromium } from '@/test/browser/support/launchChromium';
import { createPage, openRoute } from '@/test/browser/support/previewPage';

/** Includes Metro's first build of the app. */
const TEST_TIMEOUT_MS = 360_000;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser?.close());

test(
  'signs in to the demo household in the browser preview',
  async () => {
    const { owner } = await seedDemoHousehold();
    const page = await createPage(browser);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await openRoute(page, '/');
    await page.getByLabel('E-mail address', { exact: true }).fill(owner.email);
    await page.getByLabel('Password', { exact: true }).fill(owner.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByText('Salmon fillet').first().waitFor();

    expect(pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
