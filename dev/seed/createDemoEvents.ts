import dayjs from 'dayjs';

import { createMetadata, getElementCyclic, type SeedContext } from '@/dev/seed/seedContext';
import { getLocalDate, MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { itemFieldsSchema, type Item } from '@/lib/domain/records/item';
import type { ItemEvent, ItemEventType } from '@/lib/domain/records/itemEvent';

const HISTORY_DAYS = 365;

/** Returns an `added` event for each item, and a year of items that came and went. */
export function createDemoEvents(
  context: SeedContext,
  items: Item[],
  formerItemCount: number,
): ItemEvent[] {
  const foodNamesById = new Map(
    [...context.foodTypesByKey.values()].map((foodType) => [foodType.id, foodType.name]),
  );

  function createEvent(type: ItemEventType, item: Item, occurredAt: number): ItemEvent {
    return {
      ...createMetadata(context, `${item.id}-${type}`),
      type,
      item_id: item.id,
      item: itemFieldsSchema.parse(item),
      food_name: foodNamesById.get(item.food_type_id) ?? item.food_type_id,
      quantity_delta: type === 'added' ? item.quantity : -item.quantity,
      occurred_at: occurredAt,
      author_id: dayjs(occurredAt).date() % 3 === 0 ? context.memberId : context.ownerId,
      is_undone: false,
      meal_plan_id: null,
      destination: null,
      plan_reductions: [],
    };
  }

  function createFormerItemEvents(index: number): ItemEvent[] {
    const ageDays = ((index + 0.5) / formerItemCount) * HISTORY_DAYS;
    const removedAt = Math.round(context.now - ageDays * MILLISECONDS_PER_DAY);
    const addedAt = removedAt - (5 + ((index * 13) % 50)) * MILLISECONDS_PER_DAY;
    const item = {
      // Squaring the index repeats some foods more than others, as a household does.
      ...getElementCyclic(items, index ** 2 + (index % 3)),
      id: `former-item-${index}`,
      frozen_on: getLocalDate(addedAt),
      best_before_override: null,
    };
    const removalType = index % 11 === 3 ? 'discarded' : 'taken_out';
    return [createEvent('added', item, addedAt), createEvent(removalType, item, removedAt)];
  }

  return [
    ...items.map((item) => {
      const addedAt = Math.min(context.now, dayjs(item.frozen_on).hour(17).valueOf());
      return createEvent('added', item, addedAt);
    }),
    ...Array.from({ length: formerItemCount }, (_, index) => createFormerItemEvents(index)).flat(),
  ];
}
