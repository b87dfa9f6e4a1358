import { configureStores } from '@/functions/src/stores/configureStores';
import { createStoreVerifier } from '@/functions/src/stores/createStoreVerifier';
import { RENEWAL_MARGIN_MS } from '@/functions/src/subscriptions/purchaseTerms';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import {
  getErrorReason,
  readHousehold,
  runScheduledFunction,
  seedHousehold,
  setCurrentTime,
  setPurchaseVerifier,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';
import { startMockAppStore } from '@/test/functions/support/startMockAppStore';
import { startMockGooglePlay } from '@/test/functions/support/startMockGooglePlay';
import {
  checkSubscription,
  PERIOD_END,
  readAccessStatus,
  setUpMockStore,
} from '@/test/functions/support/storeEnvironment';

setUpServerEnvironment();

function removeCredentials() {
  const settings = { applicationId: 'app.rimfrost', allowsTestPurchases: false };
  setPurchaseVerifier(createStoreVerifier(() => configureStores({}, settings)));
}

async function runRecheckAt(time) {
  setCurrentTime(time);
  await runScheduledFunction('recheckSubscriptions');
}

describe.each([
  ['App Store', startMockAppStore],
  ['Google Play', startMockGooglePlay],
])('%s', (_, startMockStore) => {
  const store = setUpMockStore(startMockStore);

  describe('checkSubscription with a purchase', () => {
    test.each([
      ['active', PERIOD_END + RENEWAL_MARGIN_MS],
      ['gracePeriod', PERIOD_END + RENEWAL_MARGIN_MS],
      ['cancelled', PERIOD_END],
    ])('grants access in state %s', async (state, expiresAt) => {
      const { household, proof } = await store.seedPurchase({ state });

      expect(await checkSubscription(household.owner, proof)).toEqual({
        status: 'active',
        expiresAt,
      });
      expect(await readHousehold(household)).toMatchObject({
        subscription_status: 'active',
        subscription_expires_at: expiresAt,
      });
    });

    test.each([
      ['an expired purchase', { state: 'expired', expiresAt: 1000 }, 'purchaseNotValid'],
      [
        'a cancelled purchase past its end',
        { state: 'cancelled', expiresAt: 1000 },
        'purchaseNotValid',
      ],
      ['a revoked purchase', { state: 'revoked' }, 'purchaseNotValid'],
      ['a purchase on hold', { state: 'onHold' }, 'purchaseNotValid'],
      ["another app's purchase", { applicationId: 'com.example.other' }, 'purchaseNotValid'],
      ['a test purchase', { isTest: true }, 'purchaseNotValid'],
      ['a server error', { state: 'serverError' }, 'storeUnavailable'],
      ['a dropped connection', { state: 'disconnected' }, 'storeUnavailable'],
    ])('grants nothing for %s', async (_description, fields, expectedReason) => {
      const { household, proof } = await store.seedPurchase(fields);

      expect(await getErrorReason(checkSubscription(household.owner, proof))).toBe(expectedReason);
      expect(await readAccessStatus(household)).toBe('expired');
    });

    test.each(['12345', '..', 'a/b?c', 'sandbox:first:4102444800000'])(
      'refuses the token %s',
      async (token) => {
        const { household, proof } = await store.seedPurchase();

        const request = checkSubscription(household.owner, { ...proof, token });

        expect(await getErrorReason(request)).toBe('purchaseNotValid');
      },
    );

    test('accepts a test purchase while the deployment allows them', async () => {
      store.configureVerifier({ allowsTestPurchases: true });

      const { household } = await store.seedSubscription({ isTest: true });

      expect(await readAccessStatus(household)).toBe('active');
    });

    test('grants nothing without credentials', async () => {
      const { household, proof } = await store.seedPurchase();
      removeCredentials();

      expect(await getErrorReason(checkSubscription(household.owner, proof))).toBe(
        'storeUnavailable',
      );
      expect(await readAccessStatus(household)).toBe('expired');
    });

    test('refuses an unclaimed purchase that was made for another household', async () => {
      const { proof } = await store.seedPurchase();
      const { owner } = await seedHousehold();

      expect(await getErrorReason(checkSubscription(owner, proof))).toBe('purchaseInUse');
    });
  });

  describe('checkSubscription without a purchase', () => {
    test('finds a refund of the stored purchase', async () => {
      const { household, proof } = await store.seedSubscription();
      store.updatePurchase(proof, { state: 'revoked' });

      expect((await checkSubscription(household.members[0])).status).toBe('expired');
    });

    test('keeps the subscription during an outage', async () => {
      const { household, proof } = await store.seedSubscription({ state: 'cancelled' });
      store.updatePurchase(proof, { state: 'serverError' });

      expect(await checkSubscription(household.owner)).toEqual({
        status: 'active',
        expiresAt: PERIOD_END,
      });
    });
  });

  describe('recheckSubscriptions', () => {
    test('extends a renewed subscription', async () => {
      const { household, proof } = await store.seedSubscription();
      store.updatePurchase(proof, { expiresAt: PERIOD_END + 30 * MILLISECONDS_PER_DAY });

      await runRecheckAt(PERIOD_END);

      setCurrentTime(PERIOD_END + 29 * MILLISECONDS_PER_DAY);
      expect(await readAccessStatus(household)).toBe('active');
    });

    test('ends a subscription that did not renew', async () => {
      const { household, proof } = await store.seedSubscription();
      store.updatePurchase(proof, { state: 'expired' });

      await runRecheckAt(PERIOD_END);

      expect(await readAccessStatus(household)).toBe('expired');
    });

    test('finds a refund within a day', async () => {
      const { household, proof } = await store.seedSubscription();
      store.updatePurchase(proof, { state: 'revoked' });

      await runRecheckAt(Date.now() + MILLISECONDS_PER_DAY);

      expect(await readAccessStatus(household)).toBe('expired');
    });

    test('keeps a renewing subscription through an outage of several days', async () => {
      const { household, proof } = await store.seedSubscription();
      store.updatePurchase(proof, { state: 'serverError' });

      await runRecheckAt(PERIOD_END + 3 * MILLISECONDS_PER_DAY);

      setCurrentTime(Date.now() + MILLISECONDS_PER_HOUR);
      expect(await readAccessStatus(household)).toBe('active');
    });

    test('does not extend a cancelled subscription during an outage', async () => {
      const { household, proof } = await store.seedSubscription({ state: 'cancelled' });
      store.updatePurchase(proof, { state: 'serverError' });

      await runRecheckAt(PERIOD_END);

      expect(await readAccessStatus(household)).toBe('expired');
    });

    test('neither extends nor ends a subscription without credentials', async () => {
      const { household } = await store.seedSubscription();
      removeCredentials();

      await runRecheckAt(PERIOD_END + MILLISECONDS_PER_HOUR);

      const { subscription_expires_at: expiresAt } = await readHousehold(household);
      expect(expiresAt).toBe(PERIOD_END + RENEWAL_MARGIN_MS);
    });

    test('restores access when a failed payment recovers', async () => {
      const { household, proof } = await store.seedSubscription();
      store.updatePurchase(proof, { state: 'onHold' });
      await runRecheckAt(PERIOD_END);
      store.updatePurchase(proof, {
        state: 'active',
        expiresAt: PERIOD_END + 40 * MILLISECONDS_PER_DAY,
      });

      await runRecheckAt(PERIOD_END + 10 * MILLISECONDS_PER_DAY);

      expect(await readAccessStatus(household)).toBe('active');
    });
  });
});
