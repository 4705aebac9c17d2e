import type { Manifest } from '@entities/map/api/store/types';

/** A deleted map that the space has never seen stays on this device. */
export function countUnsentRecords(
  manifests: Iterable<Manifest>,
  spaceId: string,
): number {
  let unsentCount = 0;
  for (const manifest of manifests) {
    if (manifest.spaceId === spaceId) {
      unsentCount += manifest.unsentCount;
    } else if (manifest.map?.deletedAt === null) {
      unsentCount += manifest.recordCount;
    }
  }
  return unsentCount;
}
