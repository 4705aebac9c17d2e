import type { MapDocument, RecordChange } from '@abstract/records/types';

import { applyRecordEntries, getChangeEntry } from '../../lib/mapDocument';
import { coalesceChanges } from '../../model/commands/recordChanges';
import type { WriteContext } from '../../model/commands/types';
import {
  copyStoredRecords,
  dropContent,
  removeStoredMap,
} from '../store/storedMap';
import type { MapHeader, StoredMap } from '../store/types';
import { applyLocalChanges } from './applyLocalChanges';

const MAX_WRITER_COUNT = 8;

/** An edit that waits for storage. */
export type PendingChange = {
  mapId: string;
  /** Identifies one run of the app in one tab. */
  writerId: string;
  /** Increases with each change of the writer. */
  sequence: number;
  change: RecordChange;
};

/** Returns the changes that the map with `header` does not contain yet. */
export function listUnsavedChanges(
  header: MapHeader | undefined,
  pendingChanges: readonly PendingChange[],
): RecordChange[] {
  const sequences = new Map(header?.writerSequences);
  return pendingChanges
    .filter(
      ({ writerId, sequence }) => sequence > (sequences.get(writerId) ?? 0),
    )
    .map(({ change }) => change);
}

/** Returns the Map record as it is after `changes`, which a dropped map ignores. */
export function getLatestMapRecord(
  header: MapHeader | undefined,
  changes: RecordChange[],
) {
  if (header?.contentState === 'dropped') {
    return header.map;
  }
  return changes.reduce(
    (map, change) =>
      change.collection === 'maps' && (map || !change.before)
        ? change.after
        : map,
    header?.map ?? null,
  );
}

/** Returns the stored records with the unsaved changes applied. */
export function buildLatestDocument(
  storedMap: StoredMap,
  pendingChanges: readonly PendingChange[],
): MapDocument | null {
  const changes = listUnsavedChanges(storedMap, pendingChanges);
  const map = getLatestMapRecord(storedMap, changes);
  return map && !map.purgeRequestedAt
    ? applyRecordEntries(
        copyStoredRecords(storedMap, map),
        changes.map(getChangeEntry),
      )
    : null;
}

/** Applies each change exactly once, however often it is retried or replayed. */
export function applyPendingChanges(
  storedMap: StoredMap,
  pendingChanges: readonly PendingChange[],
  context: WriteContext,
): void {
  const lastSequences = new Map(
    pendingChanges.map(({ writerId, sequence }) => [writerId, sequence]),
  );
  let isVerbatim = true;
  for (const [writerId, sequence] of lastSequences) {
    const changes = coalesceChanges(
      listUnsavedChanges(
        storedMap,
        pendingChanges.filter(pending => pending.writerId === writerId),
      ),
    );
    if (
      changes.length > 0 &&
      storedMap.contentState !== 'dropped' &&
      getLatestMapRecord(storedMap, changes)
    ) {
      isVerbatim = applyLocalChanges(storedMap, changes, context) && isVerbatim;
      storedMap.writerSequences = [
        ...storedMap.writerSequences
          .filter(([id]) => id !== writerId)
          .slice(1 - MAX_WRITER_COUNT),
        [writerId, sequence],
      ];
    }
  }
  storedMap.transaction.isDisplayed = isVerbatim;
  if (storedMap.map?.purgeRequestedAt) {
    // Only a map that has synced needs its tombstone.
    (storedMap.spaceId === null ? removeStoredMap : dropContent)(storedMap);
  }
}
