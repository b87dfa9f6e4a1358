import '@/test/support/retryEmulatorTests';

import { checkScenarios } from '@/test/sync/faults/checkScenarios';
import { createEmulatorEnvironment } from '@/test/sync/faults/createEmulatorEnvironment';

const SEQUENCE_COUNT = Number(process.env.FAULT_EMULATOR_SEQUENCE_COUNT ?? 2);
const TIMEOUT_MS = SEQUENCE_COUNT * 180_000;

test(
  'three devices keep every guarantee through random faults on the emulators',
  async () => {
    // On real time a scenario does not repeat exactly, so shrinking it would mislead.
    const options = { endOnFailure: true };

    const { commitCount } = await checkScenarios(
      createEmulatorEnvironment,
      SEQUENCE_COUNT,
      options,
    );

    expect(commitCount).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
