import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import { enableEmailEnumerationProtection } from '@/dev/authEmulator';
import { getPortOffset } from '@/dev/emulatorEnvironment';
import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import firebaseConfig from '@/firebase.dev.json';
import { DEV_FUNCTIONS_BUILD } from '@/scripts/lib/functionsBuild';
import { ROOT_DIRECTORY } from '@/scripts/lib/paths';
import { assertEmulatorPrerequisites, assertPortIsFree } from '@/scripts/lib/prerequisites';
import { startServer } from '@/scripts/lib/processes';
import { registerCleanup } from '@/scripts/lib/runScript';

interface EmulatorOptions {
  listenHost?: string;
  /** Imported at the start and exported on exit. Without it, the emulators start empty. */
  dataDirectory?: string;
  onOutputLine?: (line: string) => void;
}

/** The CLI takes hosts and ports only from a file, which has to be in the project's root. */
async function writeEmulatorConfig(listenHost: string): Promise<string> {
  const portOffset = getPortOffset();
  const { ui, singleProjectMode, ...listeners } = firebaseConfig.emulators;
  const emulators: Record<string, unknown> = { ui, singleProjectMode };

  for (const [name, listener] of Object.entries(listeners)) {
    const port = listener.port + portOffset;
    await assertPortIsFree(port, `${name} emulator`);
    emulators[name] = {
      host: ['auth', 'firestore', 'functions'].includes(name) ? listenHost : LOOPBACK_HOST,
      port,
      websocketPort: 'websocketPort' in listener ? listener.websocketPort + portOffset : undefined,
    };
  }

  const configPath = path.join(ROOT_DIRECTORY, `firebase.${portOffset}.local.json`);
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

/** Builds the dev functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<void> {
  const { listenHost = LOOPBACK_HOST, dataDirectory, onOutputLine } = options;
  assertEmulatorPrerequisites();
  const configPath = await writeEmulatorConfig(listenHost);
  await build(DEV_FUNCTIONS_BUILD);

  // The CLI finds its hub through a file in TMPDIR that is named after the project. With a shared
  // TMPDIR, one set of emulators could export the data of another.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rimfrost-emulators-'));
  registerCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));
  if (dataDirectory) mkdirSync(dataDirectory, { recursive: true });

  await startServer({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    readyPattern: /All emulators ready/,
    onOutputLine,
  });
  await enableEmailEnumerationProtection();
}
