import { buildItem } from '@/test/support/builders';
import { buildAddCommand, buildTakeOutCommand } from '@/test/sync/support/commands';
import { createFakeHousehold, getItem, reconnect } from '@/test/sync/support/createFakeHousehold';
import { loseRequest } from '@/test/sync/support/createFaultyNetwork';
import { waitUntil } from '@/test/sync/support/waitUntil';

const listItemIds = (device) => [...device.getState().data.items.keys()].sort();

describe('pulling', () => {
  test("shows another device's edit without a refresh", async () => {
    const { owner, addMember } = await createFakeHousehold();
    const member = await addMember();

    await member.enqueueCommands(buildTakeOutCommand());
    await waitUntil(() => getItem(owner).quantity !== 5);

    expect(getItem(owner).quantity).toBe(4);
  });

  test('keeps three quick removals while an older pull is in flight', async () => {
    const itemIds = ['a', 'b', 'c'];
    const items = itemIds.map((id) => buildItem({ id }));
    const { owner, writeRecords } = await createFakeHousehold({ items });
    const heldResponse = owner.network.holdNextResponse('readRecords');
    writeRecords({ items: items.map((item) => ({ ...item, note: 'Changed' })) });
    const releaseResponse = await heldResponse;
    for (const id of itemIds) await owner.enqueueCommands(buildTakeOutCommand(null, id));
    const shownCounts = new Set();
    owner.getClient().store.subscribe(({ data }) => shownCounts.add(data.items.size));

    releaseResponse();
    await owner.synchronize();

    expect(shownCounts).toEqual(new Set([0]));
    expect(owner.network.commits).toHaveLength(3);
  });

  test('includes a commit that overlaps the pull', async () => {
    const { owner, writeRecords, getServerItem } = await createFakeHousehold();
    owner.network.setListenersBlocked(true);
    const heldResponse = owner.network.holdNextResponse('readRecords');
    writeRecords({ items: [buildItem({ id: 'peas' })] });
    const synchronization = owner.synchronize();
    const releaseResponse = await heldResponse;

    writeRecords({ items: [{ ...getServerItem('peas'), is_deleted: true }] });
    releaseResponse();
    await synchronization;

    expect(listItemIds(owner)).toEqual(['beef']);
  });

  test('applies nothing of a pull that fails part-way', async () => {
    const { owner, writeRecords } = await createFakeHousehold();
    owner.network.setListenersBlocked(true);
    writeRecords({ items: [buildItem({ id: 'peas' })] });
    owner.network.interceptNext('readRecords', loseRequest);

    await owner.synchronize();

    expect(listItemIds(owner)).toEqual(['beef']);
  });

  test('hides and reports an invalid document, and pulls the rest', async () => {
    const { owner, writeRecords } = await createFakeHousehold();

    writeRecords({ items: [buildItem({ quantity: 'five' }), buildItem({ id: 'peas' })] });
    await owner.synchronize();

    expect(listItemIds(owner)).toEqual(['peas']);
    expect(owner.crashReporter.errors).toHaveLength(1);
  });

  test('reloads everything when the server is behind the device', async () => {
    const { owner, server, householdId } = await createFakeHousehold();
    await owner.enqueueCommands(buildAddCommand('peas'));
    await owner.synchronize();
    const household = server.getHousehold(householdId);
    household.version -= 1;
    household.records.items.delete('peas');

    await owner.synchronize();

    expect(listItemIds(owner)).toEqual(['beef']);
  });

  test('sends only a read of the version on a reopen with no changes', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.requests.length = 0;

    await owner.restart();
    await waitUntil(() => owner.network.requests.length > 0 && owner.network.isIdle());

    expect(owner.network.requests.map(({ methodName }) => methodName)).toEqual(['readVersion']);
  });
});

describe('identity', () => {
  const items = [buildItem({ quantity: 5 }), buildItem({ id: 'peas' })];

  test('keeps the whole state after a pull without changes', async () => {
    const { owner } = await createFakeHousehold();
    const state = owner.getState();

    await owner.synchronize();

    expect(owner.getState()).toBe(state);
  });

  test('keeps the records and maps that an edit does not change', async () => {
    const { owner } = await createFakeHousehold({ items });
    const { data, failedEdits, members } = owner.getState();

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    expect(getItem(owner, 'peas')).toBe(data.items.get('peas'));
    expect(owner.getState().data.foodTypes).toBe(data.foodTypes);
    expect(owner.getState().failedEdits).toBe(failedEdits);
    expect(owner.getState().members).toBe(members);
  });

  test('keeps a pending record when the view is rebased', async () => {
    const { owner, writeRecords } = await createFakeHousehold({ items });
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand());
    const { data } = owner.getState();
    writeRecords({ items: [buildItem({ id: 'peas', note: 'Changed' })] });
    owner.network.interceptNext('writeCommit', loseRequest);

    await reconnect(owner);

    expect(getItem(owner, 'peas').note).toBe('Changed');
    expect(getItem(owner)).toBe(data.items.get('beef'));
    expect(owner.getState().data.itemEvents).toBe(data.itemEvents);
  });

  test('replaces the data once during a whole drain', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(...['a', 'b', 'c', 'd'].map((id) => buildAddCommand(id)));
    const shownData = new Set([owner.getState().data]);
    owner.getClient().store.subscribe(({ data }) => shownData.add(data));

    await reconnect(owner);

    expect(shownData.size).toBe(2);
  });
});
