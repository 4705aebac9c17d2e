import type { Fields } from '@abstract/records/fields/fieldValues';
import type { CollectionName, RecordEntry } from '@abstract/records/types';
import type {
  FirstUpload,
  RecordKey,
  RecordOrigin,
} from '@entities/map/api/store/types';

/** Rules may call `get()` 20 times per commit, and do so once per document. */
export const MAX_TRANSACTION_DOCUMENT_COUNT = 20;

export type CloudEntry = RecordEntry & {
  /**
   * Lets another device from the same previous space find the common base. Only
   * the first version in this space has `baseValues`.
   */
  origin?: RecordOrigin & { baseValues?: Fields };
  /** Only with a Map record. */
  firstUpload?: FirstUpload;
};

export type CloudRecords = {
  /** The records that passed validation. */
  entries: CloudEntry[];
  /** The keys of all documents, valid or not. */
  keys: RecordKey[];
  /** A document is invalid or has a newer schema, so `entries` lacks content. */
  hasNewerRecords?: true;
};

export type CloudSnapshot = CloudRecords & {
  /** The highest `syncedAt` of the documents, in ms; 0 without documents. */
  latestSyncedAt: number;
  /** Unless `current`, changes may be missing: more follow, or the server is unreachable. */
  state: 'current' | 'partial' | 'interrupted';
};

/** The values of `syncedAt`, in ms, from `sinceTime` up to but excluding `beforeTime`. */
export type TimeRange = { sinceTime: number; beforeTime: number };

/** A space holds an image once for each map that shows it, so a purge of one map affects no other. */
export type ImageKey = { mapId: string; imageId: string };

export type RemoteImageStore = {
  /** Transfers none of the image's bytes. */
  hasImage: (key: ImageKey) => Promise<boolean>;
  /** Resolves to a data URI, or to `null` when the space lacks the image. */
  readImage: (key: ImageKey) => Promise<string | null>;
  /** Refused when the image exists. */
  writeImage: (key: ImageKey, dataUri: string) => Promise<void>;
};

/** The records of one sync space. Every method fails with a `RemoteError`. */
export type RemoteStore = RemoteImageStore & {
  /** Resolves to a recent server time, in ms, that is not in the future. */
  getServerTime: () => Promise<number>;
  /** Counts the records synced from `sinceTime` on. */
  countRecords: (
    collection: CollectionName,
    sinceTime: number,
  ) => Promise<number>;
  /** Omits the keys that have no document. */
  readRecords: (keys: RecordKey[]) => Promise<CloudEntry[]>;
  /** Passes the records synced within `range` to `onPage`, page by page. */
  fetchRecords: (
    collection: CollectionName,
    range: TimeRange,
    onPage: (page: CloudRecords) => Promise<void>,
  ) => Promise<void>;
  /** Reports the records synced from `sinceTime` on, then each change. */
  subscribe: (
    collection: CollectionName,
    sinceTime: number,
    onSnapshot: (snapshot: CloudSnapshot) => void,
    onError: (error: RemoteError) => void,
  ) => () => void;
  /**
   * Reads `keys`, then commits the result of `getWrites` unless one of those
   * documents has changed. Never retries.
   */
  runTransaction: (
    keys: RecordKey[],
    getWrites: (cloudEntries: CloudEntry[]) => CloudEntry[],
  ) => Promise<void>;
};

/**
 * `denied`: the device may not read the space. `refused`: a commit was rejected
 * by the rules or lost a race. After `unreachable` a commit may have succeeded.
 */
export type RemoteErrorReason = 'unreachable' | 'denied' | 'refused' | 'failed';

export class RemoteError extends Error {
  readonly reason: RemoteErrorReason;

  constructor(reason: RemoteErrorReason, message: string) {
    super(message);
    this.name = 'RemoteError';
    this.reason = reason;
  }
}

export function getErrorReason(error: unknown): RemoteErrorReason {
  return error instanceof RemoteError ? error.reason : 'failed';
}
