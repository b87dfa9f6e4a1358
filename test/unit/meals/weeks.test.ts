import { createFormatter } from '@/lib/domain/createFormatter';
import {
  formatWeekRange,
  getWeekNumber,
  getWeekStart,
  listWeekDates,
} from '@/lib/domain/meals/weeks';

test.each([
  [1, '2027-01-04'],
  [0, '2027-01-10'],
  [6, '2027-01-09'],
])('starts the week of a Sunday on first weekday %i', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
});

test('lists each date once across the end of daylight saving time', () => {
  expect(listWeekDates('2027-10-30').slice(0, 3)).toEqual([
    '2027-10-30',
    '2027-10-31',
    '2027-11-01',
  ]);
});

test.each([
  ['2026-12-28', 53],
  ['2027-01-04', 1],
  ['2027-01-10', 2],
  ['2025-12-29', 1],
])('numbers the week that starts on %s as %i', (weekStart, expected) => {
  expect(getWeekNumber(weekStart)).toBe(expected);
});

test.each([
  ['en-SE', '2027-01-11', '11–17 January'],
  ['en-US', '2027-01-11', 'January 11–17'],
  ['en-SE', '2027-03-29', '29 Mar – 4 Apr'],
  ['en-SE', '2028-01-03', '3 Jan – 9 Jan 2028'],
])('formats the range in %s from %s', (locale, weekStart, expected) => {
  expect(formatWeekRange(weekStart, '2027-01-10', createFormatter(locale, 'SEK'))).toBe(expected);
});
