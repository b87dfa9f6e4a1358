import isEqual from 'fast-deep-equal/es6';

import { calculateReminderTime } from '@/lib/domain/calculateReminderTime';
import { COLLECTION_NAMES } from '@/lib/domain/records/householdData';
import {
  getTotalQuantity,
  isRedundant,
  listViolations,
  replayCommits,
} from '@/test/sync/faults/invariants';
import { readServerData, startSimulation } from '@/test/sync/faults/startSimulation';
import { STEP_RUNNERS } from '@/test/sync/faults/steps';

function expectEqualData(actual, expected) {
  // Jest compares maps in quadratic time, so it only runs to describe a difference.
  for (const name of COLLECTION_NAMES) {
    if (!isEqual(actual[name], expected[name])) {
      expect(Object.fromEntries(actual[name])).toEqual(Object.fromEntries(expected[name]));
    }
  }
}

function isRemoved(simulation, device): boolean {
  return simulation.isMemberRemoved && device.account === simulation.environment.member;
}

async function restartKilledDevices(simulation) {
  for (const device of simulation.devices) {
    if (!device.isAlive()) await simulation.waitFor(device.restart());
  }
}

function expectValidViews({ devices, initialData }) {
  for (const device of devices.filter(
    (each) => each.getClient() && each.getState().isHistoryLoaded,
  )) {
    expect(listViolations(device.getState().data, getTotalQuantity(initialData))).toEqual([]);
  }
}

/** Ends every fault, and then leaves it to the devices' own listeners and retries to catch up. */
async function endFaults(simulation) {
  for (const device of simulation.devices) {
    device.storage.cancelFault();
    device.network.cancelInterceptors();
    device.network.setListenersBlocked(false);
    device.setOnline(true);
  }
  await restartKilledDevices(simulation);
  await STEP_RUNNERS.activateSubscription(simulation);
  await simulation.waitFor(Promise.all(simulation.delayedRequests));
}

async function expectConvergence(simulation, members) {
  const isDrained = (device) =>
    device.getState().isHistoryLoaded && device.getState().pendingMutations.length === 0;
  await simulation.waitUntil(() => members.every(isDrained));
  await simulation.waitUntil(() => simulation.devices.every((device) => device.network.isIdle()));

  const serverData = await readServerData(simulation.environment);
  const household = await simulation.environment.readHousehold();
  const hasConverged = (device) =>
    isEqual(device.getState().data, serverData) && isEqual(device.getState().household, household);
  await simulation.waitUntil(() => members.every(hasConverged)).catch(() => undefined);

  for (const device of members) {
    expectEqualData(device.getState().data, serverData);
    expect(device.getState().household).toEqual(household);
  }
  return serverData;
}

function expectAppliedOnceOrListed(device, receipts, { mutationsById }, serverStates) {
  const { failedEdits } = device.getState();
  for (const id of device.mutationLog.acceptedIds) {
    const mutation = mutationsById.get(id);
    const receipt = receipts.find(({ mutationId }) => mutationId === id);
    const listingCount =
      failedEdits.filter((each) => each.mutation.id === id).length +
      Number(device.mutationLog.resolvedIds.has(id));
    if (!receipt && listingCount === 0 && isRedundant(mutation, device.account.id, serverStates))
      continue;

    const isWhollyApplied = receipt?.lostCommandJson === null;
    expect({ mutation, receipt, listingCount }).toEqual({
      mutation,
      receipt,
      listingCount: isWhollyApplied ? 0 : 1,
    });
  }
  expect(
    failedEdits.filter(({ rejection }) => ['invalidEdit', 'permissionDenied'].includes(rejection)),
  ).toEqual([]);
}

async function expectRemindersToMatchPlans(simulation, device, serverData) {
  await STEP_RUNNERS.reconcileNotifications(simulation, device);

  const scheduledTimes = (await device.reminderScheduler.listScheduledReminders())
    .filter(({ content }) => content.kind === 'takeOut')
    .map(({ id, fireAt }) => [id, fireAt]);
  const expectedTimes = [...serverData.mealPlans.values()]
    .filter((meal) => meal.status === 'planned' && !meal.taken_out_at && meal.lines.length > 0)
    .map((meal) => [meal.id, calculateReminderTime(meal.date, meal.slot, meal.lead_hours)]);
  expect(Object.fromEntries(scheduledTimes)).toEqual(Object.fromEntries(expectedTimes));
}

async function expectStoredCopy(simulation, device, serverData) {
  await simulation.waitFor(device.synchronize());
  const { failedEdits } = device.getState();
  device.setOnline(false);
  await simulation.waitFor(device.restart());
  await simulation.waitUntil(() => device.getState().isHistoryLoaded);

  expectEqualData(device.getState().data, serverData);
  expect(device.getState()).toMatchObject({ failedEdits, pendingMutations: [] });
}

async function expectClearedDevice(simulation, device) {
  const isRemovalShown = () => device.getSessionState().wasRemoved;
  await simulation.waitUntil(isRemovalShown);
  // The restart finishes a removal that a storage failure interrupted.
  await simulation.waitFor(device.restart());
  await simulation.waitUntil(isRemovalShown);

  expect(device.storage.listKeys('/users/')).toEqual([]);
  expect(await device.reminderScheduler.listScheduledReminders()).toEqual([]);
}

async function expectFinalState(simulation) {
  const { devices, initialData, mutationsById } = simulation;
  const members = devices.filter((device) => !isRemoved(simulation, device));
  const serverData = await expectConvergence(simulation, members);
  const receipts = await simulation.environment.readReceipts();

  expect(receipts.filter(({ mutationId }) => !mutationsById.has(mutationId))).toEqual([]);
  // An edit that the server had applied twice would make its records differ from this replay.
  const serverStates = replayCommits(initialData, receipts, mutationsById);
  expectEqualData(serverData, serverStates.at(-1));
  expect(
    serverStates.flatMap((data) => listViolations(data, getTotalQuantity(initialData))),
  ).toEqual([]);

  for (const device of members) {
    expectAppliedOnceOrListed(device, receipts, simulation, serverStates);
    await expectRemindersToMatchPlans(simulation, device, serverData);
    await expectStoredCopy(simulation, device, serverData);
  }
  for (const device of devices.filter((each) => isRemoved(simulation, each))) {
    await expectClearedDevice(simulation, device);
  }
  return {
    acceptedCount: mutationsById.size,
    committedTypes: receipts.map(({ mutationId }) => mutationsById.get(mutationId).type),
    failedCount: members.flatMap((device) => device.getState().failedEdits).length,
  };
}

/** Runs the steps on three devices, asserts every guarantee, and returns what happened. */
export async function runScenario(createEnvironment, { steps, latencies }) {
  const environment = await createEnvironment();
  const simulation = await startSimulation(environment, latencies);
  try {
    for (const step of steps) {
      await STEP_RUNNERS[step.type](simulation, simulation.devices[step.deviceIndex], step);
      await restartKilledDevices(simulation);
      expectValidViews(simulation);
    }
    await endFaults(simulation);
    return await expectFinalState(simulation);
  } finally {
    await simulation.waitFor(Promise.all(simulation.devices.map((device) => device.kill())));
    await environment.close();
  }
}
