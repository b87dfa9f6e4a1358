import path from 'node:path';

import { getPortOffset } from '@/dev/emulatorEnvironment';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { ROOT_DIRECTORY } from '@/scripts/lib/paths';
import { assertPortIsFree } from '@/scripts/lib/prerequisites';
import { startServer } from '@/scripts/lib/processes';

const BASE_METRO_PORT = 8081;

export function getMetroPort(): number {
  return BASE_METRO_PORT + getPortOffset();
}

export function getPreviewUrl(): string {
  return `http://localhost:${getMetroPort()}`;
}

/** `expo start` for the dev entry, whose app reaches the emulators at `emulatorHost`. */
export function createExpoCommand(emulatorHost: string) {
  const hostType = emulatorHost === LOOPBACK_HOST ? 'localhost' : 'lan';
  return {
    command: 'expo',
    args: ['start', `--port=${getMetroPort()}`, `--host=${hostType}`],
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
      EXPO_PUBLIC_PORT_OFFSET: String(getPortOffset()),
      REACT_NATIVE_PACKAGER_HOSTNAME: emulatorHost,
    },
  };
}

/** Starts the browser preview in the background. Metro builds it on the first request. */
export async function startPreview(): Promise<void> {
  await assertPortIsFree(getMetroPort(), 'Metro');
  const expoCommand = createExpoCommand(LOOPBACK_HOST);
  await startServer({
    ...expoCommand,
    // A headless server does not download React Native DevTools.
    env: { ...expoCommand.env, EXPO_UNSTABLE_HEADLESS: '1' },
    name: 'Expo',
    readyPattern: /Waiting on http/,
  });
}
