import { getRandomValue } from '../../geometry/noise';
import { createOutlinePath, type Path } from '../../geometry/paths';
import { addVector, getDistance, subtractPoints } from '../../geometry/points';
import type { Point } from '../../geometry/types';
import type { Wobble } from '../../geometry/wobble';
import { MAX_SCALLOP_HEIGHT } from '../../layout/boundaries';

const SCALLOP_LENGTH = 36;
const MIN_SCALLOP_LENGTH = 19;
/** Bounds the cost of a very large boundary. */
const MAX_EDGE_SCALLOP_COUNT = 200;

const getNextPoint = (polygon: Point[], index: number) =>
  polygon[(index + 1) % polygon.length] as Point;

/** Replaces each run of close vertices by its middle one. */
function listCorners(hull: Point[]): Point[] {
  const runs: Point[][] = [];
  const firstIndex =
    hull.findIndex(
      (point, index) =>
        getDistance(point, getNextPoint(hull, index)) >= MIN_SCALLOP_LENGTH,
    ) + 1;
  for (const point of [
    ...hull.slice(firstIndex),
    ...hull.slice(0, firstIndex),
  ]) {
    const run = runs.at(-1);
    if (run && getDistance(run[0] as Point, point) < MIN_SCALLOP_LENGTH) {
      run.push(point);
    } else {
      runs.push([point]);
    }
  }
  return runs.map(run => run[run.length >> 1] as Point);
}

/** Returns scallops that bulge out of clockwise polygon `hull`. */
export function createCloudPath(hull: Point[], wobble: Wobble): Path {
  const corners = listCorners(hull);
  const cusps = corners.flatMap((start, cornerIndex) => {
    const end = getNextPoint(corners, cornerIndex);
    const count = Math.min(
      MAX_EDGE_SCALLOP_COUNT,
      Math.max(1, Math.round(getDistance(start, end) / SCALLOP_LENGTH)),
    );
    return Array.from({ length: count }, (_, index) => {
      const jitter =
        0.3 *
        wobble.strength *
        getRandomValue(wobble.seed + cornerIndex, index);
      const progress = index === 0 ? 0 : (index + jitter) / count;
      return addVector(start, subtractPoints(end, start), progress);
    });
  });
  return createOutlinePath(
    cusps.map((start, index) => {
      const end = getNextPoint(cusps, index);
      const chord = subtractPoints(end, start);
      const raisedStart = addVector(
        start,
        { x: chord.y, y: -chord.x },
        Math.min(0.3, MAX_SCALLOP_HEIGHT / getDistance(start, end)),
      );
      return [
        start,
        addVector(raisedStart, chord, 0.16),
        addVector(raisedStart, chord, 0.84),
        end,
      ];
    }),
  );
}
