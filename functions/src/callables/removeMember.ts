import { getFirestore } from 'firebase-admin/firestore';

import { getReference } from '@/functions/src/database';
import { listMembers, updateHousehold } from '@/functions/src/households/householdLock';
import { generateInviteCode } from '@/functions/src/households/inviteCodes';
import { NO_MEMBERSHIP, requireOwnedHousehold } from '@/functions/src/households/membership';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

export const removeMember = defineCallable(
  CALLABLE_SCHEMAS.removeMember,
  async ({ userId }, auth) => {
    const caller = await requireConfirmedCaller(auth);
    if (userId === caller.id) {
      throw createCallableError('invalidInput', 'userId is the caller; call leaveHousehold');
    }
    const inviteCode = await generateInviteCode();

    await getFirestore().runTransaction(async (transaction) => {
      const household = await requireOwnedHousehold(transaction, caller.id);
      const members = await listMembers(transaction, household.id);
      if (!members.some((member) => member.id === userId)) return;

      transaction.update(getReference('users', userId), NO_MEMBERSHIP);
      // The removed member knows the current code.
      updateHousehold(transaction, household.id, { invite_code: inviteCode });
    });
    return {};
  },
);
