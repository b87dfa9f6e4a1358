import { createFormatter } from '@/lib/domain/createFormatter';
import { getLocalDate } from '@/lib/domain/dates';
import { formatMealStage, getMealStage } from '@/lib/domain/meals/mealStage';
import { buildMealPlan } from '@/test/support/builders';

const formatter = createFormatter('en-SE', 'SEK');
const taken_out_at = Date.parse('2027-01-10T18:05');

test.each([
  ['2027-01-09T12:00', {}, 'Take out tomorrow at 18:00'],
  ['2027-01-07T12:00', {}, 'Take out Sunday 10 Jan at 18:00'],
  ['2027-01-10T17:59', {}, 'Take out today at 18:00'],
  ['2027-01-10T18:00', {}, 'Take out now'],
  ['2027-01-10T20:00', { taken_out_at }, 'Thawing since 18:05'],
  ['2027-01-11T08:00', { taken_out_at }, 'Thawing since yesterday'],
  ['2027-01-12T00:00', {}, 'Did you cook this?'],
  ['2027-01-11T08:00', { lines: [] }, 'Nothing to thaw'],
  ['2027-01-11T20:00', { status: 'cooked', taken_out_at }, 'Cooked'],
])('describes dinner on 11 January at %s with %j as "%s"', (time, overrides, expected) => {
  const mealPlan = buildMealPlan(overrides);
  const now = Date.parse(time);

  const stage = getMealStage(mealPlan, now);

  expect(formatMealStage(mealPlan, stage, getLocalDate(now), formatter)).toBe(expected);
});
