import { calculateBestBefore, calculateDaysLeft } from '@/lib/domain';
import { getLocalDate } from '@/lib/domain/dates';
import { formatDaysLeft, getExpiryStatus, getItemBestBefore } from '@/lib/domain/expiry';
import { buildFoodType, buildItem } from '@/test/support/builders';

test.each([
  ['2026-10-31', 4, '2027-02-28'],
  ['2026-10-31', 3, '2027-01-31'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2027-11-30', 3, '2028-02-29'],
  ['2027-01-10', 36, '2030-01-10'],
])('frozen on %s for %i months is best before %s', (frozenOn, storageMonths, expectedDate) => {
  expect(calculateBestBefore(frozenOn, storageMonths)).toBe(expectedDate);
});

test('prefers the override to the calculated date', () => {
  const item = buildItem({ best_before_override: '2027-02-01' });

  expect(getItemBestBefore(item, buildFoodType())).toBe('2027-02-01');
});

test.each([
  ['2027-01-09', -1, 'expired'],
  ['2027-01-10', 0, 'expiring'],
  ['2027-01-24', 14, 'expiring'],
  ['2027-01-25', 15, 'fresh'],
])('best before %s has %i days left and is %s on 10 January at 23:59', (date, daysLeft, status) => {
  const today = getLocalDate(new Date(2027, 0, 10, 23, 59));

  expect(calculateDaysLeft(date, today)).toBe(daysLeft);
  expect(getExpiryStatus(daysLeft)).toBe(status);
});

test('starts a new day at local midnight', () => {
  expect(getLocalDate(new Date(2027, 0, 11, 0, 0))).toBe('2027-01-11');
});

test('counts whole days across a daylight saving change', () => {
  expect(calculateDaysLeft('2027-03-29', '2027-03-27')).toBe(2);
});

test.each([
  [5, '5 days left'],
  [1, '1 day left'],
  [0, 'Last day'],
  [-3, '3 days over'],
])('describes %i days left as "%s"', (daysLeft, expectedText) => {
  expect(formatDaysLeft(daysLeft)).toBe(expectedText);
});
