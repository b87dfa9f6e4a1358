import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import {
  getErrorReason,
  runScheduledFunction,
  seedHousehold,
  setCurrentTime,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';
import { startMockGooglePlay } from '@/test/functions/support/startMockGooglePlay';
import {
  checkSubscription,
  readAccessStatus,
  setUpMockStore,
} from '@/test/functions/support/storeEnvironment';

setUpServerEnvironment();
const store = setUpMockStore(startMockGooglePlay);

test('grants nothing while the payment is pending', async () => {
  const { household, proof } = await store.seedPurchase({ state: 'pending' });

  expect(await getErrorReason(checkSubscription(household.owner, proof))).toBe('purchaseNotValid');
});

describe('acknowledgement', () => {
  test('is sent once', async () => {
    const { household, proof } = await store.seedSubscription();

    await checkSubscription(household.owner, proof);

    expect(store.getAcknowledgementCount(proof)).toBe(1);
  });

  test('is not sent for a refused claim', async () => {
    const { proof } = await store.seedPurchase();
    const { owner } = await seedHousehold();

    await getErrorReason(checkSubscription(owner, proof));

    expect(store.getAcknowledgementCount(proof)).toBe(0);
  });

  test('can fail without withholding access', async () => {
    const { household } = await store.seedSubscription({ failsAcknowledgement: true });

    expect(await readAccessStatus(household)).toBe('active');
  });

  test('is retried within a day', async () => {
    const { proof } = await store.seedSubscription({ failsAcknowledgement: true });
    store.updatePurchase(proof, { failsAcknowledgement: false });
    setCurrentTime(Date.now() + MILLISECONDS_PER_DAY);

    await runScheduledFunction('recheckSubscriptions');

    expect(store.getAcknowledgementCount(proof)).toBe(1);
  });
});

describe('linkedPurchaseToken', () => {
  test('ends the access that the old token gave', async () => {
    const previous = await store.seedSubscription();

    const next = await store.seedSubscription({ linkedPurchaseToken: previous.proof.token });

    expect(await readAccessStatus(previous.household)).toBe('expired');
    expect(await readAccessStatus(next.household)).toBe('active');
  });

  test('keeps the old token from being claimed later', async () => {
    const { household, proof } = await store.seedPurchase();

    await store.seedSubscription({ linkedPurchaseToken: proof.token });

    expect(await getErrorReason(checkSubscription(household.owner, proof))).toBe(
      'purchaseNotValid',
    );
  });
});
