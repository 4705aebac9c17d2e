import type { Path, Spline } from './paths';
import type { Point } from './types';

/** A cross section of a broad line. `normal` is a unit vector. */
export type BandSample = Point & { normal: Point; width: number };

/** Returns a signed distance from the centreline, along `sample.normal`. */
type EdgeOffset = (sample: BandSample, index: number) => number;

/** Returns the edge at `getOffset`, in the order of `samples` or in reverse. */
function createEdge(
  samples: readonly BandSample[],
  getOffset: EdgeOffset,
  isReversed: boolean,
): Spline {
  const edge: Spline = [];
  for (let step = 0, { length } = samples; step < length; step++) {
    const index = isReversed ? length - 1 - step : step;
    const sample = samples[index] as BandSample;
    const { x, y, normal } = sample;
    const offset = getOffset(sample, index);
    edge.push(x + normal.x * offset, y + normal.y * offset);
  }
  return edge;
}

/** Returns the area between two edges that follow `samples`. Its ends are square. */
export function createBandPath(
  samples: readonly BandSample[],
  getFirstOffset: EdgeOffset,
  getSecondOffset: EdgeOffset,
): Path {
  const splines = [
    createEdge(samples, getFirstOffset, false),
    createEdge(samples, getSecondOffset, true),
  ];
  return [{ splines, isClosed: true }];
}

/** Moves `sample` by `distance` in the direction of its line. */
export function advanceSample(
  sample: BandSample,
  distance: number,
  width = sample.width,
): BandSample {
  const { x, y, normal } = sample;
  return {
    x: x + normal.y * distance,
    y: y - normal.x * distance,
    normal,
    width,
  };
}

/** Returns the control points of a half circle beyond `sample`. */
function createCap(sample: BandSample, sign: number): BandSample[] {
  const { width } = sample;
  return [
    advanceSample(sample, sign * 0.25 * width, 0.9 * width),
    advanceSample(sample, sign * 0.46 * width, 0.3 * width),
  ];
}

/** Returns the full width of `samples`, with round ends. */
export function createRoundedBandPath(samples: readonly BandSample[]): Path {
  const first = samples[0] as BandSample;
  const last = samples.at(-1) as BandSample;
  return createBandPath(
    [...createCap(first, -1).reverse(), ...samples, ...createCap(last, 1)],
    ({ width }) => width / 2,
    ({ width }) => -width / 2,
  );
}
