import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import type { Point } from '../../model/types';
import { type PathCommands, splitCommands } from '../geometry/paths';
import { unpackPoints } from '../geometry/points';
import type { GlyphRun } from '../text/types';
import { getSkiaFont } from './skiaFonts';

/** Draws `pathData` once with each of `paints`. A string is SVG path data. */
export function drawPathData(
  canvas: SkCanvas,
  pathData: PathCommands | string,
  paints: SkPaint[],
): void {
  const path =
    typeof pathData === 'string'
      ? Skia.Path.MakeFromSVGString(pathData)
      : Skia.Path.MakeFromCmds(splitCommands(pathData));
  if (!path) {
    throw new Error(`Skia cannot parse pathData ${String(pathData)}`);
  }
  paints.forEach(paint => canvas.drawPath(path, paint));
  path.dispose();
}

/** Draws `run` once with each of `paints`. */
export function drawGlyphRun(
  canvas: SkCanvas,
  run: GlyphRun,
  { x, y }: Point,
  paints: SkPaint[],
): void {
  const font = getSkiaFont(run.fontId, run.fontSize);
  const positions = unpackPoints(run.coordinates);
  for (const paint of paints) {
    canvas.drawGlyphs(run.glyphIds, positions, x, y, font, paint);
  }
}
