import { subtractPoints } from '../../geometry/points';
import { getRectCenter, rectsIntersect } from '../../geometry/rects';
import type { Rect, Size } from '../../geometry/types';
import { getConnectorDirection } from '../connectors';
import { getLabelRect, orientVector } from '../nodeGeometry';
import type { SceneNode } from '../types';

/** The vertical moves that are tried, in label heights away from the root. */
const SHIFT_RATIOS = [
  0, 0.25, -0.25, 0.5, -0.5, 0.75, 1.05, -1.05, 1.5, 2.1, 3.15, 4.2, 5.25,
];
/** The horizontal distance between two labels, per label height. */
const GAP_RATIO = 0.15;

/** Returns the offset of `node` from `root` across the growth direction. */
export function getCrossOffset(node: SceneNode, root: Rect): number {
  return orientVector(
    subtractPoints(getRectCenter(node), getRectCenter(root)),
    getConnectorDirection(node),
  ).y;
}

/** A label grows along its trunk, where the paper is empty, up to the root or its centre line. */
function getLeftEdge(node: SceneNode, rect: Rect, root: Rect): number {
  const label = getLabelRect(node);
  if (getConnectorDirection(node) === 'down') {
    return label.x - (node.spine ? 0 : (rect.width - label.width) / 2);
  }
  const centerX = getRectCenter(root).x;
  const isBesideRoot = rectsIntersect({ ...rect, x: root.x }, root);
  const minDistance =
    2 * GAP_RATIO * rect.height + (isBesideRoot ? root.width / 2 : 0);
  return getRectCenter(label).x < centerX
    ? Math.min(label.x, centerX - minDistance - rect.width)
    : Math.max(label.x + label.width - rect.width, centerX + minDistance);
}

/** Returns a rectangle of `size` on the branch of `node` that is clear of `obstacles`, if any. */
export function findEnlargedRect(
  node: SceneNode,
  size: Size,
  root: Rect,
  obstacles: Rect[],
): Rect | undefined {
  const label = getLabelRect(node);
  const isDownward = node.direction === 'down';
  const isUnderRoot =
    Math.abs(getCrossOffset(node, root)) < (root.width + size.width) / 2;
  const sign = isDownward || getCrossOffset(node, root) >= 0 ? 1 : -1;
  const top = Math.max(
    label.y + label.height - size.height,
    isDownward && isUnderRoot ? root.y + root.height : -Infinity,
  );
  // Farther away, a label would seem to name another branch.
  const maxShift = isDownward ? Infinity : node.metrics.bounds.height / 2;
  const gap = GAP_RATIO * size.height;
  return SHIFT_RATIOS.map(ratio => ratio * size.height)
    .filter(shift => Math.abs(shift) <= maxShift)
    .map(shift => {
      const y = top + sign * shift;
      const rect = { x: 0, y, ...size };
      return { ...rect, x: getLeftEdge(node, rect, root) };
    })
    .find(rect => {
      const area = { ...rect, x: rect.x - gap, width: rect.width + 2 * gap };
      return ![root, ...obstacles].some(other => rectsIntersect(area, other));
    });
}
