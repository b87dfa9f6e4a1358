import type { ItemFields } from '@/lib/domain/records/item';

type PricedAmount = Pick<ItemFields, 'quantity' | 'unit_price'>;

/** Returns null for an item without a price. Money is rounded for display only. */
export function calculateItemValue({ quantity, unit_price }: PricedAmount): number | null {
  return unit_price === null ? null : quantity * unit_price;
}

export function calculateFreezerValue(items: Iterable<PricedAmount>) {
  let totalValue = 0;
  let unpricedItemCount = 0;
  for (const item of items) {
    const value = calculateItemValue(item);
    if (value === null) unpricedItemCount += 1;
    else totalValue += value;
  }
  return { totalValue, unpricedItemCount };
}
