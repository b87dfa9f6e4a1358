import type { CallableOptions } from 'firebase-functions/https';

import type { PurchaseVerifier } from '@/functions/src/subscriptions/PurchaseVerifier';

/** What an entry point chooses. */
export interface Dependencies {
  purchaseVerifier: PurchaseVerifier;
  /** The secrets that `purchaseVerifier` reads. */
  secrets: NonNullable<CallableOptions['secrets']>;
}
