import type { MapRecord, RecordEntry } from '@abstract/records/types';
import { deleteSupersededNotes } from '@entities/map/api/edits/deleteSupersededNotes';
import { buildLatestDocument } from '@entities/map/api/edits/pendingChanges';
import { reattachOrphans } from '@entities/map/api/edits/purgeRecords';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import {
  dropContent,
  getMapKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { StoredMap } from '@entities/map/api/store/types';
import { copyDocument } from '@entities/map/lib/copyDocument';
import { isTombstoneExpired } from '@entities/map/lib/isTombstoneExpired';
import { listContentEntries } from '@entities/map/lib/mapDocument';
import type { WriteContext } from '@entities/map/model/commands/types';

import type { MergeContext } from '../types';
import { cancelUnsentDeletion, hasUnsentEdits } from './deletionConflicts';
import { compareWithBase, mergeCloudRecord } from './mergeCloudRecord';
import { relinkTitle } from './titleConflicts';

/** Drops a map that the space purged. Unsent edits keep it, under new ids. */
export async function acceptPurge(
  storedMap: StoredMap,
  tombstone: MapRecord | null,
  context: MergeContext,
): Promise<void> {
  const document =
    hasUnsentEdits(storedMap, context) &&
    buildLatestDocument(storedMap, context.listPendingChanges(storedMap.mapId));
  if (document) {
    await context.addDocument(copyDocument(document, context));
  }
  dropContent(storedMap);
  setQueueEntry(storedMap, getMapKey(storedMap.mapId), null);
  storedMap.map = tombstone;
}

async function mergeMapRecord(
  storedMap: StoredMap,
  entry: RecordEntry<'maps'>,
  context: MergeContext,
): Promise<void> {
  const { record } = entry;
  if (record.purgeRequestedAt) {
    return acceptPurge(storedMap, record, context);
  }
  const { map } = storedMap;
  // An unsent purge yields to a live version, and a deletion to another one.
  const isLocalRemovalObsolete = map?.purgeRequestedAt
    ? !record.deletedAt
    : !!map?.deletedAt && !!record.deletedAt;
  if (
    isLocalRemovalObsolete &&
    record.updatedBy !== context.deviceId &&
    compareWithBase(storedMap, entry) > 0
  ) {
    putRecord(storedMap, entry);
    return setQueueEntry(storedMap, getMapKey(record.id), null);
  }
  const shouldStayLive = hasUnsentEdits(storedMap, context);
  mergeCloudRecord(storedMap, entry, context);
  if (shouldStayLive && storedMap.map) {
    updateLocalRecord(storedMap, context, 'maps', storedMap.map, {
      deletedAt: null,
    });
  }
}

/** Another device may have purged these tombstones, and would show their orphans elsewhere. */
function reattachExpiredOrphans(
  storedMap: StoredMap,
  newEntries: RecordEntry[],
  context: WriteContext,
): void {
  const isExpired = ({ record }: RecordEntry) =>
    isTombstoneExpired(record.deletedAt, context.time);
  if (
    isTombstoneExpired(storedMap.manifest?.oldestTombstoneAt, context.time) ||
    newEntries.some(isExpired)
  ) {
    reattachOrphans(
      storedMap,
      listContentEntries(storedMap).filter(isExpired),
      context,
    );
  }
}

/** Merges downloaded records of one map. Idempotent. */
export async function mergeCloudEntries(
  storedMap: StoredMap,
  entries: RecordEntry[],
  context: MergeContext,
): Promise<void> {
  for (const entry of entries) {
    if (entry.collection === 'maps') {
      await mergeMapRecord(storedMap, entry, context);
      continue;
    }
    cancelUnsentDeletion(storedMap, entry, context);
    if (storedMap.contentState !== 'dropped') {
      mergeCloudRecord(storedMap, entry, context);
    }
  }
  reattachExpiredOrphans(storedMap, entries, context);
  if (entries.length > 0) {
    deleteSupersededNotes(storedMap, context);
    relinkTitle(storedMap, context);
  }
  if (
    storedMap.contentState === 'dropped' &&
    storedMap.map?.purgeRequestedAt === null
  ) {
    storedMap.contentState = 'downloading';
  }
}
