import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { BackHandler, Platform } from 'react-native';

import { App } from '@/App';
import { BillingOverlay } from '@/dev/billing/BillingOverlay';
import { createSandboxBilling } from '@/dev/billing/createSandboxBilling';
import { browserFileTransfer } from '@/dev/browserFileTransfer';
import { connectEmulators } from '@/dev/connectEmulators';
import { consoleCrashReporter } from '@/dev/consoleCrashReporter';
import { createConsoleReminderScheduler } from '@/dev/createConsoleReminderScheduler';
import { FIREBASE_OPTIONS, getEmulatorPorts, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { keepCoveredScreensLaidOut } from '@/dev/keepCoveredScreensLaidOut';
import { SAMPLE_LEGAL_LINKS } from '@/dev/sampleLegalLinks';
import { createAuthPersistence } from '@/lib/firebase/createAuthPersistence';
import { createFirebaseBackend } from '@/lib/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/lib/firebase/initializeFirebase';
import { createDeviceReminderScheduler } from '@/lib/services/createDeviceReminderScheduler';
import { deviceFileTransfer } from '@/lib/services/deviceFileTransfer';
import { netInfoConnectivity } from '@/lib/services/netInfoConnectivity';
import { registerBackgroundRefresh } from '@/lib/services/registerBackgroundRefresh';
import type { Services } from '@/lib/services/Services';
import { createSession } from '@/lib/session/createSession';

const isBrowser = Platform.OS === 'web';
// Automated browsers take the screenshots, and get the panel only with `?billing` in the address.
const hasBillingPanel =
  !isBrowser || !navigator.webdriver || new URLSearchParams(location.search).has('billing');

const clients = initializeFirebase({
  options: FIREBASE_OPTIONS,
  authPersistence: isBrowser ? browserLocalPersistence : createAuthPersistence(AsyncStorage),
});
connectEmulators(
  clients,
  process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST,
  getEmulatorPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)),
);

const billing = createSandboxBilling(randomUUID);
const services: Services = {
  backend: createFirebaseBackend(clients),
  storage: AsyncStorage,
  connectivity: netInfoConnectivity,
  clock: { getTime: Date.now },
  createId: randomUUID,
  reminderScheduler: isBrowser
    ? createConsoleReminderScheduler()
    : createDeviceReminderScheduler({ storage: AsyncStorage, crashReporter: consoleCrashReporter }),
  billing,
  crashReporter: consoleCrashReporter,
  fileTransfer: isBrowser ? browserFileTransfer : deviceFileTransfer,
  legalLinks: SAMPLE_LEGAL_LINKS,
};
const session = createSession(services);

if (isBrowser) {
  // react-native-web's BackHandler logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => {} });
  keepCoveredScreensLaidOut();
  // For the browser's console and for Playwright.
  Object.assign(globalThis, { rimfrost: { services, session } });
} else {
  registerBackgroundRefresh(services, session);
}

registerRootComponent(() => (
  <>
    <App services={services} session={session} />
    {hasBillingPanel && (
      <BillingOverlay billing={billing} functions={clients.functions} session={session} />
    )}
  </>
));
