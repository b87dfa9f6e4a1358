import { getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';

import { getReference } from '@/functions/src/database';
import { listPurchases } from '@/functions/src/households/householdLock';

const MAX_DELETE_ATTEMPT_COUNT = 5;

/**
 * Deleting the subcollections is not atomic, so the transaction that deletes the household
 * document also records that they remain.
 */
export async function startHouseholdDeletion(
  transaction: Transaction,
  householdId: string,
  userId: string,
): Promise<void> {
  const purchases = await listPurchases(transaction, householdId);
  for (const purchase of purchases) transaction.delete(purchase.ref);
  transaction.delete(getReference('households', householdId));
  transaction.set(getReference('householdDeletions', householdId), { requested_by: userId });
}

async function deleteSubcollections(householdId: string): Promise<void> {
  const writer = getFirestore().bulkWriter();
  // The default writer retries only some error codes, and a delete is always safe to repeat.
  writer.onWriteError((error) => error.failedAttempts < MAX_DELETE_ATTEMPT_COUNT);
  await getFirestore().recursiveDelete(getReference('households', householdId), writer);
}

/** `deletions` is a query on `householdDeletions`. */
export async function completeHouseholdDeletions(deletions: Query): Promise<void> {
  for (const deletion of (await deletions.get()).docs) {
    await deleteSubcollections(deletion.id);
    await deletion.ref.delete();
  }
}
