import { JWT } from 'google-auth-library';
import { z } from 'zod';

import type { ConfiguredStores } from '@/functions/src/stores/createStoreVerifier';
import type { StoreSettings } from '@/functions/src/stores/StoreSettings';
import { APP_STORE_BASE_URLS } from '@/functions/src/stores/verifyAppStorePurchase';
import {
  GOOGLE_PLAY_BASE_URL,
  GOOGLE_PLAY_SCOPE,
} from '@/functions/src/stores/verifyGooglePlayPurchase';

const credentialsSchema = z.strictObject({
  appStore: z
    .object({
      issuerId: z.string().min(1),
      keyId: z.string().min(1),
      privateKey: z.string().min(1),
      appAppleId: z.int(),
      rootCertificates: z.array(z.base64().transform((text) => Buffer.from(text, 'base64'))).min(1),
    })
    .optional(),
  googlePlay: z.object({ client_email: z.email(), private_key: z.string().min(1) }).optional(),
});

/** `credentials` is the value of the STORE_CREDENTIALS secret: see docs/subscriptions.md. */
export function configureStores(credentials: unknown, settings: StoreSettings): ConfiguredStores {
  const { appStore, googlePlay } = credentialsSchema.parse(credentials);
  return {
    appStore: appStore && {
      ...settings,
      ...appStore,
      baseUrls: APP_STORE_BASE_URLS,
      checksRevocation: true,
    },
    googlePlay: googlePlay && {
      ...settings,
      baseUrl: GOOGLE_PLAY_BASE_URL,
      authClient: new JWT({
        email: googlePlay.client_email,
        key: googlePlay.private_key,
        scopes: GOOGLE_PLAY_SCOPE,
      }),
    },
  };
}
