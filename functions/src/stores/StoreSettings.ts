export const STORE_REQUEST_TIMEOUT_MS = 15_000;

/** The settings that both stores' verifiers take. */
export interface StoreSettings {
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** Test purchases cost nothing, so they count only while a store reviews the app. */
  allowsTestPurchases: boolean;
}
