import { listImageIds } from '@abstract/records/images';

import { isTombstoneExpired } from '../../lib/isTombstoneExpired';
import type { Manifest, StoredMap } from './types';

/** Reads every node only after a transaction that can change the result. */
export function describeImages(
  { manifest, nodes, transaction }: StoredMap,
  updatedAt: string,
): Pick<Manifest, 'imageIds' | 'releasedImages'> {
  const { imageIds: previousIds, releasedImages } = manifest ?? {};
  if (!transaction.hasImageChanges && !transaction.hasRemovals) {
    return { imageIds: previousIds, releasedImages };
  }
  const imageIds = listImageIds(nodes.values());
  if (!previousIds && imageIds.length === 0) {
    return {};
  }
  const releaseTimes = new Map(releasedImages);
  previousIds?.forEach(imageId => releaseTimes.set(imageId, updatedAt));
  imageIds.forEach(imageId => releaseTimes.delete(imageId));
  return {
    imageIds,
    releasedImages: [...releaseTimes].filter(
      ([, releasedAt]) =>
        !isTombstoneExpired(releasedAt, Date.parse(updatedAt)),
    ),
  };
}

/** Lists the queued images that the device has and to which a node still refers. */
export function listUnsentImageIds(
  manifest: Manifest | null,
  { isImageMissing }: { isImageMissing: (imageId: string) => boolean },
): string[] {
  return (manifest?.unsentImageIds ?? []).filter(
    imageId =>
      !isImageMissing(imageId) && manifest?.imageIds?.includes(imageId),
  );
}
