import type { ShapedLine, TextStyle } from './types';
import { isSimpleText } from './unicode';

/** Returns pixels. Only simple text is spaced, since other scripts join their letters. */
export function getLetterSpacing(
  text: string,
  { letterSpacing }: TextStyle,
): number {
  return letterSpacing && isSimpleText(text) ? letterSpacing : 0;
}

/** Adds `spacing` pixels after each glyph of `line`. */
export function applyLetterSpacing(
  line: ShapedLine,
  spacing: number,
): ShapedLine {
  if (spacing === 0) {
    return line;
  }
  const { width, runs, pathGlyphs } = line;
  const positions = runs
    .flatMap(run => run.coordinates.filter((_, index) => index % 2 === 0))
    .concat(pathGlyphs.map(({ x }) => x))
    .sort((first, second) => first - second);
  const shiftPosition = (x: number) => x + spacing * positions.indexOf(x);
  return {
    width: width + spacing * positions.length,
    runs: runs.map(run => ({
      ...run,
      coordinates: run.coordinates.map((value, index) =>
        index % 2 === 0 ? shiftPosition(value) : value,
      ),
    })),
    pathGlyphs: pathGlyphs.map(glyph => ({
      ...glyph,
      x: shiftPosition(glyph.x),
    })),
  };
}
