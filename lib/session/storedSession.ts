import { z } from 'zod';

import { idSchema, timestampSchema } from '@/lib/domain/records/fields';
import type { KeyValueStorage } from '@/lib/services/Services';
import { membershipSchema } from '@/lib/sync/Membership';
import { SESSION_KEY } from '@/lib/sync/storage/storageKeys';
import { parseValue, serializeValue } from '@/lib/sync/storage/storedValue';

const userSchema = z.object({ id: idSchema, email: z.string() });

const storedSessionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('signedOut'), hasExpired: z.boolean().optional() }),
  z.object({
    status: z.literal('unconfirmed'),
    user: userSchema,
    emailSentAt: timestampSchema.nullable(),
  }),
  z.object({ status: z.literal('loadingProfile'), user: userSchema, hasFailed: z.boolean() }),
  z.object({ status: z.literal('noHousehold'), user: userSchema, wasRemoved: z.boolean() }),
  z.object({ status: z.literal('inHousehold'), user: userSchema, membership: membershipSchema }),
]);

/** What the app needs in order to open without Auth or the network. */
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(storage: KeyValueStorage): Promise<StoredSession> {
  const text = await storage.getItem(SESSION_KEY);
  return text === null
    ? { status: 'signedOut' }
    : parseValue(SESSION_KEY, text, storedSessionSchema);
}

export function writeStoredSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return storage.setItem(SESSION_KEY, serializeValue(session));
}

export function getUserId(session: StoredSession): string | null {
  return session.status === 'signedOut' ? null : session.user.id;
}

export function getHouseholdId(session: StoredSession): string | null {
  return session.status === 'inHousehold' ? session.membership.household.id : null;
}
