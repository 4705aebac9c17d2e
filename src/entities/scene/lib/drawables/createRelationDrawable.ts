import { RELATION_COLOR } from '@shared/config/mapColors';

import type { CubicCurve, Scene, SceneRelation } from '../../model/types';
import { getRecordSeed } from '../geometry/noise';
import { subtractPoints } from '../geometry/points';
import { inflateRect } from '../geometry/rects';
import { createWobble } from '../geometry/wobble';
import { RELATION_TEXT_STYLE } from '../layout/layoutRelations';
import { createArrowShapes } from '../shapes/relationShapes';
import { createTextShapes } from '../shapes/textShapes';
import type { Drawable } from '../shapes/types';
import { PAINT_MARGIN } from './createNodeDrawable';

export function createRelationDrawable(
  { tree, textEngine }: Scene,
  { record, getRoute }: SceneRelation,
  isEdited: boolean,
): Drawable {
  const { curve, labelBounds, bounds } = getRoute();
  const position = { x: Math.round(curve[0].x), y: Math.round(curve[0].y) };
  const localCurve = curve.map(point =>
    subtractPoints(point, position),
  ) as CubicCurve;
  const rect = { ...labelBounds, ...subtractPoints(labelBounds, position) };
  const text = isEdited ? undefined : record.label;
  return {
    key: JSON.stringify([
      record.id,
      textEngine.key,
      tree.map.wobble,
      localCurve,
      rect,
      text,
    ]),
    position,
    bounds: inflateRect(bounds, PAINT_MARGIN),
    text,
    createShapes: () => ({
      foreground: [
        ...createArrowShapes(
          localCurve,
          createWobble(getRecordSeed(record), tree.map.wobble),
        ),
        ...(text
          ? createTextShapes(text, textEngine, {
              rect,
              style: RELATION_TEXT_STYLE,
              color: RELATION_COLOR,
            })
          : []),
      ],
    }),
  };
}
