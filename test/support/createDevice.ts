import { randomUUID } from 'node:crypto';

import { deleteApp, setLogLevel } from 'firebase/app';

import { connectEmulators } from '@/dev/connectEmulators';
import { FIREBASE_OPTIONS, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { SAMPLE_LEGAL_LINKS } from '@/dev/sampleLegalLinks';
import type { Account } from '@/dev/seed/accounts';
import { createAuthPersistence } from '@/lib/firebase/createAuthPersistence';
import { createFirebaseBackend } from '@/lib/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/lib/firebase/initializeFirebase';
import type { Command } from '@/lib/mutations/commands';
import type { Services } from '@/lib/services/Services';
import { unavailableBilling } from '@/lib/services/unavailableBilling';
import { createSession } from '@/lib/session/createSession';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { createFakeConnectivity } from '@/test/fakes/createFakeConnectivity';
import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';
import { createFakeFileTransfer } from '@/test/fakes/createFakeFileTransfer';
import { createFakeReminderScheduler } from '@/test/fakes/createFakeReminderScheduler';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createNetworkProxy } from '@/test/support/createNetworkProxy';

export interface DeviceOptions {
  /** Signs in and, if the account has a household, pulls it. Without it, a fresh install. */
  account?: Account;
  /** The device clock's start. The server keeps the real time. */
  time?: number;
  services?: Partial<Services>;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

// The SDK logs each request that a disconnected device fails to send.
setLogLevel('silent');

const deviceClosers: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(deviceClosers.splice(0).map((closeDevice) => closeDevice())));

/** A phone without a screen: its own storage, Firebase app and route to the emulators. */
export async function createDevice({ account, time, services: overrides }: DeviceOptions = {}) {
  const appName = randomUUID();
  const proxy = await createNetworkProxy();
  const fakes = {
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    clock: createFakeClock(time),
    crashReporter: createFakeCrashReporter(),
    reminderScheduler: createFakeReminderScheduler(),
    fileTransfer: createFakeFileTransfer(),
  };

  async function startProcess() {
    const authPersistence = createAuthPersistence(fakes.storage);
    const clients = initializeFirebase({ options: FIREBASE_OPTIONS, appName, authPersistence });
    connectEmulators(clients, LOOPBACK_HOST, proxy.ports);
    const services: Services = {
      ...fakes,
      backend: createFirebaseBackend(clients),
      createId: randomUUID,
      billing: unavailableBilling,
      legalLinks: SAMPLE_LEGAL_LINKS,
      ...overrides,
    };
    const session = createSession(services);
    await session.start();
    return { services, session, app: clients.app };
  }

  let appProcess = await startProcess();

  async function stopProcess(): Promise<void> {
    await appProcess.session.stop();
    await deleteApp(appProcess.app);
  }

  function getHouseholdClient() {
    const state = appProcess.session.store.getState();
    if (state.status !== 'inHousehold') {
      throw new Error(`Expected the session status inHousehold, received ${state.status}`);
    }
    return state.householdClient;
  }

  deviceClosers.push(async () => {
    await stopProcess();
    proxy.close();
  });

  if (account) {
    await appProcess.session.signIn(account.email, account.password);
    if (appProcess.session.store.getState().status === 'inHousehold') {
      await getHouseholdClient().synchronize();
    }
  }

  return {
    ...fakes,
    getServices: () => appProcess.services,
    getSession: () => appProcess.session,
    getHouseholdClient,
    getHouseholdState: () => getHouseholdClient().store.getState(),
    synchronize: () => getHouseholdClient().synchronize(),
    /** Saves the commands and, if the device is connected, waits until the server has them. */
    async runCommands(commands: Command[]): Promise<void> {
      const result = await getHouseholdClient().enqueueCommands(commands);
      if (result.status === 'rejected') throw new Error(`Rejected: ${result.rejection}`);
      await getHouseholdClient().synchronize();
    },
    /** Airplane mode: cuts every request, and reports it as NetInfo would. */
    setConnected(isConnected: boolean): void {
      proxy.setConnected(isConnected);
      fakes.connectivity.setConnected(isConnected);
    },
    /** Cuts every request while the device still reports a network. */
    setServerReachable: proxy.setConnected,
    /** Keeps only what outlives the app's process: the storage and the other fakes. */
    async restart(): Promise<void> {
      await stopProcess();
      appProcess = await startProcess();
    },
  };
}
