import { searchFoodTypes } from '@/lib/domain/foods/searchFoodTypes';
import { buildFoodType } from '@/test/support/builders';

function searchNames(foods, query) {
  return searchFoodTypes(foods.map(buildFoodType), query).map(({ name }) => name);
}

test('ranks a whole name before a prefix, a word prefix and a substring', () => {
  const foods = ['Graham bread', 'Smoked ham', 'Ham hock', 'Ham'].map((name) => ({ name }));

  expect(searchNames(foods, 'ham')).toEqual(['Ham', 'Ham hock', 'Smoked ham', 'Graham bread']);
});

test('ranks a whole alias before the prefix of another name', () => {
  const foods = [{ name: 'Laxpudding' }, { name: 'Salmon fillet', aliases: ['lax'] }];

  expect(searchNames(foods, 'lax')).toEqual(['Salmon fillet', 'Laxpudding']);
});

test('ranks an accented prefix as a prefix of an unaccented query', () => {
  const foods = [{ name: 'Sylt på blåbär' }, { name: 'Blåbär' }];

  expect(searchNames(foods, 'blabar')).toEqual(['Blåbär', 'Sylt på blåbär']);
});

test('finds a renamed food by its predefined name', () => {
  expect(searchNames([{ name: 'Färs', predefined_name: 'Minced beef' }], 'beef')).toEqual(['Färs']);
});

test('does not combine words from different aliases', () => {
  expect(searchNames([{ name: 'Minced beef', aliases: ['ground'] }], 'minced ground')).toEqual([]);
});

test('keeps every food in order for a blank query', () => {
  expect(searchNames([{ name: 'Soup' }, { name: 'Bread' }], ' ')).toEqual(['Soup', 'Bread']);
});
