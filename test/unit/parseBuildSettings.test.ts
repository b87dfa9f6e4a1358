import { parseBuildSettings } from '@/lib/services/parseBuildSettings';

const EXTRA = {
  firebaseApiKey: 'key',
  firebaseProjectId: 'project',
  firebaseAppId: 'app',
  privacyPolicyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

test('returns the Firebase options and the legal links', () => {
  expect(parseBuildSettings(EXTRA)).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    legalLinks: { privacyPolicyUrl: EXTRA.privacyPolicyUrl, termsUrl: EXTRA.termsUrl },
  });
});

test('names every variable that is missing or empty', () => {
  const extra = { ...EXTRA, firebaseApiKey: undefined, termsUrl: '' };

  expect(() => parseBuildSettings(extra)).toThrow('FIREBASE_API_KEY, TERMS_URL');
});
