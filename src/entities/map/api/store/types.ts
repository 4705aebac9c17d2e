import type { DueCalendar, StateChange } from '@abstract/records/dueCalendar';
import type { Fields } from '@abstract/records/fields/fieldValues';
import type {
  AnyRecord,
  CollectionName,
  DecorationRecord,
  MapRecord,
  NodeRecord,
  RecordEntry,
  RelationRecord,
  WritePriority,
} from '@abstract/records/types';
import type { RecordVersion } from '@abstract/records/versions';

import type { TombstoneExpiry } from '../../lib/tombstoneExpiry';
import type { VersionTrigger } from '../../lib/versions/types';
import type { VersionLog } from '../versions/versionLog';

export type RecordKey = `${CollectionName}/${string}`;

/** The version of a record that a previous space acknowledged last. */
export type RecordOrigin = RecordVersion & {
  spaceId: string;
  /** The schema under which the device downloaded that version. */
  schemaVersion: number;
};

/** Describes the upload that added a map to a space. */
export type FirstUpload = {
  recordCount: number;
  /** Server time in ms. */
  startTime: number;
};

/** Marks a record whose stored version the sync space has not acknowledged. */
export type QueueEntry = {
  /** The cloud version on which the record is based; `null` when none is known. */
  baseVersion: RecordVersion | null;
  /** The base value of each field changed here; `null` for an absent one. */
  baseValues: Fields;
  /** The changed values of recent commits whose result is unknown. */
  sentValues?: Fields[];
  /** The fields in `baseValues` that only low-priority writes changed. */
  lowPriorityFields?: string[];
  /** Low when the entry holds no edit. */
  priority?: WritePriority;
  /** Fields outside `baseValues` may also differ from the base. */
  hasUntrackedChanges?: true;
  /** The version to which `baseValues` refer, if it is from another space. */
  origin?: RecordOrigin;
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

export type DataLoss = 'damagedValue' | 'unstoredEdit';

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
  /** Set until the user dismisses the notice. */
  dataLoss?: DataLoss;
  /** Keys of damaged values. They are kept for as long as the map is. */
  damagedKeys?: string[];
  /** Damage may have removed records that the space has. */
  needsFullDownload?: true;
  expiry?: TombstoneExpiry;
  /** Records may lack the fields that were added after this schema. Absent means 1. */
  schemaVersion?: number;
  /** The upload that added the map to space `spaceId`; `null` for one of schema 1. */
  firstUpload?: FirstUpload | null;
  /** Set while another device's first upload of the map has arrived only in part. */
  awaitedUpload?: FirstUpload;
  /** Device time in ms. The device's earlier versions may be of a copy that it discarded. */
  copyStartTime?: number;
  /** The copy that keeps the content of a map which the space purged. */
  replacementMapId?: string;
  announcedConflictIds?: string[];
  /** The images that the space may lack for this map. */
  unsentImageIds?: string[];
  versionLog?: VersionLog;
};

export type Manifest = MapHeader & {
  /** Increases with every write that changes a record. */
  revision: number;
  /** The latest `updatedAt` of any record. */
  updatedAt: string;
  /** The date of the map in the library. */
  editedAt?: string;
  oldestTombstoneAt: string | null;
  hasRoot: boolean;
  recordCount: number;
  unsentCount: number;
  dueCalendar?: DueCalendar;
  /** The images of all nodes, tombstones included. */
  imageIds?: string[];
  /** When each image that undo can restore left `imageIds`. */
  releasedImages?: [imageId: string, releasedAt: string][];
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
  /** The records that this tab has stored for the newest version. */
  versionedRecords?: { versionId: string; keys: Set<RecordKey> };
  transaction: MapTransaction;
};

/** What the running update has done to a `StoredMap`. */
type MapTransaction = {
  rows: Row[];
  /** Each written or removed record of a stored map, as it was before. */
  previousRecords?: Map<RecordKey, AnyRecord | undefined>;
  isLocalEdit?: boolean;
  /** Starts a version if the transaction is a local edit. */
  requestedTrigger?: VersionTrigger;
  /** The latest `updatedAt` of an edited record. */
  editedAt?: string;
  /** Removals have no row, so they are stored by a new snapshot. */
  hasRemovals?: boolean;
  hasImageChanges?: boolean;
  reviewChanges?: StateChange[];
  /** The open document of this tab already has every changed record. */
  isDisplayed?: boolean;
  isMapRemoved?: boolean;
  /** Present in a repair: copies of the damaged values that it overwrites. */
  copiedValues?: Record<string, string>;
};
