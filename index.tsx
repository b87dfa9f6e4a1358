import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createCrashReporter } from '@/lib/crashReports/createCrashReporter';
import { reportUnhandledErrors } from '@/lib/crashReports/reportUnhandledErrors';
import { createAuthPersistence } from '@/lib/firebase/createAuthPersistence';
import { createFirebaseBackend } from '@/lib/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/lib/firebase/initializeFirebase';
import { createDeviceReminderScheduler } from '@/lib/services/createDeviceReminderScheduler';
import { deviceFileTransfer } from '@/lib/services/deviceFileTransfer';
import { netInfoConnectivity } from '@/lib/services/netInfoConnectivity';
import { parseBuildSettings } from '@/lib/services/parseBuildSettings';
import { registerBackgroundRefresh } from '@/lib/services/registerBackgroundRefresh';
import type { Services } from '@/lib/services/Services';
import { unavailableBilling } from '@/lib/services/unavailableBilling';
import { createSession } from '@/lib/session/createSession';

const { firebaseOptions, legalLinks } = parseBuildSettings(Constants.expoConfig?.extra);
const backend = createFirebaseBackend(
  initializeFirebase({
    options: firebaseOptions,
    authPersistence: createAuthPersistence(AsyncStorage),
  }),
);
const crashReporter = createCrashReporter({
  backend,
  storage: AsyncStorage,
  platform: `${Platform.OS} ${Platform.Version}`,
  appVersion: Constants.expoConfig?.version ?? '',
});
reportUnhandledErrors(crashReporter);

const services: Services = {
  backend,
  storage: AsyncStorage,
  connectivity: netInfoConnectivity,
  clock: { getTime: Date.now },
  createId: randomUUID,
  reminderScheduler: createDeviceReminderScheduler({ storage: AsyncStorage, crashReporter }),
  billing: unavailableBilling,
  crashReporter,
  fileTransfer: deviceFileTransfer,
  legalLinks,
};
const session = createSession(services);
registerBackgroundRefresh(services, session);

registerRootComponent(() => <App services={services} session={session} />);
