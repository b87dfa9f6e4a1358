import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { LIMITS } from '@/constants/limits';
import { getReference, type RateLimitedAction } from '@/functions/src/database';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';

export const HOURLY_LIMITS: Record<RateLimitedAction, number> = {
  failed_joins: LIMITS.failedJoinsPerHour,
  subscription_checks: 60,
  crash_reports: 30,
};

/**
 * Throws when `action` has reached its limit, and otherwise returns the function that counts this
 * attempt. The transaction keeps parallel requests from sharing one attempt.
 */
export async function checkRateLimit(
  transaction: Transaction,
  userId: string,
  action: RateLimitedAction,
): Promise<() => void> {
  const reference = getReference('rateLimits', userId);
  const attemptTimes = (await transaction.get(reference)).data()?.[action] ?? [];
  const now = Date.now();
  const recentTimes = attemptTimes.filter((time) => time > now - MILLISECONDS_PER_HOUR);
  if (recentTimes.length >= HOURLY_LIMITS[action]) throw createCallableError('rateLimited');

  return () => transaction.set(reference, { [action]: [...recentTimes, now] }, { merge: true });
}

export async function consumeRateLimit(userId: string, action: RateLimitedAction): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const recordAttempt = await checkRateLimit(transaction, userId, action);
    recordAttempt();
  });
}
