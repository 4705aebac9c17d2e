import type { RelationRecord } from '@abstract/records/types';

import { addVector, getDistance, ORIGIN } from '../../geometry/points';
import {
  areRectsEqual,
  inflateRect,
  rectsIntersect,
  translateRect,
  unionRects,
} from '../../geometry/rects';
import type { CubicCurve, Point, Rect } from '../../geometry/types';
import { findVisibleNode } from '../queries/findNodes';
import type {
  MeasureContext,
  RelationRoute,
  Scene,
  SceneNode,
  SceneRelation,
} from '../types';
import {
  computeRoute,
  RELATION_TEXT_STYLE,
  type RouteResult,
} from './computeRoute';
import { findLayoutChanges, type LayoutChanges } from './findLayoutChanges';
import { isRouteValid } from './isRouteValid';
import { MAX_CONTROL_REACH } from './listDetours';
import { transferObstacles } from './obstacles';
import { MAX_LABEL_GAP } from './positionRelationLabel';
import { CONTROL_FACTOR, getControlOffset } from './routeBentRelation';

type NodeLayout = MeasureContext & Pick<Scene, 'tree' | 'root' | 'nodesById'>;

type RelationLayout = {
  /** The scene for which the other fields hold. */
  source: MeasureContext & { root: SceneNode };
  fromBox: Rect;
  toBox: Rect;
  /** `null` when both ends are hidden in the same node. */
  maxBounds: Rect | null;
  result: RouteResult | null;
  /** `result.route` in map space. */
  route: RelationRoute | null;
};

/** A cubic curve reaches three quarters of the way to its control points. */
const MAX_ROUTE_REACH =
  0.75 * MAX_CONTROL_REACH + RELATION_TEXT_STYLE.maxWidth + MAX_LABEL_GAP;

const layoutCache = new WeakMap<RelationRecord, RelationLayout>();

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
  source: RelationLayout['source'],
): RelationLayout {
  const [fromNode, toNode] = findEndNodes(scene, record);
  const bendReach =
    CONTROL_FACTOR * getDistance(getControlOffset(record) ?? ORIGIN, ORIGIN);
  return {
    source,
    fromBox: inflateRect(fromNode, 0),
    toBox: inflateRect(toNode, 0),
    maxBounds:
      fromNode === toNode
        ? null
        : inflateRect(
            unionRects(fromNode, toNode),
            MAX_ROUTE_REACH + bendReach,
          ),
    result: null,
    route: null,
  };
}

function translateRoute(route: RelationRoute, offset: Point): RelationRoute {
  return {
    curve: route.curve.map(point => addVector(point, offset)) as CubicCurve,
    labelBounds: translateRect(route.labelBounds, offset),
    bounds: translateRect(route.bounds, offset),
  };
}

function isBoxChanged(
  box: Rect,
  { changedAreas, changedBounds }: LayoutChanges,
): boolean {
  return (
    changedBounds !== null &&
    rectsIntersect(changedBounds, box) &&
    changedAreas.some(
      ({ previousRect }) => previousRect && rectsIntersect(previousRect, box),
    )
  );
}

function createRelation(
  scene: NodeLayout,
  record: RelationRecord,
  layout: RelationLayout,
  maxBounds: Rect,
): SceneRelation {
  const getRoute = () => {
    layout.result ??= computeRoute(
      scene,
      ...findEndNodes(scene, record),
      record.label,
      getControlOffset(record),
    );
    return (layout.route ??= translateRoute(
      layout.result.route,
      layout.fromBox,
    ));
  };
  return { kind: 'relation', id: record.id, record, maxBounds, getRoute };
}

/** Keeps each route of the preceding scene that a new search would find again, also when it has moved. */
export function layoutRelations(scene: NodeLayout): SceneRelation[] {
  const { tree, root, textEngine, layoutStyle } = scene;
  const source = { root, textEngine, layoutStyle };
  const changesByRoot = new Map<SceneNode, LayoutChanges>();

  const compareWithRoot = (previousRoot: SceneNode) => {
    const { relationClearance } = layoutStyle;
    const changes = findLayoutChanges(previousRoot, root, relationClearance);
    changesByRoot.set(previousRoot, changes);
    transferObstacles(
      previousRoot,
      root,
      relationClearance,
      changes.changedBounds,
    );
    return changes;
  };

  const deriveLayout = (record: RelationRecord): RelationLayout => {
    const previous = layoutCache.get(record);
    if (
      previous?.source.textEngine !== textEngine ||
      previous.source.layoutStyle !== layoutStyle
    ) {
      return createLayout(scene, record, source);
    }
    const previousRoot = previous.source.root;
    const changes =
      changesByRoot.get(previousRoot) ?? compareWithRoot(previousRoot);
    const { fromBox, toBox, maxBounds, result, route } = previous;
    const layout =
      isBoxChanged(fromBox, changes) || isBoxChanged(toBox, changes)
        ? createLayout(scene, record, source)
        : { source, fromBox, toBox, maxBounds, result: null, route: null };
    if (result && isRouteValid(result, fromBox, layout.fromBox, changes)) {
      layout.result = result;
      layout.route = areRectsEqual(fromBox, layout.fromBox) ? route : null;
    }
    return layout;
  };

  const relations: SceneRelation[] = [];
  for (const record of tree.relations) {
    const layout = deriveLayout(record);
    layoutCache.set(record, layout);
    if (layout.maxBounds) {
      relations.push(createRelation(scene, record, layout, layout.maxBounds));
    }
  }
  return relations;
}
