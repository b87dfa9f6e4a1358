import { getEmulatorEnvironment } from '@/dev/emulatorEnvironment';
import { PROJECT_ID } from '@/dev/emulatorSettings';

interface EmailLink {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  oobLink: string;
}

async function requestAuthEmulator(resource: string, options?: RequestInit): Promise<unknown> {
  const host = getEmulatorEnvironment().FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${PROJECT_ID}/${resource}`,
    options,
  );
  if (!response.ok) {
    throw new Error(`The Auth emulator returned HTTP ${response.status} for ${resource}`);
  }
  return response.json();
}

/** New Firebase projects have this protection on, and the emulator has it off. */
export async function enableEmailEnumerationProtection(): Promise<void> {
  await requestAuthEmulator('config', {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

/** Returns the unused links that a real project would have mailed to `email`, oldest first. */
export async function listEmailLinks(email: string): Promise<EmailLink[]> {
  const { oobCodes } = (await requestAuthEmulator('oobCodes')) as { oobCodes: EmailLink[] };
  return oobCodes.filter((link) => link.email === email);
}
