import { RELATION_COLOR } from '@shared/config/mapColors';

import { subtractPoints } from '../../geometry/points';
import { inflateRect } from '../../geometry/rects';
import type { CubicCurve } from '../../geometry/types';
import { RELATION_TEXT_STYLE } from '../../layout/relations/computeRoute';
import type { Scene, SceneRelation } from '../../layout/types';
import { createArrowShapes } from '../relationShapes';
import { getRecordWobble } from '../shapeStyles';
import { createTextShapes } from '../textShapes';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import { createDrawableKey } from './drawableKeys';

export function createRelationDrawable(
  scene: Scene,
  { record, getRoute }: SceneRelation,
  isEdited: boolean,
): Drawable {
  const { textEngine } = scene;
  const { curve, crossedLabels, labelBounds, bounds } = getRoute();
  const position = { x: Math.round(curve[0].x), y: Math.round(curve[0].y) };
  const localCurve = curve.map(point =>
    subtractPoints(point, position),
  ) as CubicCurve;
  const rect = { ...labelBounds, ...subtractPoints(labelBounds, position) };
  const gaps = crossedLabels.map(label => ({
    ...label,
    ...subtractPoints(label, position),
  }));
  const text = isEdited ? undefined : record.label;
  return {
    key: createDrawableKey(scene, record, [localCurve, rect, gaps, isEdited]),
    position,
    bounds: inflateRect(bounds, PAINT_MARGIN),
    text,
    createShapes: () => ({
      foreground: [
        ...createArrowShapes(localCurve, getRecordWobble(scene, record), gaps),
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
