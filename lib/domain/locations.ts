import type { Compartment, Freezer } from '@/lib/domain/records/freezer';

export function sortFreezers(freezers: Iterable<Freezer>): Freezer[] {
  return [...freezers].sort(
    (left, right) => left.sort - right.sort || (left.id < right.id ? -1 : 1),
  );
}

export function findCompartment(
  freezer: Freezer,
  compartmentId: string | null,
): Compartment | null {
  return freezer.compartments.find((compartment) => compartment.id === compartmentId) ?? null;
}

/** Returns "Chest, Top", or the freezer's name alone for an item in no compartment. */
export function formatLocation(
  freezer: Freezer,
  compartmentId: string | null,
  separator = ', ',
): string {
  const compartment = findCompartment(freezer, compartmentId);
  return compartment ? `${freezer.name}${separator}${compartment.name}` : freezer.name;
}
