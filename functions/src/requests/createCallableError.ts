import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { CallableErrorReason } from '@/lib/domain/callables';

const ERRORS: Record<CallableErrorReason, [code: FunctionsErrorCode, message: string]> = {
  invalidInput: ['invalid-argument', 'The request data is invalid'],
  signInRequired: ['unauthenticated', 'The request needs the ID token of an active account'],
  recentSignInRequired: ['unauthenticated', 'The auth_time of the ID token is too old'],
  emailNotConfirmed: ['permission-denied', 'The ID token does not have email_verified'],
  notMember: ['permission-denied', 'The caller is not a member of a household'],
  notOwner: ['permission-denied', 'The caller is not the owner of the household'],
  alreadyInHousehold: ['failed-precondition', 'The caller is a member of another household'],
  codeNotFound: ['not-found', 'Code not found'],
  householdFull: ['failed-precondition', 'The household has the maximum member count'],
  rateLimited: ['resource-exhausted', 'The hourly request limit is reached'],
  purchaseNotValid: ['failed-precondition', 'The store reports no active subscription'],
  purchaseInUse: ['failed-precondition', 'The purchase covers another household'],
  storeUnavailable: ['unavailable', 'The store could not verify the purchase'],
};

export function createCallableError(reason: CallableErrorReason, message?: string): HttpsError {
  const [code, defaultMessage] = ERRORS[reason];
  return new HttpsError(code, message ?? defaultMessage, { reason });
}
