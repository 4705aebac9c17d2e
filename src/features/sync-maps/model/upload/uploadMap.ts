import type { RecordKey } from '@entities/map/api/store/types';

import { commitBatch, type CommitResult } from './commitBatch';
import { prepareBatches, type Batch } from './prepareBatches';
import type { RemoteStore } from '../../api/types';
import { acceptPurge, mergeCloudEntries } from '../merge/mergeCloudEntries';
import { acknowledgeRecord } from '../merge/mergeCloudRecord';
import type { SyncSession } from '../SyncSession';

/** Commits the next batches of map `mapId` and stores their results. */
export async function uploadMap(
  session: SyncSession,
  remoteStore: RemoteStore,
  mapId: string,
  skippedKeys: ReadonlySet<RecordKey>,
): Promise<{ results: CommitResult[]; hasMore: boolean }> {
  let plan = { batches: [] as Batch[], hasMore: false };
  await session.updateMaps([mapId], (storedMap, context) => {
    plan = prepareBatches(storedMap, context, {
      plusContentPolicy: session.options.getPlusContentPolicy(),
      skippedKeys,
    });
  });
  session.assertRunning();
  const results = (
    await Promise.all(
      plan.batches.map(batch => commitBatch(remoteStore, batch)),
    )
  ).flat();

  const sentEntries = results.flatMap(result => result.sentEntries ?? []);
  const cloudEntries = results.flatMap(result => result.cloudEntries ?? []);
  sentEntries.forEach(entry => session.rememberSentEntry(entry));
  await session.updateMaps([mapId], async (storedMap, context) => {
    sentEntries.forEach(entry => acknowledgeRecord(storedMap, entry));
    await (results.some(result => result.isMapPurged)
      ? acceptPurge(storedMap, null, context)
      : mergeCloudEntries(storedMap, cloudEntries, context));
  });
  return { results, hasMore: plan.hasMore };
}
