import type { Transaction } from 'firebase-admin/firestore';

import { LIMITS } from '@/constants/limits';
import { getReference } from '@/functions/src/database';
import { readHousehold } from '@/functions/src/households/householdLock';
import { type Caller, findActiveUser } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import type { Household } from '@/lib/domain/records/household';
import type { UserProfile } from '@/lib/domain/records/userProfile';

export const NO_MEMBERSHIP = { household_id: null, role: null, joined_at: null };

export async function readProfile(transaction: Transaction, userId: string) {
  return (await transaction.get(getReference('users', userId))).data();
}

/** Checks the account under the profile's lock, so that deleteAccount cannot miss a new member. */
export async function readActiveProfile(transaction: Transaction, userId: string) {
  const profile = await readProfile(transaction, userId);
  if (!(await findActiveUser(userId))) throw createCallableError('signInRequired');
  return profile;
}

export async function requireHouseholdId(userId: string): Promise<string> {
  const householdId = (await getReference('users', userId).get()).data()?.household_id;
  if (!householdId) throw createCallableError('notMember');
  return householdId;
}

export async function requireOwnedHousehold(
  transaction: Transaction,
  userId: string,
): Promise<Household> {
  const profile = await readProfile(transaction, userId);
  const household =
    profile?.household_id && (await readHousehold(transaction, profile.household_id));
  if (!household) throw createCallableError('notMember');
  if (profile.role !== 'owner') throw createCallableError('notOwner');
  return household;
}

function getDefaultDisplayName(email: string): string {
  return email.slice(0, email.lastIndexOf('@')).slice(0, LIMITS.displayNameLength);
}

/** `profile` is the caller's stored profile, which exists after an earlier membership. */
export function addMember(
  transaction: Transaction,
  caller: Caller,
  profile: UserProfile | undefined,
  membership: { household_id: string; role: NonNullable<UserProfile['role']> },
): void {
  const now = Date.now();
  transaction.set(getReference('users', caller.id), {
    id: caller.id,
    email: caller.email,
    email_confirmed: true,
    display_name: profile?.display_name ?? getDefaultDisplayName(caller.email),
    created_at: profile?.created_at ?? now,
    joined_at: now,
    ...membership,
  });
}
