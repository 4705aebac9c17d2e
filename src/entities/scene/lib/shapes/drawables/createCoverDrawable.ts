import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import { ORIGIN } from '../../geometry/points';
import { inflateRect } from '../../geometry/rects';
import { getElementDefinition } from '../../layout/elements/elementKinds';
import type { Scene, SceneDecoration, SceneRelation } from '../../layout/types';
import { createCoverShapes } from '../coverShapes';
import { getRecordWobble } from '../shapeStyles';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import { createDrawableKey } from './drawableKeys';

/** Stands in for the concealed text of a note or a relation. */
export function createCoverDrawable(
  scene: Scene,
  element: SceneDecoration | SceneRelation,
): Drawable {
  const definition = getElementDefinition(element);
  const rect =
    definition.getLabelFrame?.(element, scene) ?? definition.getBounds(element);
  return {
    key: createDrawableKey(scene, element.record, ['cover']),
    position: { x: rect.x, y: rect.y },
    bounds: inflateRect(rect, PAINT_MARGIN),
    createShapes: () => ({
      label: createCoverShapes(
        { ...rect, ...ORIGIN },
        MARKER_COLOR_VALUES.gray,
        getRecordWobble(scene, element.record),
      ),
    }),
  };
}
