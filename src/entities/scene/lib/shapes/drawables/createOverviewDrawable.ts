import { MARKER_COLORS } from '@abstract/records/constants';
import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';

import { createPolygonPath, type Path } from '../../geometry/paths';
import { ORIGIN } from '../../geometry/points';
import { getInputPort, getOutputPort } from '../../layout/nodeGeometry';
import type { Scene, SceneNode } from '../../layout/types';
import type { Drawable } from '../types';

function createBranchPath(node: SceneNode): Path {
  return createPolygonPath(
    [
      getOutputPort(node.parent ?? node, node.direction),
      getInputPort(node),
      getOutputPort(node),
    ],
    false,
  );
}

/** Reduces the map to straight coloured lines, for scales at which text is invisible. */
export function createOverviewDrawable(
  { nodes, bounds }: Scene,
  strokeWidth: number,
): Drawable {
  return {
    key: 'overview',
    position: ORIGIN,
    bounds,
    createShapes: () => ({
      ink: [null, ...MARKER_COLORS]
        .map(color => ({
          path: nodes
            .filter(node => node.treeNode.markerColor === color)
            .flatMap(createBranchPath),
          stroke: STROKE_COLOR_VALUES[color ?? 'ink'],
          strokeWidth,
        }))
        .filter(({ path }) => path.length > 0),
    }),
  };
}
