import { yieldToEventLoop } from '@/lib/sync/scheduling';

const CHUNK_SIZE = 200;

/** Like `Array.map`, but yields to the event loop between chunks so that touches are handled. */
export async function mapInChunks<Entry, Result>(
  entries: readonly Entry[],
  mapEntry: (entry: Entry) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const entry of entries) {
    results.push(mapEntry(entry));
    if (results.length % CHUNK_SIZE === 0) await yieldToEventLoop();
  }
  return results;
}
