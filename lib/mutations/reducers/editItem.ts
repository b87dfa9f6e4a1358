import { listPlannedUses } from '@/lib/domain/plannedQuantities';
import { subtractQuantities } from '@/lib/domain/quantity';
import { type Item, ITEM_LOCATION_KEYS, type ItemFields } from '@/lib/domain/records/item';
import type { Command, CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { mergeEdit } from '@/lib/mutations/edits';
import { RejectionError } from '@/lib/mutations/rejections';
import { reducePlanLines } from '@/lib/mutations/steps/mealLines';
import { recordItemEvent } from '@/lib/mutations/steps/recordItemEvent';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';
import { resolveFoodType } from '@/lib/mutations/steps/resolveFoodType';

/** The fields whose values mean something else in another unit. */
const AMOUNT_KEYS: (keyof ItemFields)[] = ['quantity', 'unit', 'unit_price'];

function recordEditEvents(draft: Draft, item: Item, editedItem: Item): void {
  const { id: item_id, quantity, unit, freezer_id, compartment_id } = editedItem;
  if (quantity !== item.quantity || unit !== item.unit) {
    recordItemEvent(draft, 0, editedItem, {
      type: 'adjusted',
      quantity_delta: subtractQuantities(quantity, item.quantity),
      plan_reductions: reducePlanLines(draft, item_id, quantity),
    });
  }
  if (freezer_id !== item.freezer_id || compartment_id !== item.compartment_id) {
    const origin = { freezer_id: item.freezer_id, compartment_id: item.compartment_id };
    recordItemEvent(
      draft,
      1,
      { ...editedItem, ...origin },
      {
        type: 'moved',
        quantity_delta: 0,
        destination: { item_id, quantity, freezer_id, compartment_id },
      },
    );
  }
}

export function editItem(draft: Draft, input: CommandArguments['editItem']): Command | void {
  const { edit, food } = input;
  const item = requireRecord(draft, 'items', input.item_id);
  const editsAmount = AMOUNT_KEYS.some((key) => key in edit.next);
  if (editsAmount && item.unit !== input.unit) throw new RejectionError('unitChanged');

  const keyGroups = [ITEM_LOCATION_KEYS, 'unit' in edit.next ? AMOUNT_KEYS : []];
  const { changedFields, lostEdit } = mergeEdit(item, edit, draft.context.editedAt, keyGroups);

  if (changedFields) {
    const editedItem = { ...item, ...changedFields };
    if (food && changedFields.food_type_id) {
      editedItem.food_type_id = resolveFoodType(draft, food).id;
    }
    requireRecord(draft, 'foodTypes', editedItem.food_type_id);
    requireRecord(draft, 'freezers', editedItem.freezer_id);
    if (changedFields.unit && listPlannedUses(draft.listRecords('mealPlans'), item.id).length > 0) {
      throw new RejectionError('unitPlanned');
    }
    draft.putRecord('items', editedItem);
    recordEditEvents(draft, item, editedItem);
  }
  if (lostEdit) return { type: 'editItem', arguments: { ...input, edit: lostEdit } };
}
