import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import { buildTakeOutCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  listRejections,
  reconnect,
  waitUntilDrained,
} from '@/test/sync/support/createFakeHousehold';
import { rejectWith } from '@/test/sync/support/createFaultyNetwork';

describe('refusals', () => {
  test('retries when a lost race arrives as a denial', async () => {
    const { owner, getServerItem, writeRecords } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', (send, name) => {
      writeRecords({ items: [{ ...getServerItem(), quantity: 3 }] });
      return rejectWith('permissionDenied')(send, name);
    });

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    expect(getServerItem().quantity).toBe(2);
  });

  test('retries a denial once with a new token', async () => {
    const { owner, getServerItem } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', rejectWith('permissionDenied'));

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    expect(owner.network.countRequests('refreshToken')).toBe(1);
    expect(getServerItem().quantity).toBe(4);
  });

  test('fails an edit that is denied twice, and goes on to the next', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', rejectWith('permissionDenied'));
    owner.network.interceptNext('writeCommit', rejectWith('permissionDenied'));

    await owner.enqueueCommands(buildTakeOutCommand(1), buildTakeOutCommand(2));
    await owner.synchronize();

    expect(listRejections(owner)).toEqual(['permissionDenied']);
    expect(getItem(owner).quantity).toBe(3);
  });

  test('fails an edit that the server calls invalid', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', rejectWith('invalidInput'));

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    expect(listRejections(owner)).toEqual(['invalidEdit']);
    expect(getItem(owner).quantity).toBe(5);
  });

  test('keeps an edit queued after an unknown error, and reports the error', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', rejectWith('unknown'));

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    expect(owner.getState().pendingMutations).toHaveLength(1);
    expect(owner.crashReporter.errors).toHaveLength(1);
  });

  test('reports a lasting error once, also when it follows an offline period', async () => {
    const { owner } = await createFakeHousehold();
    for (const reason of ['offline', 'unknown', 'unknown']) {
      owner.network.interceptNext('writeCommit', rejectWith(reason));
    }

    await owner.enqueueCommands(buildTakeOutCommand());
    for (let attempt = 0; attempt < 3; attempt++) await owner.synchronize();

    expect(owner.crashReporter.errors).toMatchObject([{ reason: 'unknown' }]);
  });

  test("fails an owner's edit when the user is no longer the owner", async () => {
    const { owner, server, householdId } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands({ type: 'editHousehold', arguments: { name: 'Cabin' } });
    server.setMembership('anna', householdId, 'member');

    await reconnect(owner);

    expect(listRejections(owner)).toEqual(['notOwner']);
    expect(owner.getState().household.name).toBe('Home');
  });
});

describe('when the trial ends with an edit queued', () => {
  async function createPausedHousehold(clockOffsetMs = 0) {
    const household = await createFakeHousehold();
    household.owner.clock.offsetMs = clockOffsetMs;
    household.owner.setOnline(false);
    await household.owner.enqueueCommands(buildTakeOutCommand());
    household.expireTrial();
    await reconnect(household.owner);
    return household;
  }

  test.each([0, -MILLISECONDS_PER_HOUR])(
    'pauses the queue with the clock off by %i ms',
    async (offsetMs) => {
      const { owner } = await createPausedHousehold(offsetMs);

      expect(owner.getState()).toMatchObject({ isQueuePaused: true, failedEdits: [] });
      expect(getItem(owner).quantity).toBe(4);
    },
  );

  test('still pulls', async () => {
    const { owner, getServerItem, writeRecords } = await createPausedHousehold();

    writeRecords({ items: [{ ...getServerItem(), note: 'For tacos' }] });
    await owner.synchronize();

    expect(getItem(owner).note).toBe('For tacos');
  });

  test('resumes by itself after a subscription', async () => {
    const { owner, activateSubscription, getServerItem } = await createPausedHousehold();

    activateSubscription();
    await waitUntilDrained(owner);

    expect(owner.getState().isQueuePaused).toBe(false);
    expect(getServerItem().quantity).toBe(4);
  });

  test('resumes on a refresh while the listener is silent', async () => {
    const { owner, activateSubscription, getServerItem } = await createPausedHousehold();
    owner.network.setListenersBlocked(true);

    activateSubscription();
    await owner.synchronize();

    expect(getServerItem().quantity).toBe(4);
  });
});
