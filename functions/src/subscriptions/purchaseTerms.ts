import type { StoredPurchase } from '@/functions/src/database';
import type { ActivePurchase } from '@/functions/src/subscriptions/PurchaseVerifier';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';

/** Covers the time between a renewal in the store and the recheck that finds it. */
export const RENEWAL_MARGIN_MS = MILLISECONDS_PER_DAY;

/** Finds refunds, and retries an acknowledgement within Google Play's three days. */
const RECHECK_INTERVAL_MS = 12 * MILLISECONDS_PER_HOUR;

/** Both stores can recover a failed payment for up to 60 days. */
const RECOVERY_PERIOD_MS = 60 * MILLISECONDS_PER_DAY;

export type PurchaseTerms = Pick<
  StoredPurchase,
  'expires_at' | 'will_renew' | 'access_ends_at' | 'recheck_at'
>;

export function getActiveTerms(
  { expiresAt, willRenew }: ActivePurchase,
  now: number,
): PurchaseTerms {
  return {
    expires_at: expiresAt,
    will_renew: willRenew,
    access_ends_at: expiresAt + (willRenew ? RENEWAL_MARGIN_MS : 0),
    recheck_at: Math.min(Math.max(expiresAt, now), now + RECHECK_INTERVAL_MS),
  };
}

export function getInactiveTerms(terms: PurchaseTerms, now: number): PurchaseTerms {
  const canRecover = now < terms.expires_at + RECOVERY_PERIOD_MS;
  return {
    expires_at: terms.expires_at,
    will_renew: false,
    access_ends_at: Math.min(terms.access_ends_at, now),
    recheck_at: canRecover ? now + RECHECK_INTERVAL_MS : null,
  };
}

/** A subscription that was set to renew counts as renewed until the store says otherwise. */
export function getOutageTerms(terms: PurchaseTerms, now: number): PurchaseTerms {
  const earliestEnd = terms.will_renew ? now + RENEWAL_MARGIN_MS : 0;
  return {
    ...terms,
    access_ends_at: Math.max(terms.access_ends_at, earliestEnd),
    recheck_at: now,
  };
}

export function getUnconfiguredTerms(terms: PurchaseTerms, now: number): PurchaseTerms {
  return { ...terms, recheck_at: now + RECHECK_INTERVAL_MS };
}
