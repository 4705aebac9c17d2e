import type { Size } from '../../geometry/types';
import type { TextFit } from '../../text/fitText';

export type ThumbnailKind = 'card' | 'wide';

/** A branch on the right of a root at the origin. */
export type BranchSlot = {
  /** Of the level part of the trunk, on which the label stands. */
  y: number;
  labelStartX: number;
  minEndX: number;
  maxEndX: number;
};

/** Lengths are 2.5 times the pixels of a phone's card. */
export type ThumbnailFormat = {
  size: Size;
  /** Image pixels per unit of length. */
  scale: number;
  maxBranchCount: number;
  trunkWidths: { start: number; end: number };
  rootFits: [TextFit, ...TextFit[]];
  maxRootTextWidth: number;
  rootPadding: Size;
  labelFits: [TextFit, ...TextFit[]];
  /** For branches on both sides of the root. */
  slots: Record<'top' | 'middle' | 'bottom', BranchSlot>;
  /** For branches on one side: the offset of the root, and the column beside it. */
  column: BranchSlot & { rootX: number; height: number; maxPitch: number };
};

export const THUMBNAIL_FORMATS: Record<ThumbnailKind, ThumbnailFormat> = {
  card: {
    size: { width: 432, height: 280 },
    scale: 1.5,
    maxBranchCount: 4,
    trunkWidths: { start: 44, end: 13 },
    rootFits: [
      [44, 1],
      [37, 2],
      [31, 2],
      [26, 3],
      [22, 3],
    ],
    maxRootTextWidth: 134,
    rootPadding: { width: 50, height: 42 },
    labelFits: [
      [35, 1],
      [30, 1],
      [26, 1],
      [23, 2],
    ],
    slots: {
      top: { y: -72, labelStartX: 16, minEndX: 194, maxEndX: 198 },
      middle: { y: 18, labelStartX: 100, minEndX: 194, maxEndX: 198 },
      bottom: { y: 113, labelStartX: 68, minEndX: 194, maxEndX: 200 },
    },
    column: {
      rootX: -106,
      y: 18,
      height: 196,
      maxPitch: 110,
      labelStartX: 118,
      minEndX: 296,
      maxEndX: 304,
    },
  },
  wide: {
    // A phone shows the central 895, and a wider card shows more of the paper.
    size: { width: 1280, height: 390 },
    scale: 1,
    maxBranchCount: 6,
    trunkWidths: { start: 56, end: 16 },
    rootFits: [
      [70, 1],
      [58, 2],
      [48, 2],
      [39, 3],
      [32, 3],
    ],
    maxRootTextWidth: 220,
    rootPadding: { width: 84, height: 66 },
    labelFits: [
      [42, 1],
      [36, 1],
      [31, 1],
      [29, 2],
    ],
    slots: {
      top: { y: -108, labelStartX: 110, minEndX: 345, maxEndX: 370 },
      middle: { y: 22, labelStartX: 182, minEndX: 415, maxEndX: 420 },
      bottom: { y: 152, labelStartX: 125, minEndX: 345, maxEndX: 410 },
    },
    column: {
      rootX: -250,
      y: 18,
      height: 300,
      maxPitch: 120,
      labelStartX: 230,
      minEndX: 610,
      maxEndX: 620,
    },
  },
};
