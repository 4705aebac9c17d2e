import { MAX_WOBBLE } from '@abstract/records/limits';

import { applySmoothstep, sampleNoise } from './noise';
import { addVector } from './points';
import { getNormal, listArcLengths } from './polylines';
import type { Point } from './types';

/** `strength` is in [0, 1]. */
export type Wobble = { seed: number; strength: number };

const MAX_DISPLACEMENT = 3.2;
const DRIFT_WAVELENGTH = 42;
const JITTER_WAVELENGTH = 16;
const FADE_LENGTH = 20;

export function createWobble(seed: number, wobbleSetting: number): Wobble {
  return { seed, strength: wobbleSetting / MAX_WOBBLE };
}

/** Returns an uncorrelated wobble for another line of the same record. */
export function deriveWobble(
  { seed, strength }: Wobble,
  index: number,
): Wobble {
  return { seed: Math.imul(seed + index + 1, 0x2c1b3c6d), strength };
}

/** Returns the displacement along its normal of the point at `distance` on a line of `length`. */
export function getWobbleOffset(
  { seed, strength }: Wobble,
  distance: number,
  length: number,
): number {
  const noise =
    sampleNoise(seed, distance / DRIFT_WAVELENGTH) +
    0.4 * strength * sampleNoise(~seed, distance / JITTER_WAVELENGTH);
  const envelope = applySmoothstep(
    Math.min(distance, length - distance) / FADE_LENGTH,
  );
  return MAX_DISPLACEMENT * strength * envelope * Math.tanh(1.7 * noise);
}

/** Displaces `points` along their normals. Both end points keep their position. */
export function applyWobble(points: Point[], wobble: Wobble): Point[] {
  if (wobble.strength === 0) {
    return points;
  }
  const distances = listArcLengths(points);
  const length = distances.at(-1) ?? 0;
  return points.map((point, index) =>
    addVector(
      point,
      getNormal(points, index),
      getWobbleOffset(wobble, distances[index] as number, length),
    ),
  );
}
