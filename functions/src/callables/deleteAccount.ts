import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, getReference } from '@/functions/src/database';
import { endMembership } from '@/functions/src/households/endMembership';
import { readProfile } from '@/functions/src/households/membership';
import { isUserNotFoundError } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

async function deleteUserData(userId: string): Promise<void> {
  await endMembership(userId);
  const purchases = await getCollection('purchases').where('buyer_id', '==', userId).get();
  await getFirestore().runTransaction(async (transaction) => {
    // A membership that has just begun is ended by the next pass, which needs the profile.
    if ((await readProfile(transaction, userId))?.household_id) return;

    // The household keeps the subscription that was paid for.
    for (const purchase of purchases.docs) transaction.update(purchase.ref, { buyer_id: null });
    transaction.delete(getReference('users', userId));
    transaction.delete(getReference('rateLimits', userId));
  });
}

export const deleteAccount = defineCallable(
  CALLABLE_SCHEMAS.deleteAccount,
  async (_input, auth) => {
    if (!auth) throw createCallableError('signInRequired');
    if (Date.now() / 1000 - auth.token.auth_time > MAX_SIGN_IN_AGE_SECONDS) {
      throw createCallableError('recentSignInRequired');
    }

    await deleteUserData(auth.uid);
    // The account goes after its data, so that the user can sign in and retry after a failure.
    try {
      await getAuth().deleteUser(auth.uid);
    } catch (error) {
      if (!isUserNotFoundError(error)) throw error;
    }
    // Another device may have joined or created a household since the first pass.
    await deleteUserData(auth.uid);
    return {};
  },
);
