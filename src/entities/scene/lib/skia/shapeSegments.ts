import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { TYPEFACES } from '@shared/lib/fonts/typefaces';

import type { GlyphRun, TextSegment, TextShaper } from '../text/types';
import { listParagraphRuns } from './listParagraphRuns';
import { fontProvider } from './skiaFonts';

/** Skia merges adjacent segments of equal font and size into one run. */
const MISSING_GLYPH_SCALE = 0.95;

function createBuilder(textDirection: TextDirection) {
  return Skia.ParagraphBuilder.Make(
    { textDirection, textAlign: TextAlign.Left, disableHinting: true },
    fontProvider,
  );
}

// A native builder cannot be disposed, so these two are reused.
const leftToRightBuilder = createBuilder(TextDirection.LTR);
const rightToLeftBuilder = createBuilder(TextDirection.RTL);

function findSegment(
  segments: TextSegment[],
  byteOffset: number,
): TextSegment | undefined {
  let endOffset = 0;
  return segments.find(({ text }, index) => {
    if (index === segments.length - 1) {
      return true;
    }
    for (const character of text) {
      const codePoint = character.codePointAt(0) ?? 0;
      endOffset +=
        1 +
        Number(codePoint > 0x7f) +
        Number(codePoint > 0x7ff) +
        Number(codePoint > 0xffff);
    }
    return byteOffset < endOffset;
  });
}

/** Shapes text with Skia and copies out its glyphs, which every renderer draws. */
export const shapeSegments: TextShaper = (
  segments,
  { fontSize, maxWidth, isRightToLeft },
) => {
  const getFontSize = ({ fontId, isMissing }: TextSegment) =>
    fontSize *
    TYPEFACES[fontId].sizeScale *
    (isMissing ? MISSING_GLYPH_SCALE : 1);
  const builder = isRightToLeft ? rightToLeftBuilder : leftToRightBuilder;
  builder.reset();
  for (const segment of segments) {
    builder.pushStyle({
      fontFamilies: [segment.fontId],
      fontSize: getFontSize(segment),
    });
    builder.addText(segment.text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(maxWidth);
  const lines = paragraph.getLineMetrics().map(({ left, baseline, width }) => ({
    left,
    baseline: Math.round(baseline),
    width,
    runs: [] as GlyphRun[],
  }));
  for (const { byteOffset, glyphIds, positions } of listParagraphRuns(
    paragraph,
  )) {
    const segment = findSegment(segments, byteOffset);
    const runY = positions[0]?.y;
    if (segment && runY !== undefined) {
      const line = lines.reduce((nearest, candidate) =>
        Math.abs(candidate.baseline - runY) < Math.abs(nearest.baseline - runY)
          ? candidate
          : nearest,
      );
      line.runs.push({
        fontId: segment.fontId,
        fontSize: getFontSize(segment),
        glyphIds: segment.isMissing ? glyphIds.fill(0) : glyphIds,
        positions: positions.map(({ x, y }) => ({
          x: x - line.left,
          y: y - line.baseline,
        })),
      });
    }
  }
  paragraph.dispose();
  return lines;
};
