import { listAncestorNodes, type MapTree } from '@abstract/records/tree';

import { MAX_RELATION_REACH, routeRelation } from './routeRelation';
import type {
  CubicCurve,
  Rect,
  RelationRoute,
  Scene,
  SceneNode,
  SceneRelation,
  Size,
} from '../../model/types';
import {
  addVector,
  getDirection,
  getDistance,
  rotateVector,
} from '../geometry/points';
import { getCurvePoint, sampleCurve } from '../geometry/polylines';
import {
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
  inflateRect,
  unionRects,
} from '../geometry/rects';
import { listNodesInRect } from '../queries/findNodes';
import type { TextEngine, TextStyle } from '../text/types';

export const RELATION_TEXT_STYLE: TextStyle = {
  fontSize: 18,
  lineHeight: 22,
  maxWidth: 170,
};

const LABEL_GAP = 7;
const LABEL_POSITIONS = [0.5, 0.35, 0.65, 0.22, 0.78];
const ARROWHEAD_MARGIN = 10;

/** Prefers the middle of the curve's outer side, and avoids node labels. */
function positionLabel(root: SceneNode, curve: CubicCurve, size: Size): Rect {
  const chordCenter = getRectCenter(getBoundingRect([curve[0], curve[3]]));
  const getChordDistance = (rect: Rect) =>
    getDistance(getRectCenter(rect), chordCenter);
  const countCollisions = (rect: Rect) =>
    listNodesInRect({ root }, inflateRect(rect, 4)).length;
  return LABEL_POSITIONS.flatMap(progress => {
    const point = getCurvePoint(curve, progress);
    const normal = rotateVector(
      getDirection(point, getCurvePoint(curve, progress + 0.01)),
      Math.PI / 2,
    );
    const distance =
      LABEL_GAP +
      (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
    return [distance, -distance]
      .map(offset => createCenteredRect(addVector(point, normal, offset), size))
      .sort(
        (first, second) => getChordDistance(second) - getChordDistance(first),
      );
  }).reduce((best, rect) =>
    countCollisions(rect) < countCollisions(best) ? rect : best,
  );
}

/** A relation to a hidden node ends at that node's nearest visible ancestor. */
export function layoutRelations(
  tree: MapTree,
  { root, nodesById }: Pick<Scene, 'root' | 'nodesById'>,
  measureText: TextEngine['measureText'],
): SceneRelation[] {
  const findVisibleNode = (nodeId: string) => {
    const treeNode = tree.nodesById.get(nodeId) ?? tree.root;
    const visibleNode = [treeNode, ...listAncestorNodes(treeNode)].find(
      ({ id }) => nodesById.has(id),
    );
    return nodesById.get(visibleNode?.id ?? root.id) ?? root;
  };

  return tree.relations.flatMap(record => {
    const fromNode = findVisibleNode(record.fromNodeId);
    const toNode = findVisibleNode(record.toNodeId);
    if (fromNode === toNode) {
      return [];
    }
    const computeRoute = (): RelationRoute => {
      const curve = routeRelation(root, fromNode, toNode);
      const labelBounds = positionLabel(
        root,
        curve,
        measureText(record.label ?? '', RELATION_TEXT_STYLE),
      );
      const curveBounds = inflateRect(
        getBoundingRect(sampleCurve(curve)),
        ARROWHEAD_MARGIN,
      );
      return {
        curve,
        labelBounds,
        bounds: unionRects(curveBounds, labelBounds),
      };
    };
    let route: RelationRoute | undefined;
    return {
      id: record.id,
      record,
      maxBounds: inflateRect(
        unionRects(fromNode, toNode),
        MAX_RELATION_REACH + RELATION_TEXT_STYLE.maxWidth,
      ),
      getRoute: () => (route ??= computeRoute()),
    };
  });
}
