import { appendGlyph, createShapedLine } from './shapedLine';
import {
  type ShapedLine,
  type TextSegment,
  type TextShaper,
  WORD_TERMINATOR,
} from './types';

const RIGHT_TO_LEFT_EMBEDDING = '\u202B';

function breakLines(
  segments: TextSegment[],
  terminator: string,
  maxAdvance: number,
): TextSegment[][] {
  const lines: TextSegment[][] = [[]];
  let advance = 0;
  for (const segment of segments) {
    const isTerminator = segment.pathGlyph?.text === terminator;
    if (
      isTerminator ||
      (advance > 0 && advance + segment.advance > maxAdvance)
    ) {
      lines.push([]);
      advance = 0;
    }
    if (!isTerminator) {
      lines.at(-1)?.push(segment);
      advance += segment.advance;
    }
  }
  return lines;
}

function shapeLine(segments: TextSegment[], fontSize: number): ShapedLine {
  const line = createShapedLine();
  for (const segment of segments) {
    appendGlyph(line, segment, fontSize, { glyphId: 0, x: line.width, y: 0 });
    line.width += segment.advance * fontSize;
  }
  return line;
}

/** Positions path glyphs when no typeface is loaded, without which Skia shapes nothing. */
export function createPathGlyphShaper(
  resolve: (text: string) => TextSegment,
): TextShaper {
  /** The system reorders the text of one path glyph. */
  const reorderLine = (line: TextSegment[]) => [
    resolve(
      RIGHT_TO_LEFT_EMBEDDING +
        line.map(({ pathGlyph }) => pathGlyph?.text).join(''),
    ),
  ];
  return {
    shapeParagraph: (segments, { fontSize, maxWidth, isRightToLeft }) =>
      breakLines(segments, '\n', maxWidth / fontSize).map(line =>
        shapeLine(isRightToLeft ? reorderLine(line) : line, fontSize),
      ),
    shapeWords: (segments, fontSize) =>
      breakLines(segments, WORD_TERMINATOR, Infinity)
        .slice(0, -1)
        .map(word => shapeLine(word, fontSize)),
  };
}
