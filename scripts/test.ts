import { startPreview } from '@/scripts/lib/preview';
import { runCommand } from '@/scripts/lib/processes';
import { runScript } from '@/scripts/lib/runScript';
import { startEmulators } from '@/scripts/lib/startEmulators';

// Apart from the ports of `npm run dev`, so that both can run at once.
process.env.PORT_OFFSET ??= '10';

runScript(async () => {
  console.log('Starting the Firebase emulators and the browser preview…');
  await startEmulators();
  await startPreview();
  return runCommand('jest', process.argv.slice(2));
});
