import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';

import { STORE_REQUEST_TIMEOUT_MS, type StoreSettings } from '@/functions/src/stores/StoreSettings';
import type { Verification } from '@/functions/src/subscriptions/PurchaseVerifier';

export const GOOGLE_PLAY_BASE_URL = 'https://androidpublisher.googleapis.com';
export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

export interface GooglePlaySettings extends StoreSettings {
  baseUrl: string;
  authClient: AuthClient;
}

/** A cancelled subscription runs until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A token that is malformed, belongs to another app, is unknown, or expired long ago. */
const UNKNOWN_PURCHASE_STATUS_CODES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
        autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      }),
    )
    .default([]),
});

/** Resolves with null when Google Play does not know the purchase. */
async function requestPurchase(
  { authClient, baseUrl, applicationId }: GooglePlaySettings,
  method: 'GET' | 'POST',
  path: string,
): Promise<unknown> {
  const response = await authClient.request({
    method,
    url: `${baseUrl}/androidpublisher/v3/applications/${applicationId}/purchases/${path}`,
    timeout: STORE_REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });
  if (response.ok) return response.data;
  if (method === 'GET' && UNKNOWN_PURCHASE_STATUS_CODES.includes(response.status)) return null;
  throw new Error(`Google Play returned HTTP ${response.status} for a ${method} request`);
}

export async function verifyGooglePlayPurchase(
  settings: GooglePlaySettings,
  token: string,
): Promise<Verification> {
  // URL normalization removes a path segment that consists of dots.
  if (/^\.+$/.test(token)) return { status: 'inactive' };

  const tokenPath = `tokens/${encodeURIComponent(token)}`;
  const response = await requestPurchase(settings, 'GET', `subscriptionsv2/${tokenPath}`);
  if (response === null) return { status: 'inactive' };

  const subscription = subscriptionSchema.parse(response);
  const [lineItem] = subscription.lineItems.sort(
    (left, right) => right.expiryTime - left.expiryTime,
  );
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
  const isRefusedTest = subscription.testPurchase && !settings.allowsTestPurchases;
  if (!lineItem || !isEntitled || isRefusedTest) return { status: 'inactive' };

  const acknowledgePurchase = async () => {
    const path = `subscriptions/${lineItem.productId}/${tokenPath}:acknowledge`;
    await requestPurchase(settings, 'POST', path);
  };
  const isPending = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    status: 'active',
    purchaseId: token,
    expiresAt: lineItem.expiryTime,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    householdId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: subscription.linkedPurchaseToken ?? null,
    acknowledgePurchase: isPending ? acknowledgePurchase : null,
  };
}
