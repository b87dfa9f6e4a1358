import {
  COLLECTION_NAMES,
  type CollectionName,
  type HouseholdData,
  type RecordChanges,
  type RecordTypes,
} from '@/lib/domain/records/householdData';

export type HouseholdRecord = RecordTypes[CollectionName];

/** `HouseholdData` as the sync layer handles it, without regard to each collection's type. */
export type RecordMaps = Record<CollectionName, Map<string, HouseholdRecord>>;

/** A null `record` removes the record with that id. */
export interface RecordUpdate {
  name: CollectionName;
  id: string;
  record: HouseholdRecord | null;
}

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

export function asHouseholdData(
  maps: Record<CollectionName, ReadonlyMap<string, HouseholdRecord>>,
): HouseholdData {
  return maps as HouseholdData;
}

export function listUpdates(changes: RecordChanges): RecordUpdate[] {
  return COLLECTION_NAMES.flatMap((name) =>
    (changes[name] ?? []).map((record) => ({
      name,
      id: record.id,
      record: record.is_deleted ? null : record,
    })),
  );
}

export function applyUpdate(maps: RecordMaps, { name, id, record }: RecordUpdate): void {
  if (record) maps[name].set(id, record);
  else maps[name].delete(id);
}
