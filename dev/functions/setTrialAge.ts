import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getReference, queryHouseholdPurchases } from '@/functions/src/database';
import { requireHouseholdId } from '@/functions/src/households/membership';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { writePurchases } from '@/functions/src/subscriptions/writePurchases';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';

const SCHEMAS = {
  input: z.object({
    ageDays: z.number().min(0).max(3650),
    clearSubscription: z.boolean().nullish(),
  }),
  output: z.object({}),
};

/** Moves the trial start of the caller's household to `ageDays` ago. */
export const setTrialAge = defineCallable(SCHEMAS, async ({ ageDays, clearSubscription }, auth) => {
  const caller = await requireConfirmedCaller(auth);
  const householdId = await requireHouseholdId(caller.id);
  await getReference('households', householdId).update({
    trial_started_at: Math.round(Date.now() - ageDays * MILLISECONDS_PER_DAY),
  });

  const purchases = await queryHouseholdPurchases(householdId);
  const deletions = new Map(clearSubscription ? purchases.docs.map(({ id }) => [id, null]) : []);
  await getFirestore().runTransaction((transaction) =>
    writePurchases(transaction, [householdId], deletions),
  );
  return {};
});
