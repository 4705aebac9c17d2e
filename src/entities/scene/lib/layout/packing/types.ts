import type { Point, Rect } from '../../geometry/types';

/**
 * One side of a block, as the steps `[end0, extent0, end1, extent1, ...]`. Up
 * to each `end` along the growth direction, the block reaches `extent` across
 * it. Both are measured from the input port.
 */
export type Contour = readonly number[];

/** Something that hides what lies under `cover`, and whose `text` must stay visible. */
export type Body = {
  cover: Rect;
  text: Rect | null;
  /** The covers of two exclusive bodies must not overlap either. */
  isExclusive?: boolean;
};

/** A rigid group of nodes: a subtree or a column of leaves. */
export type Block = {
  inputPort: Point;
  /** The contours ignore decorations and manual offsets. */
  contourBefore: Contour;
  contourAfter: Contour;
  /** Contains all boxes, badges, connectors and decorations. */
  bounds: Rect;
  /** The part of `bounds` that contains `bodies`. */
  ownBounds: Rect;
  /** Those of the block's own node. */
  bodies: readonly Body[];
  /** False when no body of the block can lie outside its contours. */
  hasManualPositions: boolean;
  childPositions: readonly BlockPosition[];
};

/** A leaf's section of the vertical line along its column. */
export type Spine = { length: number; startsAtParent: boolean };

/** The origin of a block, relative to that of its parent. */
export type BlockPosition<Type extends Block = Block> = Point & {
  block: Type;
  manualOffset: Point;
  /** Cross-axis distance from the parent's port, without `manualOffset`. */
  crossOffset: number;
  /** The vector by which the block's own collisions moved it. */
  displacement: Point;
  spine: Spine | null;
};
