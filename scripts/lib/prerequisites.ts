import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((filePath) => existsSync(filePath));
}

export function assertEmulatorPrerequisites(): void {
  // macOS ships a java stub that is on PATH and fails, so its presence proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is missing. Install a Java runtime: the Firestore emulator needs it.');
  }
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  }
}

export function assertPortIsFree(port: number, serverName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer()
      .on('error', () =>
        reject(
          new Error(
            `Port ${port} (${serverName}) is in use. Free it, or shift all ports with PORT_OFFSET=30.`,
          ),
        ),
      )
      .listen(port, LOOPBACK_HOST, () => server.close(() => resolve()));
  });
}
