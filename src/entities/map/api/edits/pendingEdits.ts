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

/** An edit that waits for storage. It is stored whole or not at all. */
export type PendingEdit = {
  mapId: string;
  /** Identifies one run of the app in one tab. */
  writerId: string;
  /** Increases with each edit of the writer. */
  sequence: number;
  /** Empty for a recovered edit that did not fit in the journal. */
  changes: RecordChange[];
};

/** Returns the edits that the map with `header` does not contain yet. */
export function listUnsavedEdits(
  header: MapHeader | undefined,
  pendingEdits: readonly PendingEdit[],
): PendingEdit[] {
  const sequences = new Map(header?.writerSequences);
  return pendingEdits.filter(
    ({ writerId, sequence }) => sequence > (sequences.get(writerId) ?? 0),
  );
}

export function listUnsavedChanges(
  header: MapHeader | undefined,
  pendingEdits: readonly PendingEdit[],
): RecordChange[] {
  return listUnsavedEdits(header, pendingEdits).flatMap(edit => edit.changes);
}

/** Returns `dataLoss` as it is after `pendingEdits`. */
export function getLatestDataLoss(
  header: MapHeader | undefined,
  pendingEdits: readonly PendingEdit[],
): MapHeader['dataLoss'] {
  return listUnsavedEdits(header, pendingEdits).some(
    ({ changes }) => changes.length === 0,
  )
    ? 'unstoredEdit'
    : header?.dataLoss;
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
  pendingEdits: readonly PendingEdit[],
): MapDocument | null {
  const changes = listUnsavedChanges(storedMap, pendingEdits);
  const map = getLatestMapRecord(storedMap, changes);
  return map && !map.purgeRequestedAt
    ? applyRecordEntries(
        copyStoredRecords(storedMap, map),
        changes.map(getChangeEntry),
      )
    : null;
}

const removesNode = ({ collection, after }: RecordChange) =>
  collection === 'nodes' && after.deletedAt !== null;

/** Ends before the next removal of a node, so that its version holds every earlier edit. */
export function listNextBatch(pendingEdits: PendingEdit[]): PendingEdit[] {
  const endIndex = pendingEdits.findIndex(
    ({ changes }, index) => index > 0 && changes.some(removesNode),
  );
  return endIndex < 0 ? pendingEdits : pendingEdits.slice(0, endIndex);
}

/** Applies each edit exactly once, however often it is retried or replayed. */
export function applyPendingEdits(
  storedMap: StoredMap,
  pendingEdits: readonly PendingEdit[],
  context: WriteContext,
): void {
  const lastSequences = new Map(
    pendingEdits.map(({ writerId, sequence }) => [writerId, sequence]),
  );
  let isVerbatim = true;
  for (const [writerId, sequence] of lastSequences) {
    const edits = listUnsavedEdits(
      storedMap,
      pendingEdits.filter(edit => edit.writerId === writerId),
    );
    const changes = coalesceChanges(edits.flatMap(edit => edit.changes));
    if (
      edits.length > 0 &&
      storedMap.contentState !== 'dropped' &&
      getLatestMapRecord(storedMap, changes)
    ) {
      isVerbatim = applyLocalChanges(storedMap, changes, context) && isVerbatim;
      storedMap.dataLoss = getLatestDataLoss(storedMap, edits);
      storedMap.writerSequences = [
        ...storedMap.writerSequences
          .filter(([id]) => id !== writerId)
          .slice(1 - MAX_WRITER_COUNT),
        [writerId, sequence],
      ];
    }
  }
  storedMap.transaction.isDisplayed = isVerbatim;
  storedMap.transaction.isLocalEdit = true;
  if (storedMap.map?.purgeRequestedAt) {
    // Only a map that has synced needs its tombstone.
    (storedMap.spaceId === null ? removeStoredMap : dropContent)(storedMap);
  }
}
