import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import {
  type Firestore as LiteFirestore,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/lib/domain/callables';

interface FirebaseSettings {
  options: FirebaseOptions;
  authPersistence: Persistence;
  /** Part of the key under which Auth stores the sign-in. */
  appName?: string;
}

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  /** For listeners only: offline, the full SDK queues writes and answers reads from its cache. */
  firestore: Firestore;
  /** For reads and commits: it is stateless and rejects offline. */
  liteFirestore: LiteFirestore;
  functions: Functions;
}

export function initializeFirebase(settings: FirebaseSettings): FirebaseClients {
  const app = initializeApp(settings.options, settings.appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: settings.authPersistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
