import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { App } from '@/App';
import { createAuthPersistence } from '@/lib/firebase/createAuthPersistence';
import { createFirebaseBackend } from '@/lib/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/lib/firebase/initializeFirebase';
import { deviceFileTransfer } from '@/lib/services/deviceFileTransfer';
import { netInfoConnectivity } from '@/lib/services/netInfoConnectivity';
import { parseBuildSettings } from '@/lib/services/parseBuildSettings';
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

const services: Services = {
  backend,
  storage: AsyncStorage,
  connectivity: netInfoConnectivity,
  clock: { getTime: Date.now },
  createId: randomUUID,
  billing: unavailableBilling,
  fileTransfer: deviceFileTransfer,
  legalLinks,
};
const session = createSession(services);

registerRootComponent(() => <App services={services} session={session} />);
