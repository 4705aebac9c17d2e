import type { SyncSpace } from '@abstract/spaces/types';

import type { ServerDependencies } from '../types';

/** Resolves to whether the devices of `space` can read a map that is not deleted. */
export async function detectReadableMap(
  { firestore, getTime }: ServerDependencies,
  { id, readableUntil }: SyncSpace,
): Promise<boolean> {
  if (getTime() >= (readableUntil ?? Infinity)) {
    return false;
  }
  const liveMaps = await firestore
    .collection(`spaces/${id}/maps`)
    .where('deletedAt', '==', null)
    .select()
    .limit(1)
    .get();
  return !liveMaps.empty;
}
