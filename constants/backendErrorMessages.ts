import { LIMITS } from '@/constants/limits';
import { MIN_PASSWORD_LENGTH } from '@/lib/domain/credentials';
import type { BackendErrorReason } from '@/lib/services/BackendError';

const GENERAL_MESSAGE = 'Something went wrong. Try again in a moment.';

export const BACKEND_ERROR_MESSAGES: Record<BackendErrorReason, string> = {
  offline: 'This needs a connection. Check your network and try again.',
  invalidCredentials: 'That e-mail address and password don’t match. Check them and try again.',
  emailInUse: 'There is already an account with this address. Sign in instead.',
  invalidEmail: 'Enter a valid e-mail address.',
  weakPassword: `Choose a stronger password, with at least ${MIN_PASSWORD_LENGTH} characters.`,
  rateLimited: 'Too many attempts. Wait a while and try again.',
  signInRequired: 'Sign out and sign in again to continue.',
  recentSignInRequired: 'Enter your password again to continue.',
  emailNotConfirmed: 'Confirm your e-mail address first.',
  notMember: 'You are no longer a member of this household.',
  notOwner: 'Only the household’s owner can do that.',
  alreadyInHousehold: 'You already belong to a household. Leave it first.',
  codeNotFound: 'Code not found',
  householdFull: `That household is full. It can have ${LIMITS.memberCount} members.`,
  purchaseNotValid: 'The store has no active Rimfrost subscription for this purchase.',
  purchaseInUse: 'This subscription already covers another household.',
  storeUnavailable: 'The store can’t be reached right now. Try Restore purchases later.',
  permissionDenied: 'You’re not allowed to do that.',
  invalidInput: GENERAL_MESSAGE,
  versionConflict: GENERAL_MESSAGE,
  unknown: GENERAL_MESSAGE,
};
