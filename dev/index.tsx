import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { BackHandler, Platform } from 'react-native';

import { App } from '@/App';
import { browserFileTransfer } from '@/dev/browserFileTransfer';
import { connectEmulators } from '@/dev/connectEmulators';
import { consoleCrashReporter } from '@/dev/consoleCrashReporter';
import { FIREBASE_OPTIONS, getEmulatorPorts, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { SAMPLE_LEGAL_LINKS } from '@/dev/sampleLegalLinks';
import { createAuthPersistence } from '@/lib/firebase/createAuthPersistence';
import { createFirebaseBackend } from '@/lib/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/lib/firebase/initializeFirebase';
import { deviceFileTransfer } from '@/lib/services/deviceFileTransfer';
import { netInfoConnectivity } from '@/lib/services/netInfoConnectivity';
import type { Services } from '@/lib/services/Services';
import { unavailableBilling } from '@/lib/services/unavailableBilling';
import { createSession } from '@/lib/session/createSession';
import { createFakeReminderScheduler } from '@/test/fakes/createFakeReminderScheduler';

const isBrowser = Platform.OS === 'web';

const clients = initializeFirebase({
  options: FIREBASE_OPTIONS,
  authPersistence: isBrowser ? browserLocalPersistence : createAuthPersistence(AsyncStorage),
});
connectEmulators(
  clients,
  process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST,
  getEmulatorPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)),
);

const services: Services = {
  backend: createFirebaseBackend(clients),
  storage: AsyncStorage,
  connectivity: netInfoConnectivity,
  clock: { getTime: Date.now },
  createId: randomUUID,
  reminderScheduler: createFakeReminderScheduler(),
  billing: unavailableBilling,
  crashReporter: consoleCrashReporter,
  fileTransfer: isBrowser ? browserFileTransfer : deviceFileTransfer,
  legalLinks: SAMPLE_LEGAL_LINKS,
};
const session = createSession(services);

if (isBrowser) {
  // react-native-web's BackHandler logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => {} });
  // For the browser's console and for Playwright.
  Object.assign(globalThis, { rimfrost: { services, session } });
}

registerRootComponent(() => <App services={services} session={session} />);
