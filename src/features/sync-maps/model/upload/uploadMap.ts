import type { RecordKey } from '@entities/map/api/store/types';

import type { RemoteStore } from '../../api/types';
import { mergeCloudEntries } from '../merge/mergeCloudEntries';
import {
  acknowledgeRecord,
  discardBaseVersion,
} from '../merge/mergeCloudRecord';
import { acceptPurge } from '../merge/mergeMapRecord';
import type { SyncSession } from '../SyncSession';
import { commitBatches, type CommitResult } from './commitBatches';
import { prepareBatches, type UploadPlan } from './prepareBatches';

/** Commits the next batches of map `mapId` and stores their results. */
export async function uploadMap(
  session: SyncSession,
  remoteStore: RemoteStore,
  mapId: string,
  skippedKeys: ReadonlySet<RecordKey>,
): Promise<{ results: CommitResult[]; hasMore: boolean }> {
  let plan: UploadPlan = {
    mapId,
    mapBaseVersion: null,
    batches: [],
    hasMore: false,
  };
  await session.updateMaps([mapId], (storedMap, context) => {
    plan = prepareBatches(storedMap, context, {
      plusContentPolicy: session.options.getPlusContentPolicy(),
      skippedKeys,
    });
  });
  session.assertRunning();
  plan.batches.flat(2).forEach(({ entry }) => session.rememberSentEntry(entry));
  const results = await commitBatches(remoteStore, plan);

  const cloudEntries = results.flatMap(result => result.cloudEntries ?? []);
  const sentEntries = results.flatMap(result => result.sentEntries ?? []);
  await session.updateMaps([mapId], async (storedMap, context) => {
    results
      .flatMap(result => result.recreatedKeys ?? [])
      .forEach(key => discardBaseVersion(storedMap, key));
    // The sent records must still be queued, so that they restore a removed map.
    await (results.some(result => result.isMapPurged)
      ? acceptPurge(storedMap, null, context)
      : mergeCloudEntries(storedMap, cloudEntries, context));
    sentEntries.forEach(entry => acknowledgeRecord(storedMap, entry));
  });
  return { results, hasMore: plan.hasMore };
}
