import type { Rect } from '../../geometry/types';
import { getPaper } from '../../shapes/paper';
import { createTextureCache } from '../skia/textures/createTextureCache';
import type { TexturedContent } from '../skia/types';
import { listPageDrawables } from './createPage';
import type { Page } from './types';

/** Lists what regions of `page` show, with the images decoded for `scale`. */
export function createContentLoader(page: Page, scale: number) {
  const paper = page.hasPaper ? getPaper(page.scene.tree.map, scale) : null;
  const textures = createTextureCache(page.imageStore);
  return {
    paper,
    /** The result's textures are valid until the next call. */
    loadContent: async (
      region: Rect,
      drawables = listPageDrawables(page, region),
    ): Promise<TexturedContent> => {
      await textures.loadTextures(
        drawables.flatMap(({ image }) => image ?? []),
        scale,
      );
      return { paper, drawables: textures.attachTextures(drawables) };
    },
    dispose: () => textures.clear(),
  };
}
