import { getLocalDate } from '@/lib/domain/dates';
import {
  countEntriesByCategory,
  filterEntries,
  groupEntriesByStatus,
} from '@/lib/domain/inventory/filterEntries';
import { getInventoryEntry } from '@/lib/domain/inventoryEntries';
import { buildFoodType, buildItem } from '@/test/support/builders';

const buildEntry = (foodType = {}, item = {}) =>
  getInventoryEntry(buildItem(item), buildFoodType(foodType));

const searchNames = (entries, query) =>
  filterEntries(entries, { query, category: null }).map(({ name }) => name);

describe('search', () => {
  const entries = ['Räkor', 'Blåbär', 'Crème fraîche', 'Kål', 'Kalv'].map((name) =>
    buildEntry({ name }),
  );

  test.each([
    ['RÄK', ['Räkor']],
    ['blabar', ['Blåbär']],
    ['creme', ['Crème fraîche']],
    ['kal', ['Kål', 'Kalv']],
    ['kål', ['Kål']],
    ['.*', []],
  ])('the query %s finds %j', (query, expectedNames) => {
    expect(searchNames(entries, query)).toEqual(expectedNames);
  });

  test.each([
    ['food name of a labelled item', 'minced'],
    ['alias', 'nötfärs'],
    ['label', 'box 12'],
    ['note', 'tacos'],
  ])('matches the %s', (_, query) => {
    const entry = buildEntry({ aliases: ['nötfärs'] }, { label: 'Box 12', note: 'For tacos' });

    expect(searchNames([entry], query)).toEqual(['Box 12']);
  });
});

describe('categories', () => {
  const entries = [
    buildEntry({ name: 'Cod', category: 'fish' }),
    buildEntry({ name: 'Salmon', category: 'fish' }),
    buildEntry({ name: 'Salmon soup', category: 'meals' }),
  ];

  test('combines the category with the query', () => {
    expect(filterEntries(entries, { query: 'salmon', category: 'fish' })).toEqual([entries[1]]);
  });

  test('counts the entries of each category', () => {
    expect(Object.fromEntries(countEntriesByCategory(entries))).toEqual({ fish: 2, meals: 1 });
  });
});

test('groups 0 to 14 days left as expiring, until local midnight', () => {
  const [over, lastDay, twoWeeks, later] = ['09', '10', '24', '25'].map((day) =>
    buildEntry({}, { best_before_override: `2027-01-${day}` }),
  );
  const today = getLocalDate(new Date(2027, 0, 10, 23, 59));

  expect(groupEntriesByStatus([over, lastDay, twoWeeks, later], today)).toEqual({
    expired: [over],
    expiring: [lastDay, twoWeeks],
    fresh: [later],
  });
});
