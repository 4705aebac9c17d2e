import type { KeyValueStorage } from '@shared/services/storage/types';

import { serializeChunks } from '../store/serializeChunks';
import type { PendingChange } from './pendingChanges';

const JOURNAL_PREFIX = 'inksprig-journal/';

function parseJournalValue(value: string | null | undefined) {
  try {
    const pendingChanges = JSON.parse(value ?? '') as PendingChange[];
    return pendingChanges.every(({ mapId, change }) => mapId && change.after.id)
      ? pendingChanges
      : null;
  } catch {
    return null;
  }
}

/**
 * Holds the changes whose write an unload may interrupt. It duplicates that
 * write, so its own failures are ignored.
 */
export function createJournal(storage: KeyValueStorage, writerId: string) {
  const ownedKeys = new Set<string>();

  async function readChanges(): Promise<PendingChange[]> {
    const keys = (await storage.getAllKeys())
      .filter(key => key.startsWith(JOURNAL_PREFIX))
      .sort();
    const values = keys.length > 0 ? await storage.getMany(keys) : {};
    return keys.flatMap(key => {
      const pendingChanges = parseJournalValue(values[key]);
      if (pendingChanges) {
        ownedKeys.add(key);
      }
      return pendingChanges ?? [];
    });
  }

  return {
    /** Returns the changes that earlier writers left, and takes over their keys. */
    recoverChanges: () => readChanges().catch(() => []),

    writeChanges(pendingChanges: PendingChange[]): void {
      const entries: Record<string, string> = {};
      serializeChunks(
        pendingChanges.filter(pending => pending.writerId === writerId),
      ).forEach((value, index) => {
        const key = `${JOURNAL_PREFIX}${writerId}/${String(index).padStart(4, '0')}`;
        ownedKeys.add(key);
        entries[key] = value;
      });
      if (Object.keys(entries).length > 0) {
        storage.setMany(entries).catch(() => {});
      }
    },

    clearChanges(): void {
      if (ownedKeys.size > 0) {
        storage.removeMany([...ownedKeys]).catch(() => {});
        ownedKeys.clear();
      }
    },
  };
}
