import type { Transaction } from 'firebase-admin/firestore';

import { getReference, type StoredPurchase } from '@/functions/src/database';
import {
  listPurchases,
  readHousehold,
  updateHousehold,
} from '@/functions/src/households/householdLock';
import { getEntitlement } from '@/lib/domain/getEntitlement';

/** The new content of each purchase by document id. Null deletes the purchase. */
type PurchaseChanges = ReadonlyMap<string, StoredPurchase | null>;

async function calculateSubscriptionFields(
  transaction: Transaction,
  householdId: string,
  changes: PurchaseChanges,
) {
  const household = await readHousehold(transaction, householdId);
  if (!household) return null;

  const storedPurchases = await listPurchases(transaction, householdId);
  const endTimes = [
    ...storedPurchases.filter(({ id }) => !changes.has(id)).map((stored) => stored.data()),
    ...changes.values(),
  ].flatMap((purchase) => (purchase?.household_id === householdId ? purchase.access_ends_at : []));
  const expiresAt = endTimes.length > 0 ? Math.max(...endTimes) : null;

  const entitlement = getEntitlement(
    { ...household, subscription_expires_at: expiresAt },
    Date.now(),
  );
  return { subscription_status: entitlement.status, subscription_expires_at: expiresAt };
}

/**
 * Writes `changes` and derives each household's subscription fields from its purchases. Nothing
 * else changes those fields. The transaction must not have written yet, because this reads.
 */
export async function writePurchases(
  transaction: Transaction,
  householdIds: readonly string[],
  changes: PurchaseChanges,
): Promise<void> {
  const updates = await Promise.all(
    [...new Set(householdIds)].map(async (householdId) => ({
      householdId,
      fields: await calculateSubscriptionFields(transaction, householdId, changes),
    })),
  );

  for (const { householdId, fields } of updates) {
    if (fields) updateHousehold(transaction, householdId, fields);
  }
  for (const [id, purchase] of changes) {
    if (purchase) transaction.set(getReference('purchases', id), purchase);
    else transaction.delete(getReference('purchases', id));
  }
}
