import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, getReference } from '@/functions/src/database';
import {
  completeHouseholdDeletions,
  startHouseholdDeletion,
} from '@/functions/src/households/householdDeletion';
import { listMembers, updateHousehold } from '@/functions/src/households/householdLock';
import { NO_MEMBERSHIP, readProfile } from '@/functions/src/households/membership';

/**
 * Takes the user out of their household, unless `expectedHouseholdId` names another one. An owner
 * passes ownership to the member who joined first, and the last member deletes the household.
 */
export async function endMembership(userId: string, expectedHouseholdId?: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, userId);
    const householdId = profile?.household_id;
    if (!householdId || (expectedHouseholdId && householdId !== expectedHouseholdId)) return;

    const members = await listMembers(transaction, householdId);
    const successor = members.find((member) => member.id !== userId);
    if (successor) {
      if (profile.role === 'owner') {
        transaction.update(getReference('users', successor.id), { role: 'owner' });
      }
      updateHousehold(transaction, householdId);
    } else {
      await startHouseholdDeletion(transaction, householdId, userId);
    }
    transaction.update(getReference('users', userId), NO_MEMBERSHIP);
  });

  // This also completes a deletion that an earlier call started.
  await completeHouseholdDeletions(
    getCollection('householdDeletions').where('requested_by', '==', userId),
  );
}
