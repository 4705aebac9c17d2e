import type { MapTree } from '@abstract/records/tree';
import { cacheLoader } from '@shared/lib/cacheLoader';

import { loadSkia } from '../lib/renderers/skia/loadSkia';
import type { ThumbnailKind } from '../lib/shapes/thumbnail/thumbnailFormats';
import type { FontStore } from '../lib/text/types';

const importRenderer = cacheLoader(async () => {
  await loadSkia();
  return import('./createThumbnail');
});

/** Calls `createThumbnail`, after loading it and Skia on the first call. */
export async function renderThumbnail(
  tree: MapTree,
  kind: ThumbnailKind,
  fontStore: FontStore,
): Promise<string> {
  return (await importRenderer()).createThumbnail(tree, kind, fontStore);
}
