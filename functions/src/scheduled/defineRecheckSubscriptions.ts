import { logger } from 'firebase-functions';
import { onSchedule } from 'firebase-functions/scheduler';

import { getCollection } from '@/functions/src/database';
import type { Dependencies } from '@/functions/src/Dependencies';
import { recheckPurchase } from '@/functions/src/subscriptions/recheckPurchase';
import { FUNCTIONS_REGION } from '@/lib/domain/callables';

const MAX_PURCHASES_PER_RUN = 1000;
const CONCURRENT_RECHECK_COUNT = 20;

export function defineRecheckSubscriptions({ purchaseVerifier, secrets }: Dependencies) {
  return onSchedule(
    { schedule: 'every 15 minutes', region: FUNCTIONS_REGION, timeoutSeconds: 840, secrets },
    async () => {
      // A recheck moves recheck_at forward, so the next run continues with the remainder.
      const { docs: duePurchases } = await getCollection('purchases')
        .where('recheck_at', '<=', Date.now())
        .orderBy('recheck_at')
        .limit(MAX_PURCHASES_PER_RUN)
        .get();

      for (let index = 0; index < duePurchases.length; index += CONCURRENT_RECHECK_COUNT) {
        await Promise.all(
          duePurchases
            .slice(index, index + CONCURRENT_RECHECK_COUNT)
            .map((purchase) =>
              recheckPurchase(purchaseVerifier, purchase).catch((error: unknown) =>
                logger.error(`Recheck failed for purchase ${purchase.id}`, error),
              ),
            ),
        );
      }
    },
  );
}
