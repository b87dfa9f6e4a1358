import { LIMITS } from '@/constants/limits';
import { sortFreezers } from '@/lib/domain/locations';
import { listPlannedUses } from '@/lib/domain/plannedQuantities';
import { addQuantities } from '@/lib/domain/quantity';
import { DEFAULT_STORAGE_MONTHS } from '@/lib/domain/records/foodType';
import type { Item, ItemLocation } from '@/lib/domain/records/item';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';
import type { Draft } from '@/lib/mutations/Draft';
import { RejectionError } from '@/lib/mutations/rejections';
import { insertItem } from '@/lib/mutations/steps/insertItem';
import { restorePlanLines } from '@/lib/mutations/steps/mealLines';
import { resolveFoodType } from '@/lib/mutations/steps/resolveFoodType';

/** Returns where the item was, or the first freezer when its own has been deleted since. */
function getOriginalLocation(draft: Draft, { item }: ItemEvent): ItemLocation {
  const freezer =
    draft.findRecord('freezers', item.freezer_id) ?? sortFreezers(draft.listRecords('freezers'))[0];
  if (!freezer) throw new RejectionError('freezerNotFound');
  return { freezer_id: freezer.id, compartment_id: item.compartment_id };
}

function increaseQuantity(draft: Draft, item: Item, addedQuantity: number): void {
  const quantity = addQuantities(item.quantity, addedQuantity);
  if (quantity > LIMITS.quantity) throw new RejectionError('quantityLimit');
  draft.putRecord('items', { ...item, quantity });
}

function recreateItem(draft: Draft, event: ItemEvent): void {
  const foodType = resolveFoodType(draft, {
    id: event.item.food_type_id,
    name: event.food_name,
    storage_months: DEFAULT_STORAGE_MONTHS,
    default_unit: event.item.unit,
    category: 'other',
  });
  insertItem(draft, {
    ...event.item,
    ...getOriginalLocation(draft, event),
    id: event.item_id,
    food_type_id: foodType.id,
    quantity: -event.quantity_delta,
  });
}

function undoRemoval(draft: Draft, event: ItemEvent): void {
  const item = draft.findRecord('items', event.item_id);
  if (item && item.unit !== event.item.unit) throw new RejectionError('unitChanged');

  if (item) increaseQuantity(draft, item, -event.quantity_delta);
  else recreateItem(draft, event);
  restorePlanLines(draft, event.item_id, event.plan_reductions);
}

function canMergeItems(draft: Draft, source: Item, splitItem: Item): boolean {
  return (
    source.id !== splitItem.id &&
    source.unit === splitItem.unit &&
    source.food_type_id === splitItem.food_type_id &&
    listPlannedUses(draft.listRecords('mealPlans'), splitItem.id).length === 0
  );
}

function undoMove(draft: Draft, event: ItemEvent, movedItemId: string): void {
  const movedItem = draft.findRecord('items', movedItemId);
  if (!movedItem) return;

  const source = draft.findRecord('items', event.item_id);
  if (source && canMergeItems(draft, source, movedItem)) {
    increaseQuantity(draft, source, movedItem.quantity);
    draft.deleteRecord('items', movedItem);
  } else {
    draft.putRecord('items', { ...movedItem, ...getOriginalLocation(draft, event) });
  }
}

/** Reverses a removal or a move. An event that is already undone is left alone. */
export function undoItemEvent(draft: Draft, event: ItemEvent): void {
  if (event.is_undone) return;
  if (event.type === 'added' || event.type === 'adjusted') throw new RejectionError('invalidEdit');

  if (event.destination) undoMove(draft, event, event.destination.item_id);
  else undoRemoval(draft, event);
  draft.putRecord('itemEvents', { ...event, is_undone: true });
}
