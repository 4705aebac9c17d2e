import type { KeyValueStorage } from './types';

/** Reads a cached value. Resolves to `null` when it is missing or unreadable. */
export async function readJsonItem<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
