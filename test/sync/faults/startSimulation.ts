import { COLLECTION_NAMES } from '@/lib/domain/records/householdData';
import { STEP_RUNNERS } from '@/test/sync/faults/steps';
import { createSimulatedDevice } from '@/test/sync/support/createSimulatedDevice';

const MAX_WAIT_MS = 120_000;

export async function readServerData(environment) {
  const entries = COLLECTION_NAMES.map(async (name) => {
    const records = await environment.readRecords(name);
    return [name, new Map(records.map((record) => [record.id, record]))];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/** Three synchronized devices: two of the owner's, so that owner-only edits conflict too, and a member's. */
export async function startSimulation(environment, latencies: number[]) {
  let requestCount = 0;

  async function waitUntil(condition: () => unknown): Promise<void> {
    const deadline = Date.now() + MAX_WAIT_MS;
    await new Promise(setImmediate);
    while (!condition()) {
      if (Date.now() > deadline) throw new Error(`Timed out waiting until ${condition}`);
      await environment.advanceTick();
    }
  }

  async function waitFor<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await waitUntil(() => isSettled);
    return promise;
  }

  async function sleep(tickCount: number): Promise<void> {
    if (tickCount === 0) return;
    await new Promise((resolve) => setTimeout(resolve, tickCount * environment.tickMs));
  }

  async function addLatency(send) {
    await sleep(latencies[requestCount++ % latencies.length]);
    const result = await send();
    await sleep(latencies[requestCount++ % latencies.length]);
    return result;
  }

  const simulation = {
    environment,
    devices: [],
    initialData: await readServerData(environment),
    /** Every mutation that a device reported as saved. */
    mutationsById: new Map(),
    delayedRequests: [],
    isMemberRemoved: false,
    waitUntil,
    waitFor,
    sleep,
  };

  for (const [index, account] of [
    environment.owner,
    environment.owner,
    environment.member,
  ].entries()) {
    const device = Object.assign(createSimulatedDevice(environment.createBackend(), `d${index}`), {
      account,
      /** The mutations that the user saved, and the failed ones that they retried or discarded. */
      mutationLog: { acceptedIds: new Set(), resolvedIds: new Set() },
    });
    simulation.devices.push(device);
    await device.start();
    await device.getSession().signIn(account.email, account.password);
    await waitFor(device.synchronize());
    STEP_RUNNERS.takeBackup(simulation, device);
    device.network.interceptAll(addLatency);
  }
  return simulation;
}
