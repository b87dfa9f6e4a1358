import type { PurchaseVerifier } from '@/functions/src/subscriptions/PurchaseVerifier';

const SANDBOX_TOKEN_PATTERN = /^sandbox:(.+):(\d{1,15})$/;

/** Accepts tokens of the form `sandbox:<purchaseId>:<expiresAtMilliseconds>` for either store. */
export const sandboxVerifier: PurchaseVerifier = {
  async verifyPurchase({ token }) {
    const [, purchaseId, expiresAt] = SANDBOX_TOKEN_PATTERN.exec(token) ?? [];
    if (!purchaseId) return { status: 'inactive' };
    return {
      status: 'active',
      purchaseId,
      expiresAt: Number(expiresAt),
      willRenew: false,
      householdId: null,
      replacedPurchaseId: null,
      acknowledgePurchase: null,
    };
  },
};
