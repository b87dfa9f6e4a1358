import { getFirestore } from 'firebase-admin/firestore';

import { LIMITS } from '@/constants/limits';
import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import {
  callFunction,
  createUser,
  getErrorReason,
  readHousehold,
  readProfile,
  readRoles,
  seedHousehold,
  setCurrentTime,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

const UNKNOWN_CODE = 'ZZZZZZZZ';

function joinHousehold(user, code) {
  return callFunction('joinHousehold', user, { code });
}

async function failJoins(user, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await getErrorReason(joinHousehold(user, UNKNOWN_CODE));
  }
}

describe('joinHousehold', () => {
  test('adds the caller as a member', async () => {
    const { id, inviteCode } = await seedHousehold();
    const user = await createUser();

    expect(await joinHousehold(user, inviteCode)).toEqual({ householdId: id });
    expect(await readProfile(user)).toMatchObject({ household_id: id, role: 'member' });
  });

  test('accepts a code in lower case with spaces', async () => {
    const { id } = await seedHousehold();
    await getFirestore().doc(`households/${id}`).update({ invite_code: 'WXYZ6789' });

    expect(await joinHousehold(await createUser(), ' wxyz 6789')).toEqual({ householdId: id });
  });

  test('answers an unknown code with "Code not found"', async () => {
    await expect(joinHousehold(await createUser(), UNKNOWN_CODE)).rejects.toMatchObject({
      message: 'Code not found',
      details: { reason: 'codeNotFound' },
    });
  });

  test('changes nothing when the caller is already in the household', async () => {
    const { id, inviteCode, owner } = await seedHousehold();
    const profile = await readProfile(owner);

    expect(await joinHousehold(owner, inviteCode)).toEqual({ householdId: id });
    expect(await readProfile(owner)).toEqual(profile);
  });

  test('gives a member of another household the same answer for every code', async () => {
    const { inviteCode } = await seedHousehold();
    const { owner } = await seedHousehold();

    expect(await getErrorReason(joinHousehold(owner, inviteCode))).toBe('alreadyInHousehold');
    expect(await getErrorReason(joinHousehold(owner, UNKNOWN_CODE))).toBe('alreadyInHousehold');
  });

  test('keeps the display name from an earlier membership', async () => {
    const { id, inviteCode, members } = await seedHousehold({ memberCount: 1 });
    await callFunction('leaveHousehold', members[0], { householdId: id });

    await joinHousehold(members[0], inviteCode);

    expect((await readProfile(members[0])).display_name).toBe('Kim');
  });

  test('admits one of two users who race for the last membership', async () => {
    const household = await seedHousehold({ memberCount: LIMITS.memberCount - 2 });
    const users = [await createUser(), await createUser()];

    const reasons = await Promise.all(
      users.map((user) => getErrorReason(joinHousehold(user, household.inviteCode))),
    );

    expect(reasons.sort()).toEqual(['householdFull', undefined]);
    expect(Object.keys(await readRoles(household))).toHaveLength(LIMITS.memberCount);
  });

  test.each([
    [LIMITS.failedJoinsPerHour - 1, undefined],
    [LIMITS.failedJoinsPerHour, 'rateLimited'],
  ])('answers a valid code after %d failures with the error %s', async (failureCount, reason) => {
    const { inviteCode } = await seedHousehold();
    const user = await createUser();
    await failJoins(user, failureCount);

    expect(await getErrorReason(joinHousehold(user, inviteCode))).toBe(reason);
  });

  test('counts each of two parallel failures', async () => {
    const user = await createUser();
    await failJoins(user, LIMITS.failedJoinsPerHour - 1);

    const reasons = await Promise.all(
      [1, 2].map(() => getErrorReason(joinHousehold(user, UNKNOWN_CODE))),
    );

    expect(reasons.sort()).toEqual(['codeNotFound', 'rateLimited']);
  });

  test('lifts the rate limit after an hour', async () => {
    const { id, inviteCode } = await seedHousehold();
    const user = await createUser();
    await failJoins(user, LIMITS.failedJoinsPerHour);
    setCurrentTime(Date.now() + MILLISECONDS_PER_HOUR);

    expect(await joinHousehold(user, inviteCode)).toEqual({ householdId: id });
  });
});

describe('regenerateInvite', () => {
  function regenerateInvite(user, household) {
    return callFunction('regenerateInvite', user, { currentCode: household.inviteCode });
  }

  test('invalidates the old code', async () => {
    const household = await seedHousehold();

    await regenerateInvite(household.owner, household);

    expect(await getErrorReason(joinHousehold(await createUser(), household.inviteCode))).toBe(
      'codeNotFound',
    );
  });

  test('returns a code that joins the household', async () => {
    const household = await seedHousehold();

    const { inviteCode } = await regenerateInvite(household.owner, household);

    expect(await joinHousehold(await createUser(), inviteCode)).toEqual({
      householdId: household.id,
    });
  });

  test('replaces the code once when it is called twice', async () => {
    const household = await seedHousehold();
    const firstResult = await regenerateInvite(household.owner, household);

    expect(await regenerateInvite(household.owner, household)).toEqual(firstResult);
  });

  test('refuses a member', async () => {
    const household = await seedHousehold({ memberCount: 1 });

    expect(await getErrorReason(regenerateInvite(household.members[0], household))).toBe(
      'notOwner',
    );
    expect((await readHousehold(household)).invite_code).toBe(household.inviteCode);
  });
});

test('parallel joins of different households all succeed', async () => {
  const households = await Promise.all(Array.from({ length: 8 }, () => seedHousehold()));

  const results = await Promise.all(
    households.map(async ({ inviteCode }) => joinHousehold(await createUser(), inviteCode)),
  );

  expect(results).toEqual(households.map(({ id }) => ({ householdId: id })));
});
