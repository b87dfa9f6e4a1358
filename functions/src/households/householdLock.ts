import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection, getReference, queryHouseholdPurchases } from '@/functions/src/database';
import type { Household } from '@/lib/domain/records/household';
import { compareByJoinTime, type UserProfile } from '@/lib/domain/records/userProfile';

// The household document is the lock for its members and purchases: a transaction reads it before
// listing them, and calls updateHousehold when it changes them. The queries can then run outside
// the transaction, where they take no range lock that other households would wait for.

export async function readHousehold(transaction: Transaction, householdId: string) {
  return (await transaction.get(getReference('households', householdId))).data();
}

export function updateHousehold(
  transaction: Transaction,
  householdId: string,
  fields: Partial<Household> = {},
): void {
  const update = { ...fields, revision: FieldValue.increment(1) };
  transaction.update(getReference('households', householdId), update);
}

/** Returns the members in the order in which they joined. */
export async function listMembers(
  transaction: Transaction,
  householdId: string,
): Promise<UserProfile[]> {
  await readHousehold(transaction, householdId);
  const members = await getCollection('users').where('household_id', '==', householdId).get();
  return members.docs.map((member) => member.data()).sort(compareByJoinTime);
}

export async function listPurchases(transaction: Transaction, householdId: string) {
  await readHousehold(transaction, householdId);
  return (await queryHouseholdPurchases(householdId)).docs;
}
