import type { AppDependencies } from '@shared/lib/store/types';

/** Removes the images of a map as soon as it is purged or leaves the device. */
export function watchMapRemovals(dependencies: AppDependencies): void {
  const { manifests, subscribe } = dependencies.mapRepository.mapStore;
  const previousManifests = new Map(manifests);
  subscribe(({ mapId }) => {
    const manifest = manifests.get(mapId);
    if (manifest && manifest.contentState !== 'dropped') {
      previousManifests.set(mapId, manifest);
      return;
    }
    const {
      imageIds = [],
      releasedImages = [],
      versionLog,
    } = previousManifests.get(mapId) ?? {};
    const candidateIds = [
      ...imageIds,
      ...releasedImages.map(([id]) => id),
      ...(versionLog?.imageIds ?? []),
    ];
    previousManifests.delete(mapId);
    if (candidateIds.length > 0) {
      import('./purgeImages')
        .then(({ purgeImages }) => purgeImages(dependencies, candidateIds))
        // `purgeOrphanImages` removes what a failure leaves behind.
        .catch(() => {});
    }
  });
}
