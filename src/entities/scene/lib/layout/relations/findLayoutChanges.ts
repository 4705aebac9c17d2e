import {
  areRectsEqual,
  inflateRect,
  translateRect,
  unionRects,
} from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getConnectorBounds, getConnectorDirection } from '../connectors';
import type { SceneNode } from '../types';

/**
 * The area of something in two layouts, or `null` where it does not exist. Two
 * areas of equal size have equal contents.
 */
export type AreaPair = { previousRect: Rect | null; rect: Rect | null };

/** Together, the two lists cover everything in both layouts. */
export type LayoutChanges = {
  changedAreas: AreaPair[];
  unchangedAreas: AreaPair[];
  /** Contains `changedAreas`; `null` when there are none. */
  changedBounds: Rect | null;
};

/** A longer list is replaced by its union. */
const MAX_AREA_COUNT = 256;

function listOwnRects(node: SceneNode): Rect[] {
  const bodyRects = node.metrics.bodies.flatMap(({ cover, text }) =>
    text ? [cover, text] : cover,
  );
  return [
    node,
    ...[node.metrics.box.contentRect, ...bodyRects].map(rect =>
      translateRect(rect, node),
    ),
  ];
}

/** Names the sides of `node` that connectors occupy. */
function describePorts({ direction, children }: SceneNode): string {
  return [direction, ...new Set(children.map(getConnectorDirection))].join();
}

function getAreaBounds(areas: AreaPair[]): Rect {
  return areas
    .flatMap(({ previousRect, rect }) => [previousRect, rect])
    .filter(rect => rect !== null)
    .reduce(unionRects);
}

function limitAreas(areas: AreaPair[], isChanged: boolean): AreaPair[] {
  if (areas.length <= MAX_AREA_COUNT) {
    return areas;
  }
  const union = getAreaBounds(areas);
  return isChanged
    ? [
        { previousRect: union, rect: null },
        { previousRect: null, rect: union },
      ]
    : [{ previousRect: union, rect: union }];
}

/** Compares two layouts, with a `margin` round each area. A shared subtree is one area. */
export function findLayoutChanges(
  previousRoot: SceneNode,
  root: SceneNode,
  margin: number,
): LayoutChanges {
  const changedAreas: AreaPair[] = [];
  const unchangedAreas: AreaPair[] = [];
  const addArea = (previousRect?: Rect, rect?: Rect) =>
    (previousRect && rect && areRectsEqual(previousRect, rect)
      ? unchangedAreas
      : changedAreas
    ).push({
      previousRect: previousRect ? inflateRect(previousRect, margin) : null,
      rect: rect ? inflateRect(rect, margin) : null,
    });

  const compareOwnAreas = (previous: SceneNode, node: SceneNode) => {
    if (previous.metrics.bodies === node.metrics.bodies) {
      addArea(
        translateRect(previous.metrics.ownBounds, previous),
        translateRect(node.metrics.ownBounds, node),
      );
    } else {
      const previousRects = listOwnRects(previous);
      const rects = listOwnRects(node);
      rects.forEach((rect, index) => addArea(previousRects[index], rect));
      previousRects.slice(rects.length).forEach(rect => addArea(rect));
    }
    // A collapsed node is the end of relations to its descendants.
    if (
      previous.treeNode.record.collapsed ||
      describePorts(previous) !== describePorts(node)
    ) {
      addArea(previous);
    }
  };

  const pairs: [SceneNode, SceneNode][] = [];
  const addPairs = (previousNodes: SceneNode[], nodes: SceneNode[]) => {
    const previousById = new Map(previousNodes.map(node => [node.id, node]));
    for (const node of nodes) {
      const previous = previousById.get(node.id);
      if (previous) {
        previousById.delete(node.id);
        pairs.push([previous, node]);
      } else {
        addArea(undefined, node.subtreeBounds);
      }
    }
    previousById.forEach(({ subtreeBounds }) => addArea(subtreeBounds));
  };

  addPairs([previousRoot], [root]);
  // The iteration also visits the pairs that it adds.
  for (const [previous, node] of pairs) {
    if (previous.parent && node.parent) {
      addArea(
        getConnectorBounds(previous.parent, previous),
        getConnectorBounds(node.parent, node),
      );
    }
    if (previous.metrics === node.metrics) {
      addArea(
        translateRect(previous.metrics.bounds, previous),
        translateRect(node.metrics.bounds, node),
      );
    } else {
      compareOwnAreas(previous, node);
      addPairs(previous.children, node.children);
    }
  }
  return {
    changedAreas: limitAreas(changedAreas, true),
    unchangedAreas: limitAreas(unchangedAreas, false),
    changedBounds: changedAreas.length > 0 ? getAreaBounds(changedAreas) : null,
  };
}
