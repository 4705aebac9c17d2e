import type { DecorationContent } from '@abstract/records/types';

import { getRandomValue } from '../geometry/noise';
import { convertToRadians, ORIGIN } from '../geometry/points';
import type { DecorationKind } from '../layout/types';
import { createNoteShape } from './noteShapes';
import { getStickerArt } from './stickers/stickerArt';
import { createStrokeShape } from './strokeShapes';
import type { DecorationShapeOptions, Shape } from './types';

const STICKER_ART_SIZE = 64;
const MAX_STICKER_ROTATION = 0.16;

function createStickerShape(
  { stickerId, rotation = 0 }: ContentByKind['sticker'],
  { seed, size }: DecorationShapeOptions,
): Shape {
  const offset = -STICKER_ART_SIZE / 2;
  return {
    ...ORIGIN,
    rotation:
      convertToRadians(rotation) +
      getRandomValue(seed, 0) * MAX_STICKER_ROTATION,
    scale: size.width / STICKER_ART_SIZE,
    children: [{ x: offset, y: offset, children: getStickerArt(stickerId) }],
  };
}

type ContentByKind = {
  [Kind in DecorationKind]: Extract<DecorationContent, { kind: Kind }>;
};

const SHAPE_FACTORIES: {
  [Kind in DecorationKind]: (
    content: ContentByKind[Kind],
    options: DecorationShapeOptions,
  ) => Shape;
} = {
  note: createNoteShape,
  sticker: createStickerShape,
  stroke: createStrokeShape,
};

/** Returns the shape of a decoration whose position is the origin. */
export function createDecorationShape<Kind extends DecorationKind>(
  content: ContentByKind[Kind] & { kind: Kind },
  options: DecorationShapeOptions,
): Shape {
  const createShape: (typeof SHAPE_FACTORIES)[Kind] =
    SHAPE_FACTORIES[content.kind];
  return createShape(content, options);
}
