import { listRecentFoodTypes } from '@/lib/domain/foods/listRecentFoodTypes';
import {
  buildFoodType,
  buildHouseholdData,
  buildItem,
  buildItemEvent,
  buildItemFields,
} from '@/test/support/builders';

const foodTypes = ['minced-beef', 'elk', 'pike'].map((key) => buildFoodType({ id: key, key }));

function buildAddedEvent(food_type_id, occurred_at) {
  const item = buildItemFields({ food_type_id });
  return buildItemEvent({ id: `event-${occurred_at}`, type: 'added', item, occurred_at });
}

function listRecentIds(records) {
  return listRecentFoodTypes(buildHouseholdData({ foodTypes, ...records })).map(({ id }) => id);
}

test('lists only starter foods for a new household', () => {
  expect(listRecentIds({})).toEqual(['minced-beef']);
});

test('lists each added food once, the latest first, before the starter foods', () => {
  const itemEvents = [
    buildAddedEvent('pike', 3),
    buildAddedEvent('elk', 2),
    buildAddedEvent('pike', 1),
  ];

  expect(listRecentIds({ itemEvents })).toEqual(['pike', 'elk', 'minced-beef']);
});

test('lists a stocked food that has no event', () => {
  expect(listRecentIds({ items: [buildItem({ food_type_id: 'elk' })] })[0]).toBe('elk');
});

test('omits a food that has been deleted', () => {
  expect(listRecentIds({ itemEvents: [buildAddedEvent('deleted', 1)] })).toEqual(['minced-beef']);
});
