import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import type { Point } from '@entities/scene/lib/geometry/types';
import { getConnectorDirection } from '@entities/scene/lib/layout/connectors';
import type {
  GrowthDirection,
  SceneNode,
} from '@entities/scene/lib/layout/types';

const GROWTH_VECTORS: Record<GrowthDirection, Point> = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  down: { x: 0, y: 1 },
};

/** Returns 1 along the growth direction of `node`, -1 against it, 0 across it. */
function getAlignment(node: SceneNode, direction: Point): number {
  const { x, y } = GROWTH_VECTORS[getConnectorDirection(node)];
  return x * direction.x + y * direction.y;
}

function isSameStack(node: SceneNode, other: SceneNode | undefined): boolean {
  return Boolean(node.spine) && node.crossOffset === other?.crossOffset;
}

/** Returns the children, with only the top one of each stack of leaves. */
function listLeadingChildren({ children }: SceneNode): SceneNode[] {
  return children.filter(
    (child, index) => !isSameStack(child, children[index - 1]),
  );
}

function findAlignedChild(node: SceneNode, direction: Point) {
  const axis = direction.x === 0 ? 'x' : 'y';
  const getOffset = (child: SceneNode) =>
    Math.abs(getRectCenter(child)[axis] - getRectCenter(node)[axis]);
  return listLeadingChildren(node)
    .filter(child => getAlignment(child, direction) > 0)
    .reduce<SceneNode | null>(
      (closest, child) =>
        closest && getOffset(closest) <= getOffset(child) ? closest : child,
      null,
    );
}

/** Continues into the adjacent subtree after the first or last sibling. */
function findNodeInColumn(node: SceneNode, step: number): SceneNode | null {
  if (!node.parent) {
    return null;
  }
  const siblings = listLeadingChildren(node.parent).filter(
    child => getConnectorDirection(child) === getConnectorDirection(node),
  );
  const index = siblings.findIndex(
    child => child === node || isSameStack(node, child),
  );
  const sibling = siblings[index + step];
  if (sibling) {
    return sibling;
  }
  const adjacentParent = findNodeInColumn(node.parent, step);
  return adjacentParent?.children.at(step > 0 ? 0 : -1) ?? adjacentParent;
}

/** Returns the node that an arrow key selects. `direction` is a unit vector. */
export function findAdjacentNode(
  node: SceneNode,
  direction: Point,
): SceneNode | null {
  const step = direction.x + direction.y;
  if (!node.parent) {
    const crossingChildren = node.children.filter(
      child => getAlignment(child, direction) === 0,
    );
    return (
      findAlignedChild(node, direction) ??
      crossingChildren.at(step > 0 ? -1 : 0) ??
      null
    );
  }
  const alignment = getAlignment(node, direction);
  if (alignment === 0) {
    return findNodeInColumn(node, step);
  }
  const { children } = node.parent;
  const sibling = children[children.indexOf(node) + step];
  if (sibling && isSameStack(node, sibling)) {
    return sibling;
  }
  return alignment > 0 ? findAlignedChild(node, direction) : node.parent;
}
