import { findLastPurchase } from '@/lib/domain/stock/findLastPurchase';
import {
  buildHouseholdData,
  buildItem,
  buildItemEvent,
  buildItemFields,
  buildStockRule,
} from '@/test/support/builders';

function buildPurchase(occurred_at, fields) {
  return buildItemEvent({
    id: `${occurred_at}`,
    item_id: `${occurred_at}`,
    type: 'added',
    occurred_at,
    item: buildItemFields(fields),
  });
}

function findPurchase(records) {
  return findLastPurchase(buildHouseholdData(records), buildStockRule({ unit: 'pack' }));
}

test('takes the location of the latest add, also when the item is gone', () => {
  const itemEvents = [
    buildPurchase(1, { freezer_id: 'chest' }),
    buildPurchase(2, { freezer_id: 'kitchen' }),
  ];

  expect(findPurchase({ itemEvents }).freezer_id).toBe('kitchen');
});

test('ignores a price in another unit', () => {
  const itemEvents = [
    buildPurchase(1, { unit_price: 45 }),
    buildPurchase(2, { unit: 'g', unit_price: 0.1 }),
  ];

  expect(findPurchase({ itemEvents }).unit_price).toBe(45);
});

test('uses an item that has no history', () => {
  expect(findPurchase({ items: [buildItem({ unit_price: 45 })] }).unit_price).toBe(45);
});

test('returns null for a food that was never stocked', () => {
  expect(findPurchase({})).toBeNull();
});
