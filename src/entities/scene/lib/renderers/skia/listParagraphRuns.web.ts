import type { SkParagraph } from '@shopify/react-native-skia';
import type { Paragraph } from 'canvaskit-wasm';

import { getCanvasKitObject } from './canvasKit.web';
import type { ParagraphRun } from './types';

export function listParagraphRuns(paragraph: SkParagraph): ParagraphRun[] {
  return getCanvasKitObject<Paragraph>(paragraph)
    .getShapedLines()
    .flatMap(line =>
      line.runs.map(({ offsets, glyphs, positions }) => ({
        byteOffsets: offsets,
        glyphIds: glyphs,
        // The last position is the end of the run.
        coordinates: positions.subarray(0, -2),
      })),
    );
}
