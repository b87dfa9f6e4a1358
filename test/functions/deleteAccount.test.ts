import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  buildSandboxProof,
  callFunction,
  createUser,
  getErrorReason,
  listHouseholdPaths,
  readRoles,
  seedHousehold,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

async function hasAccount(user) {
  return (await getAuth().getUsers([{ uid: user.id }])).users.length > 0;
}

async function listPathsThatMention(user) {
  const collections = await getFirestore().listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const text = JSON.stringify([document.id, document.data()]);
      return text.includes(user.id) || text.includes(user.email);
    })
    .map(({ ref }) => ref.path);
}

test('deletes an unconfirmed account without a household', async () => {
  const user = await createUser({ isConfirmed: false });

  await callFunction('deleteAccount', user);

  expect(await hasAccount(user)).toBe(false);
});

test("leaves no document that names a subscriber's id or address", async () => {
  const { owner } = await seedHousehold({ memberCount: 1 });
  await callFunction('checkSubscription', owner, { purchase: buildSandboxProof() });
  expect(await listPathsThatMention(owner)).toHaveLength(3);

  await callFunction('deleteAccount', owner);

  expect(await listPathsThatMention(owner)).toEqual([]);
});

test('passes ownership to the member who joined first', async () => {
  const household = await seedHousehold({ memberCount: 2 });
  const [first, second] = household.members;

  await callFunction('deleteAccount', household.owner);

  expect(await readRoles(household)).toEqual({ [first.id]: 'owner', [second.id]: 'member' });
});

test('deletes the household of its only member, also after the trial', async () => {
  const household = await seedHousehold({ trialAgeDays: 31 });

  await callFunction('deleteAccount', household.owner);

  expect(await listHouseholdPaths(household)).toEqual([]);
});

test('keeps the account for a retry when the household deletion fails', async () => {
  const { owner } = await seedHousehold();
  jest
    .spyOn(getFirestore(), 'recursiveDelete')
    .mockRejectedValueOnce(new Error('Deadline exceeded'));

  await expect(callFunction('deleteAccount', owner)).rejects.toThrow('Deadline exceeded');

  expect(await hasAccount(owner)).toBe(true);
});

test('removes a membership that begins during the deletion', async () => {
  const { inviteCode } = await seedHousehold();
  const user = await createUser();
  jest.spyOn(getAuth(), 'deleteUser').mockImplementationOnce(async (userId) => {
    await callFunction('joinHousehold', user, { code: inviteCode });
    await getAuth().deleteUser(userId);
  });

  await callFunction('deleteAccount', user);

  expect(await listPathsThatMention(user)).toEqual([]);
});

test('deletes a household that is created just before the profile is deleted', async () => {
  const user = await createUser();
  const database = getFirestore();
  const runTransaction = database.runTransaction.bind(database);
  let householdId;
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async (endMembership) => {
    await runTransaction(endMembership);
    ({ householdId } = await callFunction('createHousehold', user, { name: 'Home' }));
  });

  await callFunction('deleteAccount', user);

  expect(await listHouseholdPaths({ id: householdId })).toEqual([]);
});

test('stops a createHousehold call that was authenticated before the deletion', async () => {
  const user = await createUser();
  jest.spyOn(getFirestore(), 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    await callFunction('deleteAccount', user);
    return getFirestore().runTransaction(updateFunction);
  });

  const reason = await getErrorReason(callFunction('createHousehold', user, { name: 'Home' }));

  expect(reason).toBe('signInRequired');
  expect(await listPathsThatMention(user)).toEqual([]);
});

test('succeeds when it is called twice', async () => {
  const { owner } = await seedHousehold();
  await callFunction('deleteAccount', owner);

  expect(await callFunction('deleteAccount', owner)).toEqual({});
});

test('refuses a sign-in that is older than five minutes', async () => {
  const user = await createUser({ signInAgeSeconds: 301 });

  expect(await getErrorReason(callFunction('deleteAccount', user))).toBe('recentSignInRequired');
  expect(await hasAccount(user)).toBe(true);
});

test('refuses a signed-out caller', async () => {
  expect(await getErrorReason(callFunction('deleteAccount', null))).toBe('signInRequired');
});
