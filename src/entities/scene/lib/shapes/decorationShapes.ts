import { getStroke } from 'perfect-freehand';

import type { DecorationContent, StickerId } from '@abstract/records/types';
import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';

import type { LiveStroke } from '../../model/types';
import { getRandomValue } from '../geometry/noise';
import { createOutlinePath, createSmoothPath } from '../geometry/paths';
import { ORIGIN, unpackPoints } from '../geometry/points';
import { getPolylineLength, subdividePolyline } from '../geometry/polylines';
import { STICKER_SIZE } from '../layout/layoutDecorations';
import { STICKER_ART } from '../stickers/stickerArt';
import type { TextEngine } from '../text/types';
import { createNoteShape } from './noteShapes';
import { STROKE_STYLES } from './strokeStyles';
import type { Shape } from './types';

const STICKER_ART_SIZE = 64;
const MAX_STICKER_ROTATION = 0.16;
/** A shorter pen stroke is a dot, which tapering would erase. */
const MIN_TAPERED_LENGTH = 12;

function createStickerShape(stickerId: StickerId, seed: number): Shape {
  const offset = -STICKER_ART_SIZE / 2;
  return {
    ...ORIGIN,
    rotation: getRandomValue(seed, 0) * MAX_STICKER_ROTATION,
    scale: STICKER_SIZE / STICKER_ART_SIZE,
    children: [{ x: offset, y: offset, children: STICKER_ART[stickerId] }],
  };
}

export function createStrokeShape({
  points,
  strokeTool,
  color,
}: LiveStroke): Shape {
  const { width, opacity } = STROKE_STYLES[strokeTool];
  const centerline = subdividePolyline(unpackPoints(points));
  const length = getPolylineLength(centerline);
  if (strokeTool === 'highlighter' || length < MIN_TAPERED_LENGTH) {
    return {
      path: createSmoothPath(centerline),
      stroke: STROKE_COLOR_VALUES[color],
      strokeWidth: width,
      opacity,
      isMultiplied: strokeTool === 'highlighter',
    };
  }
  const outline = getStroke(centerline, {
    size: width,
    thinning: 0,
    streamline: 0.3,
    smoothing: 0.6,
    start: { taper: Math.min(8, length / 4) },
    end: { taper: Math.min(26, length / 3) },
    last: true,
  });
  return {
    path: createOutlinePath([outline.map(([x, y]) => ({ x, y }))]),
    fill: STROKE_COLOR_VALUES[color],
  };
}

/** Returns the shape of a decoration whose position is the origin. */
export function createDecorationShape(
  content: DecorationContent,
  seed: number,
  textEngine: TextEngine,
  isEdited = false,
): Shape {
  switch (content.kind) {
    case 'note':
      return createNoteShape(content, seed, textEngine, isEdited);
    case 'sticker':
      return createStickerShape(content.stickerId, seed);
    case 'stroke':
      return createStrokeShape(content);
  }
}
