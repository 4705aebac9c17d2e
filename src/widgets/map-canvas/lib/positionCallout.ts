import { getDistance } from '@entities/scene/lib/geometry/points';
import {
  createCenteredRect,
  getRectCenter,
  inflateRect,
  intersectRects,
  rectsIntersect,
  unionRects,
} from '@entities/scene/lib/geometry/rects';
import type { Rect, Size } from '@entities/scene/lib/geometry/types';

import { clampValue } from './viewportMath';

export const CALLOUT_GAP = 15;
/** Added to the gap, to get past the labels next to the target. */
const EXTRA_GAPS = [0, 25, 50, 75, 100];
const FRAME_MARGIN = 3;
/** Stays free round a small target, for the second tap of a double tap. */
const DOUBLE_TAP_AREA = { width: 48, height: 48 };
/** The length along which the callout faces its target, at least. */
const MIN_FACING_LENGTH = 40;
// In pixels of distance from the target that are equally bad.
const COSTS = { selected: 10_000, other: 400, below: 20, beside: 40 };

/** Everything is in screen space. */
export type CalloutEnvironment = {
  area: Rect;
  /** The primary element. */
  target: Rect;
  selectedRects: Rect[];
  otherRects: Rect[];
};

function listCandidates(target: Rect, size: Size) {
  const { x, y, width, height } = inflateRect(target, CALLOUT_GAP);
  const centered = createCenteredRect(getRectCenter(target), size);
  const maxShift = (size.width + target.width) / 2 - MIN_FACING_LENGTH;
  return [0, -0.3, 0.3, -0.6, 0.6, -1, 1]
    .map(ratio => centered.x + ratio * maxShift)
    .flatMap(left =>
      EXTRA_GAPS.flatMap(gap => [
        { x: left, y: y - size.height - gap, cost: gap },
        { x: left, y: y + height + gap, cost: gap + COSTS.below },
      ]),
    )
    .concat(
      { x: x - size.width, y: centered.y, cost: COSTS.beside },
      { x: x + width, y: centered.y, cost: COSTS.beside },
    );
}

/** Returns how many of `rects` lie under `callout`, counting a part by its area. */
function measureCoverage(callout: Rect, rects: Rect[]): number {
  return rects
    .filter(rect => rectsIntersect(rect, callout))
    .reduce((sum, rect) => {
      const { width, height } = intersectRects(rect, callout);
      return sum + Math.sqrt((width * height) / (rect.width * rect.height));
    }, 0);
}

/** Returns the rectangle in `area` that is near the target and hides the least. */
export function positionCallout(
  size: Size,
  { area, target, selectedRects, otherRects }: CalloutEnvironment,
): Rect {
  const tapRect = createCenteredRect(getRectCenter(target), DOUBLE_TAP_AREA);
  const protectedRects = [
    tapRect,
    ...selectedRects.map(rect => inflateRect(rect, FRAME_MARGIN)),
  ];
  return [
    unionRects(target, inflateRect(tapRect, -CALLOUT_GAP)),
    selectedRects.reduce(unionRects, target),
  ]
    .flatMap(rect => listCandidates(rect, size))
    .map(({ x, y, cost }) => {
      const rect = {
        ...size,
        x: clampValue(x, area.x, area.x + area.width - size.width),
        y: clampValue(y, area.y, area.y + area.height - size.height),
      };
      return {
        rect,
        cost:
          cost +
          getDistance(getRectCenter(rect), getRectCenter(target)) +
          COSTS.selected * measureCoverage(rect, protectedRects) +
          COSTS.other * measureCoverage(rect, otherRects),
      };
    })
    .reduce((best, candidate) =>
      candidate.cost < best.cost ? candidate : best,
    ).rect;
}
