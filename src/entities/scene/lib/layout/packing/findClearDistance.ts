import { translateRect } from '../../geometry/rects';
import type { Point } from '../../geometry/types';
import {
  BODY_CLEARANCE,
  getExitDistance,
  areColliding,
  isWithinGap,
  lacksClearance,
} from './bodies';
import {
  type BodyTree,
  isSplittable,
  splitBodyTree,
  type Volume,
} from './bodyTrees';

/** (`x`, `y`) is the initial origin of `moving` relative to that of `fixed`. */
type TreePair = Point & { moving: BodyTree; fixed: BodyTree };

/** Returns -1 for a tree that cannot be split. */
function getSplitPriority(tree: BodyTree): number {
  return isSplittable(tree) ? tree.bounds.width * tree.bounds.height : -1;
}

/** Returns `distance`, increased at each collision between the own bodies of `pair`. */
function resolveBodyCollisions(
  pair: TreePair,
  direction: Point,
  distance: number,
): number {
  const { moving, fixed } = pair;
  let x = pair.x + direction.x * distance;
  let y = pair.y + direction.y * distance;
  for (const body of moving.bodies) {
    if (!isWithinGap(body.cover, fixed.bounds, x, y, BODY_CLEARANCE)) {
      continue;
    }
    for (const obstacle of fixed.bodies) {
      if (
        (distance === 0 ? areColliding : lacksClearance)(body, obstacle, x, y)
      ) {
        distance += getExitDistance(
          translateRect(body.cover, { x, y }),
          obstacle.cover,
          direction,
        );
        x = pair.x + direction.x * distance;
        y = pair.y + direction.y * distance;
      }
    }
  }
  return distance;
}

/** Returns `distance`, increased at each collision that one traversal of `stack` meets. */
function resolveTreeCollisions(
  stack: TreePair[],
  direction: Point,
  distance: number,
): number {
  for (let pair = stack.pop(); pair; pair = stack.pop()) {
    const { moving, fixed, x, y } = pair;
    const movedX = x + direction.x * distance;
    const movedY = y + direction.y * distance;
    if (
      !isWithinGap(moving.bounds, fixed.bounds, movedX, movedY, BODY_CLEARANCE)
    ) {
      continue;
    }
    if (getSplitPriority(moving) > getSplitPriority(fixed)) {
      for (const child of splitBodyTree(moving)) {
        stack.push({
          moving: child.block,
          fixed,
          x: x + child.x,
          y: y + child.y,
        });
      }
    } else if (isSplittable(fixed)) {
      for (const child of splitBodyTree(fixed)) {
        stack.push({
          moving,
          fixed: child.block,
          x: x - child.x,
          y: y - child.y,
        });
      }
    } else {
      distance = resolveBodyCollisions(pair, direction, distance);
    }
  }
  return distance;
}

/**
 * Returns 0 when no body of `volume` collides with its obstacles, else the
 * least distance along `direction` that clears them. Because it is the least,
 * a body that is added on free paper does not change it.
 */
export function findClearDistance(
  volume: Volume,
  obstacles: readonly Volume[],
  direction: Point,
): number {
  let distance = 0;
  let previousDistance: number;
  do {
    previousDistance = distance;
    const pairs = obstacles.map(({ block, x, y }) => ({
      moving: volume.block,
      fixed: block,
      x: volume.x - x,
      y: volume.y - y,
    }));
    distance = resolveTreeCollisions(pairs, direction, distance);
  } while (distance > previousDistance);
  return distance;
}
