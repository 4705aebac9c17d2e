import {
  createCenteredRect,
  getRectCenter,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect, SceneDecoration } from '@entities/scene/model/types';

import type { createObstacleIndex } from './createObstacleIndex';

type Obstacles = Record<
  'branches' | 'notes',
  ReturnType<typeof createObstacleIndex>
>;

const GAP_STEP = 12;
const MAX_ALIGNED_GAP = 640;
const GAPS = [8, 24, 48, 80, 120, 170, 230, 300, 380, 470, 570];

/** Points on the unit square, with the middle of each side before its corners. */
const DIRECTIONS: Point[] = [0, 0.33, -0.33, 0.67, -0.67, 1].flatMap(offset => [
  { x: 1, y: offset },
  { x: -1, y: -offset },
  { x: -offset, y: 1 },
  { x: offset, y: -1 },
]);

function createNoteRect(
  { node, bounds }: SceneDecoration,
  direction: Point,
  gap: number,
): Rect {
  const center = getRectCenter(node);
  return createCenteredRect(
    {
      x: center.x + direction.x * ((node.width + bounds.width) / 2 + gap),
      y: center.y + direction.y * ((node.height + bounds.height) / 2 + gap),
    },
    { width: bounds.width, height: bounds.height },
  );
}

/**
 * Returns the first free position in line with a leaf, past other notes but not
 * past a label. In a dense list only this alignment shows whose note it is.
 */
export function findAlignedRect(
  note: SceneDecoration,
  { branches, notes }: Obstacles,
): Rect | undefined {
  const direction = { x: note.node.direction === 'left' ? -1 : 1, y: 0 };
  for (let gap = GAP_STEP; gap <= MAX_ALIGNED_GAP; gap += GAP_STEP) {
    const rect = createNoteRect(note, direction, gap);
    const rowSegment = createCenteredRect(getRectCenter(rect), {
      width: GAP_STEP,
      height: note.node.height,
    });
    if (branches.measureOverlap(rowSegment) > 0) {
      return undefined;
    }
    if (branches.measureOverlap(rect) + notes.measureOverlap(rect) === 0) {
      return rect;
    }
  }
  return undefined;
}

export function findLowestCostRect(
  note: SceneDecoration,
  { branches, notes }: Obstacles,
): Rect {
  let best = { cost: Infinity, rect: note.bounds };
  for (const gap of GAPS) {
    for (const direction of DIRECTIONS) {
      if (gap >= best.cost) {
        return best.rect;
      }
      const rect = createNoteRect(note, direction, gap);
      const cost =
        gap + branches.measureOverlap(rect) + notes.measureOverlap(rect);
      if (cost < best.cost) {
        best = { cost, rect };
      }
    }
  }
  return best.rect;
}
