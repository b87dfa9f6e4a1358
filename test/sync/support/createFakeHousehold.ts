import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { TRIAL_DAYS } from '@/lib/domain/getEntitlement';
import { createFakeServer } from '@/test/fakes/createFakeServer';
import { buildFoodType, buildFreezer, buildItem } from '@/test/support/builders';
import { createSimulatedDevice } from '@/test/sync/support/createSimulatedDevice';
import { waitUntil } from '@/test/sync/support/waitUntil';

const devices = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.kill())));

/** A started device on which nobody has signed in. */
export async function startDevice(server, name = 'device') {
  const device = createSimulatedDevice(server.createBackend(), name);
  devices.push(device);
  await device.start();
  return device;
}

/** A household on the fake server, with 5 packs of `beef` and its owner's synchronized device. */
export async function createFakeHousehold(records = {}) {
  const server = createFakeServer();
  const ownerAccount = server.createAccount('anna');
  const householdId = server.createHousehold('anna', 'Home', {
    freezers: [buildFreezer()],
    foodTypes: [buildFoodType()],
    items: [buildItem({ quantity: 5 })],
    ...records,
  });

  async function signInDevice({ id, email, password }) {
    const device = await startDevice(server, id);
    await device.getSession().signIn(email, password);
    await device.synchronize();
    return device;
  }

  return {
    server,
    householdId,
    ownerAccount,
    owner: await signInDevice(ownerAccount),
    addMember(id = 'erik') {
      const account = server.createAccount(id);
      server.setMembership(id, householdId);
      return signInDevice(account);
    },
    getServerItem: (id = 'beef') => server.getHousehold(householdId).records.items.get(id),
    writeRecords: (changes) => server.writeRecords(householdId, changes),
    /** The trial ended a minute ago. */
    expireTrial: () =>
      server.updateHousehold(householdId, {
        trial_started_at: Date.now() - TRIAL_DAYS * MILLISECONDS_PER_DAY - 60_000,
      }),
    activateSubscription: () =>
      server.updateHousehold(householdId, {
        subscription_expires_at: Date.now() + MILLISECONDS_PER_DAY,
      }),
  };
}

export function getItem(device, id = 'beef') {
  return device.getState().data.items.get(id);
}

export function listRejections(device) {
  return device.getState().failedEdits.map(({ rejection }) => rejection);
}

/** Returns once the local copy has been read and the first request has failed. */
export async function restartOffline(device) {
  device.setOnline(false);
  await device.restart();
  await device.synchronize();
}

export async function reconnect(device) {
  device.setOnline(true);
  await device.synchronize();
}

/** Restarts the device from `backup`, an earlier copy of its storage entries. */
export async function restoreBackup(device, backup) {
  await device.kill();
  device.storage.restoreEntries(backup);
  await device.start();
  await device.synchronize();
}

export function waitUntilDrained(device) {
  return waitUntil(() => device.getState().pendingMutations.length === 0);
}
