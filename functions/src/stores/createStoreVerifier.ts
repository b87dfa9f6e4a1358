import {
  type AppStoreSettings,
  verifyAppStorePurchase,
} from '@/functions/src/stores/verifyAppStorePurchase';
import {
  type GooglePlaySettings,
  verifyGooglePlayPurchase,
} from '@/functions/src/stores/verifyGooglePlayPurchase';
import type { PurchaseVerifier } from '@/functions/src/subscriptions/PurchaseVerifier';

/** A store is undefined when the deployment has no credentials for it. */
export interface ConfiguredStores {
  appStore?: AppStoreSettings;
  googlePlay?: GooglePlaySettings;
}

/** `getStores` is a function because secrets have a value only while a request runs. */
export function createStoreVerifier(getStores: () => ConfiguredStores): PurchaseVerifier {
  return {
    async verifyPurchase({ store, token }) {
      const { appStore, googlePlay } = getStores();
      if (store === 'app_store' && appStore) return verifyAppStorePurchase(appStore, token);
      if (store === 'google_play' && googlePlay) return verifyGooglePlayPurchase(googlePlay, token);
      return { status: 'unconfigured' };
    },
  };
}
