import type { SkParagraph } from '@shopify/react-native-skia';

import { addVector, packPoints } from '../../geometry/points';
import type { ParagraphRun } from './types';

export function listParagraphRuns(paragraph: SkParagraph): ParagraphRun[] {
  const runs: ParagraphRun[] = [];
  paragraph.extendedVisit((_lineIndex, run) => {
    if (run) {
      runs.push({
        byteOffsets: run.utf8Starts,
        glyphIds: run.glyphs,
        coordinates: packPoints(
          run.positions.map(position => addVector(position, run.origin)),
        ),
      });
    }
  });
  return runs;
}
