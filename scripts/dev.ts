import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getAdminAuth } from '@/dev/adminApp';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { ACCOUNT_PASSWORD } from '@/dev/seed/accounts';
import { seedDemoHousehold } from '@/dev/seed/seedDemoHousehold';
import { ROOT_DIRECTORY } from '@/scripts/lib/paths';
import { assertPortIsFree } from '@/scripts/lib/prerequisites';
import { createExpoCommand, getMetroPort, getPreviewUrl } from '@/scripts/lib/preview';
import { runCommand } from '@/scripts/lib/processes';
import { registerCleanup, runScript } from '@/scripts/lib/runScript';
import { startEmulators } from '@/scripts/lib/startEmulators';

const OWNER_EMAIL = 'anna@example.com';
const MEMBER_EMAIL = 'erik@example.com';
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.emulator-data');
/** E-mail links and the functions' errors. firebase-debug.log has the rest. */
const FORWARDED_LINE_PATTERN = /follow this link|"severity":"ERROR"/;

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new Error('--phone needs a network that this computer and the phone share.');
  return lanInterface.address;
}

async function seedFirstStart(): Promise<void> {
  const { users } = await getAdminAuth().listUsers(1);
  if (users.length > 0) return;
  console.log('Seeding the demo household…');
  await seedDemoHousehold({ ownerEmail: OWNER_EMAIL, memberEmail: MEMBER_EMAIL });
}

function printInstructions(isOpenToPhone: boolean): void {
  const phoneInstruction = isOpenToPhone
    ? 'scan the QR code below. Anyone on this network can reach the emulators.'
    : 'restart with npm run dev -- --phone';
  console.log(`
Browser  ${getPreviewUrl()}
Phone    ${phoneInstruction}
Owner    ${OWNER_EMAIL} / ${ACCOUNT_PASSWORD}
Member   ${MEMBER_EMAIL} / ${ACCOUNT_PASSWORD}

No e-mail is sent: confirmation and password reset links appear in this terminal.
Ctrl-C saves the data and stops everything. Delete .emulator-data/ to start over.
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
  const emulatorHost = values.phone ? getLanAddress() : LOOPBACK_HOST;
  await assertPortIsFree(getMetroPort(), 'Metro');

  console.log('Starting the Firebase emulators…');
  await startEmulators({
    listenHost: values.phone ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: DATA_DIRECTORY,
    onOutputLine: (line) => {
      if (FORWARDED_LINE_PATTERN.test(line)) console.log(line);
    },
  });
  registerCleanup(() => console.log('Saving the data and stopping the emulators…'));
  await seedFirstStart();
  printInstructions(values.phone);

  const { command, args, ...options } = createExpoCommand(emulatorHost);
  return runCommand(command, args, options);
});
