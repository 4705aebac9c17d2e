import type { MapTree } from '@abstract/records/tree';

import type {
  RelationRoute,
  Scene,
  SceneRelation,
  Size,
} from '../../model/types';
import { sampleCurve } from '../geometry/polylines';
import { getBoundingRect, inflateRect, unionRects } from '../geometry/rects';
import { findVisibleNode } from '../queries/findNodes';
import type { TextEngine, TextStyle } from '../text/types';
import { getCollisionCost, positionRelationLabel } from './relationCollisions';
import { MAX_RELATION_REACH, routeRelation } from './routeRelation';

export const RELATION_TEXT_STYLE: TextStyle = {
  fontSize: 18,
  lineHeight: 22,
  maxWidth: 170,
};

/** Routing assumes this label size, so that typing a label does not move the curve. */
const TYPICAL_LABEL_SIZE: Size = { width: 90, height: 22 };
const ARROWHEAD_MARGIN = 10;

/** A relation to a hidden node ends at that node's nearest visible ancestor. */
export function layoutRelations(
  tree: MapTree,
  {
    root,
    nodesById,
    decorations,
  }: Pick<Scene, 'root' | 'nodesById' | 'decorations'>,
  measureText: TextEngine['measureText'],
): SceneRelation[] {
  const obstacles = {
    root,
    decorations: decorations.filter(({ record }) => record.kind !== 'stroke'),
  };
  const findEndNode = (nodeId: string) =>
    findVisibleNode(
      { root, nodesById },
      tree.nodesById.get(nodeId) ?? tree.root,
    );

  return tree.relations.flatMap(record => {
    const fromNode = findEndNode(record.fromNodeId);
    const toNode = findEndNode(record.toNodeId);
    if (fromNode === toNode) {
      return [];
    }
    const computeRoute = (): RelationRoute => {
      const curve = routeRelation(fromNode, toNode, (candidate, costLimit) =>
        getCollisionCost(obstacles, candidate, TYPICAL_LABEL_SIZE, costLimit),
      );
      const { rect: labelBounds } = positionRelationLabel(
        obstacles,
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
