import type { Size } from '../../geometry/types';
import type { NodeStyle } from '../styles/types';
import { stackBlocks } from './blocks';
import { shiftContour } from './contours';
import type { BlockPosition, Contour } from './types';

/** The arc's vertical radius, relative to the offset of the outermost branch. */
const ARC_RADIUS_RATIO = 1.3;
/** The shortest connector of a branch that is level with the root. */
const MIN_ROOT_GAP = 58;
/** No branch starts farther inside the root's width, so its children stay outside. */
const MAX_ROOT_OVERLAP = 70;
/** No branch starts nearer to the root's centre line. */
const MIN_CENTER_DISTANCE = 60;
/** The outermost branches are at least this far above and below the root. */
const MIN_FAN_MARGINS = { top: 26, bottom: 52 };

/** Returns the vertical distance from the root's box to the branch's own box. */
function getRootClearance({ block, crossOffset }: BlockPosition, root: Size) {
  const contour = crossOffset < 0 ? block.contourAfter : block.contourBefore;
  return Math.abs(crossOffset) - (contour[1] ?? 0) - root.height / 2;
}

/** Returns the distance by which the descendants of a node reach beyond its own box. */
function getOverhang(contour: Contour): number {
  const extents = contour.filter((_, index) => index % 2 === 1);
  return Math.max(...extents) - (extents[0] ?? 0);
}

/** Centres the whole stack on the root, which stays between the outermost branches. */
function centerSubtrees(positions: readonly BlockPosition[]): void {
  const first = positions[0];
  const last = positions.at(-1);
  if (first && last) {
    const imbalance =
      getOverhang(first.block.contourBefore) -
      getOverhang(last.block.contourAfter);
    const shift = Math.round(
      Math.max(-last.crossOffset, Math.min(-first.crossOffset, imbalance)) / 2,
    );
    positions.forEach(position => (position.crossOffset += shift));
  }
}

/** Spreads a few short branches, which would otherwise all leave the root's side. */
function spreadBranches(positions: readonly BlockPosition[], root: Size): void {
  const [first] = positions;
  const last = positions.at(-1);
  if (!first || !last || first === last) {
    return;
  }
  const { top, bottom } = MIN_FAN_MARGINS;
  const extraSpread = Math.max(
    0,
    top + root.height + bottom - (last.crossOffset - first.crossOffset),
  );
  const rise = Math.max(
    0,
    Math.min(extraSpread, first.crossOffset + root.height / 2 + top),
  );
  positions.forEach((position, index) => {
    position.crossOffset += Math.round(
      (extraSpread * index) / (positions.length - 1) - rise,
    );
  });
}

/** Separates branches that are each moved forward by their `advances` entry. None moves towards the root. */
function restackBranches(
  positions: readonly BlockPosition[],
  advances: readonly number[],
  gap: number,
): void {
  const advanced = positions.map(({ block, crossOffset }, index) => ({
    crossOffset,
    block: {
      contourBefore: shiftContour(block.contourBefore, advances[index] ?? 0),
      contourAfter: shiftContour(block.contourAfter, advances[index] ?? 0),
    },
  }));
  const pivot = advanced.find(({ crossOffset }) => crossOffset >= 0);
  const pivotOffset = pivot?.crossOffset ?? 0;
  stackBlocks(advanced, gap);
  const shift = (pivot?.crossOffset ?? 0) - pivotOffset;
  positions.forEach((position, index) => {
    position.crossOffset = (advanced[index]?.crossOffset ?? 0) - shift;
  });
}

/**
 * Fans stacked major branches round the root. Returns the distance of each from
 * the root's port along the growth direction, which is at most `parentGap`.
 */
export function arrangeOnArc(
  positions: readonly BlockPosition[],
  root: Size,
  { parentGap, siblingGap }: Pick<NodeStyle, 'parentGap' | 'siblingGap'>,
): number[] {
  centerSubtrees(positions);
  spreadBranches(positions, root);
  const radiusX = root.width / 2 + parentGap;
  const radiusY =
    ARC_RADIUS_RATIO *
    Math.max(1, ...positions.map(({ crossOffset }) => Math.abs(crossOffset)));
  const centerDistances = positions.map(position =>
    Math.round(
      Math.max(
        radiusX * Math.sqrt(1 - (position.crossOffset / radiusY) ** 2),
        root.width / 2 +
          MIN_ROOT_GAP -
          Math.max(0, getRootClearance(position, root)),
        root.width / 2 - MAX_ROOT_OVERLAP,
        MIN_CENTER_DISTANCE,
      ),
    ),
  );

  restackBranches(positions, centerDistances, siblingGap);
  return centerDistances.map(distance => distance - root.width / 2);
}
