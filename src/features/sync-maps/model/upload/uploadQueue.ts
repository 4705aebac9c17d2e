import { compareStrings } from '@abstract/records/versions';
import type { RecordKey } from '@entities/map/api/store/types';

import {
  getErrorReason,
  type RemoteErrorReason,
  type RemoteStore,
} from '../../api/types';
import { countUnsentRecords } from '../countUnsentRecords';
import type { SyncSession } from '../SyncSession';
import { uploadMap } from './uploadMap';

const MAX_CONCURRENT_MAP_COUNT = 4;
/** A larger upload pauses the listeners, which would report each commit back. */
const BULK_UPLOAD_RECORD_COUNT = 200;
/** Bounds the requests of one pass when the space refuses everything. */
export const MAX_REFUSAL_COUNT = 100;

/** Most recently updated first, so that a first upload does not delay new edits. */
export function listUnsentMapIds(session: SyncSession): string[] {
  return session
    .listManifests()
    .filter(
      manifest => countUnsentRecords([manifest], session.options.spaceId) > 0,
    )
    .sort((first, second) => compareStrings(second.updatedAt, first.updatedAt))
    .map(manifest => manifest.mapId);
}

/**
 * Makes one pass over the queue, skipping `refusedKeys` and adding to them.
 * Resolves to the failure that ended the pass, if any.
 */
export async function uploadQueue(
  session: SyncSession,
  remoteStore: RemoteStore,
  refusedKeys: Set<RecordKey>,
): Promise<RemoteErrorReason | null> {
  const maxRefusedKeyCount = refusedKeys.size + MAX_REFUSAL_COUNT;
  const finishedMapIds = new Set<string>();
  const failures: RemoteErrorReason[] = [];
  let completedCount = 0;
  let isListening = true;

  async function uploadNextBatches(mapId: string): Promise<void> {
    const { results, hasMore } = await uploadMap(
      session,
      remoteStore,
      mapId,
      refusedKeys,
    );
    if (!hasMore) {
      finishedMapIds.add(mapId);
    }
    for (const result of results) {
      completedCount += result.sentEntries?.length ?? 0;
      result.refusedKeys?.forEach(key => refusedKeys.add(key));
      if (result.error) {
        failures.push(getErrorReason(result.error));
      }
    }
  }

  while (failures.length === 0 && refusedKeys.size < maxRefusedKeyCount) {
    const mapIds = listUnsentMapIds(session)
      .filter(mapId => !finishedMapIds.has(mapId))
      .slice(0, MAX_CONCURRENT_MAP_COUNT);
    if (mapIds.length === 0) {
      break;
    }
    const totalCount =
      completedCount +
      countUnsentRecords(session.listManifests(), session.options.spaceId);
    session.reportActivity({
      progress: { direction: 'upload', completedCount, totalCount },
    });
    if (
      isListening &&
      completedCount > 0 &&
      totalCount > BULK_UPLOAD_RECORD_COUNT
    ) {
      isListening = false;
      session.listeningEmitter.emit(false);
    }
    await Promise.all(mapIds.map(uploadNextBatches));
  }
  if (!isListening) {
    session.listeningEmitter.emit(true);
  }
  return failures[0] ?? (refusedKeys.size > 0 ? 'refused' : null);
}
