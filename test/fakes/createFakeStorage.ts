/** An in-memory `KeyValueStorage`. */
export function createFakeStorage() {
  const entries = new Map<string, string>();
  let isFull = false;

  async function multiSet(newEntries: [string, string][]): Promise<void> {
    if (isFull) throw new Error('The storage is full');
    newEntries.forEach(([key, value]) => entries.set(key, value));
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => entries.delete(key));
  }

  return {
    entries,
    /** While full, every write rejects. */
    setFull(value: boolean): void {
      isFull = value;
    },
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: (key: string, value: string) => multiSet([[key, value]]),
    removeItem: (key: string) => multiRemove([key]),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, entries.get(key) ?? null] as const),
    multiSet,
    multiRemove,
  };
}
