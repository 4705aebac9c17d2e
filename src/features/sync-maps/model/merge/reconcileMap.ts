import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';
import {
  isNodeDeleted,
  keepHiddenLabels,
} from '@entities/map/api/edits/keepHiddenLabels';
import { purgeRecords } from '@entities/map/api/edits/purgeRecords';
import { hasUnsentText } from '@entities/map/api/edits/queueEntries';
import {
  getMapKey,
  getRecordKey,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type {
  ContentEntry,
  RecordKey,
  StoredMap,
} from '@entities/map/api/store/types';
import { listContentEntries } from '@entities/map/lib/mapDocument';

import type { MergeContext } from '../types';
import { acceptPurge } from './mergeMapRecord';

/**
 * Completes a full download. A record absent from `cloudKeys` was purged if the
 * space had acknowledged it; every other absent record is uploaded.
 */
export async function reconcileMap(
  storedMap: StoredMap,
  cloudKeys: ReadonlySet<RecordKey>,
  context: MergeContext,
): Promise<void> {
  const { queue } = storedMap;
  storedMap.needsFullDownload = undefined;
  storedMap.schemaVersion = RECORD_SCHEMA_VERSION;
  const isAcknowledged = (key: RecordKey) =>
    queue.get(key)?.baseVersion !== null;
  const mapKey = getMapKey(storedMap.mapId);
  const isMapInCloud = cloudKeys.has(mapKey);
  // Without a Map record, the stored records arrived ahead of it.
  const wasMapKnown = storedMap.map || storedMap.contentState === 'dropped';
  if (!isMapInCloud && wasMapKnown && isAcknowledged(mapKey)) {
    return acceptPurge(storedMap, null, context);
  }

  const purgedEntries: ContentEntry[] = [];
  for (const entry of listContentEntries(storedMap)) {
    const key = getRecordKey(entry);
    if (cloudKeys.has(key) || !isAcknowledged(key)) {
      continue;
    }
    const queueEntry = queue.get(key);
    // A root cannot be deleted, so its absence is never a purge.
    const isRoot = entry.collection === 'nodes' && !entry.record.parentId;
    if (
      hasUnsentText(entry.record, queueEntry) ||
      isRoot ||
      (storedMap.map && !isMapInCloud)
    ) {
      setQueueEntry(storedMap, key, {
        baseValues: {},
        ...queueEntry,
        baseVersion: null,
        hasUntrackedChanges: true,
      });
    } else {
      purgedEntries.push(entry);
    }
  }
  purgeRecords(storedMap, purgedEntries, context);
  keepHiddenLabels(storedMap, (_, nodeId) => isNodeDeleted(storedMap, nodeId));
  if (storedMap.contentState === 'downloading') {
    storedMap.contentState = 'complete';
  }
}
