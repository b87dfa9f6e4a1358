import { runCommand } from '@/scripts/lib/processes';
import { runScript } from '@/scripts/lib/runScript';
import { startEmulators } from '@/scripts/lib/startEmulators';

/** Fixed, so that a seed selects the same sequences on every machine. */
const PROCESS_COUNT = 4;

const firstSeed = Number(process.env.FAULT_SEED ?? 1);
const sequenceCount = Number(process.env.FAULT_SEQUENCE_COUNT ?? 10_000);

// Apart from the ports of `npm run dev` and `npm test`, so that all can run at once.
process.env.PORT_OFFSET ??= '40';
process.env.FAULT_EMULATOR_SEQUENCE_COUNT ??= '20';
process.env.FAULT_REPORT = '1';

function runTestFile(filePath: string, seed: number): Promise<number> {
  const env = {
    ...process.env,
    FAULT_SEED: String(seed),
    FAULT_SEQUENCE_COUNT: String(Math.ceil(sequenceCount / PROCESS_COUNT)),
  };
  return runCommand('jest', [filePath, '--runInBand', '--selectProjects', 'sync'], { env });
}

runScript(async () => {
  console.log('Starting the Firebase emulators…');
  await startEmulators();
  const seeds = Array.from({ length: PROCESS_COUNT }, (_, index) => firstSeed + index);
  const exitCodes = await Promise.all([
    ...seeds.map((seed) => runTestFile('test/sync/faults.test.ts', seed)),
    runTestFile('test/sync/emulatorFaults.test.ts', firstSeed),
  ]);
  return Math.max(...exitCodes);
});
