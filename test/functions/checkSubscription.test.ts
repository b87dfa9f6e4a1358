import { HOURLY_LIMITS } from '@/functions/src/requests/rateLimits';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import {
  buildSandboxProof,
  callFunction,
  getErrorReason,
  readHousehold,
  seedHousehold,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';
import { checkSubscription, readAccessStatus } from '@/test/functions/support/storeEnvironment';

setUpServerEnvironment();

function seedExpiredHousehold() {
  return seedHousehold({ trialAgeDays: 31, memberCount: 1 });
}

async function seedSubscription() {
  const household = await seedExpiredHousehold();
  const [buyer] = household.members;
  const proof = buildSandboxProof();
  await checkSubscription(buyer, proof);
  return { household, buyer, proof };
}

test.each([
  [29, 'trial'],
  [31, 'expired'],
])('sets the status of a trial of %d days to %s', async (trialAgeDays, status) => {
  const household = await seedHousehold({ trialAgeDays });

  expect(await checkSubscription(household.owner)).toEqual({ status, expiresAt: null });
  expect((await readHousehold(household)).subscription_status).toBe(status);
});

test("lets a member's purchase cover the household", async () => {
  const { household } = await seedSubscription();

  expect(await readAccessStatus(household)).toBe('active');
});

test('lets another member restore the same purchase', async () => {
  const { household, proof } = await seedSubscription();

  expect((await checkSubscription(household.owner, proof)).status).toBe('active');
});

test('keeps the later end of two purchases', async () => {
  const { owner } = await seedExpiredHousehold();
  const laterEnd = Date.now() + 365 * MILLISECONDS_PER_DAY;
  await checkSubscription(owner, buildSandboxProof(laterEnd));

  expect((await checkSubscription(owner, buildSandboxProof())).expiresAt).toBe(laterEnd);
});

test('refuses a purchase that covers another household', async () => {
  const { household, proof } = await seedSubscription();
  const { owner } = await seedExpiredHousehold();

  expect(await getErrorReason(checkSubscription(owner, proof))).toBe('purchaseInUse');
  expect(await readAccessStatus(household)).toBe('active');
});

test('covers one household when two claim a purchase at once', async () => {
  const households = [await seedExpiredHousehold(), await seedExpiredHousehold()];
  const proof = buildSandboxProof();

  await Promise.all(households.map(({ owner }) => getErrorReason(checkSubscription(owner, proof))));

  const statuses = await Promise.all(households.map(readAccessStatus));
  expect(statuses.sort()).toEqual(['active', 'expired']);
});

test("moves a purchase to its buyer's new household", async () => {
  const { household, buyer, proof } = await seedSubscription();
  const nextHousehold = await seedExpiredHousehold();
  await callFunction('leaveHousehold', buyer, { householdId: household.id });
  await callFunction('joinHousehold', buyer, { code: nextHousehold.inviteCode });

  await checkSubscription(buyer, proof);

  expect(await readAccessStatus(household)).toBe('expired');
  expect(await readAccessStatus(nextHousehold)).toBe('active');
});

test('keeps the subscription when the buyer deletes their account', async () => {
  const { household, buyer } = await seedSubscription();

  await callFunction('deleteAccount', buyer);

  expect((await checkSubscription(household.owner)).status).toBe('active');
});

test('lets a buyer who deleted their account restore from a new one', async () => {
  const { buyer, proof } = await seedSubscription();
  await callFunction('deleteAccount', buyer);
  const { owner } = await seedExpiredHousehold();

  expect((await checkSubscription(owner, proof)).status).toBe('active');
});

test('limits the checks in an hour', async () => {
  const { owner } = await seedHousehold();
  const proof = { store: 'app_store', token: 'unknown' };
  for (let index = 0; index < HOURLY_LIMITS.subscription_checks; index += 1) {
    await getErrorReason(checkSubscription(owner, proof));
  }

  expect(await getErrorReason(checkSubscription(owner, proof))).toBe('rateLimited');
});
