import type { Billing } from '@/lib/services/Billing';

function rejectStoreRequest(): Promise<never> {
  return Promise.reject(new Error('This build has no store implementation of Billing'));
}

/** The `Billing` of a build without a store library. It sells nothing. */
export const unavailableBilling: Billing = {
  getStatus: async () => ({ state: 'unavailable' }),
  purchaseSubscription: rejectStoreRequest,
  restorePurchases: rejectStoreRequest,
  onChange: () => () => {},
};
