import type { RelationRecord } from '@abstract/records/types';

import { getDistance, ORIGIN } from '../../geometry/points';
import { inflateRect, rectsIntersect, unionRects } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { findVisibleNode } from '../queries/findNodes';
import type { MeasureContext, Scene, SceneNode, SceneRelation } from '../types';
import {
  computeRoute,
  RELATION_TEXT_STYLE,
  type RouteResult,
} from './computeRoute';
import { findLayoutChanges, type LayoutChanges } from './findLayoutChanges';
import { MAX_CONTROL_REACH } from './listDetours';
import { MAX_LABEL_GAP } from './positionRelationLabel';
import { CONTROL_FACTOR, getControlOffset } from './routeBentRelation';

type NodeLayout = MeasureContext & Pick<Scene, 'tree' | 'root' | 'nodesById'>;

type RelationLayout = {
  endBoxes: Rect[];
  /** `null` when both ends are hidden in the same node. */
  maxBounds: Rect | null;
  result?: RouteResult;
};

/** A cubic curve reaches three quarters of the way to its control points. */
const MAX_ROUTE_REACH =
  0.75 * MAX_CONTROL_REACH + RELATION_TEXT_STYLE.maxWidth + MAX_LABEL_GAP;

const layoutCache = new WeakMap<
  RelationRecord,
  RelationLayout & { source: MeasureContext & { root: SceneNode } }
>();

/** A relation to a hidden node ends at that node's nearest visible ancestor. */
export function findEndNodes(scene: NodeLayout, record: RelationRecord) {
  const findEndNode = (nodeId: string) =>
    findVisibleNode(scene, scene.tree.nodesById.get(nodeId) ?? scene.tree.root);
  return [
    findEndNode(record.fromNodeId),
    findEndNode(record.toNodeId),
  ] as const;
}

function createLayout(
  scene: NodeLayout,
  record: RelationRecord,
): RelationLayout {
  const [fromNode, toNode] = findEndNodes(scene, record);
  const bendReach =
    CONTROL_FACTOR * getDistance(getControlOffset(record) ?? ORIGIN, ORIGIN);
  return {
    endBoxes: [inflateRect(fromNode, 0), inflateRect(toNode, 0)],
    maxBounds:
      fromNode === toNode
        ? null
        : inflateRect(
            unionRects(fromNode, toNode),
            MAX_ROUTE_REACH + bendReach,
          ),
  };
}

function intersectsAny(rects: Rect[], changedRects: Rect[]): boolean {
  return changedRects.some(changed =>
    rects.some(rect => rectsIntersect(rect, changed)),
  );
}

/** Returns the part of `layout` that is still valid. */
function revalidateLayout(
  layout: RelationLayout,
  { changedRects, vacatedRects }: LayoutChanges,
): RelationLayout | undefined {
  const { endBoxes, maxBounds, result } = layout;
  if (maxBounds && !intersectsAny([maxBounds], changedRects)) {
    return layout;
  }
  if (intersectsAny(endBoxes, changedRects)) {
    return undefined;
  }
  return result &&
    (intersectsAny(result.corridorRects, changedRects) ||
      intersectsAny(result.obstacleRects, vacatedRects))
    ? { endBoxes, maxBounds }
    : layout;
}

/** Keeps each route of the preceding scene that a new search would find again. */
export function layoutRelations(scene: NodeLayout): SceneRelation[] {
  const { tree, root, textEngine, layoutStyle } = scene;
  const source = { root, textEngine, layoutStyle };
  const changesByRoot = new Map<SceneNode, LayoutChanges>();
  const findValidLayout = (record: RelationRecord) => {
    const cached = layoutCache.get(record);
    if (
      cached?.source.textEngine !== textEngine ||
      cached.source.layoutStyle !== layoutStyle
    ) {
      return undefined;
    }
    const previousRoot = cached.source.root;
    const changes =
      changesByRoot.get(previousRoot) ??
      findLayoutChanges(previousRoot, root, layoutStyle.relationClearance);
    changesByRoot.set(previousRoot, changes);
    return revalidateLayout(cached, changes);
  };

  const relations: SceneRelation[] = [];
  for (const record of tree.relations) {
    const { endBoxes, maxBounds, result } =
      findValidLayout(record) ?? createLayout(scene, record);
    const entry = { endBoxes, maxBounds, result, source };
    layoutCache.set(record, entry);
    if (maxBounds) {
      const getRoute = () =>
        (entry.result ??= computeRoute(
          scene,
          ...findEndNodes(scene, record),
          record.label,
          getControlOffset(record),
        )).route;
      relations.push({
        kind: 'relation',
        id: record.id,
        record,
        maxBounds,
        getRoute,
      });
    }
  }
  // The closures above must not retain the preceding scenes.
  changesByRoot.clear();
  return relations;
}
