import type {
  MapDocument,
  MapRecord,
  RecordChange,
} from '@abstract/records/types';
import type { Services } from '@shared/services/types';

import type { PendingChange } from './edits/pendingChanges';
import type { MapStore } from './store/MapStore';

export type StorageServices = Pick<
  Services,
  'storage' | 'journalStorage' | 'tabs' | 'clock'
>;

export type MapSummary = {
  id: string;
  title: string;
  /** The latest `updatedAt` of any record of the map. */
  updatedAt: string;
  deletedAt: string | null;
  /** Changes with every stored change to a record. */
  revision: number;
  /** The map is still being downloaded. */
  isLoading: boolean;
  isUnreadable: boolean;
  /** `null` when the manifest is unreadable. */
  map: MapRecord | null;
};

export type Thumbnail = { revision: number; uri: string };

export type SaveStatus = 'saved' | 'saving' | 'failed' | 'newerFormat';

export type DocumentSnapshot =
  | { status: 'ready'; document: MapDocument }
  | { status: 'loading' | 'notFound' | 'unreadable' };

/** Every read includes the changes that are not stored yet. */
export type MapRepository = {
  /** Queues `changes` for storage. A failure is reported through the save status. */
  saveChanges: (mapId: string, changes: RecordChange[]) => void;
  /** Stores a map with new ids whole, or rejects and stores nothing. */
  addDocument: (document: MapDocument) => Promise<void>;
  /** Removes a map from this device and leaves no tombstone. */
  removeDocument: (mapId: string) => Promise<void>;
  /** Resolves once a write of every queued change has succeeded or failed. */
  flush: () => Promise<void>;
  getSaveStatus: () => SaveStatus;
  subscribeToSaveStatus: (listener: (status: SaveStatus) => void) => () => void;

  loadSummaries: () => Promise<void>;
  listSummaries: () => MapSummary[];
  /** `summary` is `null` for a map that left the library. */
  subscribeToSummaries: (
    listener: (mapId: string, summary: MapSummary | null) => void,
  ) => () => void;

  /** Resolves to `null` for a missing or unreadable map. */
  readDocument: (mapId: string) => Promise<MapDocument | null>;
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
  listPendingChanges: (mapId: string) => readonly PendingChange[];
};

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    mapRepository: MapRepository;
  }
}
