import type { Rect } from '../../model/types';
import { createCache } from '../createCache';
import { getPaper } from '../shapes/paper';
import type { Shape } from '../shapes/types';
import { drawContent, type PassParts } from '../skia/drawContent';
import { drawShapes } from '../skia/drawShapes';
import { recordRegion } from '../skia/recordPicture';
import { listPageDrawables } from './createPage';
import type { Page } from './types';

const SHAPE_CACHE_CAPACITY = 200;

/**
 * Returns a function that records a region of `page`. Most drawables are in
 * one region only, so they get no pictures of their own.
 */
export function createPageRecorder(page: Page, scale: number) {
  const paper = page.hasPaper ? getPaper(page.scene.tree.map, scale) : null;
  const cache = createCache<PassParts<Shape[]>>(SHAPE_CACHE_CAPACITY);
  return (region: Rect, drawables = listPageDrawables(page, region)) =>
    recordRegion(region, scale, canvas =>
      drawContent(
        canvas,
        region,
        { paper, drawables },
        {
          cache,
          createParts: drawable => drawable.createShapes(),
          drawPart: drawShapes,
        },
      ),
    );
}
