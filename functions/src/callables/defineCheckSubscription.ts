import { getFirestore } from 'firebase-admin/firestore';

import { getReference, queryHouseholdPurchases } from '@/functions/src/database';
import type { Dependencies } from '@/functions/src/Dependencies';
import { requireHouseholdId } from '@/functions/src/households/membership';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { consumeRateLimit } from '@/functions/src/requests/rateLimits';
import { claimPurchase } from '@/functions/src/subscriptions/claimPurchase';
import type { PurchaseVerifier } from '@/functions/src/subscriptions/PurchaseVerifier';
import { recheckPurchase } from '@/functions/src/subscriptions/recheckPurchase';
import { writePurchases } from '@/functions/src/subscriptions/writePurchases';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

async function recheckHousehold(verifier: PurchaseVerifier, householdId: string): Promise<void> {
  const purchases = await queryHouseholdPurchases(householdId);
  for (const purchase of purchases.docs) await recheckPurchase(verifier, purchase);

  // Without a purchase, the status still changes when the trial ends.
  if (purchases.empty) {
    await getFirestore().runTransaction((transaction) =>
      writePurchases(transaction, [householdId], new Map()),
    );
  }
}

export function defineCheckSubscription({ purchaseVerifier, secrets }: Dependencies) {
  return defineCallable(
    CALLABLE_SCHEMAS.checkSubscription,
    async ({ purchase: proof }, auth) => {
      const { id: userId } = await requireConfirmedCaller(auth);
      const householdId = await requireHouseholdId(userId);
      await consumeRateLimit(userId, 'subscription_checks');

      if (proof) await claimPurchase(purchaseVerifier, { userId, householdId, proof });
      else await recheckHousehold(purchaseVerifier, householdId);

      const household = (await getReference('households', householdId).get()).data();
      if (!household) throw createCallableError('notMember');
      return {
        status: household.subscription_status,
        expiresAt: household.subscription_expires_at,
      };
    },
    { secrets },
  );
}
