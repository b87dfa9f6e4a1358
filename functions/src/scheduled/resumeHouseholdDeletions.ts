import { onSchedule } from 'firebase-functions/scheduler';

import { getCollection } from '@/functions/src/database';
import { completeHouseholdDeletions } from '@/functions/src/households/householdDeletion';
import { FUNCTIONS_REGION } from '@/lib/domain/callables';

/** Completes the deletions that failed halfway and that their user never retried. */
export const resumeHouseholdDeletions = onSchedule(
  { schedule: 'every 24 hours', region: FUNCTIONS_REGION, timeoutSeconds: 540 },
  () => completeHouseholdDeletions(getCollection('householdDeletions')),
);
