import { buildFoodReference, buildItemFields } from '@/test/support/builders';

export function buildAddCommand(id: string, overrides = {}) {
  return {
    type: 'addItem',
    arguments: { id, food: buildFoodReference(), fields: buildItemFields(overrides) },
  };
}

export function buildTakeOutCommand(quantity: number | null = 1, itemId = 'beef') {
  const amounts = [{ item_id: itemId, quantity, unit: 'pack' }];
  return { type: 'removeItems', arguments: { reason: 'taken_out', amounts } };
}

/** Edits fields of the item `beef` that were null. */
export function buildEditCommand(next: Record<string, unknown>) {
  const previous = Object.fromEntries(Object.keys(next).map((key) => [key, null]));
  return {
    type: 'editItem',
    arguments: { item_id: 'beef', unit: 'pack', edit: { previous, next }, food: null },
  };
}
