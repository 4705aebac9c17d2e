import type {
  Firestore,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { DAY_MS } from '@abstract/entitlement/constants';

import { processInPages } from '../database/processInPages';

/** Divides every valid id, and random UUIDs evenly, into 16 ranges. */
const SHARD_BOUNDARIES = '-123456789abcdef~';

/** The transaction keeps the image if a node comes to refer to it meanwhile. */
function deleteIfUnreferenced(image: QueryDocumentSnapshot): Promise<void> {
  const { firestore, parent } = image.ref;
  const nodes = firestore
    .collection(`${parent.parent?.path}/nodes`)
    .where('mapId', '==', image.get('mapId'))
    .where('imageId', '==', image.get('id'));
  return firestore.runTransaction(async transaction => {
    if ((await transaction.get(nodes.select().limit(1))).empty) {
      transaction.delete(image.ref);
    }
  });
}

/**
 * Deletes the images from before `cutoff` that no node or tombstone names. Each
 * day checks one range of ids, so an image costs two reads in 16 days.
 */
export function purgeOrphanImages(
  firestore: Firestore,
  cutoff: Date,
): Promise<void> {
  const shardIndex =
    Math.floor(cutoff.getTime() / DAY_MS) % (SHARD_BOUNDARIES.length - 1);
  return processInPages(
    firestore
      .collectionGroup('images')
      .where('id', '>=', SHARD_BOUNDARIES[shardIndex])
      .where('id', '<', SHARD_BOUNDARIES[shardIndex + 1])
      .select('id', 'mapId', 'syncedAt'),
    async image => {
      if ((image.get('syncedAt') as Timestamp).toDate() <= cutoff) {
        await deleteIfUnreferenced(image);
      }
    },
  );
}
