import type { NoteColor } from '@abstract/records/types';
import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  NOTE_COLOR_VALUES,
} from '@shared/config/mapColors';

import type { Size } from '../../model/types';
import { getRandomValue } from '../geometry/noise';
import { createOutlinePath, createPolygonPath } from '../geometry/paths';
import { ORIGIN } from '../geometry/points';
import { createCenteredRect } from '../geometry/rects';
import {
  getNoteRotation,
  getNoteSize,
  NOTE_TEXT_STYLE,
} from '../layout/layoutDecorations';
import type { TextEngine } from '../text/types';
import { createTextShapes } from './textShapes';
import type { Shape } from './types';

const CORNER_SIZE = 17;
const SHADOW_COLOR = '#4A3B1E';
/** Nested translucent outlines look like a blur in every renderer, and are cheaper. */
const SHADOW_WIDTHS = [9, 7, 5, 3, 1];
const TAPE_SIZE: Size = { width: 54, height: 18 };
const TAPE_TOOTH_COUNT = 7;

function createTape(noteTop: number, seed: number): Shape {
  const createEnd = (sign: number) =>
    Array.from({ length: TAPE_TOOTH_COUNT }, (_, index) => ({
      x: sign * (TAPE_SIZE.width / 2 - (index % 2) * 2),
      y: sign * TAPE_SIZE.height * (index / (TAPE_TOOTH_COUNT - 1) - 0.5),
    }));
  const path = createPolygonPath([...createEnd(1), ...createEnd(-1)]);
  return {
    x: getRandomValue(seed, 1) * 6,
    y: noteTop + 1,
    rotation: getRandomValue(seed, 2) * 0.08,
    children: [
      { path, fill: '#FFFDF4', opacity: 0.66 },
      { path, stroke: SHADOW_COLOR, strokeWidth: 0.6, opacity: 0.2 },
    ],
  };
}

/** Returns a sticky note that is centred on the origin. */
export function createNoteShape(
  { text, color }: { text: string; color: NoteColor },
  seed: number,
  textEngine: TextEngine,
  isEdited: boolean,
): Shape {
  const { x: left, y: top } = createCenteredRect(
    ORIGIN,
    getNoteSize(text, textEngine.measureText),
  );
  const creaseStart = { x: -left, y: -top - CORNER_SIZE };
  const creaseEnd = { x: -left - CORNER_SIZE, y: -top };
  const cornerTip = { x: creaseEnd.x + 1.5, y: creaseStart.y + 1.5 };
  const sheet = createPolygonPath([
    { x: left, y: top },
    { x: -left, y: top },
    creaseStart,
    creaseEnd,
    { x: left, y: -top },
  ]);
  const corner = createOutlinePath([
    [creaseStart, { x: cornerTip.x + 8, y: cornerTip.y + 2 }, cornerTip],
    [cornerTip, { x: cornerTip.x + 2, y: cornerTip.y + 8 }, creaseEnd],
  ]);
  const rect = createCenteredRect(
    ORIGIN,
    textEngine.measureText(text, NOTE_TEXT_STYLE),
  );
  return {
    ...ORIGIN,
    rotation: getNoteRotation(seed),
    children: [
      {
        x: 0.6,
        y: 2.2,
        children: [
          { path: sheet, fill: SHADOW_COLOR, opacity: 0.05 },
          ...SHADOW_WIDTHS.map(strokeWidth => ({
            path: sheet,
            stroke: SHADOW_COLOR,
            strokeWidth,
            opacity: 0.024,
          })),
        ],
      },
      { path: sheet, fill: NOTE_COLOR_VALUES[color] },
      { path: corner, fill: MARKER_COLOR_VALUES[color], opacity: 0.55 },
      { path: corner, fill: SHADOW_COLOR, opacity: 0.08 },
      createTape(top, seed),
      ...(isEdited
        ? []
        : createTextShapes(text, textEngine, {
            rect,
            style: NOTE_TEXT_STYLE,
            color: INK_COLOR,
          })),
    ],
  };
}
