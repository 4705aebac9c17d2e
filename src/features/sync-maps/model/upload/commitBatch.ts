import type { RecordEntry } from '@abstract/records/types';
import {
  compareVersions,
  type RecordVersion,
} from '@abstract/records/versions';
import { getMapKey, getRecordKey } from '@entities/map/api/store/storedMap';
import type { RecordKey } from '@entities/map/api/store/types';

import type { Batch } from './prepareBatches';
import { getErrorReason, type RemoteStore } from '../../api/types';

export type CommitResult = {
  sentEntries?: RecordEntry[];
  /** Cloud records that this device has to merge before it writes them. */
  cloudEntries?: RecordEntry[];
  /** The space had acknowledged the map and no longer has it. */
  isMapPurged?: boolean;
  refusedKeys?: RecordKey[];
  error?: unknown;
};

const isAtVersion = (entry: RecordEntry, version: RecordVersion | null) =>
  version !== null && compareVersions(entry.record, version) === 0;

/** A record is written only over the version on which it is based. */
function planCommit(batch: Batch, readEntries: RecordEntry[]): CommitResult {
  const { mapBaseVersion, groups } = batch;
  const mapEntry = readEntries.find(entry => entry.collection === 'maps');
  if (!mapEntry && mapBaseVersion) {
    return { isMapPurged: true };
  }
  if (
    mapEntry?.record.purgeRequestedAt ||
    (mapEntry?.record.deletedAt && !isAtVersion(mapEntry, mapBaseVersion))
  ) {
    return { cloudEntries: [mapEntry] };
  }
  const sentEntries: RecordEntry[] = [];
  const cloudEntries: RecordEntry[] = [];
  for (const { key, entry, baseVersion } of groups.flat()) {
    const cloudEntry = readEntries.find(other => getRecordKey(other) === key);
    if (!cloudEntry || isAtVersion(cloudEntry, baseVersion)) {
      sentEntries.push(entry);
    } else {
      cloudEntries.push(cloudEntry);
    }
  }
  return { sentEntries, cloudEntries };
}

async function runCommit(
  remoteStore: RemoteStore,
  batch: Batch,
): Promise<CommitResult> {
  const readKeys = new Set([
    getMapKey(batch.mapId),
    ...batch.groups
      .flat()
      .flatMap(upload => (upload.isUnpublished ? [] : upload.key)),
  ]);
  let result: CommitResult = {};
  try {
    await remoteStore.runTransaction([...readKeys], readEntries => {
      result = planCommit(batch, readEntries);
      return result.sentEntries ?? [];
    });
    return result;
  } catch (error) {
    return getErrorReason(error) === 'refused'
      ? { refusedKeys: batch.groups.flat().map(upload => upload.key) }
      : { error };
  }
}

/** Never rejects. After a refusal, each group is tried again on its own. */
export async function commitBatch(
  remoteStore: RemoteStore,
  batch: Batch,
): Promise<CommitResult[]> {
  const result = await runCommit(remoteStore, batch);
  return result.refusedKeys
    ? Promise.all(
        batch.groups.map(group =>
          runCommit(remoteStore, { ...batch, groups: [group] }),
        ),
      )
    : [result];
}
