import { splitIntoBatches } from '@/lib/mutations/commandBuilders';
import type { Command } from '@/lib/mutations/commands';
import type { FreezerChange, ImportPlan } from '@/lib/transfer/createImportPlan';

function createFreezerCommands({ freezer, newCompartments }: FreezerChange): Command[] {
  const { id, name } = freezer;
  if (freezer.isNew) {
    return [{ type: 'createFreezer', arguments: { id, name, compartments: newCompartments } }];
  }
  return newCompartments.map((compartment) => ({
    type: 'addCompartment',
    arguments: { freezer_id: id, compartment },
  }));
}

/** The locations come first, because the queue applies commands in order. */
export function createImportCommands(plan: ImportPlan, createId: () => string): Command[] {
  const items = plan.rows.map(({ food, fields: { food_type_id, ...fields } }) => ({
    id: createId(),
    food: food.reference,
    fields,
  }));
  const itemCommands = splitIntoBatches(items).map((batch): Command => ({
    type: 'importItems',
    arguments: { items: batch, row_count: items.length },
  }));
  return [...plan.freezerChanges.flatMap(createFreezerCommands), ...itemCommands];
}
