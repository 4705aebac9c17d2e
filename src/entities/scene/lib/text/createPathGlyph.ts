import type { PathGlyph, SystemFont } from '@shared/lib/fonts/types';

import { estimateAdvance } from './estimatedTextEngine';
import { isBlank } from './unicode';

/** Several typefaces have an empty missing-glyph symbol, so none is used. */
export const MISSING_GLYPH: PathGlyph = {
  text: '\uFFFD',
  advance: 0.6,
  getLayers: () => [
    {
      pathData:
        'M70-672Q300-694 528-686Q542-340 534 8Q300 22 76 14Q60-330 70-672z' +
        'M130-616Q122-330 134-46Q300-40 474-50Q482-340 470-626Q300-630 130-616z',
    },
  ],
};

/** Returns the system's glyph for `text`, else a box. Only white space is blank. */
export function createPathGlyph(
  text: string,
  systemFont: SystemFont | null,
): PathGlyph {
  const glyph = systemFont?.createGlyph(text);
  if (isBlank(text)) {
    const advance = glyph?.advance || estimateAdvance(text.charCodeAt(0));
    return { text, advance, getLayers: () => [] };
  }
  return glyph?.advance
    ? {
        ...glyph,
        getLayers: () =>
          (glyph.getLayers().length > 0 ? glyph : MISSING_GLYPH).getLayers(),
      }
    : MISSING_GLYPH;
}
