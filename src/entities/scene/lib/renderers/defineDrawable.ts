import { translateRect } from '../geometry/rects';
import type { Rect } from '../geometry/types';
import type { Drawable, ShapesByPass } from '../shapes/types';

/** The appearance that a drawable's key names, as plain data. */
export type DrawableDefinition = {
  /** Relative to the drawable's position. */
  bounds: Rect;
  opacity?: number;
  shapesByPass: ShapesByPass;
};

/** How many recent definitions a renderer keeps in recorded form. */
export const DEFINITION_CACHE_CAPACITY = 1_200;

export function defineDrawable({
  position,
  bounds,
  opacity,
  createShapes,
}: Drawable): DrawableDefinition {
  return {
    bounds: translateRect(bounds, { x: -position.x, y: -position.y }),
    opacity,
    shapesByPass: createShapes(),
  };
}
