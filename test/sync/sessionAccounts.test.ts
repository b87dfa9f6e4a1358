import { createFakeServer } from '@/test/fakes/createFakeServer';
import { createFakeHousehold, getItem, startDevice } from '@/test/sync/support/createFakeHousehold';
import { loseRequest, rejectWith } from '@/test/sync/support/createFaultyNetwork';
import { waitUntil } from '@/test/sync/support/waitUntil';

async function startRegisteredDevice() {
  const server = createFakeServer();
  const device = await startDevice(server);
  await device.getSession().register('erik@example.com', 'frozen-peas');
  return { server, device };
}

async function startConfirmedDevice(server = createFakeServer()) {
  const { email, password } = server.createAccount('erik');
  const device = await startDevice(server);
  await device.getSession().signIn(email, password);
  return device;
}

describe('starting', () => {
  test('is signed out on a new device', async () => {
    const device = await startDevice(createFakeServer());

    expect(device.getSessionState()).toEqual({ status: 'signedOut' });
  });

  test('shows the household while Auth and the network are silent', async () => {
    const { owner } = await createFakeHousehold();
    jest.spyOn(owner.backend.auth, 'onUserChange').mockReturnValue(() => {});
    owner.network.interceptAll(() => new Promise(() => {}));
    owner.network.setListenersBlocked(true);

    await owner.restart();
    await waitUntil(() => owner.getState().isLoaded);

    expect(getItem(owner).quantity).toBe(5);
  });

  test('keeps its client when it is started again', async () => {
    const { owner } = await createFakeHousehold();
    const client = owner.getClient();

    await owner.getSession().start();

    expect(owner.getClient()).toBe(client);
  });

  test('recovers from a corrupt stored session through Auth', async () => {
    const { owner } = await createFakeHousehold();
    owner.storage.entries.set(owner.storage.listKeys('session')[0], '{');

    await owner.restart();
    await waitUntil(() => owner.getClient()?.store.getState().isLoaded);

    expect(owner.crashReporter.errors).toHaveLength(1);
  });
});

describe('registering', () => {
  test('sends the confirmation e-mail and remembers when, also after a restart', async () => {
    const { device } = await startRegisteredDevice();

    await device.restart();

    expect(device.backend.auth.sentEmails).toEqual([
      { type: 'confirmation', email: 'erik@example.com' },
    ]);
    expect(device.getSessionState()).toMatchObject({
      status: 'unconfirmed',
      emailSentAt: expect.any(Number),
    });
  });

  test('keeps the account when the e-mail cannot be sent', async () => {
    const device = await startDevice(createFakeServer());
    device.network.interceptNext('sendConfirmationEmail', rejectWith('rateLimited'));

    await device.getSession().register('erik@example.com', 'frozen-peas');

    expect(device.getSessionState()).toMatchObject({ status: 'unconfirmed', emailSentAt: null });
  });

  test('stays unconfirmed until the link is opened', async () => {
    const { device } = await startRegisteredDevice();

    await device.getSession().refreshUser();

    expect(device.getSessionState().status).toBe('unconfirmed');
  });

  test('goes on to household setup once the link is opened', async () => {
    const { server, device } = await startRegisteredDevice();
    server.accounts.get('erik').isEmailConfirmed = true;

    await device.getSession().refreshUser();

    expect(device.getSessionState()).toMatchObject({ status: 'noHousehold', wasRemoved: false });
  });
});

describe('signing in', () => {
  test('rejects a wrong password and changes nothing', async () => {
    const server = createFakeServer();
    const device = await startDevice(server);

    const signIn = device.getSession().signIn(server.createAccount('erik').email, 'wrong');

    await expect(signIn).rejects.toMatchObject({ reason: 'invalidCredentials' });
    expect(device.getSessionState()).toEqual({ status: 'signedOut' });
  });

  test('does not offer household setup while the profile cannot be read', async () => {
    const { server, ownerAccount } = await createFakeHousehold();
    const device = await startDevice(server);
    device.network.setListenersBlocked(true);
    device.network.interceptAll((send, name) =>
      name === 'readProfile' ? loseRequest(send, name) : send(),
    );

    await device.getSession().signIn(ownerAccount.email, ownerAccount.password);

    expect(device.getSessionState()).toMatchObject({ status: 'loadingProfile', hasFailed: true });
  });
});

describe('entering a household', () => {
  test('makes the creator its owner', async () => {
    const device = await startConfirmedDevice();

    await device.getSession().createHousehold('Cabin');

    expect(device.getState()).toMatchObject({
      household: { name: 'Cabin' },
      profile: { role: 'owner' },
    });
  });

  test('lists the members in the order of joining on both devices', async () => {
    const { server, owner } = await createFakeHousehold();
    const device = await startConfirmedDevice(server);

    await device.getSession().joinHousehold(owner.getState().household.invite_code);
    await waitUntil(() => owner.getState().members.length === 2);

    for (const each of [owner, device]) {
      expect(each.getState().members.map(({ id }) => id)).toEqual(['anna', 'erik']);
    }
  });

  test('follows a join made on another device', async () => {
    const { server, householdId } = await createFakeHousehold();
    const device = await startConfirmedDevice(server);

    server.setMembership('erik', householdId);
    await waitUntil(() => device.getClient());

    expect(device.getState().household.id).toBe(householdId);
  });
});

test('shows a new display name without waiting for a listener', async () => {
  const { owner } = await createFakeHousehold();
  owner.network.setListenersBlocked(true);

  await owner.getSession().updateDisplayName(' Anna L ');

  expect(owner.getState()).toMatchObject({
    profile: { display_name: 'Anna L' },
    members: [{ display_name: 'Anna L' }],
  });
});
