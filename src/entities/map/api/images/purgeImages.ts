import { DAY_MS } from '@abstract/entitlement/constants';
import type { AppDependencies } from '@shared/lib/store/types';
import { readJsonItem } from '@shared/services/storage/readJsonItem';

import { isTombstoneExpired } from '../../lib/isTombstoneExpired';
import { parseManifest } from '../store/manifest';
import { getKeyMapId, MANIFEST_PREFIX } from '../store/storageKeys';
import {
  COPIED_IMAGES_KEY,
  listStoredImageIds,
  ORPHAN_IMAGES_KEY,
  type ImageList,
} from './imageKeys';

const isRecent = (list: ImageList, time: number) =>
  Math.abs(time - list.time) < DAY_MS;

/** Reads the references from storage, which every tab shares. Rejects if a manifest is unreadable. */
async function listUnreferencedImageIds({
  mapRepository,
  services: { clock, storage },
}: AppDependencies): Promise<string[]> {
  await mapRepository.flush();
  const keys = await storage.getAllKeys();
  const imageIds = new Set(listStoredImageIds(keys));
  if (imageIds.size === 0 || mapRepository.getSaveStatus() !== 'saved') {
    return [];
  }
  const manifestEntries = Object.entries(
    await storage.getMany(keys.filter(key => key.startsWith(MANIFEST_PREFIX))),
  ).filter((entry): entry is [string, string] => entry[1] !== null);

  for (const [key, value] of manifestEntries) {
    const manifest = parseManifest(getKeyMapId(key), value);
    if (manifest.contentState !== 'dropped') {
      manifest.imageIds?.forEach(imageId => imageIds.delete(imageId));
      manifest.versionLog?.imageIds.forEach(id => imageIds.delete(id));
      manifest.releasedImages
        ?.filter(([, time]) => !isTombstoneExpired(time, clock.getTime()))
        .forEach(([imageId]) => imageIds.delete(imageId));
    }
  }
  const copied = await readJsonItem<ImageList>(storage, COPIED_IMAGES_KEY);
  if (copied && isRecent(copied, clock.getTime())) {
    copied.imageIds.forEach(imageId => imageIds.delete(imageId));
  }
  return [...imageIds];
}

/** Removes those of `candidateIds` that nothing needs, and resolves to the other unreferenced images. */
export async function purgeImages(
  dependencies: AppDependencies,
  candidateIds: string[],
): Promise<string[]> {
  const remainingIds = new Set(await listUnreferencedImageIds(dependencies));
  const removedIds = candidateIds.filter(id => remainingIds.delete(id));
  if (removedIds.length > 0) {
    await dependencies.imageStore.removeImages(removedIds);
  }
  return [...remainingIds];
}

/**
 * Removes the images that two launches, a day apart, found unreferenced. An
 * image is stored before its node, so a single reading could meet an import.
 * Also removes those that only an expired copy to the clipboard kept.
 */
export async function purgeOrphanImages(
  dependencies: AppDependencies,
): Promise<void> {
  const { clock, storage } = dependencies.services;
  const time = clock.getTime();
  const orphans = await readJsonItem<ImageList>(storage, ORPHAN_IMAGES_KEY);
  if (orphans && isRecent(orphans, time)) {
    return;
  }
  const copied = await readJsonItem<ImageList>(storage, COPIED_IMAGES_KEY);
  const imageIds = await purgeImages(
    dependencies,
    [orphans, copied].flatMap(list => list?.imageIds ?? []),
  );
  if (imageIds.length > 0) {
    await storage.setItem(
      ORPHAN_IMAGES_KEY,
      JSON.stringify({ imageIds, time }),
    );
  } else if (orphans) {
    await storage.removeItem(ORPHAN_IMAGES_KEY);
  }
}
