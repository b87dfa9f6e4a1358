import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import { buildAddCommand, buildTakeOutCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  reconnect,
  restartOffline,
} from '@/test/sync/support/createFakeHousehold';
import { waitUntil } from '@/test/sync/support/waitUntil';

describe('saving', () => {
  test('shows an edit as pending without waiting for the network', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.interceptAll(() => new Promise(() => {}));

    await owner.enqueueCommands(buildTakeOutCommand());

    expect(getItem(owner).quantity).toBe(4);
    expect(owner.getState().pendingRecordIds).toContain('beef');
  });

  test('clears the pending mark once the server has the edit', async () => {
    const { owner } = await createFakeHousehold();

    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();

    expect(owner.getState()).toMatchObject({ pendingMutations: [], pendingRecordIds: new Set() });
  });

  test('saves the parsed command', async () => {
    const { owner } = await createFakeHousehold();

    await owner.enqueueCommands(buildAddCommand('peas', { note: '  For soup ' }));

    expect(getItem(owner, 'peas').note).toBe('For soup');
  });

  test('refuses a command that fails its schema', async () => {
    const { owner } = await createFakeHousehold();

    const result = await owner.enqueueCommands(buildAddCommand('peas', { quantity: -1 }));

    expect(result).toEqual({ status: 'rejected', rejection: 'invalidEdit' });
  });

  test("refuses an owner's command from a member", async () => {
    const member = await (await createFakeHousehold()).addMember();

    const result = await member.enqueueCommands({
      type: 'editHousehold',
      arguments: { name: 'Cabin' },
    });

    expect(result).toEqual({ status: 'rejected', rejection: 'notOwner' });
  });

  test('refuses a command after the trial', async () => {
    const { owner, expireTrial } = await createFakeHousehold();
    const { household } = owner.getState();
    expireTrial();
    await waitUntil(() => owner.getState().household !== household);

    const result = await owner.enqueueCommands(buildTakeOutCommand());

    expect(result).toEqual({ status: 'rejected', rejection: 'readOnly' });
  });

  test('saves none of the commands when a reducer rejects one', async () => {
    const { owner } = await createFakeHousehold();

    const result = await owner.enqueueCommands(
      buildTakeOutCommand(),
      buildTakeOutCommand(1, 'missing'),
    );

    expect(result).toEqual({ status: 'rejected', rejection: 'itemNotFound' });
    expect(getItem(owner).quantity).toBe(5);
  });

  test('runs each command on the result of the one before it', async () => {
    const { owner } = await createFakeHousehold();

    await owner.enqueueCommands(buildAddCommand('peas'), buildTakeOutCommand(1, 'peas'));

    expect(getItem(owner, 'peas').quantity).toBe(1);
  });

  test('makes one item when Save is tapped twice', async () => {
    const { owner, server, householdId } = await createFakeHousehold({ items: [] });

    await Promise.all([1, 2].map(() => owner.enqueueCommands(buildAddCommand('peas'))));
    await owner.synchronize();

    expect(server.listRecords(householdId, 'items')).toHaveLength(1);
    expect(owner.getState().failedEdits).toEqual([]);
  });

  test('shows a pending change of the household name', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);

    await owner.enqueueCommands({ type: 'editHousehold', arguments: { name: 'Cabin' } });

    expect(owner.getState().household.name).toBe('Cabin');
  });

  test('keeps a committed household name while the listener is silent', async () => {
    const { owner } = await createFakeHousehold();
    owner.network.setListenersBlocked(true);

    await owner.enqueueCommands({ type: 'editHousehold', arguments: { name: 'Cabin' } });
    await owner.synchronize();

    expect(owner.getState()).toMatchObject({ pendingMutations: [], household: { name: 'Cabin' } });
  });
});

describe('restarting', () => {
  test('opens signed in with two offline edits two hours later', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.enqueueCommands(buildAddCommand('peas'));

    owner.clock.offsetMs = 2 * MILLISECONDS_PER_HOUR;
    await restartOffline(owner);

    expect(owner.getState().isLoaded).toBe(true);
    expect([getItem(owner).quantity, getItem(owner, 'peas').quantity]).toEqual([4, 2]);
  });

  test.each([0, 1, 2, 3, 4])(
    'has all three commands or none after a kill at write %i',
    async (writeCount) => {
      const { owner } = await createFakeHousehold();
      owner.setOnline(false);
      owner.killAfterWrites(writeCount);

      const { status } = await owner.enqueueCommands(
        ...['a', 'b', 'c'].map((id) => buildAddCommand(id)),
      );
      await restartOffline(owner);

      expect(owner.getState().pendingMutations).toHaveLength(status === 'saved' ? 3 : 0);
    },
  );

  test.each([0, 1, 2, 3, 4, 5])(
    'shows a committed edit once after a kill at write %i',
    async (writeCount) => {
      const { owner } = await createFakeHousehold();
      owner.setOnline(false);
      await owner.enqueueCommands(buildTakeOutCommand());
      owner.killAfterWrites(writeCount);

      await reconnect(owner);
      await restartOffline(owner);

      expect(getItem(owner).quantity).toBe(4);
    },
  );

  test('sends the edits in the order in which they were saved', async () => {
    const { owner } = await createFakeHousehold();
    owner.setOnline(false);
    const commands = Array.from({ length: 12 }, (_, index) => buildAddCommand(`item-${index}`));
    const { mutations } = await owner.enqueueCommands(...commands);

    await restartOffline(owner);
    await reconnect(owner);

    expect(owner.network.commits.map(({ mutationId }) => mutationId)).toEqual(
      mutations.map(({ id }) => id),
    );
  });
});
