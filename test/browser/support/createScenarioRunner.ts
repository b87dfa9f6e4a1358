import type { Browser, Page } from 'playwright-core';

import { createFixture } from '@/test/browser/support/createFixture';
import {
  createPage,
  disconnectPage,
  openRoute,
  waitForStablePage,
} from '@/test/browser/support/previewPage';
import type { Scenario, Variant } from '@/test/browser/support/Scenario';
import { createSignedInStorage } from '@/test/browser/support/createSignedInStorage';
import { trackListeners } from '@/test/browser/support/trackListeners';
import type { Screenshot } from '@/test/browser/support/writeContactSheets';

export interface CaptureSettings {
  themes: ('light' | 'dark')[];
  viewports: { width: number; height: number }[];
}

interface ScenarioResult {
  screenshots: Screenshot[];
  errors: string[];
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, which many scenarios cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      console.warn(`  console.error: ${message.text().slice(0, 300)}`);
    }
  });
  return errors;
}

/** Returns a function that runs a scenario and writes `<basePath>.<theme>.<width>.png`. */
export function createScenarioRunner(browser: Browser, { themes, viewports }: CaptureSettings) {
  const sharedSetups = new Map<Variant, ReturnType<typeof createSetup>>();

  async function createSetup(variant: Variant, seed?: Scenario['seed']) {
    const fixture = await createFixture(variant);
    await seed?.(fixture);
    const storageState = fixture.account && (await createSignedInStorage(browser, fixture.account));
    return { fixture, storageState };
  }

  function getSetup({ variant = 'demo', isIsolated, seed }: Scenario) {
    if (isIsolated || seed) return createSetup(variant, seed);
    if (!sharedSetups.has(variant)) sharedSetups.set(variant, createSetup(variant));
    return sharedSetups.get(variant)!;
  }

  async function captureScreenshots(page: Page, basePath: string): Promise<Screenshot[]> {
    const screenshots: Screenshot[] = [];
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await waitForStablePage(page);
      for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme });
        await waitForStablePage(page);
        const filePath = `${basePath}.${colorScheme}.${viewport.width}.png`;
        await page.screenshot({ path: filePath });
        screenshots.push({ filePath, ...viewport });
      }
    }
    return screenshots;
  }

  return async function runScenario(scenario: Scenario, basePath: string): Promise<ScenarioResult> {
    const { fixture, storageState } = await getSetup(scenario);
    const viewport = viewports[0];
    const page = await createPage(browser, { storageState, viewport, colorScheme: themes[0] });
    const closePage = trackListeners(page);
    const errors = collectErrors(page);
    try {
      await openRoute(page, scenario.path ?? '/');
      await waitForStablePage(page);
      if (scenario.variant === 'offline') await disconnectPage(page);
      await scenario.steps?.(page, fixture);
      await page.mouse.move(0, 0);
      return { screenshots: await captureScreenshots(page, basePath), errors };
    } catch (error) {
      const filePath = `${basePath}.failed.png`;
      await page.screenshot({ path: filePath });
      return {
        screenshots: [{ filePath, ...page.viewportSize()! }],
        errors: [...errors, `${error}`],
      };
    } finally {
      await closePage();
    }
  };
}
