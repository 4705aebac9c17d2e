import { MISSING_GLYPH } from './createPathGlyph';
import type { TextSegment } from './types';
import { isComplexScript, listVisibleCharacters } from './unicode';

/** A path glyph cannot wrap, so a longer word takes several. */
const MAX_PATH_GLYPH_LENGTH = 16;

function canMergeSegments(first: TextSegment, second: TextSegment): boolean {
  return (
    first.fontId === second.fontId &&
    first.sizeScale === second.sizeScale &&
    first.baselineShift === second.baselineShift &&
    !first.pathGlyph &&
    !second.pathGlyph
  );
}

/** Returns the text of two path glyphs that the system has to shape together. */
function joinPathGlyphs(first: TextSegment, second: TextSegment) {
  const text =
    first.pathGlyph &&
    second.pathGlyph &&
    first.pathGlyph.text + second.pathGlyph.text;
  return text && text.length <= MAX_PATH_GLYPH_LENGTH && isComplexScript(text)
    ? text
    : null;
}

/** Joins `graphemes` into one segment for each run of a font. */
export function segmentText(
  graphemes: Iterable<string>,
  resolve: (grapheme: string) => TextSegment,
): TextSegment[] {
  const segments: TextSegment[] = [];
  const appendSegment = (segment: TextSegment) => {
    const previous = segments.at(-1);
    const joinedText = previous && joinPathGlyphs(previous, segment);
    if (joinedText) {
      segments[segments.length - 1] = { ...resolve(joinedText) };
    } else if (previous && canMergeSegments(previous, segment)) {
      previous.text += segment.text;
      previous.advance += segment.advance;
    } else {
      segments.push({ ...segment });
    }
  };
  for (const grapheme of graphemes) {
    const segment = resolve(grapheme);
    if (segment.pathGlyph === MISSING_GLYPH) {
      // A box then replaces only the characters that no font has.
      listVisibleCharacters(grapheme).map(resolve).forEach(appendSegment);
    } else {
      appendSegment(segment);
    }
  }
  return segments;
}
