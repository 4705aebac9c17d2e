import type { CollectionName } from '@abstract/records/types';
import { getMapKey } from '@entities/map/api/store/storedMap';
import { readPreviousCursors, type Cursors } from '@entities/map/api/syncState';

import type { RemoteStore } from '../../api/types';
import { areCursorsRecent, UNKNOWN_UPLOAD } from '../merge/firstUploads';
import { findBaseVersion } from '../merge/mergeCloudRecord';
import { findAcknowledgedDeletion } from '../merge/mergeMapRecord';
import type { SyncSession } from '../SyncSession';

const CHECKED_COLLECTIONS: CollectionName[] = ['maps', 'nodes'];

/** Removes from `mapIds` each map that has a document from before `cursors`. */
async function omitContinuedMaps(
  session: SyncSession,
  remoteStore: RemoteStore,
  mapIds: Set<string>,
  cursors: Cursors,
): Promise<void> {
  for (const collection of CHECKED_COLLECTIONS) {
    if (mapIds.size > 0) {
      await remoteStore.fetchRecords(
        collection,
        { sinceTime: 0, beforeTime: Math.floor(cursors[collection]) + 1 },
        ({ entries }) => {
          session.assertRunning();
          // Each page counts as progress, so a long check does not time out.
          session.reportActivity({});
          entries.forEach(({ record }) =>
            mapIds.delete('mapId' in record ? record.mapId : record.id),
          );
          return Promise.resolve();
        },
      );
    }
  }
}

/**
 * Runs before a full download. Schema 1 neither writes nor stores `firstUpload`,
 * so its maps need other proof that they did not expire and return: a document
 * older than the previous cursors, since a new upload rewrites them all.
 */
export async function checkSchema1Uploads(
  session: SyncSession,
  remoteStore: RemoteStore,
): Promise<void> {
  const { spaceId, services } = session.options;
  const mapIds = new Set(
    session
      .listManifests()
      .filter(
        manifest =>
          manifest.spaceId === spaceId &&
          manifest.contentState === 'complete' &&
          !manifest.firstUpload,
      )
      .map(({ mapId }) => mapId),
  );
  const cursors = await readPreviousCursors(services.storage, spaceId);
  if (cursors) {
    await omitContinuedMaps(session, remoteStore, mapIds, cursors);
  }
  const canMissDeletion =
    !cursors || !areCursorsRecent(cursors, session.serverTime);
  await session.updateMaps(mapIds, storedMap => {
    if (
      findBaseVersion(storedMap, getMapKey(storedMap.mapId)) &&
      (canMissDeletion || findAcknowledgedDeletion(storedMap))
    ) {
      storedMap.firstUpload = UNKNOWN_UPLOAD;
    }
  });
}
