import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { packPoints } from '../../geometry/points';
import {
  getBoundingRect,
  inflateRect,
  translateRect,
} from '../../geometry/rects';
import { getSubtreeHull } from '../../layout/boundaries';
import type { Scene, SceneNode } from '../../layout/types';
import { createCloudPath } from '../content/createCloudPath';
import { getRecordWobble } from '../shapeStyles';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import { createDrawableKey } from './drawableKeys';

export const hasBoundary = ({ treeNode }: SceneNode) =>
  treeNode.record.hasBoundary;

/** Precedes the drawables of the nodes, which are painted over it. */
export function createBoundaryDrawable(
  scene: Scene,
  node: SceneNode,
): Drawable {
  const { record, markerColor } = node.treeNode;
  const hull = getSubtreeHull(node.metrics);
  return {
    key: createDrawableKey(scene, { id: `boundary ${node.id}` }, [
      markerColor,
      packPoints(hull).map(Math.round),
    ]),
    position: { x: node.x, y: node.y },
    bounds: inflateRect(
      translateRect(getBoundingRect(hull), node),
      PAINT_MARGIN,
    ),
    createShapes() {
      const path = createCloudPath(hull, getRecordWobble(scene, record));
      const palette = getMarkerPalette(markerColor, scene.tree.map.paperColor);
      return {
        edge: [
          { path, fill: palette.pigment, opacity: 0.12 },
          { path, stroke: palette.text, strokeWidth: 1.5 },
        ],
      };
    },
  };
}
