import { buildAddCommand, buildTakeOutCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  reconnect,
  restoreBackup,
  waitUntilDrained,
} from '@/test/sync/support/createFakeHousehold';
import { loseRequest, loseResponse } from '@/test/sync/support/createFaultyNetwork';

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
      .store.subscribe(({ data }) => shownQuantities.add(data.items.get('beef').quantity));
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

  test('keeps the list and shows the banner when every request times out', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.setOnline(false);

    await owner.synchronize();
    await owner.enqueueCommands(buildAddCommand('peas'));
    expect([...owner.getState().data.items.keys()]).toEqual(['beef', 'peas']);
    expect(owner.getState().isOffline).toBe(true);
  });

  test('sends an edit once when the requests stop timing out', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.setOnline(false);
    await owner.synchronize();
    await owner.enqueueCommands(buildAddCommand('peas'));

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
