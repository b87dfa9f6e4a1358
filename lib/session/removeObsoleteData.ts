import type { KeyValueStorage } from '@/lib/services/Services';
import { getUserId, type StoredSession } from '@/lib/session/storedSession';
import {
  getHouseholdPrefix,
  getQueuePrefix,
  getUserPrefix,
  listKeys,
} from '@/lib/sync/storage/storageKeys';

interface Removal {
  userId: string;
  keptPrefix?: string;
}

function planRemoval(previous: StoredSession, next: StoredSession): Removal | null {
  if (next.status === 'noHousehold') return { userId: next.user.id };
  if (next.status === 'inHousehold') {
    const userId = next.user.id;
    return { userId, keptPrefix: getHouseholdPrefix(userId, next.membership.household.id) };
  }
  if (previous.status === 'signedOut' || previous.user.id === getUserId(next)) return null;

  const userId = previous.user.id;
  if (next.status === 'signedOut' && !next.hasExpired) return { userId };
  // The user did not choose to sign out, so their unsynced edits wait for their next sign-in.
  return previous.status === 'inHousehold'
    ? { userId, keptPrefix: getQueuePrefix(userId, previous.membership.household.id) }
    : null;
}

/** Removes the household data that the user has no access to in the `next` session. */
export async function removeObsoleteData(
  storage: KeyValueStorage,
  previous: StoredSession,
  next: StoredSession,
): Promise<void> {
  const removal = planRemoval(previous, next);
  if (!removal) return;

  const { userId, keptPrefix } = removal;
  const keys = await listKeys(storage, getUserPrefix(userId));
  const obsoleteKeys = keys.filter((key) => !keptPrefix || !key.startsWith(keptPrefix));
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
}
