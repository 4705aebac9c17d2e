import type { ImageStore } from '@entities/map/api/images/createImageStore';
import type { MapRepository } from '@entities/map/api/types';
import type { WriteContext } from '@entities/map/model/commands/types';
import type {
  SpaceAccess,
  SyncProgress,
} from '@entities/sync-space/model/types';
import type { Services } from '@shared/services/types';

import type { RemoteErrorReason, RemoteStore } from '../api/types';

/** What an upload does with Plus paper and stickers. */
export type PlusContentPolicy = 'upload' | 'substitute' | 'defer';

export type SyncOptions = {
  spaceId: string;
  access: SpaceAccess;
  deviceId: string;
  imageStore: ImageStore;
  mapRepository: MapRepository;
  services: Pick<Services, 'clock' | 'network' | 'storage' | 'tabs'>;
  loadRemoteStore: () => Promise<RemoteStore>;
  getPlusContentPolicy: () => PlusContentPolicy;
};

export type MergeContext = WriteContext &
  Pick<MapRepository, 'addDocument' | 'listPendingEdits'> &
  Pick<ImageStore, 'isImageMissing'> & {
    /** Server time in ms at the start of the session. */
    serverTime: number;
  };

export type SessionActivity = {
  /** The changes that the space had when the session started are stored. */
  isDownloaded: boolean;
  isUploading: boolean;
  /** A listener has lost its connection, which the SDK restores by itself. */
  isInterrupted: boolean;
  /** The phase of the engine once the records are synced. */
  imagePhase: 'synced' | 'syncing' | 'retrying';
  progress: SyncProgress | null;
  failure: RemoteErrorReason | null;
  lastSyncedAt: number | null;
  hasNewerRecords: boolean;
};

export type SessionListener = {
  onActivity: (activity: Partial<SessionActivity>) => void;
  /** The session cannot continue; a new one follows after a backoff. */
  onError: (error: unknown) => void;
  /** The session is out of date; a new one follows at once. */
  onExpire: () => void;
};
