// CanvasKit takes flat arrays. React Native Skia's web layer takes nested
// ones, flattens them again, and copies each path twice.
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Canvas } from 'canvaskit-wasm';

import type { Point } from '../../model/types';
import type { PathCommands } from '../geometry/paths';
import type { GlyphRun } from '../text/types';
import { canvasKit, getCanvasKitObject } from './canvasKit.web';
import { getSkiaFont } from './skiaFonts';

export function drawPathData(
  canvas: SkCanvas,
  pathData: PathCommands | string,
  paints: SkPaint[],
): void {
  const path =
    typeof pathData === 'string'
      ? canvasKit.Path.MakeFromSVGString(pathData)
      : canvasKit.Path.MakeFromCmds(pathData);
  if (!path) {
    throw new Error(`CanvasKit cannot parse pathData ${String(pathData)}`);
  }
  for (const paint of paints) {
    getCanvasKitObject<Canvas>(canvas).drawPath(
      path,
      getCanvasKitObject(paint),
    );
  }
  path.delete();
}

export function drawGlyphRun(
  canvas: SkCanvas,
  { fontId, fontSize, glyphIds, coordinates }: GlyphRun,
  origin: Point,
  paints: SkPaint[],
): void {
  for (const paint of paints) {
    getCanvasKitObject<Canvas>(canvas).drawGlyphs(
      glyphIds,
      coordinates,
      origin.x,
      origin.y,
      getCanvasKitObject(getSkiaFont(fontId, fontSize)),
      getCanvasKitObject(paint),
    );
  }
}
