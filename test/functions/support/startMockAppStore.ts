import { randomInt, verify } from 'node:crypto';

import { createSigningChain, generateKeys } from '@/test/functions/support/createSigningChain';
import { startMockServer } from '@/test/functions/support/startMockServer';

const APPLICATION_ID = 'app.rimfrost';
const APP_APPLE_ID = 1234;
const STATUS_CODES = { active: 1, cancelled: 1, expired: 2, onHold: 3, gracePeriod: 4, revoked: 5 };
const REQUEST_PATTERN = /^\/(Production|Sandbox)\/inApps\/v1\/subscriptions\/(\d+)/;

function isAuthorized(request, publicKey) {
  const [header, claims, signature] = request.headers.authorization
    .replace('Bearer ', '')
    .split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  return verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    key,
    Buffer.from(signature, 'base64url'),
  );
}

function buildStatusResponse(originalTransactionId, purchase, environment) {
  const { state, expiresAt, householdId, signPayload } = purchase;
  const bundleId = purchase.applicationId ?? APPLICATION_ID;
  const isInGracePeriod = state === 'gracePeriod';
  const commonFields = { originalTransactionId, environment, signedDate: Date.now() };
  const subscription = {
    originalTransactionId,
    status: STATUS_CODES[state],
    signedTransactionInfo: signPayload({
      ...commonFields,
      bundleId,
      appAccountToken: householdId,
      expiresDate: isInGracePeriod ? Date.now() - 1000 : expiresAt,
      revocationDate: state === 'revoked' ? Date.now() : undefined,
    }),
    signedRenewalInfo: signPayload({
      ...commonFields,
      autoRenewStatus: state === 'cancelled' ? 0 : 1,
      gracePeriodExpiresDate: isInGracePeriod ? expiresAt : undefined,
    }),
  };
  return {
    environment,
    bundleId,
    appAppleId: APP_APPLE_ID,
    data: [{ lastTransactions: [subscription] }],
  };
}

/** Serves "Get All Subscription Statuses" of the App Store Server API on loopback. */
export async function startMockAppStore() {
  const { rootCertificate, signPayload } = createSigningChain();
  const { publicKey, privateKey } = generateKeys();
  const purchases = new Map();

  const { url, stopServer } = await startMockServer((request) => {
    if (!isAuthorized(request, publicKey)) return { status: 401 };
    const [, environment, transactionId] = REQUEST_PATTERN.exec(request.url);
    const purchase = purchases.get(transactionId);
    if (purchase?.isBeforeRelease && environment === 'Production') return { status: 401 };
    if (purchase?.state === 'disconnected') return null;
    if (purchase?.state === 'serverError') return { status: 500, body: { errorCode: 5000001 } };
    if (!purchase || Boolean(purchase.isTest) !== (environment === 'Sandbox')) {
      return { status: 404, body: { errorCode: 4040010 } };
    }
    return { status: 200, body: buildStatusResponse(transactionId, purchase, environment) };
  });

  return {
    stopServer,
    getStores: (overrides) => ({
      appStore: {
        applicationId: APPLICATION_ID,
        allowsTestPurchases: false,
        baseUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
        issuerId: 'issuer',
        keyId: 'key',
        privateKey,
        appAppleId: APP_APPLE_ID,
        rootCertificates: [rootCertificate],
        checksRevocation: false,
        ...overrides,
      },
    }),
    addPurchase(fields) {
      const token = String(randomInt(2 ** 47));
      purchases.set(token, { state: 'active', signPayload, ...fields });
      return { store: 'app_store', token };
    },
    updatePurchase: ({ token }, fields) => Object.assign(purchases.get(token), fields),
  };
}
