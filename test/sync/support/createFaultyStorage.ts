import { createFakeStorage } from '@/test/fakes/createFakeStorage';

/** Storage that, as on iOS, writes each key of a batch on its own, and can fail between any two. */
export function createFaultyStorage() {
  const storage = createFakeStorage();
  const writtenValues: string[] = [];
  let fault: { remainingWriteCount: number; onFault: () => void } | null = null;

  function wrapStorage(isAlive: () => boolean) {
    function isWriteAllowed(): boolean {
      if (!isAlive()) return false;
      if (!fault || fault.remainingWriteCount-- > 0) return true;
      fault.onFault();
      fault = null;
      return false;
    }

    async function writeKeys(writes: (() => Promise<void>)[]): Promise<void> {
      const allowedWrites = writes.filter(isWriteAllowed);
      await Promise.all(allowedWrites.map((write) => write()));
      if (allowedWrites.length < writes.length) throw new Error('Injected storage failure');
    }

    const multiSet = (entries: [string, string][]) =>
      writeKeys(
        entries.map(([key, value]) => () => {
          writtenValues.push(value);
          return storage.setItem(key, value);
        }),
      );
    const multiRemove = (keys: readonly string[]) =>
      writeKeys(keys.map((key) => () => storage.removeItem(key)));

    return {
      getItem: (key: string) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      multiGet: (keys: readonly string[]) => storage.multiGet(keys),
      setItem: (key: string, value: string) => multiSet([[key, value]]),
      removeItem: (key: string) => multiRemove([key]),
      multiSet,
      multiRemove,
    };
  }

  return Object.assign(storage, {
    writtenValues,
    wrapStorage,
    /** Lets `writeCount` more keys be written or removed, and fails the next one. */
    failAfterWrites(writeCount: number, onFault = () => {}) {
      fault = { remainingWriteCount: writeCount, onFault };
    },
    cancelFault() {
      fault = null;
    },
    listKeys: (part: string) => [...storage.entries.keys()].filter((key) => key.includes(part)),
    restoreEntries(entries: Map<string, string>) {
      storage.entries.clear();
      entries.forEach((value, key) => storage.entries.set(key, value));
    },
  });
}
