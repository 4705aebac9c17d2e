import type { Point } from '@entities/scene/lib/geometry/types';

/** A pointer that reports nothing for this long has stopped. */
const MAX_SAMPLE_INTERVAL_MS = 40;
const WINDOW_DURATION_MS = 80;
const MIN_SAMPLE_COUNT = 3;

export type TimedPoint = Point & { time: number };

/** Returns `samples` with `sample`, and without those that precede a stop or the window. */
export function appendSample(
  samples: TimedPoint[],
  sample: TimedPoint,
): TimedPoint[] {
  const interval = sample.time - (samples.at(-1)?.time ?? 0);
  const recentSamples = samples.filter(
    ({ time }) => sample.time - time <= WINDOW_DURATION_MS,
  );
  return interval > MAX_SAMPLE_INTERVAL_MS
    ? [sample]
    : [...recentSamples, sample];
}

/** Returns the pixels per second of a pointer that is released at `releaseTime`. */
export function estimateVelocity(
  samples: TimedPoint[],
  releaseTime: number,
): Point {
  const [first, last] = [samples[0], samples.at(-1)];
  if (
    !first ||
    !last ||
    samples.length < MIN_SAMPLE_COUNT ||
    last.time === first.time ||
    releaseTime - last.time > MAX_SAMPLE_INTERVAL_MS
  ) {
    return { x: 0, y: 0 };
  }
  const factor = 1000 / (last.time - first.time);
  return { x: (last.x - first.x) * factor, y: (last.y - first.y) * factor };
}
