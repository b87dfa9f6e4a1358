import { LIMITS } from '@/constants/limits';
import type { Compartment } from '@/lib/domain/records/freezer';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { FoodReference } from '@/lib/mutations/commands';
import type { ItemRow, PreviewRow } from '@/lib/transfer/preview/createImportPreview';
import type { LocationTarget } from '@/lib/transfer/preview/createLocationResolver';

/** A new freezer, or an existing one that gets new compartments. */
export interface FreezerChange {
  freezer: LocationTarget;
  newCompartments: Compartment[];
}

export type ExceededLimit = 'itemCount' | 'foodTypeCount' | 'freezerCount' | 'compartmentCount';

/** Everything that confirming the import writes. */
export interface ImportPlan {
  rows: ItemRow[];
  newFoods: FoodReference[];
  freezerChanges: FreezerChange[];
  exceededLimit: ExceededLimit | null;
}

/** A duplicate is left out and a new row is included, unless the user chose otherwise. */
export function isRowSelected(row: ItemRow, selectionByLine: ReadonlyMap<number, boolean>) {
  return selectionByLine.get(row.lineNumber) ?? row.status === 'new';
}

function listFreezerChanges(rows: readonly ItemRow[]): FreezerChange[] {
  const changesByFreezerId = new Map<string, FreezerChange>();
  const addedCompartmentIds = new Set<string>();
  for (const { freezer, compartment } of rows) {
    if (!freezer.isNew && !compartment?.isNew) continue;

    const change = changesByFreezerId.get(freezer.id) ?? { freezer, newCompartments: [] };
    changesByFreezerId.set(freezer.id, change);
    if (compartment?.isNew && !addedCompartmentIds.has(compartment.id)) {
      addedCompartmentIds.add(compartment.id);
      change.newCompartments.push({ id: compartment.id, name: compartment.name });
    }
  }
  return [...changesByFreezerId.values()];
}

function findExceededLimit(
  { rows, newFoods, freezerChanges }: Omit<ImportPlan, 'exceededLimit'>,
  data: HouseholdData,
): ExceededLimit | null {
  const newFreezerCount = freezerChanges.filter(({ freezer }) => freezer.isNew).length;
  const hasFullFreezer = freezerChanges.some(({ freezer, newCompartments }) => {
    const existingCount = data.freezers.get(freezer.id)?.compartments.length ?? 0;
    return existingCount + newCompartments.length > LIMITS.compartmentCount;
  });

  if (data.items.size + rows.length > LIMITS.itemCount) return 'itemCount';
  if (data.foodTypes.size + newFoods.length > LIMITS.foodTypeCount) return 'foodTypeCount';
  if (data.freezers.size + newFreezerCount > LIMITS.freezerCount) return 'freezerCount';
  return hasFullFreezer ? 'compartmentCount' : null;
}

export function createImportPlan(
  previewRows: readonly PreviewRow[],
  selectionByLine: ReadonlyMap<number, boolean>,
  data: HouseholdData,
): ImportPlan {
  const rows = previewRows.filter(
    (row): row is ItemRow => row.status !== 'skipped' && isRowSelected(row, selectionByLine),
  );
  const newFoodRows = rows.filter(({ food }) => food.foodType === null);
  const newFoods = [...new Set(newFoodRows.map(({ food }) => food.reference))];
  const changes = { rows, newFoods, freezerChanges: listFreezerChanges(rows) };
  return { ...changes, exceededLimit: findExceededLimit(changes, data) };
}
