import { getFirestore } from 'firebase-admin/firestore';

import {
  buildSandboxProof,
  callFunction,
  createUser,
  getErrorReason,
  listDocuments,
  listHouseholdPaths,
  readHousehold,
  readProfile,
  readRoles,
  runScheduledFunction,
  seedHousehold,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

function removeMember(caller, user) {
  return callFunction('removeMember', caller, { userId: user.id });
}

function leaveHousehold(user, household) {
  return callFunction('leaveHousehold', user, { householdId: household.id });
}

describe('removeMember', () => {
  test('ends the membership', async () => {
    const { owner, members } = await seedHousehold({ memberCount: 1 });

    await removeMember(owner, members[0]);

    expect(await readProfile(members[0])).toMatchObject({ household_id: null, role: null });
  });

  test('invalidates the code that the member knows', async () => {
    const { owner, members, inviteCode } = await seedHousehold({ memberCount: 1 });

    await removeMember(owner, members[0]);

    expect(
      await getErrorReason(callFunction('joinHousehold', members[0], { code: inviteCode })),
    ).toBe('codeNotFound');
  });

  test('changes nothing on a second call', async () => {
    const household = await seedHousehold({ memberCount: 1 });
    await removeMember(household.owner, household.members[0]);
    const storedHousehold = await readHousehold(household);

    await removeMember(household.owner, household.members[0]);

    expect(await readHousehold(household)).toEqual(storedHousehold);
  });

  test('does not affect a member of another household', async () => {
    const { owner } = await seedHousehold();
    const otherHousehold = await seedHousehold({ memberCount: 1 });

    await removeMember(owner, otherHousehold.members[0]);

    expect((await readProfile(otherHousehold.members[0])).household_id).toBe(otherHousehold.id);
  });

  test('refuses a caller who is not the owner', async () => {
    const { members } = await seedHousehold({ memberCount: 2 });

    expect(await getErrorReason(removeMember(members[0], members[1]))).toBe('notOwner');
  });

  test("refuses the owner's own id", async () => {
    const { owner } = await seedHousehold();

    expect(await getErrorReason(removeMember(owner, owner))).toBe('invalidInput');
  });
});

describe('leaveHousehold', () => {
  test('keeps the owner when a member leaves after the trial', async () => {
    const household = await seedHousehold({ memberCount: 1, trialAgeDays: 31 });

    await leaveHousehold(household.members[0], household);

    expect(await readRoles(household)).toEqual({ [household.owner.id]: 'owner' });
  });

  test('passes ownership to the member who joined first', async () => {
    const household = await seedHousehold({ memberCount: 3 });
    const [first, second, third] = household.members;

    await leaveHousehold(household.owner, household);

    expect(await readRoles(household)).toEqual({
      [first.id]: 'owner',
      [second.id]: 'member',
      [third.id]: 'member',
    });
  });

  test('does not leave a later household on a repeated call', async () => {
    const household = await seedHousehold({ memberCount: 1 });
    const nextHousehold = await seedHousehold();
    const [member] = household.members;
    await leaveHousehold(member, household);
    await callFunction('joinHousehold', member, { code: nextHousehold.inviteCode });

    await leaveHousehold(member, household);

    expect((await readProfile(member)).household_id).toBe(nextHousehold.id);
  });

  test('deletes the household with its last member', async () => {
    const household = await seedHousehold();

    await leaveHousehold(household.owner, household);

    expect(await listHouseholdPaths(household)).toEqual([]);
  });

  test('deletes the purchases of a deleted household', async () => {
    const household = await seedHousehold();
    await callFunction('checkSubscription', household.owner, { purchase: buildSandboxProof() });

    await leaveHousehold(household.owner, household);

    expect(await listDocuments('purchases')).toEqual([]);
  });
});

describe('a household deletion that stops halfway', () => {
  async function seedInterruptedDeletion() {
    const household = await seedHousehold();
    jest.spyOn(getFirestore(), 'recursiveDelete').mockImplementationOnce(async (reference) => {
      await reference.collection('sync').doc('state').delete();
      throw new Error('Deadline exceeded');
    });
    await expect(leaveHousehold(household.owner, household)).rejects.toThrow('Deadline exceeded');
    return household;
  }

  test.each([
    ['leaveHousehold', (household) => leaveHousehold(household.owner, household)],
    ['deleteAccount', (household) => callFunction('deleteAccount', household.owner)],
    ['resumeHouseholdDeletions', () => runScheduledFunction('resumeHouseholdDeletions')],
  ])('is completed by %s', async (_, retryDeletion) => {
    const household = await seedInterruptedDeletion();

    await retryDeletion(household);

    expect(await listHouseholdPaths(household)).toEqual([]);
  });

  test('admits no new member', async () => {
    const { inviteCode } = await seedInterruptedDeletion();

    const request = callFunction('joinHousehold', await createUser(), { code: inviteCode });

    expect(await getErrorReason(request)).toBe('codeNotFound');
  });
});

describe('races', () => {
  test('the owner and the successor leave: the remaining member is the owner', async () => {
    const household = await seedHousehold({ memberCount: 2 });
    const [successor, remainingMember] = household.members;

    await Promise.all([
      leaveHousehold(household.owner, household),
      callFunction('deleteAccount', successor),
    ]);

    expect(await readRoles(household)).toEqual({ [remainingMember.id]: 'owner' });
  });

  test('the owner leaves while removing the successor: one owner remains', async () => {
    const household = await seedHousehold({ memberCount: 2 });

    await Promise.all([
      leaveHousehold(household.owner, household),
      getErrorReason(removeMember(household.owner, household.members[0])),
    ]);

    expect(
      Object.values(await readRoles(household)).filter((role) => role === 'owner'),
    ).toHaveLength(1);
  });

  test('the last two members leave: the household is deleted', async () => {
    const household = await seedHousehold({ memberCount: 1 });

    await Promise.all(
      [household.owner, ...household.members].map((user) => leaveHousehold(user, household)),
    );

    expect(await listHouseholdPaths(household)).toEqual([]);
  });

  test('a user joins while the last member leaves: the user is the owner or is refused', async () => {
    const household = await seedHousehold();
    const user = await createUser();

    const [reason] = await Promise.all([
      getErrorReason(callFunction('joinHousehold', user, { code: household.inviteCode })),
      leaveHousehold(household.owner, household),
    ]);

    expect([
      { reason: undefined, roles: { [user.id]: 'owner' }, exists: true },
      { reason: 'codeNotFound', roles: {}, exists: false },
    ]).toContainEqual({
      reason,
      roles: await readRoles(household),
      exists: Boolean(await readHousehold(household)),
    });
  });
});
