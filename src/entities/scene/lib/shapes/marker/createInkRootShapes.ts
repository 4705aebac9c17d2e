import { INK_COLOR, ON_INK_COLOR } from '@shared/config/mapColors';

import { findChord } from '../../geometry/findChord';
import { applySmoothstep, getRandomValue } from '../../geometry/noise';
import {
  createOutlinePath,
  createPolygonPath,
  type Path,
} from '../../geometry/paths';
import { addVector, ORIGIN, rotateVector } from '../../geometry/points';
import {
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
} from '../../geometry/rects';
import type { Point, Rect } from '../../geometry/types';
import { applyWobble, type Wobble } from '../../geometry/wobble';
import type { NodeStyle } from '../../layout/styles/types';
import { createPenLine } from '../lineShapes';
import { sampleLoop } from '../loopShapes';
import type { Shape } from '../types';

const START_ANGLE = -2.5;
const INK_INSET = 7;
const SHADOW_OFFSET = { x: 7, y: 13 };
const HATCHING = { angle: -1.05, spacing: 4.7, width: 1.55 };
const SHEEN = { angle: -0.25, spacing: 9, width: 1.8, opacity: 0.07 };

/** Calls `listPolygons` for parallel lines across `loop`, in axes in which they are horizontal. */
function createLinePattern(
  loop: Point[],
  { angle, spacing }: { angle: number; spacing: number },
  listPolygons: (polygon: Point[], y: number, index: number) => Point[][],
): Path {
  const polygon = loop.map(point => rotateVector(point, -angle));
  const { y: top, height } = getBoundingRect(polygon);
  return Array.from({ length: Math.floor(height / spacing) }, (_, index) =>
    listPolygons(polygon, top + (index + 0.5) * spacing, index),
  )
    .flat()
    .flatMap(points =>
      createPolygonPath(points.map(point => rotateVector(point, angle))),
    );
}

/** Hatches only the part of `shadow` that the root leaves visible. */
function createHatching(shadow: Point[], { seed, strength }: Wobble): Path {
  const offset = rotateVector(SHADOW_OFFSET, -HATCHING.angle);
  return createLinePattern(shadow, HATCHING, (polygon, y, index) => {
    const [start, end] = findChord(polygon, y) ?? [0, 0];
    const [coverStart = end, coverEnd = end] =
      findChord(polygon, y + offset.y)?.map(x => x - offset.x) ?? [];
    const skew = 1.6 * Math.sqrt(strength) * getRandomValue(seed, index);
    const radius = HATCHING.width / 2;
    return [
      { left: start, right: coverStart },
      { left: coverEnd, right: end },
    ]
      .filter(({ left, right }) => left < right)
      .map(({ left, right }) => [
        { x: left, y: y - radius },
        { x: right, y: y + skew - radius },
        { x: right, y: y + skew + radius },
        { x: left, y: y + radius },
      ]);
  });
}

/** Returns the thin gaps that filling `loop` with a pen would leave. */
function createSheen(loop: Point[], seed: number): Path {
  return createLinePattern(loop, SHEEN, (polygon, lineY, index) => {
    const y = lineY + 3 * getRandomValue(seed + 1, index);
    const [start, end] = findChord(polygon, y) ?? [0, 0];
    const getX = (ratio: number, sequence: number) =>
      start +
      (end - start) * (ratio + 0.2 * getRandomValue(seed + sequence, index));
    return [
      [
        { x: getX(0.2, 2), y },
        { x: getX(0.5, 3), y: y - SHEEN.width },
        { x: getX(0.8, 4), y },
      ],
    ];
  });
}

/** A solid ink loop inside a pen outline, above a hatched shadow. */
export function createInkRootShapes(
  rect: Rect,
  {
    penWidth,
    loopExponent,
    rotation,
  }: Pick<NodeStyle, 'penWidth' | 'loopExponent' | 'rotation'>,
  wobble: Wobble,
): Shape[] {
  const { seed, strength } = wobble;
  const box = createCenteredRect(ORIGIN, rect);
  const phase = Math.PI * getRandomValue(seed, 0);
  const createLoop = (
    turnCount: number,
    getOffset: (turns: number) => number,
  ) =>
    sampleLoop(
      box,
      START_ANGLE,
      turnCount,
      turns =>
        getOffset(turns) +
        2.4 * Math.sqrt(strength) * Math.sin(6 * Math.PI * turns + phase),
      loopExponent,
    );
  const loop = createLoop(1, () => 0);
  const inkLoop = createLoop(1, () => -INK_INSET);
  const shadow = loop.map(point => addVector(point, SHADOW_OFFSET));
  const outline = applyWobble(
    createLoop(
      1.09,
      turns => 5 * strength * applySmoothstep((turns - 0.97) / 0.14),
    ),
    { seed, strength: strength * 0.45 },
  );
  const children: Shape[] = [
    { path: createHatching(shadow, wobble), fill: INK_COLOR },
    { path: createOutlinePath([shadow]), stroke: INK_COLOR, strokeWidth: 1.1 },
    { path: createOutlinePath([loop]), fill: ON_INK_COLOR },
    { path: createOutlinePath([inkLoop]), fill: INK_COLOR },
    {
      path: createSheen(inkLoop, seed),
      fill: ON_INK_COLOR,
      opacity: SHEEN.opacity,
    },
    createPenLine(outline, { width: penWidth, wobble, endTaper: 40 }),
  ];
  return [{ ...getRectCenter(rect), rotation, children }];
}
