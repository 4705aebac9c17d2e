import { compareStrings } from '@abstract/records/versions';
import type { KeyValueStorage } from '@shared/services/storage/types';

import { getKeyMapId } from '../store/storageKeys';
import type { Manifest } from '../store/types';
import { getVersionKeyIndex, VERSION_PREFIX } from './versionLog';

/**
 * Stores `entries` atomically. While that fails, it deletes version segments:
 * the oldest first, from the least recently changed map on. A reader skips the
 * versions that need a missing segment, so this takes no lock.
 */
export async function writeWithEviction(
  storage: KeyValueStorage,
  manifests: ReadonlyMap<string, Manifest>,
  entries: Record<string, string>,
): Promise<void> {
  const getUpdatedAt = (key: string) =>
    manifests.get(getKeyMapId(key))?.updatedAt ?? '';
  let keys: string[] | undefined;
  // No error identifies a full storage, so the first retry deletes nothing.
  for (let keyCount = 0; ; keyCount = 2 * keyCount + 1) {
    try {
      return await storage.setMany(entries);
    } catch (error) {
      keys ??= (await storage.getAllKeys())
        .filter(key => key.startsWith(VERSION_PREFIX))
        .sort(
          (first, second) =>
            compareStrings(getUpdatedAt(first), getUpdatedAt(second)) ||
            getVersionKeyIndex(first) - getVersionKeyIndex(second),
        );
      if (keys.length === 0) {
        throw error;
      }
      if (keyCount > 0) {
        await storage.removeMany(keys.splice(0, keyCount));
      }
    }
  }
}
