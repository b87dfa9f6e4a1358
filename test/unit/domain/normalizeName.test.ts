import { findByName } from '@/lib/domain/normalizeName';

test.each(['älgfärs', 'ÄLGFÄRS ', 'Älgfärs'.normalize('NFD')])('finds Älgfärs as "%s"', (name) => {
  expect(findByName([{ name: 'Älgfärs' }], name)).toEqual({ name: 'Älgfärs' });
});

test('keeps Kål and Kal distinct', () => {
  expect(findByName([{ name: 'Kål' }], 'Kal')).toBeUndefined();
});

test('folds ß to ss', () => {
  expect(findByName([{ name: 'Weißwurst' }], 'WEISSWURST')).toBeDefined();
});
