import { subtractQuantities } from '@/lib/domain/quantity';
import type { Item } from '@/lib/domain/records/item';
import type { ItemEvent } from '@/lib/domain/records/itemEvent';
import type { Draft } from '@/lib/mutations/Draft';
import { reducePlanLines } from '@/lib/mutations/steps/mealLines';
import { recordItemEvent } from '@/lib/mutations/steps/recordItemEvent';

/** `quantity` is at most the item's. An item that reaches 0 is deleted. */
export function deductQuantity(
  draft: Draft,
  { index, item, quantity }: { index: number; item: Item; quantity: number },
  cause: Pick<ItemEvent, 'type' | 'meal_plan_id'>,
): void {
  const remainingQuantity = subtractQuantities(item.quantity, quantity);
  const plan_reductions = reducePlanLines(draft, item.id, remainingQuantity);

  if (remainingQuantity > 0) draft.putRecord('items', { ...item, quantity: remainingQuantity });
  else draft.deleteRecord('items', item);

  recordItemEvent(draft, index, item, { ...cause, quantity_delta: -quantity, plan_reductions });
}
