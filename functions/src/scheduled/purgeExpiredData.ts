import {
  GrpcStatus,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { DAY_MS } from '@abstract/entitlement/constants';
import { COLLECTION_NAMES } from '@abstract/records/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';
import type { CollectionName } from '@abstract/records/types';

import { processInPages } from '../database/processInPages';
import type { ServerDependencies } from '../types';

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
  for (const collection of CONTENT_COLLECTIONS) {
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
  // Every ISO timestamp, and no null, is greater than the empty string.
  const queryExpiredTombstones = (collection: CollectionName) =>
    firestore
      .collectionGroup(collection)
      .where('deletedAt', '>', '')
      .where('syncedAt', '<=', cutoff)
      .orderBy('deletedAt')
      .orderBy('syncedAt')
      .select('deletedAt', 'syncedAt');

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

  await processInPages(queryExpiredTombstones('maps'), map =>
    purgeMap(map).catch(ignoreFailedPrecondition),
  );
  await processInPages(
    firestore.collectionGroup('maps').where('purgeRequestedAt', '>', ''),
    deleteMapContent,
  );
  for (const query of [
    ...CONTENT_COLLECTIONS.map(queryExpiredTombstones),
    firestore
      .collection('pairCodes')
      .where('expiresAt', '<=', now.toISOString()),
    firestore.collection('rateLimits').where('expiresAt', '<=', now.getTime()),
  ]) {
    await processInPages(query, deleteIfUnchanged);
  }
}
