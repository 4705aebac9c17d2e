import { createId } from '@shared/lib/createId';

import type { VersionChange } from '../../lib/versions/types';
import {
  getChangeKey,
  getPresentRecord,
  isEffectiveChange,
} from '../../lib/versions/versionChanges';
import { getEditTimestamp } from '../store/editTime';
import { isDownloadIncomplete } from '../store/manifest';
import { findStoredEntry, parseRecordKey } from '../store/storedMap';
import type { Manifest, StoredMap } from '../store/types';
import { findVersionTrigger } from './findVersionTrigger';
import { encodeVersionSegments, type VersionRow } from './versionCodec';
import { appendSegments, type VersionLog } from './versionLog';

function listChanges(storedMap: StoredMap): VersionChange[] {
  return Array.from(
    storedMap.transaction.previousRecords ?? [],
    ([key, previous]) => {
      const [collection, id] = parseRecordKey(key);
      const after = getPresentRecord(findStoredEntry(storedMap, key)?.record);
      return { collection, id, before: getPresentRecord(previous), after };
    },
  ).filter(isEffectiveChange);
}

function addReleasedImages({ transaction, nodes }: StoredMap, log: VersionLog) {
  const imageIds = new Set(log.imageIds);
  transaction.previousRecords?.forEach(record => {
    const imageId = record && 'imageId' in record && record.imageId;
    if (imageId && imageId !== nodes.get(record.id)?.imageId) {
      imageIds.add(imageId);
    }
  });
  log.imageIds = [...imageIds];
}

/** A map that has arrived only in part has no state to return to. */
function createEmptyLog(manifest: Manifest): VersionLog | null {
  return !manifest.map ||
    manifest.awaitedUpload ||
    isDownloadIncomplete(manifest)
    ? null
    : {
        startIndex: 0,
        endIndex: 0,
        compactedIndex: 0,
        length: 0,
        imageIds: [],
        versionId: '',
        intervalStartTime: Date.parse(manifest.map.createdAt),
      };
}

/**
 * Updates `storedMap.versionLog` for the transaction, and returns the entries
 * to store with it: each record as it was before its first change in a version.
 */
export function appendToVersionLog(
  storedMap: StoredMap,
  time: number,
): Record<string, string> {
  const { mapId, manifest, versionLog, contentState } = storedMap;
  if ([contentState, manifest?.contentState].includes('dropped')) {
    storedMap.versionLog = undefined;
    return {};
  }
  const log =
    manifest && (versionLog ? { ...versionLog } : createEmptyLog(manifest));
  if (!log) {
    return {};
  }
  const changes = listChanges(storedMap);
  const trigger = findVersionTrigger(storedMap, log, changes, time);
  const rows: VersionRow[] = [];
  if (trigger) {
    const editTime = Date.parse(getEditTimestamp(manifest));
    log.versionId = createId().slice(0, 8);
    log.intervalStartTime =
      trigger === 'removal' ? log.intervalStartTime : time;
    log.lastRemovalTime = undefined;
    rows.push({ id: log.versionId, time: Math.min(editTime, time), trigger });
  } else if (!versionLog) {
    return {};
  }

  if (storedMap.versionedRecords?.versionId !== log.versionId) {
    storedMap.versionedRecords = { versionId: log.versionId, keys: new Set() };
  }
  const { keys } = storedMap.versionedRecords;
  for (const change of changes) {
    const key = getChangeKey(change);
    if (!keys.has(key)) {
      keys.add(key);
      rows.push(change);
    }
    if (!change.after) {
      log.lastRemovalTime = time;
    }
  }
  addReleasedImages(storedMap, log);
  const appended = appendSegments(mapId, log, encodeVersionSegments(rows));
  storedMap.versionLog = appended.log;
  return appended.entries;
}
