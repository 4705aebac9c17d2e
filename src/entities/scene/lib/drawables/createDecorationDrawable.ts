import type { Scene, SceneDecoration } from '../../model/types';
import { getRecordSeed } from '../geometry/noise';
import { inflateRect } from '../geometry/rects';
import { createDecorationShape } from '../shapes/decorationShapes';
import type { Drawable } from '../shapes/types';
import { PAINT_MARGIN } from './createNodeDrawable';

/** A tilted note extends sideways by up to this fraction of its height. */
const NOTE_TILT_RATIO = 0.03;

export function createDecorationDrawable(
  { textEngine }: Scene,
  { record, position, bounds }: SceneDecoration,
  isEdited = false,
): Drawable {
  const text = record.kind === 'note' ? record.text : undefined;
  return {
    key: `${record.id} ${record.updatedAt} ${record.updatedBy} ${textEngine.key} ${isEdited} ${text}`,
    position,
    bounds: inflateRect(
      bounds,
      record.kind === 'stroke'
        ? 2
        : PAINT_MARGIN + bounds.height * NOTE_TILT_RATIO,
    ),
    text,
    createShapes: () => ({
      foreground: [
        createDecorationShape(
          record,
          getRecordSeed(record),
          textEngine,
          isEdited,
        ),
      ],
    }),
  };
}
