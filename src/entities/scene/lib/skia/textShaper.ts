import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { TYPEFACES } from '@shared/lib/fonts/typefaces';

import {
  type GlyphRun,
  type ParagraphOptions,
  type ShapedLine,
  type TextSegment,
  type TextShaper,
  WORD_TERMINATOR,
} from '../text/types';
import { listParagraphRuns } from './listParagraphRuns';
import { fontProvider } from './skiaFonts';

/** Skia merges adjacent segments of equal font and size into one run. */
const MISSING_GLYPH_SCALE = 0.95;
const UNLIMITED_WIDTH = 1e9;

function createBuilder(textDirection: TextDirection) {
  return Skia.ParagraphBuilder.Make(
    { textDirection, textAlign: TextAlign.Left, disableHinting: true },
    fontProvider,
  );
}

// A native builder cannot be disposed, so these two are reused.
const leftToRightBuilder = createBuilder(TextDirection.LTR);
const rightToLeftBuilder = createBuilder(TextDirection.RTL);

function getFontSize({ fontId, isMissing }: TextSegment, fontSize: number) {
  return (
    fontSize *
    TYPEFACES[fontId].sizeScale *
    (isMissing ? MISSING_GLYPH_SCALE : 1)
  );
}

function layOutParagraph(
  segments: TextSegment[],
  { fontSize, maxWidth, isRightToLeft }: ParagraphOptions,
) {
  const builder = isRightToLeft ? rightToLeftBuilder : leftToRightBuilder;
  builder.reset();
  for (const segment of segments) {
    builder.pushStyle({
      fontFamilies: [segment.fontId],
      fontSize: getFontSize(segment, fontSize),
    });
    builder.addText(segment.text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(maxWidth);
  return paragraph;
}

/** Returns the segment of each UTF-8 byte, or `null` for a `WORD_TERMINATOR`. */
function listByteSegments(segments: TextSegment[]): (TextSegment | null)[] {
  const byteSegments = [];
  for (const segment of segments) {
    for (const character of segment.text) {
      const codePoint = character.codePointAt(0) ?? 0;
      const byteCount =
        1 +
        Number(codePoint > 0x7f) +
        Number(codePoint > 0x7ff) +
        Number(codePoint > 0xffff);
      for (let index = 0; index < byteCount; index++) {
        byteSegments.push(character === WORD_TERMINATOR ? null : segment);
      }
    }
  }
  return byteSegments;
}

const shapeParagraph: TextShaper['shapeParagraph'] = (segments, options) => {
  const paragraph = layOutParagraph(segments, options);
  const byteSegments = listByteSegments(segments);
  const lines = paragraph.getLineMetrics().map(({ left, baseline, width }) => ({
    left,
    baseline: Math.round(baseline),
    width,
    runs: [] as GlyphRun[],
  }));
  for (const { byteOffsets, glyphIds, coordinates } of listParagraphRuns(
    paragraph,
  )) {
    const segment = byteSegments[byteOffsets[0] ?? 0];
    const runY = coordinates[1];
    if (segment && runY !== undefined) {
      const line = lines.reduce((nearest, candidate) =>
        Math.abs(candidate.baseline - runY) < Math.abs(nearest.baseline - runY)
          ? candidate
          : nearest,
      );
      line.runs.push({
        fontId: segment.fontId,
        fontSize: getFontSize(segment, options.fontSize),
        glyphIds: Array.from(glyphIds, id => (segment.isMissing ? 0 : id)),
        coordinates: Array.from(
          coordinates,
          (value, index) => value - (index % 2 ? line.baseline : line.left),
        ),
      });
    }
  }
  paragraph.dispose();
  return lines;
};

/** Lays out one line, because reading a line from Skia costs more than shaping a word. */
const shapeWords: TextShaper['shapeWords'] = (segments, fontSize) => {
  const paragraph = layOutParagraph(segments, {
    fontSize,
    maxWidth: UNLIMITED_WIDTH,
    isRightToLeft: false,
  });
  const paragraphRuns = listParagraphRuns(paragraph);
  // The last glyph is a terminator.
  const lastCoordinates = paragraphRuns.at(-1)?.coordinates ?? [];
  const baseline = lastCoordinates[lastCoordinates.length - 1] ?? 0;
  const byteSegments = listByteSegments(segments);
  const words: ShapedLine[] = [];
  let runs: GlyphRun[] = [];
  let wordX: number | undefined;
  for (const { byteOffsets, glyphIds, coordinates } of paragraphRuns) {
    let run: GlyphRun | undefined;
    for (let index = 0; index < glyphIds.length; index++) {
      const segment = byteSegments[byteOffsets[index] as number];
      const x = coordinates[2 * index] as number;
      wordX ??= x;
      if (!segment) {
        words.push({ width: x - wordX, runs });
        runs = [];
        run = wordX = undefined;
        continue;
      }
      if (!run) {
        run = {
          fontId: segment.fontId,
          fontSize: getFontSize(segment, fontSize),
          glyphIds: [],
          coordinates: [],
        };
        runs.push(run);
      }
      run.glyphIds.push(segment.isMissing ? 0 : (glyphIds[index] as number));
      run.coordinates.push(
        x - wordX,
        (coordinates[2 * index + 1] as number) - baseline,
      );
    }
  }
  paragraph.dispose();
  return words;
};

export const textShaper: TextShaper = { shapeParagraph, shapeWords };
