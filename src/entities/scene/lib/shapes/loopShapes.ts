import { INK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import { applySmoothstep, getRandomValue } from '../geometry/noise';
import { createOutlinePath, type Path } from '../geometry/paths';
import { inflateRect } from '../geometry/rects';
import type { Point, Rect } from '../geometry/types';
import { applyWobble, deriveWobble, type Wobble } from '../geometry/wobble';
import {
  getCollapseBadgeRect,
  getHiddenNodeCount,
  getLoopPoint,
} from '../layout/nodeGeometry';
import type { NodeStyle } from '../layout/styles/types';
import type { SceneNode } from '../layout/types';
import type { TextEngine, TextStyle } from '../text/types';
import { createPenLine } from './lineShapes';
import { createTextShapes } from './textShapes';
import type { Shape } from './types';

const LOOP_FILL_COLOR = '#FFFEFA';
const BADGE_TEXT_STYLE: TextStyle = {
  fontSize: 17,
  lineHeight: 20,
  maxWidth: 100,
};

/** `getOffset` gives the outward distance from `box` after a number of turns. */
export function sampleLoop(
  box: Rect,
  startAngle: number,
  turnCount: number,
  getOffset: (turns: number) => number,
  exponent?: number,
): Point[] {
  const stepsPerTurn = Math.round(14 + (box.width + box.height) / 9);
  return Array.from(
    { length: Math.round(stepsPerTurn * turnCount) + 1 },
    (_, index) => {
      const turns = index / stepsPerTurn;
      return getLoopPoint(
        inflateRect(box, getOffset(turns)),
        startAngle + 2 * Math.PI * turns,
        exponent,
      );
    },
  );
}

export function createLoopPath(box: Rect, { loopExponent }: NodeStyle): Path {
  return createOutlinePath([
    sampleLoop(box, Math.PI / 2, 1, () => 0, loopExponent),
  ]);
}

/** Returns the area between the loop of `box` and the loop `width` outside it. */
export function createRingPath(
  box: Rect,
  width: number,
  { loopExponent }: NodeStyle,
): Path {
  const sampleEdge = (offset: number) =>
    sampleLoop(box, Math.PI / 2, 1, () => offset, loopExponent);
  return [sampleEdge(width), sampleEdge(0).reverse()].flatMap(edge =>
    createOutlinePath([edge]),
  );
}

/** A pen loop that passes outside its own start, and a faint second pass. */
export function createRootLoopShapes(
  box: Rect,
  { penWidth }: Pick<NodeStyle, 'penWidth'>,
  wobble: Wobble,
): Shape[] {
  const startAngle = -2.3 + 0.25 * getRandomValue(wobble.seed, 0);
  const separation = 1.6 + 3.2 * wobble.strength;
  const loopWobble = { ...wobble, strength: wobble.strength * 0.8 };
  const loop = applyWobble(
    sampleLoop(
      box,
      startAngle,
      1.16,
      turns =>
        separation *
        (1.1 * applySmoothstep((turns - 0.88) / 0.34) -
          0.7 * applySmoothstep(1 - turns / 0.2)),
    ),
    loopWobble,
  );
  const secondLoop = applyWobble(
    sampleLoop(
      box,
      startAngle + 1.5,
      0.68,
      turns => separation * (0.55 + 0.9 * Math.sin(turns * 11 - 1)),
    ),
    deriveWobble(loopWobble, 0),
  );
  return [
    { path: createOutlinePath([loop]), fill: LOOP_FILL_COLOR },
    {
      ...createPenLine(secondLoop, {
        width: penWidth * 0.42,
        wobble,
        startTaper: 60,
        endTaper: 60,
      }),
      opacity: 0.45,
    },
    createPenLine(loop, {
      width: penWidth,
      wobble,
      startTaper: 26,
      endTaper: 70,
    }),
  ];
}

export function createCollapseBadgeShapes(
  node: SceneNode,
  textEngine: TextEngine,
  wobble: Wobble,
): Shape[] {
  const rect = getCollapseBadgeRect(node);
  if (!rect) {
    return [];
  }
  const { markerColor } = node.treeNode;
  const loop = sampleLoop(
    rect,
    -2,
    1.12,
    turns => (turns - 0.7) * 1.6 * wobble.strength - 0.5,
  );
  const path = createOutlinePath([loop]);
  return [
    { path, fill: LOOP_FILL_COLOR },
    ...(markerColor
      ? [{ path, fill: MARKER_COLOR_VALUES[markerColor], opacity: 0.3 }]
      : []),
    createPenLine(loop, { width: 1.4, wobble, endTaper: 10 }),
    ...createTextShapes(String(getHiddenNodeCount(node)), textEngine, {
      rect,
      style: BADGE_TEXT_STYLE,
      color: INK_COLOR,
    }),
  ];
}
