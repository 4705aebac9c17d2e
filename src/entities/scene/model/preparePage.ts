import type { MapTree } from '@abstract/records/tree';

import { createPage } from '../lib/renderers/page/createPage';
import type { ImageOptions, Page } from '../lib/renderers/page/types';
import { getScene } from './getScene';

/** Waits for the fonts that the map needs. One that cannot be loaded is substituted. */
export function preparePage(
  tree: MapTree,
  { fontStore, imageStore, isTransparent, includeMark }: ImageOptions,
): Promise<Page> {
  fontStore.retryFailedFonts();
  return fontStore.computeWithFonts(() => {
    const markEngine = includeMark
      ? fontStore.getTextEngine('patrickHand')
      : null;
    return {
      ...createPage(getScene(tree, fontStore), !isTransparent, markEngine),
      imageStore,
    };
  });
}
