import { logger } from 'firebase-functions';

import type {
  ActivePurchase,
  PurchaseVerifier,
  Verification,
} from '@/functions/src/subscriptions/PurchaseVerifier';
import type { PurchaseProof } from '@/lib/domain/callables';

export type VerificationResult = Verification | { status: 'outage' };

export async function requestVerification(
  verifier: PurchaseVerifier,
  proof: PurchaseProof,
): Promise<VerificationResult> {
  try {
    return await verifier.verifyPurchase(proof);
  } catch (error) {
    logger.error(`Purchase verification failed for store ${proof.store}`, error);
    return { status: 'outage' };
  }
}

/** A failure does not undo the delivery: the next recheck acknowledges again. */
export async function acknowledgeDelivery(purchase: ActivePurchase): Promise<void> {
  try {
    await purchase.acknowledgePurchase?.();
  } catch (error) {
    logger.error('Purchase acknowledgement failed', error);
  }
}
