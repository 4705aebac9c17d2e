import { createBandPath, type BandSample } from '../../geometry/bands';
import { getRandomValue } from '../../geometry/noise';
import type { Path } from '../../geometry/paths';
import { listArcLengths } from '../../geometry/polylines';

const SAMPLES_PER_STREAK = 6;
/** The number of samples by which a streak extends beside the next one. */
const STREAK_OVERLAP = 2;
/** `edges` are parts of the width, and `lengthRatio` is a part of the length. */
const TRUNK_PASSES = [
  { edges: [-0.5, -0.14], lengthRatio: 0.24 },
  { edges: [0.08, 0.5], lengthRatio: 0.38 },
] as const;
const MAX_TRUNK_PASS_BASE_LENGTH = 420;

/** Returns pointed streaks that follow each other on alternate sides of the centreline. */
export function createStreakPath(samples: BandSample[], seed: number): Path {
  const count = Math.max(1, Math.floor(samples.length / SAMPLES_PER_STREAK));
  const getStart = (index: number) =>
    Math.round((index * samples.length) / count);
  const path: Path = [];
  for (let index = 0; index < count; index++) {
    const section = samples.slice(
      getStart(index),
      getStart(index + 1) + STREAK_OVERLAP,
    );
    const side = (seed + index) % 2 === 0 ? 1 : -1;
    const widthRatio = 0.34 + 0.08 * getRandomValue(seed, index);
    const createEdge =
      (sign: number) =>
      ({ width }: BandSample, sampleIndex: number) => {
        const progress = sampleIndex / (section.length - 1);
        const center = side * (0.24 - 0.26 * progress);
        const radius = 2 * widthRatio * progress * (1 - progress);
        return width * (center + sign * radius);
      };
    path.push(...createBandPath(section, createEdge(1), createEdge(-1)));
  }
  return path;
}

/** Returns the square-ended passes with which a marker widens the base of a trunk. */
export function createTrunkPassPath(samples: BandSample[], seed: number): Path {
  const distances = listArcLengths(samples);
  const length = Math.min(distances.at(-1) ?? 0, MAX_TRUNK_PASS_BASE_LENGTH);
  const side = seed % 2 === 0 ? -1 : 1;
  return TRUNK_PASSES.flatMap(({ edges, lengthRatio }) =>
    createBandPath(
      samples.filter(
        (_, index) => (distances[index] as number) <= length * lengthRatio,
      ),
      ({ width }) => side * width * edges[0],
      ({ width }) => side * width * edges[1],
    ),
  );
}
