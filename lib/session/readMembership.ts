import type { Backend } from '@/lib/services/Backend';
import type { Membership } from '@/lib/sync/Membership';

/** Resolves with null when the user has no household. */
export async function readMembership(backend: Backend, userId: string): Promise<Membership | null> {
  const profile = await backend.readProfile(userId);
  if (!profile?.household_id) return null;

  const householdBackend = backend.getHouseholdBackend(profile.household_id);
  const [household, members] = await Promise.all([
    householdBackend.readHousehold(),
    householdBackend.readMembers(),
  ]);
  return { profile, household, members };
}
