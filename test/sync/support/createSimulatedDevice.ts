import { createSession } from '@/lib/session/createSession';
import { createFakeConnectivity } from '@/test/fakes/createFakeConnectivity';
import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';
import { createFakeReminderScheduler } from '@/test/fakes/createFakeReminderScheduler';
import { createFaultyNetwork } from '@/test/sync/support/createFaultyNetwork';
import { createFaultyStorage } from '@/test/sync/support/createFaultyStorage';

/** A device whose network, storage, clock and process a test controls. It is not yet started. */
export function createSimulatedDevice(backend, name: string) {
  const network = createFaultyNetwork();
  const storage = createFaultyStorage();
  const connectivity = createFakeConnectivity();
  const crashReporter = createFakeCrashReporter();
  const reminderScheduler = createFakeReminderScheduler();
  const clock = { offsetMs: 0, getTime: () => Date.now() + clock.offsetMs };
  let idCount = 0;
  let appProcess = null;

  const createId = () => `${name}-${++idCount}`;

  async function start() {
    const process = { isAlive: true };
    const isAlive = () => process.isAlive;
    const services = {
      backend: network.wrapBackend(backend, isAlive),
      storage: storage.wrapStorage(isAlive),
      connectivity,
      clock,
      createId,
      crashReporter,
      reminderScheduler,
    };
    appProcess = Object.assign(process, { services, session: createSession(services) });
    await appProcess.session.start();
  }

  /** Ends the process at once: nothing that it still attempts reaches storage or the server. */
  async function kill() {
    appProcess.isAlive = false;
    await appProcess.session.stop();
  }

  const getSessionState = () => appProcess.session.store.getState();
  const getClient = () => getSessionState().householdClient;

  return {
    backend,
    network,
    storage,
    clock,
    crashReporter,
    reminderScheduler,
    createId,
    start,
    kill,
    getSessionState,
    /** Undefined outside a household. */
    getClient,
    isAlive: () => appProcess.isAlive,
    getServices: () => appProcess.services,
    getSession: () => appProcess.session,
    getState: () => getClient().store.getState(),
    synchronize: () => getClient().synchronize(),
    enqueueCommands: (...commands) => getClient().enqueueCommands(commands),
    async restart() {
      await kill();
      await start();
    },
    killAfterWrites(writeCount: number) {
      storage.failAfterWrites(writeCount, () => {
        appProcess.isAlive = false;
      });
    },
    setOnline(isOnline: boolean) {
      network.setOnline(isOnline);
      connectivity.setConnected(isOnline);
    },
  };
}
