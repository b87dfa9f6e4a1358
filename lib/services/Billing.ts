import type { PurchaseProof } from '@/lib/domain/callables';

export interface SubscriptionOffer {
  title: string;
  /** Formatted by the store, in the buyer's currency. */
  formattedPrice: string;
  period: 'month' | 'year';
}

/** What the store says about this device's account. Only the server's check grants access. */
export type BillingStatus =
  | { state: 'unavailable' }
  | { state: 'none' | 'expired'; offer: SubscriptionOffer }
  | { state: 'active'; offer: SubscriptionOffer; purchase: PurchaseProof };

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Resolves with null when the buyer cancels, and rejects when the store fails. */
  purchaseSubscription(householdId: string): Promise<PurchaseProof | null>;
  /** Resolves with null when the store account has no subscription. */
  restorePurchases(): Promise<PurchaseProof | null>;
  onChange(listener: (status: BillingStatus) => void): () => void;
}
