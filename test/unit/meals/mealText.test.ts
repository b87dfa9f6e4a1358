import { createFormatter } from '@/lib/domain/createFormatter';
import {
  formatLineLocations,
  formatMealSummary,
  formatMealTime,
  formatThawingMessage,
} from '@/lib/domain/meals/mealText';
import {
  buildHouseholdData,
  buildItem,
  buildMealLine,
  buildMealPlan,
} from '@/test/support/builders';

const formatter = createFormatter('en-SE', 'SEK');

test.each([
  ['2027-01-10', 'Dinner tomorrow'],
  ['2027-01-08', 'Dinner on Monday 11 Jan'],
])('on %s names the meal’s time "%s"', (today, expected) => {
  expect(formatMealTime(buildMealPlan(), today, formatter)).toBe(expected);
});

test.each([
  [[], 'Dinner'],
  [['Cod'], 'Dinner · 1 pack'],
  [['Cod', 'Peas', 'Dill'], 'Dinner · 1 pack Cod, 1 pack Peas + 1 more'],
])('summarizes a meal of %j', (foodNames, expected) => {
  const mealPlan = buildMealPlan({
    lines: foodNames.map((food_name) => buildMealLine({ food_name })),
  });

  expect(formatMealSummary(mealPlan, formatter).replace(/\s/g, ' ')).toBe(expected);
});

test('counts each location once', () => {
  const items = [
    buildItem({ id: 'a' }),
    buildItem({ id: 'b' }),
    buildItem({ id: 'c', compartment_id: null }),
  ];
  const lines = items.map(({ id }) => ({ item_id: id }));

  expect(formatLineLocations(lines, buildHouseholdData({ items }))).toBe('Chest, Top + 1 more');
});

test.each([
  [null, 'Thawing for Tacos. Also take out Peas'],
  [1000, 'Thawing for Tacos'],
])('with taken_out_at %p announces a take-out as "%s"', (taken_out_at, expected) => {
  const lines = [buildMealLine(), buildMealLine({ item_id: 'peas', food_name: 'Peas' })];
  const mealPlan = buildMealPlan({ title: 'Tacos', taken_out_at, lines });

  expect(formatThawingMessage(mealPlan, 'beef')).toBe(expected);
});

test('names the slot in the take-out message of a meal without a title', () => {
  const mealPlan = buildMealPlan({ title: null, slot: 'dinner', lines: [buildMealLine()] });

  expect(formatThawingMessage(mealPlan, 'beef')).toBe('Thawing for dinner');
});
