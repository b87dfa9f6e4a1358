import { getEmulatorPorts, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';

export function getPortOffset(): number {
  return Number(process.env.PORT_OFFSET ?? 0);
}

/** The variables that point firebase-admin and the rules test library at the emulators. */
export function getEmulatorEnvironment() {
  const ports = getEmulatorPorts(getPortOffset());
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
