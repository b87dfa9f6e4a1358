import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.rimfrost';

/** `rootDirectory` is the path from the Expo project to the repository root. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const brandDirectory = `${rootDirectory}/assets/generated/brand`;
  return {
    name: 'Rimfrost',
    slug: 'rimfrost',
    scheme: 'rimfrost',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${brandDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${brandDirectory}/adaptive-icon.png`,
        monochromeImage: `${brandDirectory}/monochrome-icon.png`,
        backgroundImage: `${brandDirectory}/adaptive-icon-background.png`,
      },
      // Without this permission a take-out reminder can arrive an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Expo's template and modules declare these; the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-background-task',
      'expo-font',
      'expo-image',
      'expo-localization',
      ['expo-notifications', { icon: `${brandDirectory}/notification-icon.png`, color: '#0A66C2' }],
      [
        'expo-splash-screen',
        {
          image: `${brandDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: '#F3F8FD',
          dark: { backgroundColor: '#0B1424' },
        },
      ],
    ],
    extra: {
      firebaseApiKey: process.env.FIREBASE_API_KEY,
      firebaseProjectId: process.env.FIREBASE_PROJECT_ID,
      firebaseAppId: process.env.FIREBASE_APP_ID,
      privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
      termsUrl: process.env.TERMS_URL,
    },
  };
}

// AsyncStorage's default of 6 MB on Android is less than a household within the limits can need.
export default withGradleProperties(createAppConfig('.'), (config) => {
  const key = 'AsyncStorage_db_size_in_MB';
  config.modResults = config.modResults.filter((entry) => !('key' in entry && entry.key === key));
  config.modResults.push({ type: 'property', key, value: '50' });
  return config;
});
