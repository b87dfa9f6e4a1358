import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { callableErrorReasonSchema } from '@/lib/domain/callables';
import { BackendError, type BackendErrorReason } from '@/lib/services/BackendError';

const DEFAULT_TIMEOUT_MS = 15_000;

const REASONS_BY_CODE: Record<string, BackendErrorReason> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-user-token': 'signInRequired',
  'auth/missing-email': 'invalidEmail',
  'auth/missing-password': 'invalidCredentials',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/timeout': 'offline',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-token-expired': 'signInRequired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',

  'functions/deadline-exceeded': 'offline',
  // The SDK gives a network failure and an HTTP 500 the same code.
  'functions/internal': 'offline',
  'functions/unauthenticated': 'signInRequired',
  'functions/unavailable': 'offline',

  // Firestore's codes have no prefix. The lite SDK reports a network failure as `unknown`.
  aborted: 'versionConflict',
  'already-exists': 'versionConflict',
  'deadline-exceeded': 'offline',
  'failed-precondition': 'versionConflict',
  'invalid-argument': 'invalidInput',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'signInRequired',
  unavailable: 'offline',
  unknown: 'offline',
};

const callableErrorSchema = z.object({ details: z.object({ reason: callableErrorReasonSchema }) });

function convertError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  if (!(error instanceof FirebaseError)) return new BackendError('unknown', error);

  const callableReason = callableErrorSchema.safeParse(error).data?.details.reason;
  return new BackendError(callableReason ?? REASONS_BY_CODE[error.code] ?? 'unknown', error);
}

/** Rejects only with a `BackendError`. The timeout does not cancel the request. */
export async function sendRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new BackendError('offline')), timeoutMs);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timer);
  }
}
