import { subtractQuantities } from '@/lib/domain/quantity';
import type { Item } from '@/lib/domain/records/item';
import type { CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { getEventId } from '@/lib/mutations/getEventId';
import { RejectionError } from '@/lib/mutations/rejections';
import { insertItem } from '@/lib/mutations/steps/insertItem';
import { reducePlanLines, restorePlanLines } from '@/lib/mutations/steps/mealLines';
import { recordItemEvent } from '@/lib/mutations/steps/recordItemEvent';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';
import { resolveAmounts } from '@/lib/mutations/steps/resolveAmounts';

/** What the source can no longer cover of its planned meals follows the part that is split off. */
function splitItem(draft: Draft, source: Item, part: Item): void {
  const remainingQuantity = subtractQuantities(source.quantity, part.quantity);
  insertItem(draft, part);
  draft.putRecord('items', { ...source, quantity: remainingQuantity });
  restorePlanLines(draft, part.id, reducePlanLines(draft, source.id, remainingQuantity));
}

export function moveItems(
  draft: Draft,
  { destination, amounts }: CommandArguments['moveItems'],
): void {
  requireRecord(draft, 'freezers', destination.freezer_id);
  const resolvedAmounts = resolveAmounts(draft, amounts);
  if (resolvedAmounts.length === 0) throw new RejectionError('itemNotFound');

  for (const { index, item, quantity } of resolvedAmounts) {
    const isAtDestination =
      item.freezer_id === destination.freezer_id &&
      item.compartment_id === destination.compartment_id;
    if (isAtDestination) continue;

    const isPartial = quantity < item.quantity;
    const id = isPartial ? `${getEventId(draft.context.mutationId, index)}-part` : item.id;
    const movedItem = { ...item, ...destination, id, quantity };
    if (isPartial) splitItem(draft, item, movedItem);
    else draft.putRecord('items', movedItem);

    recordItemEvent(draft, index, item, {
      type: 'moved',
      quantity_delta: 0,
      destination: { ...destination, item_id: id, quantity },
    });
  }
}
