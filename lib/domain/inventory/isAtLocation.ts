import { findCompartment } from '@/lib/domain/locations';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { ItemLocation } from '@/lib/domain/records/item';

/** An item whose compartment has been deleted is in its freezer, in no compartment. */
export function isAtLocation(
  item: ItemLocation,
  location: ItemLocation,
  freezers: HouseholdData['freezers'],
): boolean {
  const freezer = freezers.get(item.freezer_id);
  if (!freezer || freezer.id !== location.freezer_id) return false;
  return (findCompartment(freezer, item.compartment_id)?.id ?? null) === location.compartment_id;
}
