import { createCache } from '@shared/lib/createCache';

import type { Rect } from '../../geometry/types';
import type { Drawable, ShapesByPass } from '../../shapes/types';
import { listCachedValues } from '../listCachedValues';
import { drawContent } from '../skia/drawContent';
import { drawShapes } from '../skia/drawShapes';
import { recordRegion } from '../skia/recordPicture';
import type { TexturedDrawable } from '../skia/types';
import { createContentLoader } from './createContentLoader';
import type { Page } from './types';

const SHAPE_CACHE_CAPACITY = 200;

/**
 * Records regions of `page`. Most drawables are in one region only, so they get
 * no pictures of their own.
 */
export function createPageRecorder(page: Page, scale: number) {
  const { paper, loadContent, dispose } = createContentLoader(page, scale);
  const cache = createCache<ShapesByPass>(SHAPE_CACHE_CAPACITY);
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
    async recordPageRegion(region: Rect, drawables?: Drawable[]) {
      const content = await loadContent(region, drawables);
      return recordDrawables(region, content.drawables);
    },
    dispose,
  };
}
