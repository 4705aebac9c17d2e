import {
  GrpcStatus,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';

import { DAY_MS } from '@abstract/entitlement/constants';
import { COLLECTION_NAMES } from '@abstract/records/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import type { CollectionName } from '@abstract/records/types';

import { processInPages } from '../database/processInPages';
import type { ServerDependencies } from '../types';
import { purgeOrphanImages } from './purgeOrphanImages';

const CONTENT_COLLECTIONS = COLLECTION_NAMES.filter(name => name !== 'maps');

/** A device wrote the document after the query read it, so it stays. */
function ignoreFailedPrecondition(error: Error & { code?: GrpcStatus }): void {
  if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
    throw error;
  }
}

function deleteIfUnchanged({ ref, updateTime }: QueryDocumentSnapshot) {
  return ref
    .delete({ lastUpdateTime: updateTime })
    .catch(ignoreFailedPrecondition);
}

async function deleteMapContent({ ref }: QueryDocumentSnapshot): Promise<void> {
  for (const collection of [...CONTENT_COLLECTIONS, 'images']) {
    const records = ref.parent.parent?.collection(collection);
    if (records) {
      await processInPages(
        records.where('mapId', '==', ref.id).select(),
        record => record.ref.delete(),
      );
    }
  }
}

export async function purgeExpiredData({
  firestore,
  getTime,
}: ServerDependencies): Promise<void> {
  const now = new Date(getTime());
  const cutoff = new Date(now.getTime() - TOMBSTONE_RETENTION_DAYS * DAY_MS);

  // An index with `syncedAt` would put the edits of all users in one sequence,
  // which Firestore limits to 500 writes a second. `deletedAt` changes only on
  // deletion, but a device's clock sets it, so it only selects the candidates.
  async function processExpiredTombstones(
    collection: CollectionName,
    processTombstone: (tombstone: QueryDocumentSnapshot) => Promise<unknown>,
  ): Promise<void> {
    const records = firestore
      .collectionGroup(collection)
      .orderBy('deletedAt')
      .select('deletedAt', 'syncedAt');
    for (const query of [
      // A range of strings excludes null.
      records.where('deletedAt', '<=', cutoff.toISOString()),
      records.where('deletedAt', '>', now.toISOString()),
    ]) {
      await processInPages(query, async tombstone => {
        if ((tombstone.get('syncedAt') as Timestamp).toDate() <= cutoff) {
          await processTombstone(tombstone);
        }
      });
    }
  }

  // Rules make a purge request final, so that no device can restore a map
  // whose content is partly deleted.
  const purgeMap = async (map: QueryDocumentSnapshot) => {
    await map.ref.update(
      { purgeRequestedAt: now.toISOString(), title: '' },
      { lastUpdateTime: map.updateTime },
    );
    await deleteMapContent(map);
    await map.ref.delete();
  };

  await processExpiredTombstones('maps', map =>
    purgeMap(map).catch(ignoreFailedPrecondition),
  );
  await processInPages(
    firestore.collectionGroup('maps').where('purgeRequestedAt', '>', ''),
    deleteMapContent,
  );
  for (const collection of CONTENT_COLLECTIONS) {
    await processExpiredTombstones(collection, deleteIfUnchanged);
  }
  for (const query of [
    firestore
      .collection('pairCodes')
      .where('expiresAt', '<=', now.toISOString()),
    firestore.collection('rateLimits').where('expiresAt', '<=', now.getTime()),
  ]) {
    await processInPages(query, deleteIfUnchanged);
  }
  await purgeOrphanImages(firestore, cutoff);
}
