import foodTypes from '@/functions/data/food-types.json';
import { resolveFoodTypeKeys } from '@/functions/src/recipes/resolveFoodTypeKeys';

test('resolves a renamed predefined food by its key', () => {
  expect(resolveFoodTypeKeys({ key: 'cod-fillet', name: 'Chicken' })).toEqual(['cod-fillet']);
});

test('resolves an unknown key by the name', () => {
  expect(resolveFoodTypeKeys({ key: 'removed-key', name: 'Cod' })).toEqual(['cod-fillet']);
});

test('resolves every predefined name and alias to its food', () => {
  const unresolvedNames = foodTypes.flatMap(({ key, name, aliases }) =>
    [name, ...aliases].filter(
      (phrase) => !resolveFoodTypeKeys({ key: null, name: phrase }).includes(key),
    ),
  );

  expect(unresolvedNames).toEqual([]);
});

test.each([
  ['Chicken wings from the farm', 'chicken-wings'],
  ['Organic chicken thigh', 'chicken-thighs'],
  ['Chicken thighs, bone-in', 'chicken-thighs'],
  ['Beef, minced', 'minced-beef'],
  ['Salmon with spinach', 'salmon-fillet'],
  ['Salmon steaks', 'salmon-fillet'],
  ['ÄLGFÄRS från jakten', 'minced-elk'],
  ['Blåbär 2026'.normalize('NFD'), 'blueberries'],
  ['Homemade chicken stock', 'chicken-stock'],
  ['Strawberry ice cream', 'ice-cream'],
  ['Spicy hot dogs', 'hot-dogs'],
])('resolves the custom name "%s" to %s', (name, expectedKey) => {
  expect(resolveFoodTypeKeys({ key: null, name })).toEqual([expectedKey]);
});

test('resolves a general term to each of its cuts', () => {
  expect(resolveFoodTypeKeys({ key: null, name: 'Garlic chicken' })).toEqual(
    expect.arrayContaining(['chicken-breast', 'chicken-thighs', 'whole-chicken']),
  );
});

test.each([
  'Dog food',
  'Chicken for the dog',
  'Herring bait',
  'Chicken bones',
  'Duck fat',
  'Breast milk',
  'Sausage rolls',
  'Vegan chicken',
  'Carrot cake',
  'Chicken and mushroom pie',
  'Chocolate chips',
  'Peanuts',
  'Champagne',
  '.*',
  '🍗',
])('resolves "%s" to no food', (name) => {
  expect(resolveFoodTypeKeys({ key: null, name })).toEqual([]);
});
