import { getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { StoredPurchase } from '@/functions/src/database';
import {
  getActiveTerms,
  getInactiveTerms,
  getOutageTerms,
  getUnconfiguredTerms,
  type PurchaseTerms,
} from '@/functions/src/subscriptions/purchaseTerms';
import type { PurchaseVerifier } from '@/functions/src/subscriptions/PurchaseVerifier';
import {
  acknowledgeDelivery,
  requestVerification,
  type VerificationResult,
} from '@/functions/src/subscriptions/storeRequests';
import { writePurchases } from '@/functions/src/subscriptions/writePurchases';

function getNextTerms(
  terms: PurchaseTerms,
  result: VerificationResult,
  now: number,
): PurchaseTerms {
  switch (result.status) {
    case 'active':
      return getActiveTerms(result, now);
    case 'inactive':
      return getInactiveTerms(terms, now);
    case 'outage':
      return getOutageTerms(terms, now);
    case 'unconfigured':
      return getUnconfiguredTerms(terms, now);
  }
}

/** Asks the store about a stored purchase, and updates the household that it covers. */
export async function recheckPurchase(
  verifier: PurchaseVerifier,
  snapshot: QueryDocumentSnapshot<StoredPurchase>,
): Promise<void> {
  const result = await requestVerification(verifier, snapshot.data().proof);

  await getFirestore().runTransaction(async (transaction) => {
    // The purchase can be moved or deleted during the store request.
    const stored = (await transaction.get(snapshot.ref)).data();
    if (!stored) return;

    const purchase = { ...stored, ...getNextTerms(stored, result, Date.now()) };
    await writePurchases(transaction, [stored.household_id], new Map([[snapshot.id, purchase]]));
  });
  if (result.status === 'active') await acknowledgeDelivery(result);
}
