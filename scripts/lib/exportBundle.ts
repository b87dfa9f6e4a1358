import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPortOffset } from '@/dev/emulatorEnvironment';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { ROOT_DIRECTORY } from '@/scripts/lib/paths';
import { createExpoCommand } from '@/scripts/lib/preview';
import { runCommand } from '@/scripts/lib/processes';

/** Holds Metro's cache too, which keeps the port offset that an export has inlined. */
export function getWorkDirectory(): string {
  const directory = path.join(tmpdir(), `rimfrost-export-${getPortOffset()}`);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Returns the output directory. */
export async function exportBundle(
  projectDirectory: string,
  platform: string,
  args: string[] = [],
) {
  const outputDirectory = path.join(getWorkDirectory(), platform);
  const exitCode = await runCommand(
    'expo',
    ['export', `--platform=${platform}`, `--output-dir=${outputDirectory}`, ...args],
    {
      cwd: projectDirectory,
      env: { ...createExpoCommand(LOOPBACK_HOST).env, TMPDIR: getWorkDirectory() },
    },
  );
  if (exitCode !== 0) throw new Error(`expo export for ${platform} exited with code ${exitCode}`);
  return outputDirectory;
}

/** Exports the development entry in production mode, and returns the output directory. */
export function exportPreview({ isMinified = true } = {}): Promise<string> {
  return exportBundle(path.join(ROOT_DIRECTORY, 'dev'), 'web', isMinified ? [] : ['--no-minify']);
}
