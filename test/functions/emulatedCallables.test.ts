import { randomUUID } from 'node:crypto';

import * as adminApp from 'firebase-admin/app';
import * as adminAuth from 'firebase-admin/auth';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  onSnapshot,
  setLogLevel,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { FIREBASE_OPTIONS, PROJECT_ID } from '@/dev/emulatorSettings';
import { FUNCTIONS_REGION } from '@/lib/domain/callables';
import { buildSandboxProof, listHouseholdPaths } from '@/test/functions/support/serverEnvironment';

// These tests reach the built dev entry through the client SDK.
const serverApp = adminApp.initializeApp({ projectId: PROJECT_ID });
const clientApp = initializeApp(FIREBASE_OPTIONS);
const auth = getAuth(clientApp);
const functions = getFunctions(clientApp, FUNCTIONS_REGION);
const firestore = getFirestore(clientApp);
const firestoreUrl = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
const functionsUrl = new URL(`http://${process.env.FUNCTIONS_EMULATOR_HOST}`);
connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(functions, functionsUrl.hostname, Number(functionsUrl.port));
connectFirestoreEmulator(firestore, firestoreUrl.hostname, Number(firestoreUrl.port));
setLogLevel('silent');

async function callFunction(name, input) {
  return (await httpsCallable(functions, name)(input)).data;
}

beforeEach(async () => {
  const account = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await adminAuth.getAuth().createUser({ ...account, emailVerified: true });
  await signInWithEmailAndPassword(auth, account.email, account.password);
});

afterAll(() => Promise.all([deleteApp(clientApp), adminApp.deleteApp(serverApp)]));

test('an error reaches the client with its reason', async () => {
  await expect(callFunction('joinHousehold', { code: '00000000' })).rejects.toMatchObject({
    code: 'functions/not-found',
    details: { reason: 'codeNotFound' },
  });
});

test('deleteAccount deletes a household that the client is listening to', async () => {
  const { householdId } = await callFunction('createHousehold', { name: 'Home' });
  const paths = [
    `users/${auth.currentUser.uid}`,
    `households/${householdId}`,
    `households/${householdId}/sync/state`,
  ];
  await Promise.all(
    paths.map(
      (path) => new Promise((resolve) => onSnapshot(doc(firestore, path), resolve, resolve)),
    ),
  );

  await callFunction('deleteAccount', {});

  expect(await listHouseholdPaths({ id: householdId })).toEqual([]);
});

test.each([
  [false, 'active'],
  [true, 'expired'],
])(
  'setTrialAge with clearSubscription %s leaves a subscriber %s',
  async (clearSubscription, status) => {
    await callFunction('createHousehold', { name: 'Home' });
    await callFunction('checkSubscription', { purchase: buildSandboxProof() });

    await callFunction('setTrialAge', { ageDays: 31, clearSubscription });

    expect(await callFunction('checkSubscription', { purchase: null })).toMatchObject({ status });
  },
);
