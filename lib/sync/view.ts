import isEqual from 'fast-deep-equal';

import { COLLECTION_NAMES, type HouseholdData } from '@/lib/domain/records/householdData';
import { applyMutation } from '@/lib/mutations/applyMutation';
import type { Mutation } from '@/lib/mutations/commands';
import type { Rejection } from '@/lib/mutations/rejections';
import type { Clock } from '@/lib/services/Services';
import {
  applyUpdate,
  asHouseholdData,
  type HouseholdRecord,
  listUpdates,
  mapCollections,
  type RecordMaps,
} from '@/lib/sync/records';
import { forEachInSlices } from '@/lib/sync/scheduling';

export interface Replay {
  /** Shares the maps that no mutation changed with the data that it was replayed over. */
  data: HouseholdData;
  /** The ids of the records that each mutation changes, by mutation id. */
  changedRecordIds: Map<string, string[]>;
  /** A rejected mutation is left out, and the replay continues. */
  firstRejection: { rejection: Rejection; error?: unknown } | null;
}

/** Leaves `base` unchanged, and copies each of its maps at most once. */
export async function replayMutations(
  base: HouseholdData,
  mutations: readonly Mutation[],
  { userId, clock }: { userId: string; clock: Clock },
): Promise<Replay> {
  const maps = { ...base } as RecordMaps;
  const replay: Replay = {
    data: asHouseholdData(maps),
    changedRecordIds: new Map(),
    firstRejection: null,
  };

  await forEachInSlices(mutations, clock, (mutation) => {
    const result = applyMutation(replay.data, mutation, userId);
    if (result.status === 'rejected') {
      replay.firstRejection ??= result;
      return;
    }
    const updates = listUpdates(result.changes);
    for (const update of updates) {
      const { name } = update;
      if (maps[name] === base[name]) maps[name] = new Map(maps[name]);
      applyUpdate(maps, update);
    }
    replay.changedRecordIds.set(
      mutation.id,
      updates.map(({ id }) => id),
    );
  });
  return replay;
}

type RecordMap = ReadonlyMap<string, HouseholdRecord>;

function reuseRecords(previous: RecordMap, next: RecordMap): RecordMap {
  const records = new Map<string, HouseholdRecord>();
  let hasChanged = previous.size !== next.size;
  next.forEach((record, id) => {
    const previousRecord = previous.get(id);
    const isUnchanged = previousRecord !== undefined && isEqual(previousRecord, record);
    records.set(id, isUnchanged ? previousRecord : record);
    hasChanged ||= !isUnchanged;
  });
  return hasChanged ? records : previous;
}

/** Returns a copy of `next` that reuses each record and map of `previous` with equal content. */
export function reuseUnchangedData(previous: HouseholdData, next: HouseholdData): HouseholdData {
  const data = asHouseholdData(mapCollections((name) => reuseRecords(previous[name], next[name])));
  return COLLECTION_NAMES.every((name) => data[name] === previous[name]) ? previous : data;
}
