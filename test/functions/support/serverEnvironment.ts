import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { sandboxVerifier } from '@/dev/functions/sandboxVerifier';
import { createFunctions } from '@/functions/src/createFunctions';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { buildHousehold, buildProfile } from '@/test/support/builders';

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

let functions;
let logEntries = [];

/** Runs the functions in this process, on an emulator project that only this test file uses. */
export function setUpServerEnvironment() {
  let app;
  beforeAll(() => {
    app = initializeApp({ projectId: `demo-functions-${randomUUID().slice(0, 8)}` });
  });
  beforeEach(() => {
    setPurchaseVerifier(sandboxVerifier);
    logEntries = [];
    jest.spyOn(logger, 'write').mockImplementation((entry) => logEntries.push(entry));
    jest.spyOn(logger, 'error').mockImplementation((...values) => logEntries.push(values));
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
  afterAll(() => deleteApp(app));
}

export function setPurchaseVerifier(purchaseVerifier) {
  functions = createFunctions({ purchaseVerifier, secrets: [] });
}

export function listLogEntries() {
  return logEntries;
}

/** Replaces only `Date`, because the Firestore client needs real timers. */
export function setCurrentTime(time) {
  jest.useFakeTimers({ now: time, doNotFake: REAL_TIMER_APIS });
}

export function runScheduledFunction(name) {
  return functions[name].run({});
}

/** A null `user` is signed out. */
export function callFunction(name, user, data = {}) {
  return functions[name].run({ data, auth: user?.auth });
}

export async function getErrorReason(request) {
  const error = await request.then(
    () => null,
    (rejection) => rejection,
  );
  if (error && !error.details) throw error;
  return error?.details.reason;
}

export async function createUser({
  isConfirmed = true,
  signInAgeSeconds = 0,
  localPart = 'alex',
} = {}) {
  const email = `${localPart}@${randomUUID()}.example.com`;
  const { uid } = await getAuth().createUser({ email, emailVerified: isConfirmed });
  const token = { email_verified: isConfirmed, auth_time: Date.now() / 1000 - signInAgeSeconds };
  return { id: uid, email, auth: { uid, token } };
}

export async function readDocument(path) {
  return (await getFirestore().doc(path).get()).data();
}

export function readProfile(user) {
  return readDocument(`users/${user.id}`);
}

export function readHousehold({ id }) {
  return readDocument(`households/${id}`);
}

export async function listDocuments(path) {
  return (await getFirestore().collection(path).get()).docs.map((document) => document.data());
}

/** Seeds a household with one item. `members` excludes the owner and is in order of joining. */
export async function seedHousehold({ memberCount = 0, trialAgeDays = 0 } = {}) {
  const id = randomUUID();
  const inviteCode = id.slice(0, 8).toUpperCase();
  const users = await Promise.all(Array.from({ length: memberCount + 1 }, () => createUser()));
  const database = getFirestore();
  const batch = database.batch();
  batch.set(
    database.doc(`households/${id}`),
    buildHousehold({ id, invite_code: inviteCode, trialAgeDays }),
  );
  batch.set(database.doc(`households/${id}/sync/state`), { version: 1 });
  batch.set(database.doc(`households/${id}/items/beef`), { id: 'beef' });
  users.forEach((user, index) =>
    batch.set(
      database.doc(`users/${user.id}`),
      buildProfile({
        id: user.id,
        email: user.email,
        display_name: 'Kim',
        household_id: id,
        role: index === 0 ? 'owner' : 'member',
        joined_at: 1000 + index,
      }),
    ),
  );
  await batch.commit();
  return { id, inviteCode, owner: users[0], members: users.slice(1) };
}

/** Returns each member's role by user id. */
export async function readRoles({ id }) {
  const members = await getFirestore().collection('users').where('household_id', '==', id).get();
  return Object.fromEntries(members.docs.map((member) => [member.id, member.get('role')]));
}

/** Returns the paths of the household's document, deletion record and subcollections. */
export async function listHouseholdPaths({ id }) {
  const database = getFirestore();
  const reference = database.doc(`households/${id}`);
  const documents = await database.getAll(reference, database.doc(`householdDeletions/${id}`));
  const collections = await reference.listCollections();
  return [
    ...documents.filter(({ exists }) => exists).map(({ ref }) => ref.path),
    ...collections.map(({ path }) => path),
  ];
}

export function buildSandboxProof(expiresAt = Date.now() + 30 * MILLISECONDS_PER_DAY) {
  return { store: 'app_store', token: `sandbox:${randomUUID()}:${expiresAt}` };
}
