import type { CommandArguments, NewItem } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { insertItem } from '@/lib/mutations/steps/insertItem';
import { recordItemEvent } from '@/lib/mutations/steps/recordItemEvent';
import { resolveFoodType } from '@/lib/mutations/steps/resolveFoodType';

function addNewItem(draft: Draft, { id, food, fields }: NewItem, index: number): void {
  // A form keeps one id for its item, so a second tap on Save adds nothing.
  if (draft.findRecord('items', id)) return;

  const item = { ...fields, id, food_type_id: resolveFoodType(draft, food).id };
  insertItem(draft, item);
  recordItemEvent(draft, index, item, { type: 'added', quantity_delta: item.quantity });
}

export function addItem(draft: Draft, newItem: CommandArguments['addItem']): void {
  addNewItem(draft, newItem, 0);
}

export function importItems(draft: Draft, { items }: CommandArguments['importItems']): void {
  items.forEach((newItem, index) => addNewItem(draft, newItem, index));
}
