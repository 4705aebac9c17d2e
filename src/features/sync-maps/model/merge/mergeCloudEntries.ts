import type { MapRecord, RecordEntry } from '@abstract/records/types';
import { deleteSupersededNotes } from '@entities/map/api/edits/deleteSupersededNotes';
import {
  buildLatestDocument,
  listUnsavedChanges,
} from '@entities/map/api/edits/pendingChanges';
import { reattachOrphans } from '@entities/map/api/edits/purgeRecords';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import {
  dropContent,
  getMapKey,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { StoredMap } from '@entities/map/api/store/types';
import type { MapRepository } from '@entities/map/api/types';
import { copyDocument } from '@entities/map/lib/copyDocument';
import { isTombstoneExpired } from '@entities/map/lib/isTombstoneExpired';
import { listContentEntries } from '@entities/map/lib/mapDocument';
import type { WriteContext } from '@entities/map/model/commands/types';

import { compareWithBase, mergeCloudRecord } from './mergeCloudRecord';
import { relinkTitle } from './titleConflicts';

export type MergeContext = WriteContext &
  Pick<MapRepository, 'addDocument' | 'listPendingChanges'>;

/** True for a map that is live here and has edits that are unsent or not yet stored. */
function hasUnsentEdits(storedMap: StoredMap, context: MergeContext): boolean {
  const changes = listUnsavedChanges(
    storedMap,
    context.listPendingChanges(storedMap.mapId),
  );
  if (changes.length === 0 || storedMap.contentState === 'dropped') {
    return storedMap.map?.deletedAt === null && storedMap.queue.size > 0;
  }
  const mapChanges = changes.filter(change => change.collection === 'maps');
  return !mapChanges.at(-1)?.after.deletedAt;
}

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

/**
 * Reduces an unsent purge to a deletion, because another device is still using
 * the map. Its work can then be restored from Recently deleted.
 */
function cancelUnsentPurge(
  storedMap: StoredMap,
  context: WriteContext,
  title?: string,
): void {
  const queueEntry = storedMap.queue.get(getMapKey(storedMap.mapId));
  if (storedMap.map?.purgeRequestedAt && queueEntry) {
    updateLocalRecord(
      storedMap,
      { ...context, time: 0 },
      'maps',
      storedMap.map,
      {
        purgeRequestedAt: null,
        title: title ?? queueEntry.replacedText ?? '',
      },
    );
  }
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
  if (
    record.deletedAt === null &&
    record.updatedBy !== context.deviceId &&
    compareWithBase(storedMap, entry) > 0
  ) {
    cancelUnsentPurge(storedMap, context, record.title);
  }
  const shouldStayLive = hasUnsentEdits(storedMap, context);
  await mergeCloudRecord(storedMap, entry, context);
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
    const { updatedAt, updatedBy } = entry.record;
    if (entry.collection === 'maps') {
      await mergeMapRecord(storedMap, entry, context);
    } else if (storedMap.contentState !== 'dropped') {
      await mergeCloudRecord(storedMap, entry, context);
    } else if (
      updatedBy !== context.deviceId &&
      updatedAt > (storedMap.manifest?.updatedAt ?? updatedAt)
    ) {
      cancelUnsentPurge(storedMap, context);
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
