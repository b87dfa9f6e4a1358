import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services/Services';
import { listKeys } from '@/lib/sync/storage/storageKeys';
import { serializeValue } from '@/lib/sync/storage/storedValue';

const INDEX_NAME = 'index';

export const segmentIdsSchema = z.array(z.int());

interface SegmentedWrite {
  index: unknown;
  /** Every segment that `index` refers to. The others are removed. */
  segmentIds: number[];
  newSegments: Map<number, unknown>;
}

/**
 * A large value that changes atomically, although `multiSet` is not atomic on iOS. A segment is
 * never overwritten: a change writes new segments and then the one index key that refers to them.
 */
export class SegmentedStorage {
  private storedIds = new Set<number>();
  private nextId = 1;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly onCleanupError: (error: unknown) => void,
  ) {}

  /** Must be called before the first write. Returns the ids in the order of their creation. */
  async listSegmentIds(): Promise<number[]> {
    const keys = await listKeys(this.storage, this.prefix);
    const ids = keys.map((key) => Number(key.slice(this.prefix.length))).filter(Number.isInteger);
    ids.sort((first, second) => first - second);
    this.storedIds = new Set(ids);
    this.nextId = (ids.at(-1) ?? 0) + 1;
    return ids;
  }

  createSegmentId(): number {
    return this.nextId++;
  }

  readIndex(): Promise<string | null> {
    return this.storage.getItem(this.getKey(INDEX_NAME));
  }

  async readSegments(ids: number[]): Promise<{ id: number; text: string | null }[]> {
    if (ids.length === 0) return [];
    const texts = new Map(await this.storage.multiGet(ids.map((id) => this.getKey(id))));
    return ids.map((id) => ({ id, text: texts.get(this.getKey(id)) ?? null }));
  }

  /** When this rejects, the stored value is unchanged. */
  async writeSegments({ index, segmentIds, newSegments }: SegmentedWrite): Promise<void> {
    const entries = [...newSegments].map(([id, value]): [string, string] => {
      this.storedIds.add(id);
      return [this.getKey(id), serializeValue(value)];
    });
    try {
      if (entries.length > 0) await this.storage.multiSet(entries);
      await this.storage.setItem(this.getKey(INDEX_NAME), serializeValue(index));
    } catch (error) {
      // Segments of a failed write would otherwise fill what space is left with each retry.
      await this.removeSegments([...newSegments.keys()]);
      throw error;
    }
    const usedIds = new Set(segmentIds);
    await this.removeSegments([...this.storedIds].filter((id) => !usedIds.has(id)));
  }

  async removeAllSegments(): Promise<void> {
    if (this.storedIds.size === 0) return;
    await this.storage.removeItem(this.getKey(INDEX_NAME));
    await this.removeSegments([...this.storedIds]);
  }

  /** A segment that cannot be removed now is removed after the next write. */
  private async removeSegments(ids: number[]): Promise<void> {
    if (ids.length === 0) return;
    try {
      await this.storage.multiRemove(ids.map((id) => this.getKey(id)));
      ids.forEach((id) => this.storedIds.delete(id));
    } catch (error) {
      this.onCleanupError(error);
    }
  }

  private getKey(name: string | number): string {
    return `${this.prefix}${name}`;
  }
}
