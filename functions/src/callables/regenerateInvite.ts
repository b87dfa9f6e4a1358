import { getFirestore } from 'firebase-admin/firestore';

import { updateHousehold } from '@/functions/src/households/householdLock';
import { generateInviteCode } from '@/functions/src/households/inviteCodes';
import { requireOwnedHousehold } from '@/functions/src/households/membership';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

export const regenerateInvite = defineCallable(
  CALLABLE_SCHEMAS.regenerateInvite,
  async ({ currentCode }, auth) => {
    const caller = await requireConfirmedCaller(auth);
    const inviteCode = await generateInviteCode();

    return getFirestore().runTransaction(async (transaction) => {
      const household = await requireOwnedHousehold(transaction, caller.id);
      if (household.invite_code !== currentCode) return { inviteCode: household.invite_code };

      updateHousehold(transaction, household.id, { invite_code: inviteCode });
      return { inviteCode };
    });
  },
);
