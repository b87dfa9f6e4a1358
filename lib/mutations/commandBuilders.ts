import type { FoodType } from '@/lib/domain/records/foodType';
import type { Item, ItemLocation } from '@/lib/domain/records/item';
import {
  type Command,
  type CommandArguments,
  type FoodReference,
  type ItemAmount,
  MAX_BATCH_SIZE,
  type Mutation,
} from '@/lib/mutations/commands';
import { getEventId } from '@/lib/mutations/getEventId';

export function splitIntoBatches<Entry>(entries: readonly Entry[]): Entry[][] {
  return Array.from({ length: Math.ceil(entries.length / MAX_BATCH_SIZE) }, (_, index) =>
    entries.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export function createFoodReference(foodType: FoodType): FoodReference {
  const { id, name, storage_months, default_unit, category } = foodType;
  return { id, name, storage_months, default_unit, category };
}

/** Without `quantity`, the amount is all that is left when the command is applied. */
export function createItemAmount(item: Item, quantity: number | null = null): ItemAmount {
  return { item_id: item.id, quantity, unit: item.unit };
}

export function createRemoveCommands(
  reason: CommandArguments['removeItems']['reason'],
  amounts: readonly ItemAmount[],
): Command[] {
  return splitIntoBatches(amounts).map((batch) => ({
    type: 'removeItems',
    arguments: { reason, amounts: batch },
  }));
}

export function createMoveCommands(
  destination: ItemLocation,
  amounts: readonly ItemAmount[],
): Command[] {
  return splitIntoBatches(amounts).map((batch) => ({
    type: 'moveItems',
    arguments: { destination, amounts: batch },
  }));
}

function createEventUndoCommand(mutationId: string, amounts: readonly ItemAmount[]): Command {
  const event_ids = amounts.map((_, index) => getEventId(mutationId, index));
  return { type: 'undoItemEvents', arguments: { event_ids } };
}

export function createReopenMealCommand(
  meal_plan_id: string,
  previous_status: CommandArguments['reopenMeal']['previous_status'],
  cooked_event_id: string | null = null,
): Command {
  return { type: 'reopenMeal', arguments: { meal_plan_id, previous_status, cooked_event_id } };
}

/** Returns the commands that reverse a mutation, or none when it has no Undo. */
export function createUndoCommands(mutation: Mutation): Command[] {
  switch (mutation.type) {
    case 'removeItems':
    case 'moveItems':
      return [createEventUndoCommand(mutation.id, mutation.arguments.amounts)];
    case 'cookMeal': {
      const { meal_plan_id } = mutation.arguments;
      return [createReopenMealCommand(meal_plan_id, 'cooked', getEventId(mutation.id, 0))];
    }
    case 'cancelMeal': {
      const { meal_plan_id, removal } = mutation.arguments;
      const reopenCommand = createReopenMealCommand(meal_plan_id, 'cancelled');
      if (!removal) return [reopenCommand];
      // The stock must be restored before the meal can reserve it.
      return [createEventUndoCommand(mutation.id, removal.amounts), reopenCommand];
    }
    case 'setMealThawing': {
      const { meal_plan_id, is_thawing } = mutation.arguments;
      return [{ type: 'setMealThawing', arguments: { meal_plan_id, is_thawing: !is_thawing } }];
    }
    default:
      return [];
  }
}
