import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { LIMITS } from '@/constants/limits';
import {
  listMembers,
  readHousehold,
  updateHousehold,
} from '@/functions/src/households/householdLock';
import { findHouseholdIdByInviteCode } from '@/functions/src/households/inviteCodes';
import { addMember, readActiveProfile } from '@/functions/src/households/membership';
import { type Caller, requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { checkRateLimit } from '@/functions/src/requests/rateLimits';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

/** Returns null for an unknown code, because throwing would roll back the counted attempt. */
async function joinWithCode(
  transaction: Transaction,
  caller: Caller,
  code: string,
): Promise<string | null> {
  const profile = await readActiveProfile(transaction, caller.id);
  const householdId = await findHouseholdIdByInviteCode(code);
  if (profile?.household_id) {
    if (profile.household_id !== householdId) throw createCallableError('alreadyInHousehold');
    return householdId;
  }

  const recordFailedJoin = await checkRateLimit(transaction, caller.id, 'failed_joins');
  // The look-up is outside the transaction, so the code may have been replaced since.
  const household = householdId ? await readHousehold(transaction, householdId) : undefined;
  if (household?.invite_code !== code) {
    recordFailedJoin();
    return null;
  }

  const members = await listMembers(transaction, household.id);
  if (members.length >= LIMITS.memberCount) throw createCallableError('householdFull');
  addMember(transaction, caller, profile, { household_id: household.id, role: 'member' });
  updateHousehold(transaction, household.id);
  return household.id;
}

export const joinHousehold = defineCallable(
  CALLABLE_SCHEMAS.joinHousehold,
  async ({ code }, auth) => {
    const caller = await requireConfirmedCaller(auth);
    const householdId = await getFirestore().runTransaction((transaction) =>
      joinWithCode(transaction, caller, code),
    );
    if (!householdId) throw createCallableError('codeNotFound');
    return { householdId };
  },
);
