import { randomUUID } from 'node:crypto';

import { OAuth2Client } from 'google-auth-library';

import { startMockServer } from '@/test/functions/support/startMockServer';

const APPLICATION_ID = 'app.rimfrost';
const ACCESS_TOKEN = 'access-token';
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  pending: 'PENDING',
  expired: 'EXPIRED',
  revoked: 'EXPIRED',
};
const REQUEST_PATTERN =
  /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/(?:subscriptionsv2|subscriptions\/yearly)\/tokens\/([^:]+)(:acknowledge)?$/;

function buildSubscription(purchase) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[purchase.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledgementCount ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    testPurchase: purchase.isTest ? {} : undefined,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.householdId },
    lineItems: [
      {
        productId: 'yearly',
        expiryTime: new Date(purchase.expiresAt).toISOString(),
        autoRenewingPlan: purchase.state === 'cancelled' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

/** Serves `subscriptionsv2.get` and `subscriptions.acknowledge` of the Play API on loopback. */
export async function startMockGooglePlay() {
  const purchases = new Map();
  // The client's default fetch needs a dynamic import, which Jest does not run.
  const authClient = new OAuth2Client({ transporterOptions: { fetchImplementation: fetch } });
  // An access token without an expiry keeps the client from contacting Google.
  authClient.setCredentials({ access_token: ACCESS_TOKEN });

  const { url, stopServer } = await startMockServer((request) => {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return { status: 401 };
    const [, applicationId, token, acknowledgeSuffix] = REQUEST_PATTERN.exec(request.url);
    const purchase = purchases.get(decodeURIComponent(token));
    if (!purchase) return { status: 404 };
    if (purchase.state === 'disconnected') return null;
    if (purchase.state === 'serverError') return { status: 503 };
    if ((purchase.applicationId ?? APPLICATION_ID) !== applicationId) return { status: 400 };
    if (!acknowledgeSuffix) return { status: 200, body: buildSubscription(purchase) };

    if (request.method !== 'POST' || purchase.failsAcknowledgement) return { status: 503 };
    purchase.acknowledgementCount += 1;
    return { status: 200 };
  });

  return {
    stopServer,
    getStores: (overrides) => ({
      googlePlay: {
        applicationId: APPLICATION_ID,
        allowsTestPurchases: false,
        baseUrl: url,
        authClient,
        ...overrides,
      },
    }),
    addPurchase(fields) {
      const token = `play.${randomUUID()}`;
      purchases.set(token, { state: 'active', acknowledgementCount: 0, ...fields });
      return { store: 'google_play', token };
    },
    updatePurchase: ({ token }, fields) => Object.assign(purchases.get(token), fields),
    getAcknowledgementCount: ({ token }) => purchases.get(token).acknowledgementCount,
  };
}
