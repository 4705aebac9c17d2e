import type { Rect } from '@entities/scene/lib/geometry/types';
import type { LabelFrame } from '@entities/scene/lib/layout/types';

/** Absorbs differences between the text metrics of the input and the canvas. */
const WIDTH_TOLERANCE = 16;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Returns a box in which an input wraps and aligns its text as `frame` does. */
export function computeInputRect(frame: LabelFrame, minWidth: number): Rect {
  const width = Math.min(
    frame.maxWidth,
    Math.max(minWidth, frame.width + WIDTH_TOLERANCE),
  );
  return {
    x: frame.x - (width - frame.width) * ALIGNMENT_RATIOS[frame.textAlign],
    y: frame.y,
    width,
    height: frame.height,
  };
}
