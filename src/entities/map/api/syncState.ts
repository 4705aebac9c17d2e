import type { CollectionName } from '@abstract/records/types';
import type { KeyValueStorage } from '@shared/services/storage/types';

const SYNC_STATE_KEY = 'sync-state';
const PREVIOUS_STATE_KEY = 'previous-sync-state';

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

async function readState(
  storage: KeyValueStorage,
  key: string,
): Promise<SyncState | null> {
  const value = await storage.getItem(key);
  try {
    return JSON.parse(value ?? 'null') as SyncState | null;
  } catch {
    // A full download rebuilds the state.
    return null;
  }
}

/** Resolves to `null` when the device is in no space. */
export const readSyncState = (storage: KeyValueStorage) =>
  readState(storage, SYNC_STATE_KEY);

/** Resolves to the cursors that the device dropped last, if they are of space `spaceId`. */
export async function readPreviousCursors(
  storage: KeyValueStorage,
  spaceId: string,
): Promise<Cursors | null> {
  const state = await readState(storage, PREVIOUS_STATE_KEY);
  return state?.spaceId === spaceId ? state.cursors : null;
}

export async function writeSyncState(
  storage: KeyValueStorage,
  state: SyncState | null,
): Promise<void> {
  const replacedState = state?.cursors ? null : await readSyncState(storage);
  await storage.setMany({
    [SYNC_STATE_KEY]: JSON.stringify(state),
    ...(replacedState?.cursors && {
      [PREVIOUS_STATE_KEY]: JSON.stringify(replacedState),
    }),
  });
}
