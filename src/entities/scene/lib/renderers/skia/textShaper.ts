import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { appendGlyph, createShapedLine } from '../../text/shapedLine';
import {
  type ParagraphOptions,
  type ShapedLine,
  type TextSegment,
  type TextShaper,
  WORD_TERMINATOR,
} from '../../text/types';
import { listParagraphRuns } from './listParagraphRuns';
import { fontProvider } from './skiaFonts';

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

function layOutParagraph(
  segments: TextSegment[],
  { fontSize, maxWidth, isRightToLeft }: ParagraphOptions,
) {
  const builder = isRightToLeft ? rightToLeftBuilder : leftToRightBuilder;
  builder.reset();
  for (const segment of segments) {
    builder.pushStyle({
      fontFamilies: [segment.fontId],
      fontSize: fontSize * segment.sizeScale,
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
    shapedLine: { ...createShapedLine(), width },
  }));
  for (const { byteOffsets, glyphIds, coordinates } of listParagraphRuns(
    paragraph,
  )) {
    const runY = coordinates[1] ?? 0;
    const { left, baseline, shapedLine } = lines.reduce((nearest, candidate) =>
      Math.abs(candidate.baseline - runY) < Math.abs(nearest.baseline - runY)
        ? candidate
        : nearest,
    );
    // Skia merges adjacent segments of equal font and size into one run.
    for (let index = 0; index < glyphIds.length; index++) {
      const segment = byteSegments[byteOffsets[index] as number];
      if (segment) {
        appendGlyph(shapedLine, segment, options.fontSize, {
          glyphId: glyphIds[index] as number,
          x: (coordinates[2 * index] as number) - left,
          y: (coordinates[2 * index + 1] as number) - baseline,
        });
      }
    }
  }
  paragraph.dispose();
  return lines.map(line => line.shapedLine);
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
  let word = createShapedLine();
  let wordX: number | undefined;
  for (const { byteOffsets, glyphIds, coordinates } of paragraphRuns) {
    for (let index = 0; index < glyphIds.length; index++) {
      const segment = byteSegments[byteOffsets[index] as number];
      const x = coordinates[2 * index] as number;
      wordX ??= x;
      if (segment) {
        appendGlyph(word, segment, fontSize, {
          glyphId: glyphIds[index] as number,
          x: x - wordX,
          y: (coordinates[2 * index + 1] as number) - baseline,
        });
      } else {
        word.width = x - wordX;
        words.push(word);
        word = createShapedLine();
        wordX = undefined;
      }
    }
  }
  paragraph.dispose();
  return words;
};

export const textShaper: TextShaper = { shapeParagraph, shapeWords };
