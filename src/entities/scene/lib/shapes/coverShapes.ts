import { INK_COLOR } from '@shared/config/mapColors';

import { getRectCenter } from '../geometry/rects';
import type { Rect } from '../geometry/types';
import { deriveWobble, type Wobble } from '../geometry/wobble';
import { createMarkerSwipe } from './lineShapes';
import type { Shape } from './types';

/** `top` and `height` are fractions of the covered height, and the overhangs are in pixels. */
const COVER_PASSES = [
  { top: -0.04, height: 0.62, leftOverhang: 3, rightOverhang: 1 },
  { top: 0.2, height: 0.6, leftOverhang: 0, rightOverhang: 6 },
  { top: 0.42, height: 0.56, leftOverhang: 5, rightOverhang: -1 },
];
const PASS_OPACITY = 0.72;
/** Centred on the origin, for a font size of `QUESTION_MARK_SIZE`. */
const QUESTION_MARK_PATH =
  'M-4.5 -4.5C-4.5 -10 5 -10.5 5 -4.8C5 -1.2 0 -1.5 0 3M0 8.2L0 8.4';
const QUESTION_MARK_SIZE = 24;

/** Returns three overlapping passes of a marker over `rect`. */
export function createCoverShapes(
  rect: Rect,
  color: string,
  wobble: Wobble,
): Shape[] {
  return COVER_PASSES.map(
    ({ top, height, leftOverhang, rightOverhang }, index) =>
      createMarkerSwipe(
        {
          x: rect.x - leftOverhang,
          y: rect.y + rect.height * top,
          width: rect.width + leftOverhang + rightOverhang,
          height: rect.height * height,
        },
        color,
        PASS_OPACITY,
        deriveWobble(wobble, 20 + index),
      ),
  );
}

export function createQuestionMark(rect: Rect, fontSize: number): Shape {
  return {
    ...getRectCenter(rect),
    scale: fontSize / QUESTION_MARK_SIZE,
    children: [
      { path: QUESTION_MARK_PATH, stroke: INK_COLOR, strokeWidth: 3.2 },
    ],
  };
}
