export type SyncMembership = {
  spaceId: string;
  /** `<uid>:<auth_time>` of the sign-in that the space accepts from this device. */
  ownerKey: string;
  /** The signed-in user who agreed to sync with the space of another account. */
  approvedByUid?: string;
};

export type PairCode = {
  code: string;
  spaceId: string;
  /** Epoch milliseconds on this device's clock. */
  expiresAt: number;
};

export type SpaceAccess = 'readWrite' | 'readOnly' | 'hidden';

/** What happens to this device's maps when it joins a space. */
export type JoinMode = 'merge' | 'replace';

/** What to do with this device's maps if the server lists it in a space. */
export type PendingJoin = 'merge' | 'ask';

/** The parameters of the sync engine. */
export type SyncTarget = SyncMembership & {
  access: SpaceAccess;
  allowsPlusContent: boolean;
};

export type SyncProgress = {
  direction: 'upload' | 'download';
  completedCount: number;
  totalCount: number;
};

/** Why the first snapshot of the space, which the engine needs, has not arrived. */
export type SpaceFailure = 'offline' | 'denied';

export type SyncStatus = {
  phase: 'idle' | 'syncing' | 'synced' | 'offline' | 'retrying' | 'denied';
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
  unsentCount: number;
  /** The space has records that only a later build can read in full. */
  hasNewerRecords: boolean;
  /** Another device has sent only part of a map. */
  hasArrivingMaps: boolean;
  progress: SyncProgress | null;
};

/** The state of sync as the user reads it. */
export type SyncSummary =
  | 'off'
  | 'paused'
  | 'offline'
  | 'outdated'
  | 'retrying'
  | 'syncing'
  | 'arriving'
  | 'synced';
