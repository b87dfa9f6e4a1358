import { type ItemFields, itemFieldsSchema } from '@/lib/domain/records/item';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';
import type { Draft } from '@/lib/mutations/Draft';
import { getEventId } from '@/lib/mutations/getEventId';
import { requireRecord } from '@/lib/mutations/steps/requireRecord';

type EventDetails = Pick<ItemEvent, 'type' | 'quantity_delta'> &
  Partial<Pick<ItemEvent, 'meal_plan_id' | 'destination' | 'plan_reductions'>>;

export function recordItemEvent(
  draft: Draft,
  eventIndex: number,
  item: ItemFields & { id: string },
  details: EventDetails,
): void {
  const { mutationId, editedAt, userId } = draft.context;
  draft.putRecord('itemEvents', {
    id: getEventId(mutationId, eventIndex),
    item_id: item.id,
    item: itemFieldsSchema.parse(item),
    food_name: requireRecord(draft, 'foodTypes', item.food_type_id).name,
    occurred_at: editedAt,
    author_id: userId,
    is_undone: false,
    meal_plan_id: null,
    destination: null,
    plan_reductions: [],
    ...details,
  });
}
