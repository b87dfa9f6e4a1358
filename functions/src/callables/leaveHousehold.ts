import { endMembership } from '@/functions/src/households/endMembership';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

export const leaveHousehold = defineCallable(
  CALLABLE_SCHEMAS.leaveHousehold,
  async ({ householdId }, auth) => {
    const caller = await requireConfirmedCaller(auth);
    await endMembership(caller.id, householdId);
    return {};
  },
);
