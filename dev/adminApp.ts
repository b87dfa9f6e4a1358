import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { getEmulatorEnvironment } from '@/dev/emulatorEnvironment';
import { PROJECT_ID } from '@/dev/emulatorSettings';

const APP_NAME = 'emulator-admin';

function getAdminApp(): App {
  // firebase-admin takes the emulators' addresses only from the environment.
  Object.assign(process.env, getEmulatorEnvironment());
  return (
    getApps().find((app) => app.name === APP_NAME) ??
    initializeApp({ projectId: PROJECT_ID }, APP_NAME)
  );
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}

/** Bypasses the security rules. */
export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}
