import type { PurchaseProof } from '@/lib/domain/callables';

export interface ActivePurchase {
  status: 'active';
  /** Identifies the subscription in its store, and stays the same across renewals. */
  purchaseId: string;
  /** The end of the paid period, or of the store's grace period. */
  expiresAt: number;
  willRenew: boolean;
  /** The household that the app named when the purchase was made. */
  householdId: string | null;
  /** The `purchaseId` of the subscription that this one supersedes. */
  replacedPurchaseId: string | null;
  /** Set while the store waits for confirmation that the purchase was delivered. */
  acknowledgePurchase: (() => Promise<void>) | null;
}

export type Verification =
  | ActivePurchase
  /** The store responded: the purchase is unknown, expired, revoked or not for this product. */
  | { status: 'inactive' }
  /** The deployment has no credentials for the store. */
  | { status: 'unconfigured' };

export interface PurchaseVerifier {
  /** Rejects when the store gives no verifiable response, which counts as an outage. */
  verifyPurchase(proof: PurchaseProof): Promise<Verification>;
}
