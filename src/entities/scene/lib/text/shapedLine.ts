import type { Point } from '../geometry/types';
import type { GlyphRun, ShapedLine, TextSegment } from './types';

export function createShapedLine(): ShapedLine {
  return { width: 0, runs: [], pathGlyphs: [] };
}

/** Returns the last run of `line`, after appending one if that has another style. */
export function getRunWithStyle(
  line: ShapedLine,
  { fontId, outlineWidth }: GlyphRun | TextSegment,
  fontSize: number,
): GlyphRun {
  let run = line.runs.at(-1);
  if (run?.fontId !== fontId || run.fontSize !== fontSize) {
    run = { fontId, fontSize, outlineWidth, glyphIds: [], coordinates: [] };
    line.runs.push(run);
  }
  return run;
}

/** Appends a glyph of `segment`. A path glyph replaces its placeholder `glyphId`. */
export function appendGlyph(
  line: ShapedLine,
  segment: TextSegment,
  fontSize: number,
  { glyphId, x, y: unshiftedY }: Point & { glyphId: number },
): void {
  const { pathGlyph, advance, sizeScale, baselineShift } = segment;
  const y = unshiftedY + baselineShift * fontSize;
  if (pathGlyph) {
    line.pathGlyphs.push({
      x,
      y,
      fontSize: (fontSize * advance) / pathGlyph.advance,
      getLayers: pathGlyph.getLayers,
    });
    return;
  }
  const run = getRunWithStyle(line, segment, fontSize * sizeScale);
  run.glyphIds.push(glyphId);
  run.coordinates.push(x, y);
}
