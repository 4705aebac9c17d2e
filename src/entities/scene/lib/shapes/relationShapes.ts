import { RELATION_COLOR } from '@shared/config/mapColors';

import { subtractRect } from '../geometry/clipping';
import { getRandomValue } from '../geometry/noise';
import {
  addVector,
  getDirection,
  getDistance,
  rotateVector,
} from '../geometry/points';
import {
  getPolylineLength,
  sampleCurve,
  splitPolyline,
} from '../geometry/polylines';
import type { CubicCurve, Point, Rect } from '../geometry/types';
import { applyWobble, type Wobble } from '../geometry/wobble';
import { createPenLine } from './lineShapes';
import type { Shape } from './types';

const PEN = { width: 2.1, color: RELATION_COLOR };
const ARROWHEAD_LENGTH = 14;
const ARROWHEAD_ANGLE = 0.5;
const TAIL_TAPER_LENGTH = 30;

/** A part of an arrow's line. `startDistance` is the length of the parts before it. */
export type ArrowSection = {
  points: Point[];
  startDistance: number;
  hasArrowhead: boolean;
};

function createArrowhead(points: Point[], wobble: Wobble): Shape[] {
  const tip = points.at(-1) as Point;
  const base = points
    .filter(point => getDistance(point, tip) > ARROWHEAD_LENGTH / 2)
    .pop();
  const backward = getDirection(tip, base ?? (points[0] as Point));
  return [-1, 1].map(side => {
    const length =
      ARROWHEAD_LENGTH +
      3 * wobble.strength * getRandomValue(wobble.seed, side);
    const getPoint = (angleRatio: number, lengthRatio: number) =>
      addVector(
        tip,
        rotateVector(backward, side * ARROWHEAD_ANGLE * angleRatio),
        length * lengthRatio,
      );
    return createPenLine([tip, getPoint(0.8, 0.5), getPoint(1, 1)], {
      ...PEN,
      wobble,
      endTaper: 6,
    });
  });
}

export function splitArrow(
  curve: CubicCurve,
  wobble: Wobble,
  maxSectionCount: number,
): ArrowSection[] {
  const line = applyWobble(sampleCurve(curve), {
    ...wobble,
    strength: wobble.strength * 0.7,
  });
  let distance = 0;
  return splitPolyline(line, maxSectionCount).map((points, index, sections) => {
    const startDistance = distance;
    distance += getPolylineLength(points);
    return {
      points,
      startDistance,
      hasArrowhead: index === sections.length - 1,
    };
  });
}

/** The line is interrupted inside `gaps`. */
export function createSectionShapes(
  { points, startDistance, hasArrowhead }: ArrowSection,
  wobble: Wobble,
  gaps: Rect[] = [],
): Shape[] {
  const endDistance = startDistance + getPolylineLength(points);
  const shapes = gaps
    .reduce(
      (lines, gap) => lines.flatMap(line => subtractRect(line, gap)),
      [points],
    )
    .map((line, index) =>
      createPenLine(line, {
        ...PEN,
        wobble,
        startTaper: index === 0 && startDistance === 0 ? TAIL_TAPER_LENGTH : 0,
        // The first and the last line meet those of the adjacent sections.
        startDistance:
          line[0] === points[0]
            ? startDistance
            : endDistance - getPolylineLength(line),
      }),
    );
  return hasArrowhead
    ? [...shapes, ...createArrowhead(points, wobble)]
    : shapes;
}

export function createArrowShapes(curve: CubicCurve, wobble: Wobble): Shape[] {
  return splitArrow(curve, wobble, 1).flatMap(section =>
    createSectionShapes(section, wobble),
  );
}
