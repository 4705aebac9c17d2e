// CanvasKit takes flat arrays. React Native Skia's web layer takes nested
// ones, flattens them again, and copies each path twice.
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Canvas } from 'canvaskit-wasm';

import type { Path } from '../../geometry/paths';
import { type PathSink, tracePath } from '../../geometry/tracePath';
import type { Point } from '../../geometry/types';
import type { GlyphRun } from '../../text/types';
import { canvasKit, getCanvasKitObject } from './canvasKit.web';
import { getSkiaFont } from './skiaFonts';

const { MOVE_VERB, LINE_VERB, QUAD_VERB, CLOSE_VERB } = canvasKit;

class CommandList implements PathSink {
  readonly commands: number[] = [];

  moveTo(x: number, y: number) {
    this.commands.push(MOVE_VERB, x, y);
  }

  lineTo(x: number, y: number) {
    this.commands.push(LINE_VERB, x, y);
  }

  quadTo(controlX: number, controlY: number, x: number, y: number) {
    this.commands.push(QUAD_VERB, controlX, controlY, x, y);
  }

  close() {
    this.commands.push(CLOSE_VERB);
  }
}

function createCanvasKitPath(path: Path) {
  return canvasKit.Path.MakeFromCmds(
    tracePath(path, new CommandList()).commands,
  );
}

export function drawPathData(
  canvas: SkCanvas,
  pathData: Path | string,
  paints: SkPaint[],
): void {
  const path =
    typeof pathData === 'string'
      ? canvasKit.Path.MakeFromSVGString(pathData)
      : createCanvasKitPath(pathData);
  if (!path) {
    throw new Error(
      `CanvasKit cannot parse pathData ${JSON.stringify(pathData)}`,
    );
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
