import { runCommand } from '@/scripts/lib/processes';
import { runScript } from '@/scripts/lib/runScript';
import { startEmulators } from '@/scripts/lib/startEmulators';

// Apart from the ports of `npm run dev` and `npm test`, so that all can run at once.
process.env.PORT_OFFSET ??= '40';
process.env.FAULT_SEQUENCE_COUNT ??= '10000';
process.env.FAULT_EMULATOR_SEQUENCE_COUNT ??= '30';
process.env.FAULT_REPORT = '1';

runScript(async () => {
  console.log('Starting the Firebase emulators…');
  await startEmulators();
  return runCommand('jest', ['test/sync/faults.test.ts', 'test/sync/emulatorFaults.test.ts']);
});
