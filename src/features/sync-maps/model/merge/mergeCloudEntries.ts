import { listImageIds } from '@abstract/records/images';
import type { RecordEntry } from '@abstract/records/types';
import { cleanUpConflicts } from '@entities/map/api/edits/cleanUpConflicts';
import {
  isNodeDeleted,
  keepHiddenLabels,
} from '@entities/map/api/edits/keepHiddenLabels';
import { reattachOrphans } from '@entities/map/api/edits/purgeRecords';
import { hasUnsentText } from '@entities/map/api/edits/queueEntries';
import { enqueueImage } from '@entities/map/api/store/storedMap';
import type { StoredMap } from '@entities/map/api/store/types';
import { isTombstoneExpired } from '@entities/map/lib/isTombstoneExpired';
import { listContentEntries } from '@entities/map/lib/mapDocument';
import type { WriteContext } from '@entities/map/model/commands/types';

import type { CloudEntry } from '../../api/types';
import type { MergeContext } from '../types';
import { cancelUnsentDeletion } from './deletionConflicts';
import { updateAwaitedUpload } from './firstUploads';
import { mergeCloudRecord } from './mergeCloudRecord';
import { mergeMapRecord } from './mergeMapRecord';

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

/**
 * An image that is new to a map but already on the device is not downloaded,
 * so nothing else would detect that the space lacks it.
 */
function enqueueStoredImages(
  storedMap: StoredMap,
  entries: RecordEntry[],
  { isImageMissing }: MergeContext,
): void {
  const knownIds = storedMap.manifest?.imageIds ?? [];
  listImageIds(
    entries.flatMap(({ collection, record }) =>
      collection === 'nodes' ? record : [],
    ),
  )
    .filter(imageId => !knownIds.includes(imageId) && !isImageMissing(imageId))
    .forEach(imageId => enqueueImage(storedMap, imageId));
}

/** Merges downloaded records of one map. Idempotent. */
export async function mergeCloudEntries(
  storedMap: StoredMap,
  entries: CloudEntry[],
  context: MergeContext,
): Promise<void> {
  const relabelledIds = new Set(
    entries.flatMap(({ collection, record }) =>
      collection === 'relations' &&
      record.label !== storedMap.relations.get(record.id)?.label
        ? record.id
        : [],
    ),
  );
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
  enqueueStoredImages(storedMap, entries, context);
  reattachExpiredOrphans(storedMap, entries, context);
  if (entries.length > 0) {
    // Any other label may have been deleted with its end, by a tombstone in transit.
    keepHiddenLabels(
      storedMap,
      (relation, nodeId) =>
        isNodeDeleted(storedMap, nodeId) &&
        (relabelledIds.has(relation.id) ||
          hasUnsentText(
            relation,
            storedMap.queue.get(`relations/${relation.id}`),
          )),
    );
    cleanUpConflicts(storedMap, context);
    updateAwaitedUpload(storedMap, context.serverTime);
  }
  if (
    storedMap.contentState === 'dropped' &&
    storedMap.map?.purgeRequestedAt === null
  ) {
    storedMap.contentState = 'downloading';
  }
}
