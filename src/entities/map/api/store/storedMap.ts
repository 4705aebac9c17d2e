import type {
  CollectionName,
  MapDocument,
  MapRecord,
  RecordEntry,
} from '@abstract/records/types';
import { RECORD_SCHEMA_VERSION } from '@abstract/records/versions';

import { listContentEntries } from '../../lib/mapDocument';
import { trackEditTime } from './editTime';
import { trackReviewState } from './manifestCalendar';
import type {
  ContentEntry,
  QueueEntry,
  RecordKey,
  Row,
  StoredMap,
} from './types';

export function createStoredMap(mapId: string): StoredMap {
  return {
    mapId,
    map: null,
    spaceId: null,
    contentState: 'complete',
    writerSequences: [],
    schemaVersion: RECORD_SCHEMA_VERSION,
    nodes: new Map(),
    decorations: new Map(),
    relations: new Map(),
    queue: new Map(),
    manifest: null,
    logRows: [],
    transaction: { rows: [] },
  };
}

export function getRecordKey({ collection, record }: RecordEntry): RecordKey {
  return `${collection}/${record.id}`;
}

export const getMapKey = (mapId: string): RecordKey => `maps/${mapId}`;

export function parseRecordKey(key: RecordKey) {
  return key.split('/') as [collection: CollectionName, id: string];
}

export function findStoredEntry(
  storedMap: StoredMap,
  key: RecordKey,
): RecordEntry | undefined {
  const [collection, id] = parseRecordKey(key);
  const record =
    collection === 'maps' ? storedMap.map : storedMap[collection].get(id);
  return record ? ({ collection, record } as RecordEntry) : undefined;
}

export function listStoredEntries(storedMap: StoredMap): RecordEntry[] {
  const entries = listContentEntries(storedMap);
  return storedMap.map
    ? [{ collection: 'maps', record: storedMap.map }, ...entries]
    : entries;
}

/** Unlike `new Map(source)`, allocates no array per entry. */
function copyMap<Value>(source: Map<string, Value>): Map<string, Value> {
  const copy = new Map<string, Value>();
  source.forEach((value, key) => copy.set(key, value));
  return copy;
}

/** Returns a copy of the records that stays valid after the lock is released. */
export function copyStoredRecords(
  storedMap: StoredMap,
  map: MapRecord,
): MapDocument {
  return {
    map,
    nodes: copyMap(storedMap.nodes),
    decorations: copyMap(storedMap.decorations),
    relations: copyMap(storedMap.relations),
  };
}

export function applyRow(storedMap: StoredMap, row: Row): void {
  if (row.collection !== 'queue') {
    const records: Map<string, ContentEntry['record']> =
      storedMap[row.collection];
    records.set(row.record.id, row.record);
  } else if (row.queueEntry) {
    storedMap.queue.set(row.key, row.queueEntry);
  } else {
    storedMap.queue.delete(row.key);
  }
}

function appendRow(storedMap: StoredMap, row: Row): void {
  applyRow(storedMap, row);
  storedMap.transaction.rows.push(row);
}

function trackPreviousRecord(storedMap: StoredMap, entry: RecordEntry): void {
  const { manifest, transaction } = storedMap;
  const key = manifest && getRecordKey(entry);
  if (key && !transaction.previousRecords?.has(key)) {
    transaction.previousRecords ??= new Map();
    transaction.previousRecords.set(
      key,
      findStoredEntry(storedMap, key)?.record,
    );
  }
}

/** Writes a record and leaves its queue entry as it is. */
export function putRecord(storedMap: StoredMap, entry: RecordEntry): void {
  trackEditTime(storedMap, entry);
  trackReviewState(storedMap, entry);
  trackPreviousRecord(storedMap, entry);
  storedMap.transaction.hasImageChanges ||=
    entry.collection === 'nodes' &&
    entry.record.imageId !== storedMap.nodes.get(entry.record.id)?.imageId;
  if (entry.collection === 'maps') {
    storedMap.map = entry.record;
  } else {
    appendRow(storedMap, entry);
  }
}

/** Makes sync upload an image, unless the space already has it. */
export function enqueueImage(storedMap: StoredMap, imageId: string): void {
  const { unsentImageIds = [] } = storedMap;
  if (!unsentImageIds.includes(imageId)) {
    storedMap.unsentImageIds = [...unsentImageIds, imageId];
  }
}

/** Queues the image of a node whose cloud version may not refer to it. */
function enqueueNodeImage(storedMap: StoredMap, key: RecordKey): void {
  const { queue, nodes } = storedMap;
  const queueEntry = queue.get(key);
  const imageId = queueEntry && nodes.get(parseRecordKey(key)[1])?.imageId;
  if (
    imageId &&
    (!queueEntry.baseVersion || 'imageId' in queueEntry.baseValues)
  ) {
    enqueueImage(storedMap, imageId);
  }
}

/** The entry that it replaces leaves its image queued, so an image follows its node. */
export function setQueueEntry(
  storedMap: StoredMap,
  key: RecordKey,
  queueEntry: QueueEntry | null,
): void {
  enqueueNodeImage(storedMap, key);
  if (queueEntry || storedMap.queue.has(key)) {
    appendRow(storedMap, { collection: 'queue', key, queueEntry });
  }
}

/** Removes a record and its queue entry, and leaves no tombstone. */
export function removeRecord(storedMap: StoredMap, entry: ContentEntry): void {
  trackPreviousRecord(storedMap, entry);
  storedMap[entry.collection].delete(entry.record.id);
  storedMap.queue.delete(getRecordKey(entry));
  storedMap.transaction.hasRemovals = true;
}

/** Removes every record except the Map record. */
export function dropContent(storedMap: StoredMap): void {
  listContentEntries(storedMap).forEach(entry =>
    removeRecord(storedMap, entry),
  );
  storedMap.contentState = 'dropped';
  storedMap.awaitedUpload = undefined;
  storedMap.copyStartTime = undefined;
  // The log can still hold text, in superseded queue entries.
  storedMap.transaction.hasRemovals = true;
}

export function removeStoredMap(storedMap: StoredMap): void {
  storedMap.transaction.isMapRemoved = true;
}
