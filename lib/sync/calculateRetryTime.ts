import type { HouseholdData } from '@/lib/domain/records/householdData';
import { applyMutation } from '@/lib/mutations/applyMutation';
import type { FailedEdit } from '@/lib/mutations/commands';
import { listUpdates } from '@/lib/sync/records';

/** A retry must win the conflict that it lost, also when the other device's clock is ahead. */
export function calculateRetryTime(
  data: HouseholdData,
  { mutation, rejection }: FailedEdit,
  { userId, now }: { userId: string; now: number },
): number {
  if (rejection !== 'conflict') return now;

  const result = applyMutation(data, { ...mutation, edited_at: Number.MAX_SAFE_INTEGER }, userId);
  if (result.status === 'rejected') return now;
  const updateTimes = listUpdates(result.changes).map(
    ({ name, id }) => data[name].get(id)?.updated_at ?? now,
  );
  return Math.max(now, ...updateTimes);
}
