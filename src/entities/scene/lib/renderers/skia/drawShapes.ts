import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import { createCache } from '@shared/lib/createCache';

import { convertToDegrees } from '../../geometry/points';
import type {
  GroupShape,
  PathShape,
  Shape,
  TextShape,
} from '../../shapes/types';
import { drawGlyphRun, drawPathData } from './drawPrimitives';
import { drawTexture } from './textures/drawTexture';

type PaintOptions = Pick<
  PathShape,
  'strokeWidth' | 'dashPattern' | 'isMultiplied'
>;

/**
 * Skia rounds a baseline to a pixel row. This offset keeps it off a tie, which
 * floating-point error would round differently in two adjacent blocks.
 */
const GLYPH_OFFSET = 0.0037;

const paintCache = createCache<SkPaint>(400, paint => paint.dispose());

/** Returns a shared paint, which strokes when `strokeWidth` is set and otherwise fills. */
export function getPaint(
  color: string,
  opacity = 1,
  { strokeWidth, dashPattern, isMultiplied }: PaintOptions = {},
): SkPaint {
  return paintCache.getOrCreate(
    `${color} ${opacity} ${strokeWidth} ${dashPattern?.join()} ${isMultiplied}`,
    () => {
      const paint = Skia.Paint();
      paint.setAntiAlias(true);
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
      if (strokeWidth) {
        paint.setStyle(PaintStyle.Stroke);
        paint.setStrokeWidth(strokeWidth);
        paint.setStrokeCap(StrokeCap.Round);
        paint.setStrokeJoin(StrokeJoin.Round);
      }
      if (dashPattern) {
        const effect = Skia.PathEffect.MakeDash(dashPattern);
        paint.setPathEffect(effect);
        effect.dispose();
      }
      if (isMultiplied) {
        paint.setBlendMode(BlendMode.Multiply);
      }
      return paint;
    },
  );
}

function drawPath(canvas: SkCanvas, shape: PathShape, opacity: number): void {
  const paints = [];
  if (shape.fill) {
    paints.push(getPaint(shape.fill, opacity));
  }
  if (shape.stroke) {
    paints.push(getPaint(shape.stroke, opacity, shape));
  }
  drawPathData(canvas, shape.path, paints);
}

function drawText(canvas: SkCanvas, shape: TextShape, opacity: number): void {
  const origin = { x: shape.x + GLYPH_OFFSET, y: shape.y + GLYPH_OFFSET };
  for (const run of shape.runs) {
    const paints = [getPaint(shape.color, opacity)];
    const strokeWidth = run.outlineWidth * run.fontSize;
    if (strokeWidth) {
      paints.push(getPaint(shape.color, opacity, { strokeWidth }));
    }
    drawGlyphRun(canvas, run, origin, paints);
  }
  if (shape.pathGlyphs?.length) {
    drawGroup(canvas, { ...origin, children: shape.pathGlyphs }, opacity);
  }
}

function drawGroup(
  canvas: SkCanvas,
  { x, y, rotation = 0, scale = 1, image, children }: GroupShape,
  opacity: number,
  texture?: SkImage,
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(convertToDegrees(rotation), 0, 0);
  canvas.scale(scale, scale);
  if (image && texture) {
    drawTexture(canvas, texture, image, getPaint('white', opacity));
  } else {
    drawShapes(canvas, children, opacity);
  }
  canvas.restore();
}

/** `texture` is the image of a top-level group. */
export function drawShapes(
  canvas: SkCanvas,
  shapes: Shape[],
  parentOpacity = 1,
  texture?: SkImage,
): void {
  for (const shape of shapes) {
    const opacity = parentOpacity * (shape.opacity ?? 1);
    if ('path' in shape) {
      drawPath(canvas, shape, opacity);
    } else if ('runs' in shape) {
      drawText(canvas, shape, opacity);
    } else {
      drawGroup(canvas, shape, opacity, texture);
    }
  }
}
