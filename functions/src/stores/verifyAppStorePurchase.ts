import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  type StatusResponse,
} from '@apple/app-store-server-library';
import fetch from 'node-fetch';

import { STORE_REQUEST_TIMEOUT_MS, type StoreSettings } from '@/functions/src/stores/StoreSettings';
import type { Verification } from '@/functions/src/subscriptions/PurchaseVerifier';

type StoreEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export const APP_STORE_BASE_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreSettings extends StoreSettings {
  baseUrls: Record<StoreEnvironment, string>;
  issuerId: string;
  keyId: string;
  privateKey: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Asks Apple's OCSP responder whether a signing certificate is revoked. */
  checksRevocation: boolean;
}

const UNKNOWN_PURCHASE_ERRORS: readonly (number | null)[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

/** The library's client has neither a base URL option nor a timeout. */
class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(settings: AppStoreSettings, environment: StoreEnvironment) {
    const { privateKey, keyId, issuerId, applicationId } = settings;
    super(privateKey, keyId, issuerId, applicationId, environment);
    this.baseUrl = settings.baseUrls[environment];
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const timeout = STORE_REQUEST_TIMEOUT_MS;
    return fetch(`${this.baseUrl}${path}?${query}`, { method, body, headers, timeout });
  }
}

async function fetchStatuses(
  settings: AppStoreSettings,
  environment: StoreEnvironment,
  transactionId: string,
): Promise<StatusResponse | null> {
  try {
    return await new AppStoreClient(settings, environment).getAllSubscriptionStatuses(
      transactionId,
    );
  } catch (error) {
    if (!(error instanceof APIException)) throw error;
    if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) return null;
    // Production can refuse the key until the app's first release, which the review precedes.
    const canTrySandbox = environment === Environment.PRODUCTION && settings.allowsTestPurchases;
    if (canTrySandbox && error.httpStatusCode === 401) return null;
    throw new Error(`The App Store returned HTTP ${error.httpStatusCode}, code ${error.apiError}`);
  }
}

/** Rejects unless both payloads carry a signature that leads to one of `rootCertificates`. */
async function decodeSubscription(
  settings: AppStoreSettings,
  environment: StoreEnvironment,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<Verification> {
  const verifier = new SignedDataVerifier(
    settings.rootCertificates,
    settings.checksRevocation,
    environment,
    settings.applicationId,
    settings.appAppleId,
  );
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);

  const expiresAt =
    status === Status.BILLING_GRACE_PERIOD
      ? renewal.gracePeriodExpiresDate
      : transaction.expiresDate;
  if (!expiresAt || !transaction.originalTransactionId || transaction.revocationDate) {
    return { status: 'inactive' };
  }
  return {
    status: 'active',
    purchaseId: transaction.originalTransactionId,
    expiresAt,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    householdId: transaction.appAccountToken?.toLowerCase() ?? null,
    replacedPurchaseId: null,
    acknowledgePurchase: null,
  };
}

export async function verifyAppStorePurchase(
  settings: AppStoreSettings,
  transactionId: string,
): Promise<Verification> {
  // The library puts the id in the request path without escaping it.
  if (!/^\d+$/.test(transactionId)) return { status: 'inactive' };

  const environments: StoreEnvironment[] = settings.allowsTestPurchases
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  for (const environment of environments) {
    const response = await fetchStatuses(settings, environment, transactionId);
    if (response?.bundleId !== settings.applicationId) continue;

    const subscription = response.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find(({ status }) => status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD);
    if (subscription) return decodeSubscription(settings, environment, subscription);
  }
  return { status: 'inactive' };
}
