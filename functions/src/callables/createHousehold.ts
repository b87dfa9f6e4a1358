import { randomUUID } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getReference } from '@/functions/src/database';
import {
  createInitialRecords,
  INITIAL_VERSION,
} from '@/functions/src/households/createInitialRecords';
import { generateInviteCode } from '@/functions/src/households/inviteCodes';
import { addMember, readActiveProfile } from '@/functions/src/households/membership';
import { requireConfirmedCaller } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';
import { DEFAULT_CURRENCY, type Household } from '@/lib/domain/records/household';

function writeHousehold(transaction: Transaction, household: Household, ownerId: string): void {
  const reference = getReference('households', household.id);
  transaction.create(reference, household);
  transaction.create(reference.collection('sync').doc('state'), { version: INITIAL_VERSION });

  const initialRecords = createInitialRecords(ownerId, household.trial_started_at);
  for (const [collectionName, records] of Object.entries(initialRecords)) {
    for (const record of records) {
      transaction.create(reference.collection(collectionName).doc(record.id), record);
    }
  }
}

export const createHousehold = defineCallable(
  CALLABLE_SCHEMAS.createHousehold,
  async ({ name }, auth) => {
    const caller = await requireConfirmedCaller(auth);
    const household: Household = {
      id: randomUUID(),
      name,
      currency: DEFAULT_CURRENCY,
      invite_code: await generateInviteCode(),
      trial_started_at: Date.now(),
      subscription_status: 'trial',
      subscription_expires_at: null,
    };

    return getFirestore().runTransaction(async (transaction) => {
      const profile = await readActiveProfile(transaction, caller.id);
      if (profile?.household_id) {
        if (profile.role !== 'owner') throw createCallableError('alreadyInHousehold');
        return { householdId: profile.household_id };
      }

      writeHousehold(transaction, household, caller.id);
      addMember(transaction, caller, profile, { household_id: household.id, role: 'owner' });
      return { householdId: household.id };
    });
  },
);
