import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import { buildAddCommand, buildTakeOutCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  listRejections,
  reconnect,
  restoreBackup,
  waitUntilDrained,
} from '@/test/sync/support/createFakeHousehold';
import { loseRequest, loseResponse, rejectWith } from '@/test/sync/support/createFaultyNetwork';

describe('exactly once', () => {
  test('leaves 3 of 5 packs on both devices when each takes 1 offline', async () => {
    const { owner, addMember } = await createFakeHousehold();
    const devices = [owner, await addMember()];
    for (const device of devices) {
      device.setOnline(false);
      await device.enqueueCommands(buildTakeOutCommand());
    }

    await Promise.all(devices.map(reconnect));
    await Promise.all(devices.map((device) => device.synchronize()));

    expect(devices.map((device) => getItem(device).quantity)).toEqual([3, 3]);
  });

  test.each([
    ['request', loseRequest],
    ['acknowledgement', loseResponse],
  ])('applies an edit once after a lost %s', async (_name, interceptor) => {
    const { owner, getServerItem } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', interceptor);

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();
    await owner.synchronize();

    expect(getServerItem().quantity).toBe(4);
    expect(owner.getState()).toMatchObject({ pendingMutations: [], failedEdits: [] });
  });

  test('never shows an edit twice after a lost acknowledgement', async () => {
    const { owner } = await createFakeHousehold();
    const shownQuantities = new Set();
    owner
      .getClient()
      .store.activateSubscription(({ data }) =>
        shownQuantities.add(data.items.get('beef').quantity),
      );
    owner.network.interceptNext('writeCommit', loseResponse);

    await owner.enqueueCommands(buildTakeOutCommand());
    await waitUntilDrained(owner);

    expect(shownQuantities).toEqual(new Set([4]));
  });

  test('pulls again when a timed-out commit lands between the pull and the receipt read', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.setListenersBlocked(true);
    owner.network.interceptNext('writeCommit', (sendCommit, name) => {
      owner.network.interceptNext('readReceipt', (sendRead) => sendCommit().then(sendRead));
      return loseRequest(sendCommit, name);
    });
    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    await owner.synchronize();

    expect(owner.getState().pendingMutations).toEqual([]);
    expect(getItem(owner).quantity).toBe(4);
  });

  test('rereads a missing receipt when the timed-out commit lands after the first read', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.interceptNext('writeCommit', (sendCommit, name) => {
      owner.network.interceptNext('readReceipt', async (sendRead) => {
        const receipt = await sendRead();
        await sendCommit();
        await new Promise(setImmediate);
        return receipt;
      });
      return loseRequest(sendCommit, name);
    });
    await owner.enqueueCommands(buildTakeOutCommand(null));
    await owner.synchronize();

    await owner.synchronize();

    expect(owner.getState()).toMatchObject({ pendingMutations: [], failedEdits: [] });
  });

  test('does not repeat the queue of a restored backup', async () => {
    const { owner, getServerItem } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand(), buildTakeOutCommand());
    const backup = new Map(owner.storage.entries);
    await reconnect(owner);

    await restoreBackup(owner, backup);

    expect([getServerItem().quantity, getItem(owner).quantity]).toEqual([3, 3]);
    expect(owner.getState().failedEdits).toEqual([]);
  });

  test('keeps the list, shows the banner and syncs once later when every request times out', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.setOnline(false);

    await owner.synchronize();
    await owner.enqueueCommands(buildAddCommand('peas'));
    expect([...owner.getState().data.items.keys()]).toEqual(['beef', 'peas']);
    expect(owner.getState().isOffline).toBe(true);

    owner.network.setOnline(true);
    await waitUntilDrained(owner);
    expect(owner.network.commits).toHaveLength(1);
    expect(owner.getState().isOffline).toBe(false);
  });
});

describe('round trips', () => {
  test('drains a queue with one commit an edit and one read in all', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(
      ...Array.from({ length: 50 }, (_, index) => buildAddCommand(`item-${index}`)),
    );
    await owner.synchronize();
    owner.network.requests.length = 0;

    await reconnect(owner);

    const counts = ['writeCommit', 'readVersion', 'readRecords', 'readReceipt'].map(
      owner.network.countRequests,
    );
    expect(counts).toEqual([50, 1, 0, 0]);
  });

  test('removes an edit that changes nothing without a commit', async () => {
    const { owner } = await createFakeHousehold();

    await owner.enqueueCommands({ type: 'deleteStockRule', arguments: { stock_rule_id: 'gone' } });
    await owner.synchronize();

    expect(owner.network.countRequests('writeCommit')).toBe(0);
    expect(owner.getState()).toMatchObject({ pendingMutations: [], failedEdits: [] });
  });

  test('sends the queue and reconnects the listeners when the network returns', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    owner.setOnline(true);
    await new Promise(setImmediate);

    expect(owner.network.commits).toHaveLength(1);
    expect(owner.network.countRequests('reconnectListeners')).toBe(1);
  });
});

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
