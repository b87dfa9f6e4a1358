import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { exportPreview } from '@/scripts/lib/exportBundle';
import { ROOT_DIRECTORY } from '@/scripts/lib/paths';
import { registerCleanup, runScript } from '@/scripts/lib/runScript';
import { servePreview } from '@/scripts/lib/servePreview';
import { startEmulators } from '@/scripts/lib/startEmulators';
import {
  createScenarioRunner,
  type CaptureSettings,
} from '@/test/browser/support/createScenarioRunner';
import { launchChromium } from '@/test/browser/support/launchChromium';
import { VIEWPORTS } from '@/test/browser/support/previewPage';
import type { Scenario } from '@/test/browser/support/Scenario';
import { writeContactSheets, type Screenshot } from '@/test/browser/support/writeContactSheets';

const SCENARIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/browser/scenarios');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const THEMES = ['light', 'dark'] as const;

// The seed's dates have to be in the browser's time zone.
process.env.TZ = 'Europe/Stockholm';

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { reuse: { type: 'boolean' }, theme: { type: 'string' }, width: { type: 'string' } },
  });
  const settings: CaptureSettings = {
    themes: THEMES.filter((theme) => !values.theme || theme === values.theme),
    viewports: VIEWPORTS.filter(({ width }) => !values.width || width === Number(values.width)),
  };
  if (settings.themes.length === 0) throw new Error('--theme must be light or dark');
  if (settings.viewports.length === 0) throw new Error('--width must be 390 or 320');
  const [featureFilter = '', nameFilter = ''] = (positionals[0] ?? '').split('/');
  return {
    settings,
    featureFilter,
    namePattern: new RegExp(nameFilter),
    shouldReuse: values.reuse,
  };
}

function loadFeatures(featureFilter: string, namePattern: RegExp) {
  return readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((feature) => feature.startsWith(featureFilter))
    .map((feature) => {
      const scenarios: Scenario[] = require(path.join(SCENARIO_DIRECTORY, feature)).scenarios;
      return { feature, scenarios: scenarios.filter(({ name }) => namePattern.test(name)) };
    })
    .filter(({ scenarios }) => scenarios.length > 0);
}

runScript(async () => {
  const { settings, featureFilter, namePattern, shouldReuse } = parseOptions();
  const features = loadFeatures(featureFilter, namePattern);
  if (features.length === 0) throw new Error('No scenario matches the filter');

  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  if (!shouldReuse) {
    // Apart from the ports of `npm run dev` and `npm test`.
    process.env.PORT_OFFSET ??= '20';
    await startEmulators();
    // Pages load several times faster from a production export than from Metro.
    await servePreview(await exportPreview());
  }

  const runScenario = createScenarioRunner(browser, settings);
  let exitCode = 0;
  for (const { feature, scenarios } of features) {
    const featureDirectory = path.join(OUTPUT_DIRECTORY, feature);
    rmSync(featureDirectory, { recursive: true, force: true });
    const featureScreenshots: Screenshot[] = [];
    for (const scenario of scenarios) {
      console.log(`${feature}/${scenario.name}`);
      const basePath = path.join(featureDirectory, scenario.name.replace(/\W+/g, '-'));
      const { screenshots, errors } = await runScenario(scenario, basePath);
      featureScreenshots.push(...screenshots);
      errors.forEach((error) => console.error(`  FAILED: ${error}`));
      if (errors.length > 0) exitCode = 1;
    }
    const sheetPaths = await writeContactSheets(
      featureScreenshots,
      path.join(featureDirectory, 'contact-sheet'),
    );
    console.log(sheetPaths.join('\n'));
  }
  return exitCode;
});
