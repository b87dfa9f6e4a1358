import { subtractQuantities } from '@/lib/domain/quantity';
import type { Item } from '@/lib/domain/records/item';

/** `plannedQuantities` comes from `calculatePlannedQuantities`. */
export function calculateFreeQuantity(
  item: Item,
  plannedQuantities: ReadonlyMap<string, number>,
): number {
  return Math.max(subtractQuantities(item.quantity, plannedQuantities.get(item.id) ?? 0), 0);
}
