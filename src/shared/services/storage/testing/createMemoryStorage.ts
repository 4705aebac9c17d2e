import type { KeyValueStorage } from '../types';

/** `before`: the write has no effect. `after`: it has, and still rejects. */
type WriteFault = 'before' | 'after' | null;

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** Called for each write and removal. Replace it to inject faults. */
  getWriteFault: () => WriteFault;
  /** UTF-16 code units of all keys and values written so far. */
  writtenLength: number;
};

export function createMemoryStorage(
  values = new Map<string, string>(),
): MemoryStorage {
  async function runWrite(write: () => void) {
    const fault = storage.getWriteFault();
    if (fault !== 'before') {
      write();
    }
    if (fault) {
      throw new Error(`injected fault ${fault} the write`);
    }
  }

  const storage: MemoryStorage = {
    values,
    getWriteFault: () => null,
    writtenLength: 0,
    getItem: async key => values.get(key) ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: key => storage.removeMany([key]),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: entries =>
      runWrite(() =>
        Object.entries(entries).forEach(([key, value]) => {
          storage.writtenLength += key.length + value.length;
          values.set(key, value);
        }),
      ),
    removeMany: keys => runWrite(() => keys.forEach(key => values.delete(key))),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
