import { setControlOffset } from '@entities/map/model/commands/relationCommands';
import type { MapCommand } from '@entities/map/model/commands/types';
import {
  addVector,
  getDirection,
  getDotProduct,
  rotateVector,
  subtractPoints,
} from '@entities/scene/lib/geometry/points';
import { getCurvePoint } from '@entities/scene/lib/geometry/polylines';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Point } from '@entities/scene/lib/geometry/types';
import { findEndNodes } from '@entities/scene/lib/layout/relations/layoutRelations';
import { getControlOrigin } from '@entities/scene/lib/layout/relations/routeBentRelation';
import type { Scene, SceneRelation } from '@entities/scene/lib/layout/types';

/** Also measures a route that the layout chose. */
function measureControlOffset(
  scene: Scene,
  { record, getRoute }: SceneRelation,
): Point {
  return subtractPoints(
    getCurvePoint(getRoute().curve, 0.5),
    getControlOrigin(...findEndNodes(scene, record)),
  );
}

export function translateBend(
  scene: Scene,
  relation: SceneRelation,
  vector: Point,
): MapCommand {
  return setControlOffset(
    relation.id,
    addVector(measureControlOffset(scene, relation), vector),
  );
}

/** The depth is the distance of the curve's middle from the line through its nodes. A negative one changes side. */
export function changeBendDepth(
  scene: Scene,
  relation: SceneRelation,
  getDepth: (depth: number) => number,
): MapCommand {
  const [fromNode, toNode] = findEndNodes(scene, relation.record);
  const normal = rotateVector(
    getDirection(getRectCenter(fromNode), getRectCenter(toNode)),
    Math.PI / 2,
  );
  const offset = measureControlOffset(scene, relation);
  const signedDepth = getDotProduct(offset, normal);
  const sign = signedDepth < 0 ? -1 : 1;
  return setControlOffset(
    relation.id,
    addVector(
      offset,
      normal,
      sign * getDepth(sign * signedDepth) - signedDepth,
    ),
  );
}
