import { Platform } from 'react-native';

/** The store that this platform's purchases go through. */
export const BILLING_STORE = Platform.select({
  ios: { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  default: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
});
