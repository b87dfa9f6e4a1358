import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import type { Household } from '@/lib/domain/records/household';

export const TRIAL_DAYS = 30;

export type Entitlement =
  | { status: 'trial'; endsAt: number; daysLeft: number }
  | { status: 'active'; endsAt: number }
  | { status: 'expired' };

/** Decides what the app shows. firestore.rules makes the same decision with the server's clock. */
export function getEntitlement(
  household: Pick<Household, 'trial_started_at' | 'subscription_expires_at'>,
  now: number,
): Entitlement {
  const { trial_started_at: trialStartedAt, subscription_expires_at: expiresAt } = household;
  if (expiresAt !== null && now < expiresAt) return { status: 'active', endsAt: expiresAt };

  const trialEndsAt = trialStartedAt + TRIAL_DAYS * MILLISECONDS_PER_DAY;
  if (now >= trialEndsAt) return { status: 'expired' };

  // A device clock that is behind the server's must not show a 31st day.
  const daysLeft = Math.min(TRIAL_DAYS, Math.ceil((trialEndsAt - now) / MILLISECONDS_PER_DAY));
  return { status: 'trial', endsAt: trialEndsAt, daysLeft };
}
