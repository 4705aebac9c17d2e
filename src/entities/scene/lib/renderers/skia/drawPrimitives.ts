import {
  PathVerb,
  Skia,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import type { Path } from '../../geometry/paths';
import { unpackPoints } from '../../geometry/points';
import { tracePath } from '../../geometry/tracePath';
import type { Point } from '../../geometry/types';
import type { GlyphRun } from '../../text/types';
import { getSkiaFont } from './skiaFonts';

/** One native call is cheaper than one for each command. */
function createSkiaPath(path: Path) {
  const commands: number[][] = [];
  tracePath(path, {
    moveTo: (x, y) => commands.push([PathVerb.Move, x, y]),
    lineTo: (x, y) => commands.push([PathVerb.Line, x, y]),
    quadTo: (controlX, controlY, x, y) =>
      commands.push([PathVerb.Quad, controlX, controlY, x, y]),
    close: () => commands.push([PathVerb.Close]),
  });
  return Skia.Path.MakeFromCmds(commands);
}

/** Draws `pathData` once with each of `paints`. A string is SVG path data. */
export function drawPathData(
  canvas: SkCanvas,
  pathData: Path | string,
  paints: SkPaint[],
): void {
  const path =
    typeof pathData === 'string'
      ? Skia.Path.MakeFromSVGString(pathData)
      : createSkiaPath(pathData);
  if (!path) {
    throw new Error(`Skia cannot parse pathData ${JSON.stringify(pathData)}`);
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
