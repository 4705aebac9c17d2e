import { unionRects } from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import type { Block, Body } from './types';

/** A node of the bounding volume hierarchy that blocks and their bodies form. */
export type BodyTree = Pick<Block, 'bounds' | 'ownBounds' | 'bodies'> & {
  childPositions: readonly Volume[];
};

export type Volume = Point & { block: BodyTree };

const MAX_LEAF_BODY_COUNT = 8;

/** An edit of a descendant keeps the `bodies` of a decorated node. */
const halvesCache = new WeakMap<readonly Body[], Volume[]>();

function createVolume(bodies: readonly Body[], bounds: Rect): Volume {
  return {
    x: 0,
    y: 0,
    block: { bounds, ownBounds: bounds, bodies, childPositions: [] },
  };
}

/** Returns the part of `tree` that belongs to its own node. */
export function omitChildren({ bodies, ownBounds }: BodyTree): Volume {
  return createVolume(bodies, ownBounds);
}

function halveBodies({ bodies, ownBounds }: BodyTree): Volume[] {
  const axis = ownBounds.width > ownBounds.height ? 'x' : 'y';
  const sortedBodies = [...bodies].sort(
    (first, second) => first.cover[axis] - second.cover[axis],
  );
  return [sortedBodies.splice(bodies.length / 2), sortedBodies].map(half =>
    createVolume(half, half.map(({ cover }) => cover).reduce(unionRects)),
  );
}

export function isSplittable({ bodies, childPositions }: BodyTree): boolean {
  return childPositions.length > 0 || bodies.length > MAX_LEAF_BODY_COUNT;
}

/** Returns smaller trees that have all bodies of the splittable `tree`. */
export function splitBodyTree(tree: BodyTree): Volume[] {
  if (tree.childPositions.length > 0) {
    return [omitChildren(tree), ...tree.childPositions];
  }
  const halves = halvesCache.get(tree.bodies) ?? halveBodies(tree);
  halvesCache.set(tree.bodies, halves);
  return halves;
}
