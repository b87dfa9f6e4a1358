import { z } from 'zod';

import { type FailedEdit, type Mutation, mutationSchema } from '@/lib/mutations/commands';
import { rejectionSchema } from '@/lib/mutations/rejections';
import type { Clock } from '@/lib/services/Services';
import { forEachInSlices } from '@/lib/sync/scheduling';
import { type SegmentedStorage, segmentIdsSchema } from '@/lib/sync/storage/SegmentedStorage';
import { parseValue } from '@/lib/sync/storage/storedValue';

const indexSchema = z.object({ segmentIds: segmentIdsSchema });

/** An entry without a rejection is pending. */
const entrySchema = z.object({ mutation: mutationSchema, rejection: rejectionSchema.nullable() });
type QueueEntry = z.infer<typeof entrySchema>;

interface QueueChange {
  /** The ids of pending mutations or failed edits. */
  removedIds?: readonly string[];
  addedMutations?: readonly Mutation[];
  addedFailedEdits?: readonly FailedEdit[];
}

function isFailedEdit(entry: QueueEntry): entry is FailedEdit {
  return entry.rejection !== null;
}

/** The pending mutations, in order, and the failed edits. Memory never runs ahead of storage. */
export class MutationQueue {
  pendingMutations: readonly Mutation[] = [];
  failedEdits: readonly FailedEdit[] = [];

  private entries = new Map<number, QueueEntry>();

  constructor(
    private readonly storage: SegmentedStorage,
    private readonly clock: Clock,
  ) {}

  /** Rejects when storage cannot be read. Resolves with an error for each corrupt value. */
  async loadEntries(): Promise<unknown[]> {
    const [storedIds, indexText] = await Promise.all([
      this.storage.listSegmentIds(),
      this.storage.readIndex(),
    ]);
    const errors: unknown[] = [];
    let segmentIds: number[] = [];
    try {
      if (indexText !== null) {
        segmentIds = parseValue('the queue index', indexText, indexSchema).segmentIds;
      }
    } catch (error) {
      // Receipts keep an entry that was already committed from being applied again.
      segmentIds = storedIds;
      errors.push(error);
    }

    const entries = new Map<number, QueueEntry>();
    const segments = await this.storage.readSegments(segmentIds);
    await forEachInSlices(segments, this.clock, ({ id, text }) => {
      try {
        entries.set(id, parseValue('a queue entry', text, entrySchema));
      } catch (error) {
        errors.push(error);
      }
    });
    this.setEntries(entries);
    return errors;
  }

  /** Applies the whole change or, when it rejects, none of it. */
  async saveChange(change: QueueChange): Promise<void> {
    const { removedIds = [], addedMutations = [], addedFailedEdits = [] } = change;
    const addedEntries: QueueEntry[] = [
      ...addedMutations.map((mutation) => ({ mutation, rejection: null })),
      ...addedFailedEdits,
    ];
    const newSegments = new Map(
      addedEntries.map((entry) => [this.storage.createSegmentId(), entry]),
    );
    const removedIdSet = new Set(removedIds);
    const keptEntries = [...this.entries].filter(
      ([, { mutation }]) => !removedIdSet.has(mutation.id),
    );
    const entries = new Map([...keptEntries, ...newSegments]);

    const segmentIds = [...entries.keys()];
    await this.storage.writeSegments({ index: { segmentIds }, segmentIds, newSegments });
    this.setEntries(entries);
  }

  private setEntries(entries: Map<number, QueueEntry>): void {
    const values = [...entries.values()];
    this.entries = entries;
    this.pendingMutations = values
      .filter((entry) => !isFailedEdit(entry))
      .map((entry) => entry.mutation);
    this.failedEdits = values.filter(isFailedEdit);
  }
}
