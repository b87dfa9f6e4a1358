import { addQuantities, sumQuantities } from '@/lib/domain/quantity';
import { applyMutation } from '@/lib/mutations/applyMutation';
import { applyUpdate, listUpdates, mapCollections } from '@/lib/sync/records';

export function getTotalQuantity(data): number {
  return sumQuantities([...data.items.values()].map(({ quantity }) => quantity));
}

/** Lists what is wrong with a server's records or a device's view of them. */
export function listViolations(data, initialQuantity: number): string[] {
  const violations: string[] = [];

  const deltas = [...data.itemEvents.values()].flatMap((event) =>
    event.is_undone ? [] : event.quantity_delta,
  );
  const expectedQuantity = addQuantities(initialQuantity, sumQuantities(deltas));
  if (getTotalQuantity(data) !== expectedQuantity) {
    violations.push(`The items total ${getTotalQuantity(data)}, the events ${expectedQuantity}`);
  }

  const plannedLines = [...data.mealPlans.values()].flatMap((meal) =>
    meal.status === 'planned' ? meal.lines : [],
  );
  for (const { item_id, unit } of plannedLines) {
    const item = data.items.get(item_id);
    const lines = plannedLines.filter((line) => line.item_id === item_id);
    const plannedQuantity = sumQuantities(lines.map(({ quantity }) => quantity));
    if (item?.unit !== unit || plannedQuantity > item.quantity) {
      violations.push(`The plans exceed the stock of ${item_id}`);
    }
  }

  for (const { id, freezer_id } of data.items.values()) {
    if (!data.freezers.has(freezer_id)) violations.push(`${id} is in a missing freezer`);
  }
  for (const { id, food_type_id } of [...data.items.values(), ...data.stockRules.values()]) {
    if (!data.foodTypes.has(food_type_id)) violations.push(`${id} has a missing food`);
  }
  return violations;
}

/** Returns each state of the server, had it run the committed mutations itself, one at a time. */
export function replayCommits(initialData, receipts, mutationsById) {
  const states = [initialData];
  for (const { mutationId, authorId, version } of receipts) {
    const maps = mapCollections((name) => new Map(states.at(-1)[name]));
    const result = applyMutation(maps, mutationsById.get(mutationId), authorId);
    expect(result.status).toBe('applied');
    for (const update of listUpdates(result.changes)) {
      applyUpdate(maps, { ...update, record: update.record && { ...update.record, version } });
    }
    states.push(maps);
  }
  return states;
}

/** Such as a delete of what another device has already deleted. It needs no commit. */
export function isRedundant(mutation, userId: string, serverStates): boolean {
  return serverStates.some((data) => {
    const result = applyMutation(data, mutation, userId);
    if (result.status === 'rejected' || result.lostCommand || result.householdFields) return false;
    return listUpdates(result.changes).length === 0;
  });
}
