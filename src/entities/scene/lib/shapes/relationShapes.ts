import { RELATION_COLOR } from '@shared/config/mapColors';

import { subtractRect } from '../geometry/clipping';
import { getRandomValue } from '../geometry/noise';
import {
  addVector,
  getDirection,
  getDistance,
  rotateVector,
} from '../geometry/points';
import { sampleCurve } from '../geometry/polylines';
import type { CubicCurve, Rect } from '../geometry/types';
import { applyWobble, type Wobble } from '../geometry/wobble';
import { createPenLine } from './lineShapes';
import type { Shape } from './types';

const LINE_WIDTH = 2.1;
const ARROWHEAD_LENGTH = 14;
const ARROWHEAD_ANGLE = 0.5;

/** The line is interrupted inside `gaps`. */
export function createArrowShapes(
  curve: CubicCurve,
  wobble: Wobble,
  gaps: Rect[] = [],
): Shape[] {
  const pen = { width: LINE_WIDTH, wobble, color: RELATION_COLOR };
  const points = applyWobble(sampleCurve(curve), {
    ...wobble,
    strength: wobble.strength * 0.7,
  });
  const tip = curve[3];
  const base =
    points
      .filter(point => getDistance(point, tip) > ARROWHEAD_LENGTH / 2)
      .pop() ?? curve[2];
  const backward = getDirection(tip, base);
  const arrowhead = [-1, 1].map(side => {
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
      ...pen,
      endTaper: 6,
    });
  });
  const sections = gaps.reduce(
    (lines, gap) => lines.flatMap(line => subtractRect(line, gap)),
    [points],
  );
  return [
    ...sections.map((section, index) =>
      createPenLine(section, { ...pen, startTaper: index === 0 ? 30 : 0 }),
    ),
    ...arrowhead,
  ];
}
