import { createSigningChain, generateKeys } from '@/test/functions/support/createSigningChain';
import { getErrorReason, setUpServerEnvironment } from '@/test/functions/support/serverEnvironment';
import { startMockAppStore } from '@/test/functions/support/startMockAppStore';
import {
  checkSubscription,
  readAccessStatus,
  setUpMockStore,
} from '@/test/functions/support/storeEnvironment';

setUpServerEnvironment();
const store = setUpMockStore(startMockAppStore);

test('grants nothing for a signature that leads to another root certificate', async () => {
  const { household, proof } = await store.seedPurchase({
    signPayload: createSigningChain().signPayload,
  });

  expect(await getErrorReason(checkSubscription(household.owner, proof))).toBe('storeUnavailable');
  expect(await readAccessStatus(household)).toBe('expired');
});

test('keeps a paid subscription when the store refuses the signing key', async () => {
  const { household } = await store.seedSubscription();
  store.configureVerifier({ privateKey: generateKeys().privateKey });

  expect((await checkSubscription(household.owner)).status).toBe('active');
});

test("accepts a reviewer's purchase while production still refuses the key", async () => {
  store.configureVerifier({ allowsTestPurchases: true });

  const { household } = await store.seedSubscription({ isTest: true, isBeforeRelease: true });

  expect(await readAccessStatus(household)).toBe('active');
});
