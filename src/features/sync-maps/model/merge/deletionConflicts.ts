import { listUnsavedChanges } from '@entities/map/api/edits/pendingChanges';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import {
  findStoredEntry,
  getMapKey,
  getRecordKey,
} from '@entities/map/api/store/storedMap';
import type {
  ContentEntry,
  RecordKey,
  StoredMap,
} from '@entities/map/api/store/types';
import { getLiveText } from '@entities/map/lib/recordContent';
import type { WriteContext } from '@entities/map/model/commands/types';

import type { MergeContext } from '../types';
import { compareWithBase } from './mergeCloudRecord';

/** Each incidental write adds 1 ms to `updatedAt`. */
const MAX_INCIDENTAL_OFFSET_MS = 100;

function isIncidentalWrite(storedMap: StoredMap, key: RecordKey): boolean {
  const { baseVersion, replacedText } = storedMap.queue.get(key) ?? {};
  const entry = findStoredEntry(storedMap, key);
  return (
    !!entry &&
    !!baseVersion &&
    entry.collection !== 'maps' &&
    replacedText === undefined &&
    Date.parse(entry.record.updatedAt) - Date.parse(baseVersion.updatedAt) <=
      MAX_INCIDENTAL_OFFSET_MS
  );
}

/** True for a map that is live here and has edits that are unsent or not yet stored. */
export function hasUnsentEdits(
  storedMap: StoredMap,
  context: MergeContext,
): boolean {
  const changes = listUnsavedChanges(
    storedMap,
    context.listPendingChanges(storedMap.mapId),
  );
  if (changes.length === 0 || storedMap.contentState === 'dropped') {
    return (
      storedMap.map?.deletedAt === null &&
      [...storedMap.queue.keys()].some(
        key => !isIncidentalWrite(storedMap, key),
      )
    );
  }
  const mapChanges = changes.filter(change => change.collection === 'maps');
  return !mapChanges.at(-1)?.after.deletedAt;
}

/** A purge is also a deletion. */
export function hasUnsentDeletion({ map, mapId, queue }: StoredMap): boolean {
  return !!map?.deletedAt && queue.has(getMapKey(mapId));
}

/** Without the content, only a version later than the purge is certainly unseen. */
function isUnseenEdit(storedMap: StoredMap, cloudEntry: ContentEntry): boolean {
  const { record } = cloudEntry;
  if (storedMap.contentState !== 'complete') {
    return record.updatedAt > (storedMap.manifest?.updatedAt ?? '');
  }
  const localEntry = findStoredEntry(storedMap, getRecordKey(cloudEntry));
  return (
    getLiveText(record) !== '' &&
    getLiveText(record) !== getLiveText(localEntry?.record) &&
    compareWithBase(storedMap, cloudEntry) > 0
  );
}

/** Restores a map that this device deleted without knowing of `cloudEntry`. */
export function cancelUnsentDeletion(
  storedMap: StoredMap,
  cloudEntry: ContentEntry,
  context: WriteContext,
): void {
  const { map, mapId, queue } = storedMap;
  if (
    map &&
    hasUnsentDeletion(storedMap) &&
    cloudEntry.record.updatedBy !== context.deviceId &&
    isUnseenEdit(storedMap, cloudEntry)
  ) {
    updateLocalRecord(storedMap, { ...context, time: 0 }, 'maps', map, {
      deletedAt: null,
      purgeRequestedAt: null,
      // A purge clears the title.
      title: map.title || (queue.get(getMapKey(mapId))?.replacedText ?? ''),
    });
  }
}
