import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import {
  buildFoodType,
  buildFreezer,
  buildHousehold,
  buildItem,
  buildItemEvent,
  buildMealPlan,
  buildProfile,
  buildStockRule,
} from '@/test/support/builders';

export const STORED_VERSION = 1;
export const NEXT_VERSION = STORED_VERSION + 1;

export const RECORD_BUILDERS = {
  freezers: buildFreezer,
  foodTypes: buildFoodType,
  items: buildItem,
  mealPlans: buildMealPlan,
  stockRules: buildStockRule,
  itemEvents: buildItemEvent,
};

let environment;

/** Loads firestore.rules into a project that only the calling test file uses. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
}

function writeDocuments(database, documents) {
  const batch = writeBatch(database);
  for (const [path, data] of Object.entries(documents)) batch.set(doc(database, path), data);
  return batch.commit();
}

/** Takes documents by path, and writes them as the server does. */
export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled((context) =>
    writeDocuments(context.firestore(), documents),
  );
}

function listRecordDocuments(householdPath, records, overrides = {}) {
  return Object.fromEntries(
    Object.entries(records).flatMap(([name, list]) =>
      list.map((record) => [`${householdPath}/${name}/${record.id}`, { ...record, ...overrides }]),
    ),
  );
}

function createClient(householdPath, userId, context) {
  const database = context.firestore();

  /** Returns the documents of a well-formed commit of `records`, by path. */
  function buildCommit(records = {}) {
    return {
      ...listRecordDocuments(householdPath, records, { version: NEXT_VERSION, updated_by: userId }),
      [`${householdPath}/sync/state`]: { version: NEXT_VERSION },
      [`${householdPath}/mutationReceipts/next`]: { version: NEXT_VERSION, author_id: userId },
    };
  }

  return {
    userId,
    database,
    householdPath,
    buildCommit,
    writeDocuments: (documents) => writeDocuments(database, documents),
    commitRecords: (records) => writeDocuments(database, buildCommit(records)),
  };
}

/**
 * Seeds a new household with the default record of each collection, and one user of each kind.
 * The unconfirmed user has an owner's profile, so that only the token differs.
 */
export async function seedHousehold({
  trialAgeDays = 0,
  subscriptionExpiresAt = null,
  records = {},
} = {}) {
  const id = randomUUID();
  const path = `households/${id}`;
  const getUserId = (actor) => `${actor}-${id}`;
  const profiles = [
    buildProfile({ id: getUserId('unconfirmed'), household_id: id, role: 'owner' }),
    buildProfile({ id: getUserId('nonMember'), household_id: `other-${id}`, role: 'owner' }),
    buildProfile({ id: getUserId('removed'), household_id: null, role: null }),
    buildProfile({ id: getUserId('member'), household_id: id, role: 'member' }),
    buildProfile({ id: getUserId('owner'), household_id: id, role: 'owner' }),
    buildProfile({ id: getUserId('otherMember'), household_id: id, role: 'member' }),
  ];
  const household = buildHousehold({
    id,
    trialAgeDays,
    subscription_expires_at: subscriptionExpiresAt,
  });
  const defaultRecords = Object.fromEntries(
    Object.entries(RECORD_BUILDERS).map(([name, buildRecord]) => [name, [buildRecord()]]),
  );
  await seedDocuments({
    ...Object.fromEntries(profiles.map((profile) => [`users/${profile.id}`, profile])),
    [path]: household,
    [`households/other-${id}`]: { ...household, id: `other-${id}` },
    [`${path}/sync/state`]: { version: STORED_VERSION },
    [`${path}/mutationReceipts/stored`]: {
      version: STORED_VERSION,
      author_id: getUserId('member'),
    },
    ...listRecordDocuments(path, { ...defaultRecords, ...records }),
  });

  function getClient(actor) {
    const userId = getUserId(actor);
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, { email_verified: actor !== 'unconfirmed' });
    return createClient(path, userId, context);
  }

  return { id, path, getUserId, getClient };
}

export async function seedClient(actor, options) {
  return (await seedHousehold(options)).getClient(actor);
}

/** Resolves with whether the rules allowed `request`, and rejects on any other failure. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    const isOverLimit = error.message.includes('maximum of 1000 expressions');
    if (error.code === 'permission-denied' && !isOverLimit) return false;
    throw error;
  }
}
