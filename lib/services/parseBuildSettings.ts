import { z } from 'zod';

function createSettingSchema(variableName: string) {
  return z.string(variableName).min(1, variableName);
}

const buildSettingsSchema = z.object({
  firebaseApiKey: createSettingSchema('FIREBASE_API_KEY'),
  firebaseProjectId: createSettingSchema('FIREBASE_PROJECT_ID'),
  firebaseAppId: createSettingSchema('FIREBASE_APP_ID'),
  privacyPolicyUrl: z.url('PRIVACY_POLICY_URL'),
  termsUrl: z.url('TERMS_URL'),
});

/** Reads the `extra` of app.config.ts, and throws with the name of each variable that is not set. */
export function parseBuildSettings(extra: object | undefined) {
  const result = buildSettingsSchema.safeParse(extra ?? {});
  if (!result.success) {
    const variableNames = result.error.issues.map((issue) => issue.message).join(', ');
    throw new Error(`This build lacks a valid ${variableNames}. Fill in .env and build again.`);
  }
  const { firebaseApiKey, firebaseProjectId, firebaseAppId, ...legalLinks } = result.data;
  return {
    firebaseOptions: { apiKey: firebaseApiKey, projectId: firebaseProjectId, appId: firebaseAppId },
    legalLinks,
  };
}
