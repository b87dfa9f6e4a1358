import { createFormatter } from '@/lib/domain/createFormatter';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { TRIAL_DAYS } from '@/lib/domain/getEntitlement';
import { reconcileNotifications } from '@/lib/notifications/reconcileNotifications';
import { createPreferencesStore } from '@/lib/preferences/createPreferencesStore';
import { createRandomCommand } from '@/test/sync/faults/createRandomCommand';
import { loseRequest, loseResponse } from '@/test/sync/support/createFaultyNetwork';

const DELAYED_REQUEST_TICK_COUNT = 8;
/** Less than a clock's offset, so that a device can believe that the trial is still running. */
const TIME_SINCE_EXPIRY_MS = 30 * 60_000;

const formatter = createFormatter('en-SE', 'SEK');

function recordResult(simulation, device, result) {
  if (result.status !== 'saved') return;
  for (const mutation of result.mutations) {
    simulation.mutationsById.set(mutation.id, mutation);
    device.mutationLog.acceptedIds.add(mutation.id);
  }
}

async function resolveFailedEdit(simulation, device, resolve) {
  const mutationId = device.getClient() && device.getState().failedEdits[0]?.mutation.id;
  if (!mutationId) return;
  const client = device.getClient();
  await simulation.waitFor(resolve(client, mutationId));
  const isListed = client.store
    .getState()
    .failedEdits.some(({ mutation }) => mutation.id === mutationId);
  if (!isListed) device.mutationLog.resolvedIds.add(mutationId);
}

const copyMutationLog = ({ acceptedIds, resolvedIds }) => ({
  acceptedIds: new Set(acceptedIds),
  resolvedIds: new Set(resolvedIds),
});

/** What each type of step in a scenario does to the simulation and the step's device. */
export const STEP_RUNNERS = {
  async enqueue(simulation, device, { commands }) {
    if (!device.getClient() || !device.getState().isLoaded) return;
    const validCommands = commands
      .map(({ type, choices }) =>
        createRandomCommand(type, device.getState(), choices, device.createId),
      )
      .filter(Boolean);
    const result = await simulation.waitFor(device.enqueueCommands(...validCommands));
    expect(result).not.toEqual({ status: 'rejected', rejection: 'invalidEdit' });
    recordResult(simulation, device, result);
  },
  retryFailedEdit: (simulation, device) =>
    resolveFailedEdit(simulation, device, async (client, mutationId) =>
      recordResult(simulation, device, await client.retryFailedEdit(mutationId)),
    ),
  discardFailedEdit: (simulation, device) =>
    resolveFailedEdit(simulation, device, (client, mutationId) =>
      client.discardFailedEdit(mutationId),
    ),
  async reconcileNotifications(simulation, device) {
    const [services, householdClient] = [device.getServices(), device.getClient()];
    if (!householdClient) return;
    const preferencesStore = createPreferencesStore(services, householdClient);
    await preferencesStore.getState().loadPreferences();
    await simulation.waitFor(
      reconcileNotifications({ services, householdClient, preferencesStore, formatter }),
    );
  },
  async advanceTime({ environment }, _device, { tickCount }) {
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) await environment.advanceTick();
  },
  synchronize: (_simulation, device) => void device.getClient()?.synchronize(),
  setOnline: (_simulation, device, { isOnline }) => device.setOnline(isOnline),
  blockListeners: (_simulation, device, { isBlocked }) =>
    device.network.setListenersBlocked(isBlocked),
  breakRequest(simulation, device, { methodName, fault }) {
    /** The request times out on the device, and still reaches the server later. */
    function delayRequest(send) {
      const delivery = simulation.sleep(DELAYED_REQUEST_TICK_COUNT).then(send);
      simulation.delayedRequests.push(delivery.catch(() => undefined));
      return loseRequest(send, methodName);
    }
    device.network.interceptNext(methodName, { loseRequest, loseResponse, delayRequest }[fault]);
  },
  restart: (simulation, device) => simulation.waitFor(device.restart()),
  killAfterWrites: (_simulation, device, { writeCount }) => device.killAfterWrites(writeCount),
  failAfterWrites: (_simulation, device, { writeCount }) =>
    device.storage.failAfterWrites(writeCount),
  takeBackup(_simulation, device) {
    device.backup = {
      entries: new Map(device.storage.entries),
      mutationLog: copyMutationLog(device.mutationLog),
    };
  },
  /** What the user did after the backup is rolled back with it, unless the server has it. */
  async restoreBackup(simulation, device) {
    await simulation.waitFor(device.kill());
    device.storage.restoreEntries(device.backup.entries);
    device.mutationLog = copyMutationLog(device.backup.mutationLog);
    await simulation.waitFor(device.start());
  },
  setClock(_simulation, device, { offsetMs }) {
    device.clock.offsetMs = offsetMs;
  },
  expireTrial: ({ environment }) =>
    environment.updateHousehold({
      trial_started_at: Date.now() - TRIAL_DAYS * MILLISECONDS_PER_DAY - TIME_SINCE_EXPIRY_MS,
      subscription_expires_at: null,
    }),
  activateSubscription: ({ environment }) =>
    environment.updateHousehold({ subscription_expires_at: Date.now() + MILLISECONDS_PER_DAY }),
  async removeMember(simulation) {
    if (!simulation.isMemberRemoved) await simulation.environment.removeMember();
    simulation.isMemberRemoved = true;
  },
};
