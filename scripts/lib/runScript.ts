import { constants } from 'node:os';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order when the script ends, fails or is interrupted. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (const cleanup of cleanups) {
    await Promise.resolve().then(cleanup).catch(printError);
  }
  process.exit(exitCode);
}

export function failScript(error: unknown): void {
  if (isExiting) return;
  printError(error);
  void exitScript(1);
}

/** Runs `main`, which returns the exit code, and prints a failure without its stack trace. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  main().then(exitScript, failScript);
}
