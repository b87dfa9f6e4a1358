import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { EmulatorPorts } from '@/dev/emulatorSettings';
import type { FirebaseClients } from '@/lib/firebase/initializeFirebase';

/** Must be called straight after `initializeFirebase`, before any request is sent. */
export function connectEmulators(clients: FirebaseClients, host: string, ports: EmulatorPorts) {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}
