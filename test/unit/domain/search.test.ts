import { matchesSearch } from '@/lib/domain';

test.each([
  ['RÄK', 'Räkor'],
  ['blabar', 'Blåbär'],
  ['creme', 'Crème fraîche'],
  ['rod', 'Rødgrød'],
  ['blåbar', 'Blåbär'],
  ['räk'.normalize('NFD'), 'Räkor'],
  ['beef minced', 'Minced beef'],
  ['(box', 'Stew (box 12)'],
  ['  ', 'Anything'],
])('"%s" finds "%s"', (query, text) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test.each([
  ['kål', 'Kalkon'],
  ['käl', 'Kål'],
  ['ø', 'Cod'],
  ['.*', 'Cod'],
  ['minced pork', 'Minced beef'],
])('"%s" does not find "%s"', (query, text) => {
  expect(matchesSearch(text, query)).toBe(false);
});
