import { stepLeadHours } from '@/lib/domain/meals/stepLeadHours';

test.each([
  [24, 1, 36],
  [20, -1, 18],
  [72, 1, null],
  [1, -1, null],
])('steps a lead time of %i hours in direction %i to %s', (leadHours, direction, expected) => {
  expect(stepLeadHours(leadHours, direction)).toBe(expected);
});
