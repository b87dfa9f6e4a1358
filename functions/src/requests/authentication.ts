import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { createCallableError } from '@/functions/src/requests/createCallableError';

export type RequestAuth = CallableRequest['auth'];

export interface Caller {
  id: string;
  email: string;
}

export function isUserNotFoundError(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

/** An ID token stays valid for up to an hour after its account is deleted or disabled. */
export async function findActiveUser(userId: string): Promise<UserRecord | null> {
  try {
    const user = await getAuth().getUser(userId);
    return user.disabled ? null : user;
  } catch (error) {
    if (isUserNotFoundError(error)) return null;
    throw error;
  }
}

export async function requireConfirmedCaller(auth: RequestAuth): Promise<Caller> {
  const user = auth && (await findActiveUser(auth.uid));
  if (!user) throw createCallableError('signInRequired');
  if (!auth.token.email_verified || !user.email) throw createCallableError('emailNotConfirmed');
  return { id: user.uid, email: user.email };
}
