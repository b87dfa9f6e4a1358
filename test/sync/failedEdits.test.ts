import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import { buildEditCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  listRejections,
  reconnect,
  restartOffline,
  restoreBackup,
} from '@/test/sync/support/createFakeHousehold';
import { loseResponse } from '@/test/sync/support/createFaultyNetwork';

/** The owner has an offline edit of the note and the label; the server has a later `change`. */
async function createDivergedHousehold(change) {
  const household = await createFakeHousehold();
  const { owner, writeRecords, getServerItem } = household;
  owner.setOnline(false);
  await owner.enqueueCommands(buildEditCommand({ note: 'Mine', label: 'Box 12' }));
  await owner.synchronize();
  writeRecords({
    items: [{ ...getServerItem(), updated_at: Date.now() + MILLISECONDS_PER_HOUR, ...change }],
  });
  return household;
}

const getFailedId = (device) => device.getState().failedEdits[0].mutation.id;

describe('an edit of a deleted item', () => {
  async function createFailedEdit() {
    const household = await createDivergedHousehold({ is_deleted: true });
    await reconnect(household.owner);
    return household;
  }

  test('is listed with its reason, also after a restart', async () => {
    const { owner } = await createFailedEdit();

    await restartOffline(owner);

    expect(listRejections(owner)).toEqual(['itemNotFound']);
  });

  test('is reported without what the user typed', async () => {
    const { owner } = await createFailedEdit();

    expect(owner.crashReporter.errors.map(String)).toEqual([
      'Error: Replay of editItem failed: itemNotFound',
    ]);
  });

  test('stays listed when a retry is rejected', async () => {
    const { owner } = await createFailedEdit();

    const result = await owner.getClient().retryFailedEdit(getFailedId(owner));

    expect(result).toEqual({ status: 'rejected', rejection: 'itemNotFound' });
    expect(listRejections(owner)).toEqual(['itemNotFound']);
  });

  test('is gone for good once discarded', async () => {
    const { owner } = await createFailedEdit();

    await owner.getClient().discardFailedEdit(getFailedId(owner));
    await restartOffline(owner);

    expect(owner.getState().failedEdits).toEqual([]);
  });
});

describe('an edit that loses one field', () => {
  const createConflict = () => createDivergedHousehold({ note: 'Theirs' });

  function expectLostNote(device) {
    expect(device.getState().failedEdits).toMatchObject([{ rejection: 'conflict' }]);
    expect(device.getState().failedEdits[0].mutation.arguments.edit.next).toEqual({ note: 'Mine' });
    expect(getItem(device)).toMatchObject({ note: 'Theirs', label: 'Box 12' });
  }

  test('merges the other field and lists the lost one', async () => {
    const { owner } = await createConflict();

    await reconnect(owner);

    expectLostNote(owner);
  });

  test('lists it after a lost acknowledgement and a restart', async () => {
    const { owner } = await createConflict();
    owner.network.interceptNext('writeCommit', loseResponse);
    await reconnect(owner);

    await owner.restart();
    await owner.synchronize();

    expectLostNote(owner);
  });

  test('lists it after a backup from before the commit is restored', async () => {
    const { owner } = await createConflict();
    const backup = new Map(owner.storage.entries);
    await reconnect(owner);

    await restoreBackup(owner, backup);

    expectLostNote(owner);
  });

  test("wins on Retry, although the other device's clock is ahead", async () => {
    const { owner, getServerItem } = await createConflict();
    await reconnect(owner);

    await owner.getClient().retryFailedEdit(getFailedId(owner));
    await owner.synchronize();

    expect(getServerItem().note).toBe('Mine');
    expect(owner.getState().failedEdits).toEqual([]);
  });

  test('is queued once, under a new id, when Retry is tapped twice', async () => {
    const { owner } = await createConflict();
    await reconnect(owner);
    owner.setOnline(false);
    const failedId = getFailedId(owner);

    await Promise.all([1, 2].map(() => owner.getClient().retryFailedEdit(failedId)));

    expect(owner.getState().pendingMutations).toHaveLength(1);
    expect(owner.getState().pendingMutations[0].id).not.toBe(failedId);
  });
});
