import { z } from 'zod';

import {
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
} from '@/lib/domain/records/householdData';
import type { Clock } from '@/lib/services/Services';
import { createRetentionFilter } from '@/lib/sync/historyRetention';
import {
  applyUpdate,
  asHouseholdData,
  type HouseholdRecord,
  mapCollections,
  type RecordMaps,
  type RecordUpdate,
} from '@/lib/sync/records';
import { forEachInSlices } from '@/lib/sync/scheduling';
import { decodeTable, encodeTable, recordTableSchema } from '@/lib/sync/storage/recordTable';
import { type SegmentedStorage, segmentIdsSchema } from '@/lib/sync/storage/SegmentedStorage';
import { parseValue } from '@/lib/sync/storage/storedValue';

/** An edit rewrites only the shards of the records that it changes. */
const SHARD_SIZE = 100;

const indexSchema = z.object({
  version: z.int().positive(),
  acknowledgedIds: z.array(z.string()),
  segmentIds: z.record(z.enum(COLLECTION_NAMES), segmentIdsSchema),
});

interface Shard {
  recordIds: Set<string>;
  /** Null while the shard has unsaved changes. */
  segmentId: number | null;
}

/** The server's records as of `version`, in memory and in storage. */
export class LocalCopy {
  /** 0 until the first pull. */
  version = 0;
  /** The queued mutations whose result the records already include. */
  acknowledgedIds: readonly string[] = [];

  private records: RecordMaps = mapCollections(() => new Map());
  private shards = mapCollections((): Shard[] => []);
  private storedSegmentIds = mapCollections((): number[] => []);
  private isStoredCopyObsolete = false;

  constructor(
    private readonly storage: SegmentedStorage,
    private readonly clock: Clock,
  ) {}

  /** The maps are changed in place, so they must not reach the view. */
  getData() {
    return asHouseholdData(this.records);
  }

  async loadIndex(): Promise<void> {
    const text = await this.storage.readIndex();
    if (text === null) return;

    const index = parseValue('the local copy index', text, indexSchema);
    this.version = index.version;
    this.acknowledgedIds = index.acknowledgedIds;
    this.storedSegmentIds = index.segmentIds;
  }

  async loadCollection(name: CollectionName): Promise<void> {
    const isRetained = createRetentionFilter(this.clock.getTime());
    const segments = await this.storage.readSegments(this.storedSegmentIds[name]);

    await forEachInSlices(segments, this.clock, ({ id, text }) => {
      const rows = decodeTable(parseValue(`a shard of ${name}`, text, recordTableSchema));
      // Each record was validated when it was pulled, and a table's rows have the same fields.
      RECORD_SCHEMAS[name].parse(rows[0]);

      const records = (rows as HouseholdRecord[]).filter(isRetained);
      records.forEach((record) => this.records[name].set(record.id, record));
      this.shards[name].push({
        recordIds: new Set(records.map((record) => record.id)),
        segmentId: records.length === rows.length ? id : null,
      });
    });
  }

  clearRecords(): void {
    this.version = 0;
    this.acknowledgedIds = [];
    this.records = mapCollections(() => new Map());
    this.shards = mapCollections((): Shard[] => []);
    this.isStoredCopyObsolete = true;
  }

  applyUpdate(update: RecordUpdate): void {
    const { name, id, record } = update;
    const isStored = this.records[name].has(id);
    if (!isStored && !record) return;

    const shard = this.findShard(name, isStored ? id : null);
    if (record) shard.recordIds.add(id);
    else shard.recordIds.delete(id);
    shard.segmentId = null;
    applyUpdate(this.records, update);
  }

  /** The records, the version and the acknowledged ids are stored together or not at all. */
  async saveChanges(): Promise<void> {
    // Two whole copies may not fit in storage.
    if (this.isStoredCopyObsolete) await this.storage.removeAllSegments();
    this.isStoredCopyObsolete = false;

    const allShards = COLLECTION_NAMES.flatMap((name) => {
      this.shards[name] = this.shards[name].filter((shard) => shard.recordIds.size > 0);
      return this.shards[name].map((shard) => ({
        name,
        shard,
        id: shard.segmentId ?? this.storage.createSegmentId(),
      }));
    });
    const changedShards = allShards.filter(({ shard }) => shard.segmentId === null);

    const newSegments = new Map<number, unknown>();
    await forEachInSlices(changedShards, this.clock, ({ name, shard, id }) => {
      const rows = [...shard.recordIds].flatMap(
        (recordId) => this.records[name].get(recordId) ?? [],
      );
      newSegments.set(id, encodeTable(rows));
    });

    const index: z.input<typeof indexSchema> = {
      version: this.version,
      acknowledgedIds: [...this.acknowledgedIds],
      segmentIds: mapCollections((name) =>
        allShards.filter((entry) => entry.name === name).map(({ id }) => id),
      ),
    };
    await this.storage.writeSegments({
      index,
      segmentIds: allShards.map(({ id }) => id),
      newSegments,
    });
    changedShards.forEach(({ shard, id }) => {
      shard.segmentId = id;
    });
  }

  /** Returns the shard that holds `recordId` or, for null, one with room for a new record. */
  private findShard(name: CollectionName, recordId: string | null): Shard {
    const shards = this.shards[name];
    const existingShard = shards.find(({ recordIds }) =>
      recordId === null ? recordIds.size < SHARD_SIZE : recordIds.has(recordId),
    );
    if (existingShard) return existingShard;

    const newShard: Shard = { recordIds: new Set(), segmentId: null };
    shards.push(newShard);
    return newShard;
  }
}
