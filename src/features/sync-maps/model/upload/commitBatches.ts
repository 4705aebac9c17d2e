import {
  compareVersions,
  getVersion,
  type RecordVersion,
} from '@abstract/records/versions';
import { getMapKey, getRecordKey } from '@entities/map/api/store/storedMap';
import type { RecordKey } from '@entities/map/api/store/types';

import {
  getErrorReason,
  type CloudEntry,
  type RemoteStore,
} from '../../api/types';
import type { Batch, Upload, UploadPlan } from './prepareBatches';

export type CommitResult = {
  sentEntries?: CloudEntry[];
  /** Cloud records that this device has to merge before it writes them. */
  cloudEntries?: CloudEntry[];
  /** Those of `cloudEntries` that were purged, then uploaded in an older version. */
  recreatedKeys?: RecordKey[];
  /** The space had acknowledged the map and no longer has it. */
  isMapPurged?: boolean;
  refusedKeys?: RecordKey[];
  error?: unknown;
};

const isAtVersion = (entry: CloudEntry, version: RecordVersion | null) =>
  version !== null && compareVersions(entry.record, version) === 0;

/** Returns a result if the map was deleted or purged after `baseVersion`. */
function detectMapRemoval(
  readEntries: CloudEntry[],
  baseVersion: RecordVersion | null,
): CommitResult | null {
  const entry = readEntries.find(other => other.collection === 'maps');
  if (!entry) {
    return baseVersion && { isMapPurged: true };
  }
  const { deletedAt, purgeRequestedAt } = entry.record;
  return purgeRequestedAt || (deletedAt && !isAtVersion(entry, baseVersion))
    ? { cloudEntries: [entry] }
    : null;
}

/** Omits the base values, which would keep replaced text in the cloud. */
function inheritMetadata(
  entry: CloudEntry,
  { firstUpload, origin }: CloudEntry,
): CloudEntry {
  return {
    ...entry,
    firstUpload,
    origin: origin && {
      ...getVersion(origin),
      spaceId: origin.spaceId,
      schemaVersion: origin.schemaVersion,
    },
  };
}

/** A record is written only over the version on which it is based. */
function planCommit(
  uploads: Upload[],
  readEntries: CloudEntry[],
): CommitResult {
  const sentEntries: CloudEntry[] = [];
  const cloudEntries: CloudEntry[] = [];
  const recreatedKeys: RecordKey[] = [];
  for (const { key, entry, baseVersion } of uploads) {
    const removal =
      entry.collection === 'maps' && detectMapRemoval(readEntries, baseVersion);
    if (removal) {
      return removal;
    }
    const cloudEntry = readEntries.find(other => getRecordKey(other) === key);
    if (!cloudEntry) {
      sentEntries.push(entry);
    } else if (
      isAtVersion(cloudEntry, baseVersion) &&
      !isAtVersion(entry, baseVersion)
    ) {
      sentEntries.push(inheritMetadata(entry, cloudEntry));
    } else {
      cloudEntries.push(cloudEntry);
      if (baseVersion && compareVersions(cloudEntry.record, baseVersion) < 0) {
        recreatedKeys.push(key);
      }
    }
  }
  return { sentEntries, cloudEntries, recreatedKeys };
}

async function commitUploads(
  remoteStore: RemoteStore,
  uploads: Upload[],
): Promise<CommitResult> {
  let result: CommitResult = {};
  try {
    await remoteStore.runTransaction(
      uploads.flatMap(upload => (upload.isUnpublished ? [] : upload.key)),
      readEntries => {
        result = planCommit(uploads, readEntries);
        return result.sentEntries ?? [];
      },
    );
    return result;
  } catch (error) {
    return getErrorReason(error) === 'refused'
      ? { refusedKeys: uploads.map(upload => upload.key) }
      : { error };
  }
}

/** A refusal can be a lost race or one bad record, so each group is tried again alone. */
async function commitBatch(
  remoteStore: RemoteStore,
  batch: Batch,
): Promise<CommitResult[]> {
  const result = await commitUploads(remoteStore, batch.flat());
  return result.refusedKeys
    ? Promise.all(batch.map(group => commitUploads(remoteStore, group)))
    : [result];
}

/**
 * Commits the batches concurrently, then checks that the map had not been
 * removed: within the transactions, that read would make them contend. Never rejects.
 */
export async function commitBatches(
  remoteStore: RemoteStore,
  { mapId, mapBaseVersion, batches }: UploadPlan,
): Promise<CommitResult[]> {
  const results = (
    await Promise.all(batches.map(batch => commitBatch(remoteStore, batch)))
  ).flat();
  const mapKey = getMapKey(mapId);
  const wasMapRead =
    results.length === 1 && batches.flat(2).some(({ key }) => key === mapKey);
  if (wasMapRead || !results.some(result => result.sentEntries)) {
    return results;
  }
  try {
    const removal = detectMapRemoval(
      await remoteStore.readRecords([mapKey]),
      mapBaseVersion,
    );
    return removal ? [removal, ...results] : results;
  } catch (error) {
    return [{ error }];
  }
}
