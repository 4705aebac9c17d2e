import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import {
  substituteFreePaper,
  substituteFreeSticker,
} from '@abstract/records/plusContent';
import type { RecordVersion } from '@abstract/records/versions';
import { findRootNode } from '@entities/map/api/edits/findNearestLiveNode';
import { trackCommit } from '@entities/map/api/edits/queueEntries';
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

import {
  MAX_TRANSACTION_DOCUMENT_COUNT,
  type CloudEntry,
} from '../../api/types';
import { hasUnsentDeletion } from '../merge/deletionConflicts';
import { describeFirstUpload } from '../merge/firstUploads';
import { findBaseVersion } from '../merge/mergeCloudRecord';
import type { MergeContext, PlusContentPolicy } from '../types';

const MAX_CONCURRENT_BATCH_COUNT = 12;

export type Upload = QueueEntry & { key: RecordKey; entry: CloudEntry };

/** Groups of a record and its conflict notes. A group is never split. */
export type Batch = Upload[][];

export type UploadPlan = {
  mapId: string;
  /** The last known cloud version of the Map record. */
  mapBaseVersion: RecordVersion | null;
  batches: Batch[];
  hasMore: boolean;
};

type Parameters = {
  plusContentPolicy: PlusContentPolicy;
  skippedKeys: ReadonlySet<RecordKey>;
};

function substitutePlusContent(storedMap: StoredMap, context: WriteContext) {
  const { map, decorations } = storedMap;
  if (map) {
    updateLocalRecord(
      storedMap,
      context,
      'maps',
      map,
      substituteFreePaper(map),
      'low',
    );
  }
  decorations.forEach(record =>
    updateLocalRecord(
      storedMap,
      context,
      'decorations',
      record,
      substituteFreeSticker(record),
      'low',
    ),
  );
}

/** Yields the Map record and the root, the records with conflict notes, then the rest. */
function* listGroups(
  storedMap: StoredMap,
  { plusContentPolicy, skippedKeys }: Parameters,
  context: MergeContext,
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
    const { origin, baseValues, baseVersion } = queueEntry;
    const metadata = {
      // The base values of a purged map hold its title.
      ...(origin &&
        !storedMap.map?.purgeRequestedAt && {
          origin: { ...origin, baseValues },
        }),
      ...(entry.collection === 'maps' &&
        !baseVersion && {
          firstUpload: describeFirstUpload(storedMap, context.serverTime),
        }),
    };
    return [{ ...queueEntry, key, entry: { ...entry, ...metadata } }];
  }

  const keys = [...queue.keys()];
  const keysWithNotes = keys.filter(key => queue.get(key)?.noteIds);
  const rootKey = `nodes/${findRootNode(storedMap)?.id}` as const;
  for (const key of [getMapKey(mapId), rootKey, ...keysWithNotes, ...keys]) {
    const [upload] = skippedKeys.has(key) ? [] : takeUpload(key);
    if (
      upload &&
      (plusContentPolicy !== 'defer' || !isPlusEntry(upload.entry))
    ) {
      const noteIds =
        upload.noteIds?.slice(1 - MAX_TRANSACTION_DOCUMENT_COUNT) ?? [];
      yield [upload, ...noteIds.flatMap(id => takeUpload(`decorations/${id}`))];
    }
  }
}

/** Takes the batches that can be committed concurrently from the map's queue. */
export function prepareBatches(
  storedMap: StoredMap,
  context: MergeContext,
  parameters: Parameters,
): UploadPlan {
  if (parameters.plusContentPolicy === 'substitute') {
    substitutePlusContent(storedMap, context);
  }
  const { mapId } = storedMap;
  const mapBaseVersion = findBaseVersion(storedMap, getMapKey(mapId));
  const batches: Batch[] = [];
  // Other devices need the record of a new or deleted map before its content.
  const maxBatchCount =
    mapBaseVersion && !hasUnsentDeletion(storedMap)
      ? MAX_CONCURRENT_BATCH_COUNT
      : 1;
  let remainingCapacity = 0;
  for (const group of listGroups(storedMap, parameters, context)) {
    if (group.length > remainingCapacity) {
      if (batches.length === maxBatchCount) {
        return { mapId, mapBaseVersion, batches, hasMore: true };
      }
      batches.push([]);
      remainingCapacity = MAX_TRANSACTION_DOCUMENT_COUNT;
    }
    batches.at(-1)?.push(group);
    remainingCapacity -= group.length;
    for (const { key, entry, ...queueEntry } of group) {
      // Stored before the commit, whose response may be lost.
      const sentEntry = trackCommit(queueEntry, entry.record);
      if (!areValuesEqual(sentEntry, queueEntry)) {
        setQueueEntry(storedMap, key, sentEntry);
      }
    }
  }
  return { mapId, mapBaseVersion, batches, hasMore: false };
}
