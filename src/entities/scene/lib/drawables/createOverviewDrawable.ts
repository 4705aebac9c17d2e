import { MARKER_COLORS } from '@abstract/records/constants';
import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';

import type { Scene, SceneNode } from '../../model/types';
import { PATH_VERB, type PathCommands } from '../geometry/paths';
import { ORIGIN } from '../geometry/points';
import { getInputPort, getOutputPort } from '../layout/nodeGeometry';
import type { Drawable } from '../shapes/types';

function createBranchPath(node: SceneNode): PathCommands {
  return [
    getOutputPort(node.parent ?? node, node.direction),
    getInputPort(node),
    getOutputPort(node),
  ].flatMap(({ x, y }, index) => [
    index === 0 ? PATH_VERB.move : PATH_VERB.line,
    x,
    y,
  ]);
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
