import type { DueCalendar } from '@abstract/records/dueCalendar';
import type {
  MapDocument,
  MapRecord,
  RecordChange,
} from '@abstract/records/types';
import type { Services } from '@shared/services/types';

import type { TombstoneExpiry } from '../lib/tombstoneExpiry';
import type { PendingEdit } from './edits/pendingEdits';
import type { MapStore } from './store/MapStore';
import type { DataLoss } from './store/types';

export type StorageServices = Pick<
  Services,
  'storage' | 'journalStorage' | 'tabs' | 'clock'
>;

export type MapSummary = {
  id: string;
  title: string;
  /** The time of the latest edit. */
  updatedAt: string;
  deletedAt: string | null;
  /** Changes with every stored change to a record. */
  revision: number;
  /** The map is still being downloaded. */
  isLoading: boolean;
  /** Another device has sent only part of the map. */
  isArriving: boolean;
  isUnreadable: boolean;
  dataLoss?: DataLoss;
  expiry?: TombstoneExpiry;
  dueCalendar?: DueCalendar;
  /** `null` when the manifest is unreadable. */
  map: MapRecord | null;
};

/** `summary` is `null` for a map that left the library. */
export type SummaryUpdate = { mapId: string; summary: MapSummary | null };

/** `uris` holds one data URI for each kind of card. A format 1 tab writes none. */
export type Thumbnail = { revision: number; uris?: Record<string, string> };

export type SaveStatus = 'saved' | 'saving' | 'failed' | 'newerFormat';

export type DocumentSnapshot =
  | { status: 'ready'; document: MapDocument }
  | { status: 'loading' | 'unreadable' }
  | { status: 'notFound'; replacementMapId?: string };

/** Every read includes the changes that are not stored yet. */
export type MapRepository = {
  /** Queues `changes` for storage. A failure is reported through the save status. */
  saveChanges: (mapId: string, changes: RecordChange[]) => void;
  /** Stores a map with new ids whole, or rejects and stores nothing. */
  addDocument: (document: MapDocument) => Promise<void>;
  /** Like `addDocument`, in one write for all of `documents`. */
  addDocuments: (documents: readonly MapDocument[]) => Promise<void>;
  /** Keeps a new map in memory, outside the library, until `saveChanges` changes it. */
  setProvisionalDocument: (document: MapDocument) => void;
  /** Removes a map from this device and leaves no tombstone. */
  removeDocument: (mapId: string) => Promise<void>;
  /** Resolves once a write of every queued change has succeeded or failed. */
  flush: () => Promise<void>;
  getSaveStatus: () => SaveStatus;
  subscribeToSaveStatus: (listener: (status: SaveStatus) => void) => () => void;

  /** Without `mapIds`, loads all. */
  loadSummaries: (mapIds?: string[]) => Promise<void>;
  listSummaries: () => MapSummary[];
  /** Reports the changes of one task together. */
  subscribeToSummaries: (
    listener: (updates: SummaryUpdate[]) => void,
  ) => () => void;

  /** Resolves to `null` for a missing or unreadable map. */
  readDocument: (mapId: string) => Promise<MapDocument | null>;
  /** Like `readDocument` for each of `mapIds`, with one request to storage. */
  scanDocuments: (
    mapIds: readonly string[],
    visitDocument: (document: MapDocument) => void,
  ) => Promise<void>;
  /**
   * Reads a map for editing. The snapshot goes to a callback because an edit
   * could otherwise occur between its creation and its use.
   */
  readSnapshot: (
    mapId: string,
    onSnapshot: (snapshot: DocumentSnapshot) => void,
  ) => Promise<void>;

  readThumbnail: (mapId: string) => Promise<Thumbnail | null>;
  writeThumbnail: (mapId: string, thumbnail: Thumbnail) => Promise<void>;

  /** Record-level access, for sync and maintenance. */
  mapStore: MapStore;
  listPendingEdits: (mapId: string) => readonly PendingEdit[];
};

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    mapRepository: MapRepository;
  }
}
