import { getItemBestBefore } from '@/lib/domain/expiry';
import type { FoodType } from '@/lib/domain/records/foodType';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { Item } from '@/lib/domain/records/item';

/** An item with what its food type adds to it. */
export interface InventoryEntry {
  item: Item;
  foodType: FoodType;
  /** The item's label, or else the food's name. */
  name: string;
  bestBefore: string;
}

// Records are immutable, so an edit recalculates only the entries of the records that it replaced.
const entriesByItem = new WeakMap<Item, InventoryEntry>();

/** Returns the same object for as long as the item and its food type are unchanged. */
export function getInventoryEntry(item: Item, foodType: FoodType): InventoryEntry {
  const cachedEntry = entriesByItem.get(item);
  if (cachedEntry?.foodType === foodType) return cachedEntry;

  const name = item.label ?? foodType.name;
  const entry = { item, foodType, name, bestBefore: getItemBestBefore(item, foodType) };
  entriesByItem.set(item, entry);
  return entry;
}

export function findInventoryEntry(
  { items, foodTypes }: Pick<HouseholdData, 'items' | 'foodTypes'>,
  itemId: string,
): InventoryEntry | null {
  const item = items.get(itemId);
  const foodType = item && foodTypes.get(item.food_type_id);
  return item && foodType ? getInventoryEntry(item, foodType) : null;
}

function compareEntries(left: InventoryEntry, right: InventoryEntry): number {
  if (left.bestBefore !== right.bestBefore) return left.bestBefore < right.bestBefore ? -1 : 1;
  return left.item.id < right.item.id ? -1 : 1;
}

/** Lists every item, the soonest best-before date first. */
export function listInventoryEntries({
  items,
  foodTypes,
}: Pick<HouseholdData, 'items' | 'foodTypes'>): InventoryEntry[] {
  const entries: InventoryEntry[] = [];
  for (const item of items.values()) {
    const foodType = foodTypes.get(item.food_type_id);
    if (foodType) entries.push(getInventoryEntry(item, foodType));
  }
  return entries.sort(compareEntries);
}
