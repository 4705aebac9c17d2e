import {
  getMapKey,
  getRecordKey,
  removeRecord,
  removeStoredMap,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type { RecordKey, StoredMap } from '@entities/map/api/store/types';
import { listContentEntries } from '@entities/map/lib/mapDocument';
import { getLiveText } from '@entities/map/lib/recordContent';

import { acceptPurge, type MergeContext } from './mergeCloudEntries';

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
  const isAcknowledged = (key: RecordKey) =>
    queue.get(key)?.baseVersion !== null;
  const mapKey = getMapKey(storedMap.mapId);
  const isMapInCloud = cloudKeys.has(mapKey);
  // Without a Map record, the stored records arrived ahead of it.
  const wasMapKnown = storedMap.map || storedMap.contentState === 'dropped';
  if (!isMapInCloud && wasMapKnown && isAcknowledged(mapKey)) {
    await acceptPurge(storedMap, null, context);
    removeStoredMap(storedMap);
    return;
  }

  for (const entry of listContentEntries(storedMap)) {
    const key = getRecordKey(entry);
    if (cloudKeys.has(key) || !isAcknowledged(key)) {
      continue;
    }
    const queueEntry = queue.get(key);
    const hasUnsentText =
      queueEntry?.replacedText !== undefined &&
      getLiveText(entry.record) !== '';
    if (hasUnsentText || (storedMap.map && !isMapInCloud)) {
      setQueueEntry(storedMap, key, { ...queueEntry, baseVersion: null });
    } else {
      removeRecord(storedMap, entry);
    }
  }
  if (storedMap.contentState === 'downloading') {
    storedMap.contentState = 'complete';
  }
}
