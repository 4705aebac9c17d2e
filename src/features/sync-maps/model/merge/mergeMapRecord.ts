import type { MapRecord, RecordEntry } from '@abstract/records/types';
import { compareVersions } from '@abstract/records/versions';
import { buildLatestDocument } from '@entities/map/api/edits/pendingEdits';
import { getBaseRecord } from '@entities/map/api/edits/queueEntries';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import {
  dropContent,
  getMapKey,
  getRecordKey,
  putRecord,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { StoredMap } from '@entities/map/api/store/types';
import { copyDocument } from '@entities/map/lib/copyDocument';
import { listContentEntries } from '@entities/map/lib/mapDocument';
import { hasNewText } from '@entities/map/lib/recordContent';

import type { CloudEntry } from '../../api/types';
import type { MergeContext } from '../types';
import { hasUnsentEdits } from './deletionConflicts';
import { MAX_UNPURGED_AGE_MS, trackFirstUpload } from './firstUploads';
import {
  compareWithBase,
  findBaseVersion,
  mergeCloudRecord,
  queueVerification,
} from './mergeCloudRecord';

/** Drops a map that the space purged. Unsent edits keep it, under new ids. */
export async function acceptPurge(
  storedMap: StoredMap,
  tombstone: MapRecord | null,
  context: MergeContext,
): Promise<void> {
  const document =
    hasUnsentEdits(storedMap, context) &&
    buildLatestDocument(storedMap, context.listPendingEdits(storedMap.mapId));
  if (document) {
    const copy = copyDocument(document, context, { isReplacement: true });
    await context.addDocument(copy);
    storedMap.replacementMapId = copy.map.id;
  }
  dropContent(storedMap);
  setQueueEntry(storedMap, getMapKey(storedMap.mapId), null);
  storedMap.map = tombstone;
}

export function findAcknowledgedDeletion({ map, mapId, queue }: StoredMap) {
  return map && getBaseRecord(map, queue.get(getMapKey(mapId))).deletedAt;
}

/**
 * A map that returns long after its deletion may have expired and been uploaded
 * again. Outside a full download, two uploads of schema 1 look the same.
 */
function verifyRestoredMap(storedMap: StoredMap, serverTime: number): void {
  const deletedAt = findAcknowledgedDeletion(storedMap);
  // Half the age leaves a margin for the clock that set `deletedAt`.
  if (
    deletedAt &&
    serverTime - Date.parse(deletedAt) > MAX_UNPURGED_AGE_MS / 2
  ) {
    listContentEntries(storedMap).forEach(entry =>
      queueVerification(storedMap, getRecordKey(entry)),
    );
  }
}

export async function mergeMapRecord(
  storedMap: StoredMap,
  entry: CloudEntry & RecordEntry<'maps'>,
  context: MergeContext,
): Promise<void> {
  const { record } = entry;
  if (record.purgeRequestedAt) {
    return acceptPurge(storedMap, record, context);
  }
  trackFirstUpload(storedMap, entry);
  const { map } = storedMap;
  const key = getMapKey(record.id);
  if (!findBaseVersion(storedMap, key)) {
    storedMap.awaitedUpload = entry.firstUpload;
  }
  const isUnseen =
    record.updatedBy !== context.deviceId &&
    compareWithBase(storedMap, entry) > 0;
  const isLater = !!map && compareVersions(record, map) > 0;
  const hasNewTitle =
    !!map &&
    [map, getBaseRecord(map, storedMap.queue.get(key))].every(known =>
      hasNewText(record, known),
    );
  // A deletion or purge that expired in the space does not apply to a new upload.
  const isDeletionObsolete =
    !record.deletedAt &&
    !findBaseVersion(storedMap, key) &&
    !!findAcknowledgedDeletion(storedMap);
  // An unsent purge yields to a live or a later version; a deletion, to a live
  // one that is later or has a new title.
  if (
    map?.purgeRequestedAt &&
    (isDeletionObsolete || (isUnseen && (!record.deletedAt || isLater)))
  ) {
    putRecord(storedMap, entry);
    return setQueueEntry(storedMap, key, null);
  }
  if (!record.deletedAt) {
    verifyRestoredMap(storedMap, context.serverTime);
  }
  const shouldStayLive =
    hasUnsentEdits(storedMap, context) ||
    isDeletionObsolete ||
    (!record.deletedAt && isUnseen && (isLater || hasNewTitle));
  mergeCloudRecord(storedMap, entry, context);
  if (shouldStayLive && storedMap.map) {
    updateLocalRecord(storedMap, context, 'maps', storedMap.map, {
      deletedAt: null,
    });
  }
}
