import { LIMITS } from '@/constants/limits';

const LEAD_HOUR_STEPS = [1, 2, 4, 6, 12, 18, 24, 36, 48, LIMITS.leadHours];

/** Returns the next common thawing time in `direction`, or null when there is none. */
export function stepLeadHours(leadHours: number, direction: 1 | -1): number | null {
  const nextStep =
    direction === 1
      ? LEAD_HOUR_STEPS.find((step) => step > leadHours)
      : LEAD_HOUR_STEPS.findLast((step) => step < leadHours);
  return nextStep ?? null;
}
