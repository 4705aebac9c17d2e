import { INK_COLOR } from '@shared/config/mapColors';

import {
  applySmoothstep,
  getRandomValue,
  sampleNoise,
} from '../geometry/noise';
import { createOutlinePath, createRibbonPath } from '../geometry/paths';
import { sampleLine } from '../geometry/polylines';
import type { Point, Rect } from '../geometry/types';
import { applyWobble, deriveWobble, type Wobble } from '../geometry/wobble';
import type { Shape } from './types';

type PenOptions = {
  width: number;
  wobble: Wobble;
  color?: string;
  /** Lengths over which the line narrows towards each end. */
  startTaper?: number;
  endTaper?: number;
  /** The length of line before `points`, whose pressure they continue. */
  startDistance?: number;
};

const PRESSURE_WAVELENGTH = 44;
const MAX_PRESSURE_VARIATION = 0.3;
const TIP_WIDTH_RATIO = 0.4;

export function getTaperRatio(distance: number, taperLength: number): number {
  return distance >= taperLength
    ? 1
    : TIP_WIDTH_RATIO +
        (1 - TIP_WIDTH_RATIO) * applySmoothstep(distance / taperLength);
}

/** Returns a pen line whose width varies with simulated pressure. */
export function createPenLine(
  points: Point[],
  {
    width,
    wobble,
    color = INK_COLOR,
    startTaper = 0,
    endTaper = 0,
    startDistance = 0,
  }: PenOptions,
): Shape {
  const variation = MAX_PRESSURE_VARIATION * Math.sqrt(wobble.strength);
  return {
    fill: color,
    path: createRibbonPath(
      points,
      (distance, length) =>
        width *
        (1 +
          variation *
            sampleNoise(
              wobble.seed + 1,
              (startDistance + distance) / PRESSURE_WAVELENGTH,
            )) *
        getTaperRatio(distance, startTaper) *
        getTaperRatio(length - distance, endTaper),
    ),
  };
}

/** Returns one horizontal pass of a chisel-tip marker over `rect`. */
export function createMarkerSwipe(
  { x, y, width, height }: Rect,
  color: string,
  opacity: number,
  wobble: Wobble,
): Shape {
  const slant = height * 0.14;
  const rise = getRandomValue(wobble.seed, 0) * wobble.strength * 2.2;
  const createEdge = (index: number, edgeY: number, shift: number) =>
    applyWobble(
      sampleLine(
        { x: x + shift, y: edgeY + rise },
        { x: x + width + shift, y: edgeY - rise },
      ),
      { ...deriveWobble(wobble, index), strength: wobble.strength * 0.5 },
    );
  return {
    fill: color,
    opacity,
    path: createOutlinePath([
      createEdge(0, y, slant),
      createEdge(1, y + height, -slant).reverse(),
    ]),
  };
}
