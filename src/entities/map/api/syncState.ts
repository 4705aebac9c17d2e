import type { CollectionName } from '@abstract/records/types';
import type { KeyValueStorage } from '@shared/services/storage/types';

const SYNC_STATE_KEY = 'sync-state';

/** Held by every task that reads or writes on behalf of a space. */
export const SYNC_LOCK_NAME = 'sync';

/** Server time in ms up to which each collection is stored on this device. */
export type Cursors = Record<CollectionName, number>;

export type SyncState = {
  spaceId: string;
  /** `null` until a full download has been stored. */
  cursors: Cursors | null;
  /** The schema of the build that stored the cursors. Absent means 1. */
  schemaVersion?: number;
  /** That build could not read every record in full. */
  hasNewerRecords?: boolean;
  /** Milliseconds on this device's clock. */
  lastSyncedAt: number | null;
};

/** Resolves to `null` when the device is in no space. */
export async function readSyncState(
  storage: KeyValueStorage,
): Promise<SyncState | null> {
  const value = await storage.getItem(SYNC_STATE_KEY);
  try {
    return JSON.parse(value ?? 'null') as SyncState | null;
  } catch {
    // A full download rebuilds the state.
    return null;
  }
}

export function writeSyncState(
  storage: KeyValueStorage,
  state: SyncState | null,
): Promise<void> {
  return storage.setItem(SYNC_STATE_KEY, JSON.stringify(state));
}
