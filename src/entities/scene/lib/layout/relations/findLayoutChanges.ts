import {
  containsRect,
  inflateRect,
  translateRect,
  unionRects,
} from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getConnectorBounds, getConnectorDirection } from '../connectors';
import type { SceneNode } from '../types';

export type LayoutChanges = {
  changedRects: Rect[];
  /** The changed areas that something no longer fills. */
  vacatedRects: Rect[];
};

/** More areas than this are replaced by their union. */
const MAX_RECT_COUNT = 64;

function areRectsEqual(first: Rect, second: Rect | undefined): boolean {
  return (
    first.x === second?.x &&
    first.y === second.y &&
    first.width === second.width &&
    first.height === second.height
  );
}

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

/** Compares two layouts, with a `margin` round each area. It skips the subtrees that they share. */
export function findLayoutChanges(
  previousRoot: SceneNode,
  root: SceneNode,
  margin: number,
): LayoutChanges {
  const occupiedRects: Rect[] = [];
  const vacatedRects: Rect[] = [];
  const addDifferences = (previousRects: Rect[], rects: Rect[]) => {
    previousRects
      .filter(
        (rect, index) => !rects[index] || !containsRect(rects[index], rect),
      )
      .forEach(rect => vacatedRects.push(rect));
    rects
      .filter((rect, index) => !areRectsEqual(rect, previousRects[index]))
      .forEach(rect => occupiedRects.push(rect));
  };
  const pairs: (SceneNode | undefined)[][] = [[previousRoot, root]];
  // The iteration also visits the pairs that it adds.
  for (const [previous, node] of pairs) {
    if (
      !node ||
      previous?.id !== node.id ||
      previous.x !== node.x ||
      previous.y !== node.y
    ) {
      addDifferences(previous ? [previous.subtreeBounds] : [], []);
      addDifferences([], node ? [node.subtreeBounds] : []);
      continue;
    }
    if (previous.parent && node.parent) {
      addDifferences(
        [getConnectorBounds(previous.parent, previous)],
        [getConnectorBounds(node.parent, node)],
      );
    }
    if (previous.metrics === node.metrics) {
      continue;
    }
    addDifferences(listOwnRects(previous), listOwnRects(node));
    // A collapsed node is the end of relations to its descendants.
    if (
      previous.treeNode.record.collapsed ||
      describePorts(previous) !== describePorts(node)
    ) {
      occupiedRects.push(node);
    }
    const childCount = Math.max(previous.children.length, node.children.length);
    for (let index = 0; index < childCount; index++) {
      pairs.push([previous.children[index], node.children[index]]);
    }
  }
  const summarizeRects = (rects: Rect[]) =>
    (rects.length > MAX_RECT_COUNT ? [rects.reduce(unionRects)] : rects).map(
      rect => inflateRect(rect, margin),
    );
  return {
    changedRects: summarizeRects([...occupiedRects, ...vacatedRects]),
    vacatedRects: summarizeRects(vacatedRects),
  };
}
