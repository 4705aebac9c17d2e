import { hasEditsOfLiveMap } from '@entities/map/api/edits/applyLocalChanges';
import {
  getLatestMapRecord,
  listUnsavedChanges,
} from '@entities/map/api/edits/pendingEdits';
import { getBaseRecord } from '@entities/map/api/edits/queueEntries';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import {
  findStoredEntry,
  getMapKey,
  getRecordKey,
} from '@entities/map/api/store/storedMap';
import type { ContentEntry, StoredMap } from '@entities/map/api/store/types';
import { getText, hasNewText } from '@entities/map/lib/recordContent';
import type { WriteContext } from '@entities/map/model/commands/types';

import type { MergeContext } from '../types';
import { compareWithBase } from './mergeCloudRecord';

/** True for a map that is live here and has edits that are unsent or not yet stored. */
export function hasUnsentEdits(
  storedMap: StoredMap,
  context: MergeContext,
): boolean {
  const { mapId, contentState, queue } = storedMap;
  const changes = listUnsavedChanges(
    storedMap,
    context.listPendingEdits(mapId),
  );
  return (
    (contentState !== 'dropped' && hasEditsOfLiveMap(changes)) ||
    (getLatestMapRecord(storedMap, changes)?.deletedAt === null &&
      [...queue.values()].some(({ priority }) => priority !== 'low'))
  );
}

/** True for a map that is deleted or purged here, and live in the last known cloud version. */
export function hasUnsentDeletion({ map, mapId, queue }: StoredMap): boolean {
  const queueEntry = queue.get(getMapKey(mapId));
  return (
    !!map?.deletedAt &&
    !!queueEntry &&
    (queueEntry.hasUntrackedChanges ||
      !getBaseRecord(map, queueEntry).deletedAt)
  );
}

/**
 * Without the content, only a version later than the purge is certainly unseen.
 * The deletion of a loading map covers the earlier records that it still lacks.
 */
function isUnseenEdit(storedMap: StoredMap, cloudEntry: ContentEntry): boolean {
  const { record } = cloudEntry;
  const { contentState, manifest, map } = storedMap;
  if (contentState === 'dropped') {
    return record.updatedAt > (manifest?.updatedAt ?? '');
  }
  const local = findStoredEntry(storedMap, getRecordKey(cloudEntry))?.record;
  const isCovered =
    contentState === 'downloading' &&
    !local &&
    record.updatedAt <= (map?.deletedAt ?? '');
  return (
    !isCovered &&
    hasNewText(record, local) &&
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
    const base = getBaseRecord(map, queue.get(getMapKey(mapId)));
    const patch = {
      deletedAt: null,
      purgeRequestedAt: null,
      // A purge clears the title.
      title: map.title || getText(base, 'title'),
    };
    updateLocalRecord(storedMap, context, 'maps', map, patch, 'low');
  }
}
