export type SyncMembership = {
  spaceId: string;
  /** `<uid>:<auth_time>` of the sign-in that the space accepts from this device. */
  ownerKey: string;
};

export type PairCode = {
  code: string;
  /** Epoch milliseconds on this device's clock. */
  expiresAt: number;
};

export type SpaceAccess = 'readWrite' | 'readOnly' | 'hidden';

/** What happens to this device's maps when it joins a space. */
export type JoinMode = 'merge' | 'replace';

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

export type SyncStatus = {
  phase: 'idle' | 'syncing' | 'synced' | 'offline' | 'retrying' | 'denied';
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
  unsentCount: number;
  progress: SyncProgress | null;
};

/** The state of sync as the user reads it. */
export type SyncSummary =
  'off' | 'paused' | 'offline' | 'retrying' | 'syncing' | 'synced';
