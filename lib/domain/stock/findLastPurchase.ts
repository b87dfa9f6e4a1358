import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { ItemFields } from '@/lib/domain/records/item';
import type { StockRule } from '@/lib/domain/records/stockRule';

type LastPurchase = Pick<ItemFields, 'freezer_id' | 'compartment_id' | 'unit_price'>;

/** Returns where the rule's food was last put, and its latest price in the rule's unit. */
export function findLastPurchase(
  { items, itemEvents }: Pick<HouseholdData, 'items' | 'itemEvents'>,
  { food_type_id, unit }: StockRule,
): LastPurchase | null {
  const addedItems = [...itemEvents.values()]
    .filter((event) => event.type === 'added' && event.item.food_type_id === food_type_id)
    .sort((left, right) => right.occurred_at - left.occurred_at)
    // An item that is still there may have been corrected or moved since.
    .map((event) => items.get(event.item_id) ?? event.item);
  // An item can be older than the history that the device keeps.
  const purchases = [...addedItems, ...items.values()].filter(
    (item) => item.food_type_id === food_type_id,
  );

  const [latest] = purchases;
  if (!latest) return null;
  const latestPriced = purchases.find((item) => item.unit === unit && item.unit_price !== null);
  return {
    freezer_id: latest.freezer_id,
    compartment_id: latest.compartment_id,
    unit_price: latestPriced?.unit_price ?? null,
  };
}
