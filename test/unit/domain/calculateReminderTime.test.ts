import { calculateReminderTime } from '@/lib/domain';

test.each([
  ['breakfast', 8],
  ['lunch', 12],
  ['dinner', 18],
])('reminds of %s at %i:00 the day before', (slot, hour) => {
  expect(calculateReminderTime('2027-01-11', slot, 24)).toEqual(new Date(2027, 0, 10, hour));
});

test('counts elapsed hours when summer time starts', () => {
  expect(calculateReminderTime('2027-03-28', 'dinner', 24)).toEqual(new Date(2027, 2, 27, 17));
});

test('counts elapsed hours when summer time ends', () => {
  expect(calculateReminderTime('2027-10-31', 'dinner', 24)).toEqual(new Date(2027, 9, 30, 19));
});
