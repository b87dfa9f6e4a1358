import { buildAddCommand, buildTakeOutCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  reconnect,
  restartOffline,
} from '@/test/sync/support/createFakeHousehold';

describe('when storage fails', () => {
  test('refuses the edit, and shows and reports the failure', async () => {
    const { owner } = await createFakeHousehold();
    owner.storage.setFull(true);

    const result = await owner.enqueueCommands(buildTakeOutCommand());

    expect(result).toEqual({ status: 'rejected', rejection: 'storageFailed' });
    expect(getItem(owner).quantity).toBe(5);
    expect(owner.getState().hasStorageFailure).toBe(true);
    expect(owner.crashReporter.errors).toHaveLength(1);
  });

  test('stops showing the failure after a successful write', async () => {
    const { owner } = await createFakeHousehold();
    owner.storage.failAfterWrites(0);
    await owner.enqueueCommands(buildTakeOutCommand());

    await owner.enqueueCommands(buildTakeOutCommand());

    expect(owner.getState().hasStorageFailure).toBe(false);
  });

  test('keeps a committed entry until its result is stored', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand());
    owner.storage.setFull(true);

    await reconnect(owner);

    expect(owner.getState().pendingMutations).toHaveLength(1);
    expect(getItem(owner).quantity).toBe(4);
  });

  test('recovers the entries when the queue index is corrupt', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand(), buildTakeOutCommand());
    owner.storage.entries.set(owner.storage.listKeys('queue/index')[0], '{"form');

    await restartOffline(owner);

    expect(getItem(owner).quantity).toBe(3);
  });

  test('keeps the other entries, and shows and reports the failure, when one is corrupt', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand(), buildTakeOutCommand());
    owner.storage.entries.set(owner.storage.listKeys('queue/1')[0], '{"form');

    await restartOffline(owner);

    expect(getItem(owner).quantity).toBe(4);
    expect(owner.getState().hasStorageFailure).toBe(true);
    expect(owner.crashReporter.errors).toHaveLength(1);
  });

  test('does not overwrite a queue that it could not read', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand());
    const read = jest
      .spyOn(owner.storage, 'multiGet')
      .mockRejectedValue(new Error('Disk I/O error'));
    await restartOffline(owner);

    const result = await owner.enqueueCommands(buildAddCommand('peas'));
    read.mockRestore();
    await owner.synchronize();

    expect(result).toEqual({ status: 'rejected', rejection: 'storageFailed' });
    expect(getItem(owner).quantity).toBe(4);
  });
});
