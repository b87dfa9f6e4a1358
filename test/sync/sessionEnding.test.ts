import { buildAddCommand, buildTakeOutCommand } from '@/test/sync/support/commands';
import { createFakeHousehold, getItem, reconnect } from '@/test/sync/support/createFakeHousehold';
import { loseRequest } from '@/test/sync/support/createFaultyNetwork';
import { waitUntil } from '@/test/sync/support/waitUntil';

/** An offline member with two queued edits, a scheduled reminder and a key of another feature. */
async function createMemberWithEdits() {
  const household = await createFakeHousehold();
  const member = await household.addMember();
  member.setOnline(false);
  await member.enqueueCommands(buildTakeOutCommand());
  await member.enqueueCommands(buildAddCommand('peas'));
  await member.synchronize();
  await member.reminderScheduler.scheduleReminder('monday', new Date(), {});
  await member.storage.setItem(member.getClient().getStorageKey('alerts'), '[]');
  return { ...household, member };
}

async function expectNoHouseholdData(device) {
  expect(device.storage.listKeys('/users/')).toEqual([]);
  expect(await device.reminderScheduler.listScheduledReminders()).toEqual([]);
}

const waitForStatus = (device, status) =>
  waitUntil(() => device.getSessionState().status === status);

describe('a member who is removed while offline', () => {
  test.each([false, true])(
    'is told and cleared on reconnect (listeners blocked: %s)',
    async (isBlocked) => {
      const { server, member } = await createMemberWithEdits();
      member.network.setListenersBlocked(isBlocked);
      server.setMembership('erik', null);

      await reconnect(member);
      await waitForStatus(member, 'noHousehold');

      expect(member.getSessionState().wasRemoved).toBe(true);
      await expectNoHouseholdData(member);
    },
  );

  test('is still told after a restart', async () => {
    const { server, member } = await createMemberWithEdits();
    server.setMembership('erik', null);
    await reconnect(member);
    await waitForStatus(member, 'noHousehold');

    await member.restart();

    expect(member.getSessionState().wasRemoved).toBe(true);
  });

  test('never sends the edits to another household', async () => {
    const { server, member } = await createMemberWithEdits();
    const otherHouseholdId = server.createHousehold('erik', 'Cabin');

    await reconnect(member);
    await waitUntil(() => member.getState().household.id === otherHouseholdId);
    await member.synchronize();

    expect(member.network.commits).toEqual([]);
    expect(member.getState()).toMatchObject({ pendingMutations: [], failedEdits: [] });
  });
});

test('a removed member is told although the first read of the profile fails', async () => {
  const { server, addMember } = await createFakeHousehold();
  const member = await addMember();
  member.network.interceptNext('readProfile', loseRequest);

  server.setMembership('erik', null);
  await waitForStatus(member, 'noHousehold');

  expect(member.getSessionState().wasRemoved).toBe(true);
});

test('a removed member is told when only the failure of the household listener arrives', async () => {
  const { server, addMember } = await createFakeHousehold();
  const member = await addMember();
  jest.spyOn(member.backend, 'onProfileChange').mockReturnValue(() => {});
  await member.restart();
  await member.synchronize();

  server.setMembership('erik', null);
  await waitForStatus(member, 'noHousehold');

  expect(member.getSessionState().wasRemoved).toBe(true);
});

test('an outdated profile snapshot does not end the membership', async () => {
  const { member } = await createMemberWithEdits();
  const subscribe = jest.spyOn(member.backend, 'onProfileChange');
  member.setOnline(true);
  await member.restart();
  const client = member.getClient();

  subscribe.mock.calls[0][1](null);
  await member.getSession().refreshUser();

  expect(member.getClient()).toBe(client);
});

describe('leaving', () => {
  test('clears the device without telling the user that they were removed', async () => {
    const { member } = await createMemberWithEdits();
    member.setOnline(true);

    await member.getSession().leaveHousehold();
    await member.getSession().refreshUser();

    expect(member.getSessionState()).toMatchObject({ status: 'noHousehold', wasRemoved: false });
    await expectNoHouseholdData(member);
  });

  test('changes nothing offline', async () => {
    const { member } = await createMemberWithEdits();

    await expect(member.getSession().leaveHousehold()).rejects.toMatchObject({ reason: 'offline' });

    expect(member.getState().pendingMutations).toHaveLength(2);
  });
});

describe('signing out', () => {
  test('clears the device, also offline', async () => {
    const { member } = await createMemberWithEdits();

    await member.getSession().signOut();
    await member.restart();

    expect(member.getSessionState()).toEqual({ status: 'signedOut' });
    await expectNoHouseholdData(member);
  });

  test('clears what a running task stores, and skips a later task', async () => {
    const { owner } = await createFakeHousehold();
    const client = owner.getClient();
    async function storeKey() {
      await new Promise(setImmediate);
      await owner.storage.setItem(client.getStorageKey('alerts'), '[]');
    }

    await Promise.all([client.runExclusive(storeKey), owner.getSession().signOut()]);
    await client.runExclusive(storeKey);

    await expectNoHouseholdData(owner);
  });

  test('stores nothing of a pull that was in flight', async () => {
    const { owner, writeRecords, getServerItem } = await createFakeHousehold();
    const heldResponse = owner.network.holdNextResponse('readRecords');
    writeRecords({ items: [{ ...getServerItem(), note: 'Late' }] });
    const synchronization = owner.synchronize();
    const releaseResponse = await heldResponse;

    await owner.getSession().signOut();
    releaseResponse();
    await synchronization;

    await expectNoHouseholdData(owner);
  });
});

describe('deleting the account', () => {
  test('signs out and clears the device', async () => {
    const { member } = await createMemberWithEdits();
    member.setOnline(true);

    await member.getSession().deleteAccount('frozen-peas');

    expect(member.getSessionState()).toEqual({ status: 'signedOut' });
    await expectNoHouseholdData(member);
  });

  test('needs the right password', async () => {
    const { owner, server } = await createFakeHousehold();

    await expect(owner.getSession().deleteAccount('wrong')).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });

    expect(server.accounts.has('anna')).toBe(true);
  });
});

describe('a revoked sign-in', () => {
  async function createRevokedMember() {
    const household = await createMemberWithEdits();
    await household.member.backend.auth.signOut();
    await waitForStatus(household.member, 'signedOut');
    household.member.setOnline(true);
    return household;
  }

  test('says so, and keeps nothing but the queue', async () => {
    const { member } = await createRevokedMember();

    expect(member.getSessionState()).toEqual({ status: 'signedOut', hasExpired: true });
    expect(member.storage.listKeys('/users/')).toEqual(member.storage.listKeys('/queue/'));
    expect(await member.reminderScheduler.listScheduledReminders()).toEqual([]);
  });

  test('sends the unsynced edits after the next sign-in', async () => {
    const { member, getServerItem } = await createRevokedMember();

    await member.getSession().signIn('erik@example.com', 'frozen-peas');
    await member.synchronize();

    expect([getServerItem().quantity, getServerItem('peas').quantity]).toEqual([4, 2]);
  });

  test('keeps those edits from another user of the device', async () => {
    const { member, ownerAccount } = await createRevokedMember();

    await member.getSession().signIn(ownerAccount.email, ownerAccount.password);
    await member.synchronize();

    expect(getItem(member).quantity).toBe(5);
    expect(member.storage.listKeys('/erik/')).not.toEqual([]);
  });

  test('tells a user who was removed meanwhile', async () => {
    const { member, server } = await createRevokedMember();
    server.setMembership('erik', null);

    await member.getSession().signIn('erik@example.com', 'frozen-peas');

    expect(member.getSessionState()).toMatchObject({ status: 'noHousehold', wasRemoved: true });
  });
});
