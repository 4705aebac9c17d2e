import { getRecordSeed } from '../../geometry/noise';
import { inflateRect } from '../../geometry/rects';
import type { Scene, SceneDecoration } from '../../layout/types';
import { createDecorationShape } from '../decorationShapes';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import { createDrawableKey } from './drawableKeys';

/** A rotated note or sticker needs this fraction of its height as a further margin. */
const ROTATION_MARGIN_RATIO = 0.04;

export function createDecorationDrawable(
  scene: Scene,
  { record, position, bounds }: SceneDecoration,
  isEdited = false,
): Drawable {
  const text = record.kind === 'note' ? record.text : undefined;
  return {
    key: createDrawableKey(scene, record, [bounds.width, isEdited]),
    position,
    bounds: inflateRect(
      bounds,
      record.kind === 'stroke'
        ? 2
        : PAINT_MARGIN + bounds.height * ROTATION_MARGIN_RATIO,
    ),
    text,
    createShapes: () => ({
      foreground: [
        createDecorationShape(record, {
          scene,
          seed: getRecordSeed(record),
          size: bounds,
          isEdited,
        }),
      ],
    }),
  };
}
