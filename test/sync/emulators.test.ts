import '@/test/support/retryEmulatorTests';

import { getAdminAuth } from '@/dev/adminApp';
import { listEmailLinks } from '@/dev/authEmulator';
import {
  ACCOUNT_PASSWORD,
  callFunctionAs,
  createAccount,
  createUniqueEmail,
} from '@/dev/seed/accounts';
import {
  readHousehold,
  readRecords,
  setTrialAge,
  updateHousehold,
  writeRecords,
} from '@/dev/seed/households';
import { addMonths, getLocalDate, MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { MAX_BATCH_SIZE } from '@/lib/mutations/commands';
import { buildFoodType, buildItem, buildItemEvent, buildMealPlan } from '@/test/support/builders';
import { createDevice } from '@/test/support/createDevice';
import { createTestHousehold, createTestMember } from '@/test/support/createTestHousehold';
import {
  buildAddCommand,
  buildEditCommand,
  buildTakeOutCommand,
} from '@/test/sync/support/commands';
import { waitUntil } from '@/test/sync/support/waitUntil';

const getQuantity = (device) => device.getHouseholdState().data.items.get('beef').quantity;
const getSessionState = (device) => device.getSession().store.getState();

async function createBeefHousehold(records = {}) {
  const { householdId, owner } = await createTestHousehold({
    records: { foodTypes: [buildFoodType()], items: [buildItem({ quantity: 5 })], ...records },
  });
  return { householdId, owner, device: await createDevice({ account: owner }) };
}

async function enqueueOffline(device, command) {
  device.setConnected(false);
  await device.runCommands([command]);
}

describe('accounts', () => {
  test('a new user registers, confirms the address and creates a household', async () => {
    const device = await createDevice();
    const email = createUniqueEmail();

    await device.getSession().register(email, ACCOUNT_PASSWORD);
    const [{ oobLink }] = await listEmailLinks(email);
    await fetch(oobLink);
    await device.getSession().refreshUser();
    await device.getSession().createHousehold('Home');
    await device.synchronize();

    expect(device.getHouseholdState().data.foodTypes.size).toBeGreaterThan(250);
    expect(device.crashReporter.errors).toEqual([]);
  });

  test.each([
    ['invalidCredentials', (session, email) => session.signIn(email, 'wrong-password')],
    ['emailInUse', (session, email) => session.register(email, ACCOUNT_PASSWORD)],
    ['invalidEmail', (session) => session.register('anna', ACCOUNT_PASSWORD)],
    ['weakPassword', (session) => session.register(createUniqueEmail(), 'short')],
  ])('Auth rejects with %s', async (reason, runAction) => {
    const [{ email }, device] = await Promise.all([createAccount(), createDevice()]);

    await expect(runAction(device.getSession(), email)).rejects.toMatchObject({ reason });
  });

  test('deleting the account signs out', async () => {
    const { device, owner } = await createBeefHousehold();

    await device.getSession().deleteAccount(owner.password);

    expect(getSessionState(device)).toEqual({ status: 'signedOut' });
  });

  test('an edit outlives a sign-in that the server has ended', async () => {
    const { device, owner } = await createBeefHousehold();
    await enqueueOffline(device, buildTakeOutCommand());
    await getAdminAuth().updateUser(owner.id, { disabled: true });
    await device.getSession().stop();
    device.setConnected(true);
    await device.restart();
    await waitUntil(() => getSessionState(device).hasExpired);

    await getAdminAuth().updateUser(owner.id, { disabled: false });
    await device.getSession().signIn(owner.email, owner.password);
    await device.synchronize();

    expect(getQuantity(device)).toBe(4);
  });
});

describe('after the invite code has changed', () => {
  async function regenerateInvite() {
    const { householdId, owner } = await createTestHousehold();
    const { invite_code: oldCode } = await readHousehold(householdId);
    const { inviteCode } = await callFunctionAs(owner, 'regenerateInvite', {
      currentCode: oldCode,
    });
    return {
      householdId,
      oldCode,
      inviteCode,
      device: await createDevice({ account: await createAccount() }),
    };
  }

  test('the old code is not found', async () => {
    const { device, oldCode } = await regenerateInvite();

    await expect(device.getSession().joinHousehold(oldCode)).rejects.toMatchObject({
      reason: 'codeNotFound',
    });
  });

  test('the new code joins in lower case and with spaces', async () => {
    const { device, inviteCode, householdId } = await regenerateInvite();

    await device
      .getSession()
      .joinHousehold(` ${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase());

    expect(device.getHouseholdState().household.id).toBe(householdId);
  });

  test('joining offline is a connection error', async () => {
    const { device, inviteCode } = await regenerateInvite();
    device.setConnected(false);

    await expect(device.getSession().joinHousehold(inviteCode)).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});

describe('sync', () => {
  test('two offline devices that each take 1 of 5 end with 3', async () => {
    const { householdId, device } = await createBeefHousehold();
    const devices = [device, await createDevice({ account: await createTestMember(householdId) })];
    for (const each of devices) await enqueueOffline(each, buildTakeOutCommand());

    devices.forEach((each) => each.setConnected(true));
    await waitUntil(() => devices.every((each) => getQuantity(each) === 3));

    expect(await readRecords(householdId, 'items')).toMatchObject([{ quantity: 3 }]);
  });

  test('an offline restart opens signed in, with the queued edit', async () => {
    const { device } = await createBeefHousehold();
    await enqueueOffline(device, buildTakeOutCommand());

    await device.restart();
    await device.synchronize();

    expect(getQuantity(device)).toBe(4);
    expect(device.getHouseholdState().isOffline).toBe(true);
  });

  test('the rules accept the largest commit of an import', async () => {
    const { householdId, device } = await createBeefHousehold({ items: [] });
    const items = Array.from({ length: MAX_BATCH_SIZE }, (_, index) => {
      const item = buildAddCommand(`item-${index}`).arguments;
      return { ...item, food: { ...item.food, id: `food-${index}`, name: `Food ${index}` } };
    });

    await device.runCommands([
      { type: 'importItems', arguments: { items, row_count: items.length } },
    ]);

    expect(await readRecords(householdId, 'items')).toHaveLength(MAX_BATCH_SIZE);
  });

  test('the rules accept a commit that lost one field of its edit', async () => {
    const { householdId, device } = await createBeefHousehold();
    await enqueueOffline(device, buildEditCommand({ note: 'Mine', label: 'Box 12' }));
    await writeRecords(householdId, {
      items: [buildItem({ note: 'Theirs', updated_at: Date.now() + 1000 })],
    });

    device.setConnected(true);
    await device.synchronize();

    expect(await readRecords(householdId, 'items')).toMatchObject([
      { note: 'Theirs', label: 'Box 12' },
    ]);
    expect(device.getHouseholdState().failedEdits).toMatchObject([{ rejection: 'conflict' }]);
  });

  test('a first load skips old history, and keeps an old meal that is still planned', async () => {
    const date = addMonths(getLocalDate(Date.now()), -14);
    const { device } = await createBeefHousehold({
      itemEvents: [buildItemEvent({ occurred_at: Date.parse(date) })],
      mealPlans: ['planned', 'cooked'].map((status) => buildMealPlan({ id: status, status, date })),
    });

    const { itemEvents, mealPlans } = device.getHouseholdState().data;

    expect([...itemEvents.keys(), ...mealPlans.keys()]).toEqual(['planned']);
  });

  test('the queue pauses when the trial ends, and resumes after a subscription', async () => {
    const { householdId, device } = await createBeefHousehold();
    await enqueueOffline(device, buildTakeOutCommand());
    await setTrialAge(householdId, 31);
    device.setConnected(true);
    await waitUntil(() => device.getHouseholdState().isQueuePaused);

    await updateHousehold(householdId, {
      subscription_expires_at: Date.now() + MILLISECONDS_PER_DAY,
    });
    await waitUntil(() => device.getHouseholdState().pendingMutations.length === 0);

    expect(await readRecords(householdId, 'items')).toMatchObject([{ quantity: 4 }]);
  });

  test('a member who is removed while the app is open is told', async () => {
    const { householdId, owner } = await createBeefHousehold();
    const member = await createTestMember(householdId);
    const device = await createDevice({ account: member });

    await callFunctionAs(owner, 'removeMember', { userId: member.id });
    await waitUntil(() => getSessionState(device).status !== 'inHousehold');

    expect(getSessionState(device)).toMatchObject({ status: 'noHousehold', wasRemoved: true });
  });

  test('a member who is removed while offline is told, and their edit is not applied', async () => {
    const { householdId, owner } = await createBeefHousehold();
    const member = await createTestMember(householdId);
    const device = await createDevice({ account: member });
    await enqueueOffline(device, buildTakeOutCommand());
    await callFunctionAs(owner, 'removeMember', { userId: member.id });

    device.setConnected(true);
    await waitUntil(() => getSessionState(device).wasRemoved);

    expect(await readRecords(householdId, 'items')).toMatchObject([{ quantity: 5 }]);
    expect([...device.storage.entries.keys()].filter((key) => key.includes(householdId))).toEqual(
      [],
    );
  });
});
