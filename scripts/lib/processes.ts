import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { failScript, registerCleanup } from '@/scripts/lib/runScript';

const RETAINED_LINE_COUNT = 30;

interface ServerOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string;
  args: string[];
  /** Matches the output line that the server prints once it accepts requests. */
  readyPattern: RegExp;
  onOutputLine?: (line: string) => void;
}

function stopOnExit(child: ChildProcess): void {
  registerCleanup(async () => {
    if (child.kill('SIGINT')) await once(child, 'exit');
  });
}

/** Starts a server that runs until the script ends. The script fails if the server exits first. */
export function startServer(options: ServerOptions): Promise<void> {
  const { name, command, args, cwd, env, readyPattern, onOutputLine } = options;
  // In a process group of its own, the server gets one SIGINT, from stopOnExit. A second one,
  // from the terminal, would make the Firebase CLI abandon its data export.
  const child = spawn(command, args, {
    cwd,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  stopOnExit(child);

  let recentLines: string[] = [];
  child.on('error', failScript);
  child.on('exit', (exitCode) =>
    failScript([...recentLines, `${name} exited with code ${exitCode}.`].join('\n')),
  );

  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines.slice(1 - RETAINED_LINE_COUNT), line];
        onOutputLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}

/** Runs a command on this terminal and returns its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  options: Pick<SpawnOptions, 'cwd' | 'env'> = {},
): Promise<number> {
  const child = spawn(command, args, { ...options, stdio: 'inherit' });
  stopOnExit(child);
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}
