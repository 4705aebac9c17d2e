import type { SkParagraph } from '@shopify/react-native-skia';
import type { Paragraph } from 'canvaskit-wasm';

import { unpackPoints } from '../geometry/points';
import { getCanvasKitObject } from './canvasKit.web';
import type { ParagraphRun } from './types';

export function listParagraphRuns(paragraph: SkParagraph): ParagraphRun[] {
  return getCanvasKitObject<Paragraph>(paragraph)
    .getShapedLines()
    .flatMap(line =>
      line.runs.map(({ offsets, glyphs, positions }) => ({
        byteOffset: offsets[0] ?? 0,
        glyphIds: Array.from(glyphs),
        // The last position is the end of the run.
        positions: unpackPoints(positions).slice(0, -1),
      })),
    );
}
