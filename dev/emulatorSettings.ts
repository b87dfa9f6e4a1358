import firebaseConfig from '@/firebase.dev.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-rimfrost';
export const LOOPBACK_HOST = '127.0.0.1';

export const FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app',
};

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** `portOffset` shifts every port, so that several sets of emulators can run side by side. */
export function getEmulatorPorts(portOffset: number): EmulatorPorts {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    auth: auth.port + portOffset,
    firestore: firestore.port + portOffset,
    functions: functions.port + portOffset,
  };
}
