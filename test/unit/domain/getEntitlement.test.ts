import { MILLISECONDS_PER_DAY as DAY } from '@/lib/domain/dates';
import { getEntitlement } from '@/lib/domain/getEntitlement';

const TRIAL = { trial_started_at: 0, subscription_expires_at: null };

test('starts the trial with 30 days left', () => {
  expect(getEntitlement(TRIAL, 1)).toMatchObject({ status: 'trial', daysLeft: 30 });
});

test('shows no more than 30 days on a clock that is behind', () => {
  expect(getEntitlement(TRIAL, -1000)).toMatchObject({ daysLeft: 30 });
});

test('ends the trial after exactly 30 days', () => {
  expect(getEntitlement(TRIAL, 30 * DAY).status).toBe('expired');
});

test('is active until the subscription expires', () => {
  const household = { ...TRIAL, subscription_expires_at: 60 * DAY };

  expect(getEntitlement(household, 60 * DAY - 1).status).toBe('active');
});

test('is expired from the moment that the subscription expires', () => {
  const household = { ...TRIAL, subscription_expires_at: 60 * DAY };

  expect(getEntitlement(household, 60 * DAY).status).toBe('expired');
});
