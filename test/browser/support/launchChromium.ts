import { chromium, type Browser } from 'playwright-core';

import { findExecutable } from '@/scripts/lib/prerequisites';

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable('chromium');
  if (!executablePath) {
    throw new Error('Chromium is missing. Put chromium on PATH, or set CHROMIUM_PATH.');
  }
  return chromium.launch({
    executablePath,
    // The calling script closes the browser, together with its other processes.
    handleSIGINT: false,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}
