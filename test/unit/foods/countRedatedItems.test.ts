import { countRedatedItems } from '@/lib/domain/foods/countRedatedItems';
import { buildHouseholdData, buildItem } from '@/test/support/builders';

test.each([
  ['counts an item whose storage time changes', {}, 3, 1],
  ['omits an item whose storage time stays', {}, 4, 0],
  ['omits an item with an override', { best_before_override: '2027-06-01' }, 3, 0],
  ['omits an item of another food', { food_type_id: 'elk' }, 3, 0],
])('%s', (_title, itemFields, monthCount, expectedCount) => {
  const data = buildHouseholdData({ items: [buildItem(itemFields)] });

  expect(countRedatedItems(data, new Map([['minced-beef', monthCount]]))).toBe(expectedCount);
});
