import type {
  CollectionName,
  DecorationRecord,
  MapRecord,
  NodeRecord,
  RecordEntry,
  RelationRecord,
} from '@abstract/records/types';
import type { RecordVersion } from '@abstract/records/versions';

export type RecordKey = `${CollectionName}/${string}`;

/** Marks a record whose stored version the sync space has not acknowledged. */
export type QueueEntry = {
  /** The cloud version on which the record is based; `null` when none is known. */
  baseVersion: RecordVersion | null;
  /** The text that the user replaced. Absent when the text was not edited. */
  replacedText?: string;
  /** The record never left this device, so no cloud copy can exist. */
  isUnpublished?: true;
  /** Conflict notes that must be committed together with the record. */
  noteIds?: string[];
};

export type ContentEntry = RecordEntry<Exclude<CollectionName, 'maps'>>;

/** A later row supersedes an earlier one with the same key. `null` dequeues. */
export type Row =
  | ContentEntry
  | { collection: 'queue'; key: RecordKey; queueEntry: QueueEntry | null };

/** Locates the rows of a map: chunks, followed by one log segment per write. */
export type SegmentLayout = {
  /** Random per snapshot, so a snapshot never overwrites a stored value. */
  generation: string;
  snapshotChunkCount: number;
  chunkCount: number;
  logCount: number;
  chunkRowCount: number;
};

export type MapHeader = {
  mapId: string;
  /** `null` before the Map record is downloaded and after it expired. */
  map: MapRecord | null;
  /** The space to which the queue refers; `null` for a map that never synced. */
  spaceId: string | null;
  /** `dropped`: the map was purged or expired, and its content was removed. */
  contentState: 'complete' | 'downloading' | 'dropped';
  /** The last stored change of each recent writer, so that a replay skips it. */
  writerSequences: [writerId: string, sequence: number][];
};

export type Manifest = MapHeader & {
  /** Increases with every write that changes a record. */
  revision: number;
  /** The latest `updatedAt` of any record. */
  updatedAt: string;
  oldestTombstoneAt: string | null;
  hasRoot: boolean;
  recordCount: number;
  unsentCount: number;
  layout: SegmentLayout;
};

/** The mutable in-memory copy of one map. Valid only while its lock is held. */
export type StoredMap = MapHeader & {
  nodes: Map<string, NodeRecord>;
  decorations: Map<string, DecorationRecord>;
  relations: Map<string, RelationRecord>;
  queue: Map<RecordKey, QueueEntry>;
  /** As last read or written; `null` for a map that is not stored. */
  manifest: Manifest | null;
  logRows: Row[];
  transaction: MapTransaction;
};

/** What the running update has done to a `StoredMap`. */
type MapTransaction = {
  rows: Row[];
  /** Removals have no row, so they are stored by a new snapshot. */
  hasRemovals?: boolean;
  /** The open document of this tab already has every changed record. */
  isDisplayed?: boolean;
  isMapRemoved?: boolean;
};
