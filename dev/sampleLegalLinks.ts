export const SAMPLE_LEGAL_LINKS = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};
