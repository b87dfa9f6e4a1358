import fc from 'fast-check';

import { runScenario } from '@/test/sync/faults/runScenario';
import { scenarioArbitrary } from '@/test/sync/faults/scenarioArbitrary';

const DEFAULT_SEED = 2027;

/** Runs `sequenceCount` random scenarios. FAULT_SEED selects another set of them. */
export async function checkScenarios(createEnvironment, sequenceCount: number, options = {}) {
  const seed = Number(process.env.FAULT_SEED ?? DEFAULT_SEED);
  const totals = { seed, sequenceCount, acceptedCount: 0, commitCount: 0, failedCount: 0 };
  const committedTypes = new Set<string>();

  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const result = await runScenario(createEnvironment, scenario);
    totals.acceptedCount += result.acceptedCount;
    totals.commitCount += result.committedTypes.length;
    totals.failedCount += result.failedCount;
    result.committedTypes.forEach((type) => committedTypes.add(type));
  });
  await fc.assert(property, {
    seed,
    numRuns: sequenceCount,
    unbiased: true,
    includeErrorInReport: true,
    ...options,
  });

  if (process.env.FAULT_REPORT) process.stdout.write(`${JSON.stringify(totals)}\n`);
  return { ...totals, committedTypes };
}
