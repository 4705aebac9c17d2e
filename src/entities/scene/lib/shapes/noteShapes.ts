import { isConflictNote } from '@abstract/records/conflictNotes';
import type {
  DecorationContent,
  MarkerColor,
  NoteColor,
} from '@abstract/records/types';
import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  NOTE_COLOR_VALUES,
  SHADOW_COLOR,
} from '@shared/config/mapColors';
import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { getRandomValue } from '../geometry/noise';
import { createOutlinePath, createPolygonPath } from '../geometry/paths';
import { ORIGIN } from '../geometry/points';
import type { Size } from '../geometry/types';
import { getNoteRotation, measureNote } from '../layout/elements/noteElement';
import { createConflictCaption } from './createConflictCaption';
import { createTapeShapes } from './createTapeShapes';
import { getShapeStyle } from './shapeStyles';
import { createTextShapes } from './textShapes';
import type { DecorationShapeOptions, Shape } from './types';

const CORNER_SIZE = 17;
/** Nested translucent outlines look like a blur in every renderer, and are cheaper. */
const SHADOW_WIDTHS = [9, 7, 5, 3, 1];
const TAPE_SIZE: Size = { width: 54, height: 18 };
const TAPE_COLORS: Record<NoteColor, MarkerColor> = {
  yellow: 'sky',
  orange: 'teal',
  pink: 'violet',
  green: 'pink',
  sky: 'yellow',
  violet: 'orange',
};

function createTape(
  noteTop: number,
  seed: number,
  color: MarkerColor | null,
): Shape {
  return {
    x: getRandomValue(seed, 1) * 6,
    y: noteTop + 1,
    rotation: getRandomValue(seed, 2) * 0.08,
    children: createTapeShapes(
      TAPE_SIZE,
      color && getMarkerPalette(color, 'white').tint,
    ),
  };
}

/** Returns a sticky note that is centred on the origin. */
export function createNoteShape(
  note: DecorationContent & { kind: 'note' },
  { seed, scene, isEdited }: DecorationShapeOptions,
): Shape {
  const { text, color } = note;
  const { bounds, textRect, style, textAlign } = measureNote(text, scene);
  const { x: left, y: top } = bounds;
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
      isConflictNote(note)
        ? createConflictCaption(top, scene.textEngine)
        : createTape(
            top,
            seed,
            getShapeStyle(scene).hasStripedTape ? TAPE_COLORS[color] : null,
          ),
      ...(isEdited
        ? []
        : createTextShapes(text, scene.textEngine, {
            rect: textRect,
            style,
            color: INK_COLOR,
            align: textAlign,
          })),
    ],
  };
}
