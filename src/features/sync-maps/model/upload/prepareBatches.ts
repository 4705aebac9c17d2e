import {
  substituteFreePaper,
  substituteFreeSticker,
} from '@abstract/records/plusContent';
import type { RecordEntry } from '@abstract/records/types';
import type { RecordVersion } from '@abstract/records/versions';
import { updateLocalRecord } from '@entities/map/api/edits/writeLocalRecord';
import {
  findStoredEntry,
  getMapKey,
  setQueueEntry,
} from '@entities/map/api/store/storedMap';
import type {
  QueueEntry,
  RecordKey,
  StoredMap,
} from '@entities/map/api/store/types';
import { isPlusEntry } from '@entities/map/lib/isPlusEntry';
import type { WriteContext } from '@entities/map/model/commands/types';

import { MAX_TRANSACTION_DOCUMENT_COUNT } from '../../api/types';
import { findBaseVersion } from '../merge/mergeCloudRecord';
import type { PlusContentPolicy } from '../types';

/** Every transaction also reads the Map record. */
const MAX_BATCH_RECORD_COUNT = MAX_TRANSACTION_DOCUMENT_COUNT - 1;
const MAX_CONCURRENT_BATCH_COUNT = 12;

export type Upload = QueueEntry & { key: RecordKey; entry: RecordEntry };

export type Batch = {
  mapId: string;
  /** The last known cloud version of the Map record. */
  mapBaseVersion: RecordVersion | null;
  /** Each group is a record with its conflict notes, and is never split. */
  groups: Upload[][];
};

type Parameters = {
  plusContentPolicy: PlusContentPolicy;
  skippedKeys: ReadonlySet<RecordKey>;
};

function substitutePlusContent(storedMap: StoredMap, context: WriteContext) {
  const incidentalContext = { ...context, time: 0 };
  const { map, decorations } = storedMap;
  if (map) {
    updateLocalRecord(
      storedMap,
      incidentalContext,
      'maps',
      map,
      substituteFreePaper(map),
    );
  }
  decorations.forEach(record =>
    updateLocalRecord(
      storedMap,
      incidentalContext,
      'decorations',
      record,
      substituteFreeSticker(record),
    ),
  );
}

/** Yields the Map record, then the records with conflict notes, then the rest. */
function* listGroups(
  storedMap: StoredMap,
  { plusContentPolicy, skippedKeys }: Parameters,
): Generator<Upload[]> {
  const { queue, mapId } = storedMap;
  const visitedKeys = new Set<RecordKey>();
  function takeUpload(key: RecordKey): Upload[] {
    const queueEntry = queue.get(key);
    const entry = findStoredEntry(storedMap, key);
    if (!queueEntry || !entry || visitedKeys.has(key)) {
      return [];
    }
    visitedKeys.add(key);
    return [{ ...queueEntry, key, entry }];
  }

  const keys = [...queue.keys()];
  const keysWithNotes = keys.filter(key => queue.get(key)?.noteIds);
  for (const key of [getMapKey(mapId), ...keysWithNotes, ...keys]) {
    const [upload] = skippedKeys.has(key) ? [] : takeUpload(key);
    if (
      upload &&
      (plusContentPolicy !== 'defer' || !isPlusEntry(upload.entry))
    ) {
      const noteIds = upload.noteIds?.slice(1 - MAX_BATCH_RECORD_COUNT) ?? [];
      yield [upload, ...noteIds.flatMap(id => takeUpload(`decorations/${id}`))];
    }
  }
}

/** Takes the batches that can be committed concurrently from the map's queue. */
export function prepareBatches(
  storedMap: StoredMap,
  context: WriteContext,
  parameters: Parameters,
): { batches: Batch[]; hasMore: boolean } {
  if (parameters.plusContentPolicy === 'substitute') {
    substitutePlusContent(storedMap, context);
  }
  const { mapId } = storedMap;
  const mapBaseVersion = findBaseVersion(storedMap, getMapKey(mapId));
  const batches: Batch[] = [];
  let maxBatchCount = MAX_CONCURRENT_BATCH_COUNT;
  let remainingCapacity = 0;
  for (const group of listGroups(storedMap, parameters)) {
    if (group.length > remainingCapacity) {
      if (batches.length === maxBatchCount) {
        return { batches, hasMore: true };
      }
      batches.push({ mapId, mapBaseVersion, groups: [] });
      remainingCapacity = MAX_BATCH_RECORD_COUNT;
    }
    batches.at(-1)?.groups.push(group);
    remainingCapacity -= group.length;
    for (const { key, entry, isUnpublished, ...queueEntry } of group) {
      if (isUnpublished) {
        // Stored before the commit, whose response may be lost.
        setQueueEntry(storedMap, key, queueEntry);
      }
      if (entry.collection === 'maps') {
        // Writing it would abort the other transactions, which read it.
        maxBatchCount = 1;
      }
    }
  }
  return { batches, hasMore: false };
}
