import type { PaperColor } from '@abstract/records/types';
import { INK_COLOR } from '@shared/config/mapColors';
import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { createRoundedBandPath, type BandSample } from '../../geometry/bands';
import { listArcLengths } from '../../geometry/polylines';
import type { Wobble } from '../../geometry/wobble';
import type { Connector } from '../../layout/connectors';
import type { SceneNode } from '../../layout/types';
import type { Shape, ShapesByPass } from '../types';
import { createLowerEdgePath } from './createLowerEdgePath';
import { continuesSibling, sampleBranch } from './sampleBranch';
import { createStreakPath, createTrunkPassPath } from './streakPaths';

const STREAK_OPACITY = 0.8;
const TRUNK_PASS_OPACITY = 0.42;
/** The length over which a shared line overlaps the branch of the preceding sibling. */
const SHARED_OVERLAP_LENGTH = 40;

/**
 * The fill is opaque and the pen line lies under every fill, so branches merge
 * into one shape whose line shows only outside their union.
 */
export function createMarkerBranchShapes(
  node: SceneNode,
  connector: Connector | null,
  wobble: Wobble,
  paperColor: PaperColor,
): ShapesByPass {
  const { pigment, tint } = getMarkerPalette(
    node.treeNode.markerColor,
    paperColor,
  );
  const createFill = (samples: BandSample[]): Shape[] => [
    { path: createRoundedBandPath(samples), fill: tint },
    {
      path: createStreakPath(samples, wobble.seed),
      fill: pigment,
      opacity: STREAK_OPACITY,
    },
  ];
  const lines = sampleBranch(node, connector, wobble);
  const edge = lines.map((samples, index) => ({
    path: createLowerEdgePath(samples, index === 0 && connector !== null),
    fill: INK_COLOR,
  }));
  const marker = lines.flatMap(createFill);
  const [trunk = []] = lines;
  if (!connector || node.treeNode.depth > 1) {
    return { edge, marker };
  }
  if (connector.startsAtRoot) {
    marker.push({
      path: createTrunkPassPath(trunk, wobble.seed),
      fill: pigment,
      opacity: TRUNK_PASS_OPACITY,
    });
  }
  if (!continuesSibling(connector)) {
    return { edge, ink: marker };
  }
  // Major branches differ in colour, so each one emerges from under the preceding one.
  const visibleIndex = listArcLengths(trunk).findIndex(
    distance => distance >= SHARED_OVERLAP_LENGTH,
  );
  return {
    edge,
    marker,
    ink: createFill(trunk.slice(Math.max(0, visibleIndex))),
  };
}
