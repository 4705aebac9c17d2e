import type { SkParagraph } from '@shopify/react-native-skia';

import { addVector } from '../geometry/points';
import type { ParagraphRun } from './types';

export function listParagraphRuns(paragraph: SkParagraph): ParagraphRun[] {
  const runs: ParagraphRun[] = [];
  paragraph.extendedVisit((_lineIndex, run) => {
    if (run) {
      runs.push({
        byteOffset: run.utf8Starts[0] ?? 0,
        glyphIds: run.glyphs,
        positions: run.positions.map(position =>
          addVector(position, run.origin),
        ),
      });
    }
  });
  return runs;
}
