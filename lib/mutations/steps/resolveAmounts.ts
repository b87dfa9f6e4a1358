import type { Item } from '@/lib/domain/records/item';
import type { ItemAmount } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';

interface ResolvedAmount {
  /** The amount's index in the command. */
  index: number;
  item: Item;
  quantity: number;
}

/** Pairs each amount with its item, capped at the stock. An item that is gone is left out. */
export function resolveAmounts(draft: Draft, amounts: readonly ItemAmount[]): ResolvedAmount[] {
  if (new Set(amounts.map((amount) => amount.item_id)).size < amounts.length) {
    throw new RejectionError('invalidEdit');
  }
  return amounts.flatMap(({ item_id, quantity, unit }, index) => {
    const item = draft.findRecord('items', item_id);
    if (!item) return [];
    if (quantity !== null && unit !== item.unit) throw new RejectionError('unitChanged');
    return [{ index, item, quantity: Math.min(quantity ?? item.quantity, item.quantity) }];
  });
}
