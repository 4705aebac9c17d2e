import { ON_INK_COLOR, SHADOW_COLOR } from '@shared/config/mapColors';

import { createPolygonPath } from '../geometry/paths';
import type { Size } from '../geometry/types';
import type { Shape } from './types';

const TOOTH_COUNT = 7;
const STRIPE = { spacing: 9, width: 2.8, slant: 3.5 };

function createStripes({ width, height }: Size): Shape {
  const { spacing, slant } = STRIPE;
  const count = Math.floor((width - 2 * slant) / spacing);
  const path = Array.from({ length: count }, (_, index) => {
    const x = (index - (count - 1) / 2) * spacing - STRIPE.width / 2;
    return createPolygonPath([
      { x: x + slant, y: -height / 2 },
      { x: x + slant + STRIPE.width, y: -height / 2 },
      { x: x - slant + STRIPE.width, y: height / 2 },
      { x: x - slant, y: height / 2 },
    ]);
  }).flat();
  return { path, fill: ON_INK_COLOR, opacity: 0.6 };
}

/** Returns torn tape that is centred on the origin: striped in `color`, or clear for `null`. */
export function createTapeShapes(size: Size, color: string | null): Shape[] {
  const createEnd = (sign: number) =>
    Array.from({ length: TOOTH_COUNT }, (_, index) => ({
      x: sign * (size.width / 2 - (index % 2) * 2),
      y: sign * size.height * (index / (TOOTH_COUNT - 1) - 0.5),
    }));
  const path = createPolygonPath([...createEnd(1), ...createEnd(-1)]);
  return color
    ? [{ path, fill: color, opacity: 0.85 }, createStripes(size)]
    : [
        { path, fill: '#FFFDF4', opacity: 0.66 },
        { path, stroke: SHADOW_COLOR, strokeWidth: 0.6, opacity: 0.2 },
      ];
}
