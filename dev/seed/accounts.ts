import { randomUUID } from 'node:crypto';

import { getAdminAuth } from '@/dev/adminApp';
import { getEmulatorEnvironment } from '@/dev/emulatorEnvironment';
import { FIREBASE_OPTIONS, PROJECT_ID } from '@/dev/emulatorSettings';
import {
  FUNCTIONS_REGION,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/lib/domain/callables';

export const ACCOUNT_PASSWORD = 'frozen-peas';

export interface Account {
  id: string;
  email: string;
  password: string;
}

/** `name` becomes the display name, which is the part of the address before the @. */
export function createUniqueEmail(name = 'anna'): string {
  return `${name}@${randomUUID().slice(0, 8)}.example.com`;
}

export async function createAccount({
  email = createUniqueEmail(),
  isConfirmed = true,
} = {}): Promise<Account> {
  const password = ACCOUNT_PASSWORD;
  const { uid } = await getAdminAuth().createUser({ email, password, emailVerified: isConfirmed });
  return { id: uid, email, password };
}

async function postJson(url: string, body: unknown, headers = {}): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

async function fetchIdToken({ email, password }: Account): Promise<string> {
  const host = getEmulatorEnvironment().FIREBASE_AUTH_EMULATOR_HOST;
  const url = `http://${host}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${FIREBASE_OPTIONS.apiKey}`;
  const body = { email, password, returnSecureToken: true };
  return ((await postJson(url, body)) as { idToken: string }).idToken;
}

/** Calls a callable on the Functions emulator, signed in as `account`. */
export async function callFunctionAs<Name extends CallableName>(
  account: Account,
  name: Name,
  data: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const host = getEmulatorEnvironment().FUNCTIONS_EMULATOR_HOST;
  const url = `http://${host}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
  const headers = { Authorization: `Bearer ${await fetchIdToken(account)}` };
  return ((await postJson(url, { data }, headers)) as { result: CallableOutput<Name> }).result;
}
