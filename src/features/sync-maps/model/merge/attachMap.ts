import type { AnyRecord, WritePriority } from '@abstract/records/types';
import { getVersion } from '@abstract/records/versions';
import {
  getRecordKey,
  listStoredEntries,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type {
  QueueEntry,
  RecordOrigin,
  StoredMap,
} from '@entities/map/api/store/types';

function findOrigin(
  { spaceId, schemaVersion = 1 }: StoredMap,
  record: AnyRecord,
  queueEntry: QueueEntry | undefined,
): RecordOrigin | undefined {
  const baseVersion = queueEntry ? queueEntry.baseVersion : record;
  return spaceId && baseVersion && !queueEntry?.hasUntrackedChanges
    ? { spaceId, ...getVersion(baseVersion), schemaVersion }
    : queueEntry?.origin;
}

/** Queues every record without a base version. An unsent edit keeps its priority. */
export function queueAllRecords(
  storedMap: StoredMap,
  priority?: WritePriority,
): void {
  for (const entry of listStoredEntries(storedMap)) {
    const key = getRecordKey(entry);
    const queueEntry = storedMap.queue.get(key);
    const hasUnsentEdit = !!queueEntry && !queueEntry.priority;
    setQueueEntry(storedMap, key, {
      baseVersion: null,
      baseValues: queueEntry?.baseValues ?? {},
      ...(priority && !hasUnsentEdit && { priority }),
      ...(storedMap.spaceId === null
        ? { isUnpublished: true }
        : {
            hasUntrackedChanges: true,
            origin: findOrigin(storedMap, entry.record, queueEntry),
          }),
    });
  }
}

/** Queues every record of a map that is new to space `spaceId`. */
export function attachMap(
  storedMap: StoredMap,
  spaceId: string,
  time: number,
): void {
  const isOriginal = storedMap.spaceId === null && storedMap.map !== null;
  storedMap.copyStartTime ??= isOriginal ? 0 : time;
  if (storedMap.spaceId !== spaceId) {
    queueAllRecords(storedMap);
    storedMap.spaceId = spaceId;
    storedMap.firstUpload = undefined;
  }
}
