import { sortFreezers } from '@/lib/domain/locations';
import { normalizeName } from '@/lib/domain/normalizeName';
import type { Freezer } from '@/lib/domain/records/freezer';

/** An existing freezer or compartment, or one that the import creates. */
export interface LocationTarget {
  id: string;
  name: string;
  isNew: boolean;
}

/** Where the rows go that name no freezer (`sourceName` is null) or one that does not exist. */
export interface FreezerAssignment {
  /** The key in `freezerChoices`. */
  key: string;
  sourceName: string | null;
  freezer: LocationTarget;
}

interface LocationResolverOptions {
  freezers: Iterable<Freezer>;
  /** Only the owner can create freezers and compartments. */
  isOwner: boolean;
  /** The id of the existing freezer that the user picked, or null, by `FreezerAssignment.key`. */
  freezerChoices: ReadonlyMap<string, string | null>;
  createId(): string;
}

const UNNAMED_KEY = '';

export function createLocationResolver(options: LocationResolverOptions) {
  const { isOwner, freezerChoices, createId } = options;
  const freezersByName = new Map<string, LocationTarget>();
  const compartmentsByKey = new Map<string, LocationTarget>();
  const assignments = new Map<string, FreezerAssignment>();

  const getCompartmentKey = (freezerId: string, name: string) =>
    `${freezerId}/${normalizeName(name)}`;

  for (const { id, name, compartments } of sortFreezers(options.freezers)) {
    freezersByName.set(normalizeName(name), { id, name, isNew: false });
    for (const compartment of compartments) {
      compartmentsByKey.set(getCompartmentKey(id, compartment.name), {
        ...compartment,
        isNew: false,
      });
    }
  }

  function selectFreezer(key: string, sourceName: string | null): LocationTarget {
    const freezers = [...freezersByName.values()];
    const chosenFreezer = freezers.find(({ id }) => id === freezerChoices.get(key));
    if (chosenFreezer) return chosenFreezer;
    if (isOwner && sourceName !== null) return { id: createId(), name: sourceName, isNew: true };
    if (!freezers[0]) throw new RangeError('freezers must contain at least one freezer');
    return freezers[0];
  }

  function resolveFreezer(sourceName: string | null): LocationTarget {
    const key = sourceName === null ? UNNAMED_KEY : normalizeName(sourceName);
    const knownFreezer = freezersByName.get(key) ?? assignments.get(key)?.freezer;
    if (knownFreezer) return knownFreezer;

    const freezer = selectFreezer(key, sourceName);
    assignments.set(key, { key, sourceName, freezer });
    return freezer;
  }

  /** Returns null when the compartment does not exist and the user cannot create it. */
  function resolveCompartment(freezer: LocationTarget, name: string): LocationTarget | null {
    const key = getCompartmentKey(freezer.id, name);
    if (isOwner && !compartmentsByKey.has(key)) {
      compartmentsByKey.set(key, { id: createId(), name, isNew: true });
    }
    return compartmentsByKey.get(key) ?? null;
  }

  return { resolveFreezer, resolveCompartment, listAssignments: () => [...assignments.values()] };
}
