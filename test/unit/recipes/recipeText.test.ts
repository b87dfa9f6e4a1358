import { formatDuration, formatMatches } from '@/lib/domain/recipes/recipeText';

test.each([
  [35, '35 min'],
  [120, '2 h'],
  [75, '1 h 15 min'],
])('formats %i minutes as %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

test.each([
  [['Cod'], 1, 'Uses Cod'],
  [['Cod', 'Peas'], 2, 'Uses both planned foods'],
  [['Cod', 'Peas'], 3, 'Uses Cod, Peas'],
  [['Cod', 'Peas', 'Dill'], 3, 'Uses all 3 planned foods'],
])('describes matches %j of %i planned foods', (names, plannedFoodCount, expected) => {
  const matches = names.map((food_name) => ({ food_name, substitute_note: null }));

  expect(formatMatches(matches, plannedFoodCount)).toBe(expected);
});
