import { createHash } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getReference, type StoredPurchase } from '@/functions/src/database';
import { readHousehold } from '@/functions/src/households/householdLock';
import { readProfile } from '@/functions/src/households/membership';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { getActiveTerms } from '@/functions/src/subscriptions/purchaseTerms';
import type {
  ActivePurchase,
  PurchaseVerifier,
} from '@/functions/src/subscriptions/PurchaseVerifier';
import {
  acknowledgeDelivery,
  requestVerification,
} from '@/functions/src/subscriptions/storeRequests';
import { writePurchases } from '@/functions/src/subscriptions/writePurchases';
import type { PurchaseProof } from '@/lib/domain/callables';

interface Claim {
  userId: string;
  householdId: string;
  proof: PurchaseProof;
}

/** A Google Play token can be longer than a document id. */
function getPurchaseDocumentId(store: PurchaseProof['store'], purchaseId: string): string {
  return createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
}

async function canClaimPurchase(
  transaction: Transaction,
  { userId, householdId }: Claim,
  purchase: ActivePurchase,
  stored: StoredPurchase | undefined,
): Promise<boolean> {
  if (purchase.householdId === householdId) return true;
  if (stored) {
    // A buyer who deleted their account restores from a new one.
    const isBuyer = stored.buyer_id === userId || stored.buyer_id === null;
    return isBuyer || stored.household_id === householdId;
  }
  return !purchase.householdId || !(await readHousehold(transaction, purchase.householdId));
}

async function storeClaim(
  transaction: Transaction,
  claim: Claim,
  purchase: ActivePurchase,
): Promise<void> {
  const { userId, householdId, proof } = claim;
  // The membership can end during the store request.
  const profile = await readProfile(transaction, userId);
  if (profile?.household_id !== householdId) throw createCallableError('notMember');

  const now = Date.now();
  const terms = getActiveTerms(purchase, now);
  const id = getPurchaseDocumentId(proof.store, purchase.purchaseId);
  const isReplaced = (await transaction.get(getReference('replacedPurchases', id))).exists;
  if (isReplaced || terms.access_ends_at <= now) throw createCallableError('purchaseNotValid');

  const stored = (await transaction.get(getReference('purchases', id))).data();
  if (!(await canClaimPurchase(transaction, claim, purchase, stored))) {
    throw createCallableError('purchaseInUse');
  }

  const buyerId = stored?.household_id === householdId ? stored.buyer_id : userId;
  const changes = new Map<string, StoredPurchase | null>([
    [id, { ...terms, proof, household_id: householdId, buyer_id: buyerId }],
  ]);
  const householdIds = stored ? [householdId, stored.household_id] : [householdId];

  const replacedId =
    purchase.replacedPurchaseId && getPurchaseDocumentId(proof.store, purchase.replacedPurchaseId);
  if (replacedId) {
    const replaced = (await transaction.get(getReference('purchases', replacedId))).data();
    if (replaced) householdIds.push(replaced.household_id);
    changes.set(replacedId, null);
  }

  await writePurchases(transaction, householdIds, changes);
  if (replacedId)
    transaction.set(getReference('replacedPurchases', replacedId), { replaced_at: now });
}

/** Verifies a purchase with its store and makes it cover the claim's household, and no other. */
export async function claimPurchase(verifier: PurchaseVerifier, claim: Claim): Promise<void> {
  const result = await requestVerification(verifier, claim.proof);
  if (result.status === 'inactive') throw createCallableError('purchaseNotValid');
  if (result.status !== 'active') throw createCallableError('storeUnavailable');

  await getFirestore().runTransaction((transaction) => storeClaim(transaction, claim, result));
  await acknowledgeDelivery(result);
}
