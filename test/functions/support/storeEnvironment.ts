import { getFirestore } from 'firebase-admin/firestore';

import { createStoreVerifier } from '@/functions/src/stores/createStoreVerifier';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { getEntitlement } from '@/lib/domain/getEntitlement';
import {
  callFunction,
  readHousehold,
  seedHousehold,
  setPurchaseVerifier,
} from '@/test/functions/support/serverEnvironment';

export const PERIOD_END = Date.now() + 30 * MILLISECONDS_PER_DAY;

async function deletePurchases() {
  const { docs } = await getFirestore().collection('purchases').get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** Returns a mock store that the functions verify against. Its methods exist once tests run. */
export function setUpMockStore(startMockStore) {
  const store = {
    configureVerifier: (overrides) =>
      setPurchaseVerifier(createStoreVerifier(() => store.getStores(overrides))),

    /** Returns a household past its trial, and an unclaimed purchase that was made for it. */
    async seedPurchase(fields) {
      const household = await seedHousehold({ trialAgeDays: 31, memberCount: 1 });
      const proof = store.addPurchase({
        expiresAt: PERIOD_END,
        householdId: household.id,
        ...fields,
      });
      return { household, proof };
    },

    async seedSubscription(fields) {
      const { household, proof } = await store.seedPurchase(fields);
      await checkSubscription(household.owner, proof);
      return { household, proof };
    },
  };
  beforeAll(async () => Object.assign(store, await startMockStore()));
  beforeEach(() => store.configureVerifier());
  // A scheduled recheck would otherwise process the purchases of every earlier test.
  afterEach(deletePurchases);
  afterAll(() => store.stopServer());
  return store;
}

export function checkSubscription(user, purchase = null) {
  return callFunction('checkSubscription', user, { purchase });
}

export async function readAccessStatus(household) {
  return getEntitlement(await readHousehold(household), Date.now()).status;
}
