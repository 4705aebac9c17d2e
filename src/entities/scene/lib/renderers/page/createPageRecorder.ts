import { createCache } from '@shared/lib/createCache';

import type { Rect } from '../../geometry/types';
import { getPaper } from '../../shapes/paper';
import type { ShapesByPass } from '../../shapes/types';
import { listCachedValues } from '../listCachedValues';
import { drawContent } from '../skia/drawContent';
import { drawShapes } from '../skia/drawShapes';
import { recordRegion } from '../skia/recordPicture';
import { createTextureCache } from '../skia/textures/createTextureCache';
import type { TexturedDrawable } from '../skia/types';
import { listPageDrawables } from './createPage';
import type { Page } from './types';

const SHAPE_CACHE_CAPACITY = 200;

/**
 * Records regions of `page`. Most drawables are in one region only, so they get
 * no pictures of their own.
 */
export function createPageRecorder(page: Page, scale: number) {
  const paper = page.hasPaper ? getPaper(page.scene.tree.map, scale) : null;
  const cache = createCache<ShapesByPass>(SHAPE_CACHE_CAPACITY);
  const textures = createTextureCache(page.imageStore);
  const recordDrawables = (region: Rect, drawables: TexturedDrawable[]) =>
    recordRegion(region, scale, canvas =>
      drawContent(
        canvas,
        region,
        { paper, drawables },
        listCachedValues(drawables, cache, ({ createShapes }) =>
          createShapes(),
        ),
        (target, shapes, { opacity, texture }) =>
          drawShapes(target, shapes, opacity, texture),
      ),
    );
  return {
    recordDrawables,
    async recordPageRegion(
      region: Rect,
      drawables = listPageDrawables(page, region),
    ) {
      await textures.loadTextures(
        drawables.flatMap(({ image }) => image ?? []),
        scale,
      );
      return recordDrawables(region, textures.attachTextures(drawables));
    },
    dispose: () => textures.clear(),
  };
}
