import type { MapFont } from '@abstract/records/types';
import {
  FALLBACK_FONT_IDS,
  isInFallbackRange,
} from '@shared/lib/fonts/fallbackFonts';
import { TYPEFACES, type FontId } from '@shared/lib/fonts/typefaces';

import { estimateAdvance } from './estimatedTextEngine';
import { type FontRequester, type TextSegment, WORD_TERMINATOR } from './types';
import { removeIgnorableCodePoints } from './unicode';

export type ResolvedGrapheme = TextSegment & {
  /** In em of the nominal font size. */
  advance: number;
};

const EMOJI_SEQUENCE_PATTERN = /\uFE0F|[\u{1F000}-\u{1FAFF}]/u;
/** As wide as the glyph that represents a missing character. */
const MISSING_SUBSTITUTE = 'N';

function listCandidateFonts(grapheme: string, font: MapFont): FontId[] {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  const fontIds = [
    font,
    ...FALLBACK_FONT_IDS.filter(fontId => isInFallbackRange(fontId, codePoint)),
  ];
  return EMOJI_SEQUENCE_PATTERN.test(grapheme)
    ? ['notoEmoji', ...fontIds]
    : fontIds;
}

/** Finds the first font that has all of `grapheme`. It is blank while that font loads. */
export function resolveGrapheme(
  grapheme: string,
  font: MapFont,
  requestFont: FontRequester,
): ResolvedGrapheme {
  const characters =
    grapheme === '\n' || grapheme === WORD_TERMINATOR
      ? []
      : [...removeIgnorableCodePoints(grapheme)];
  for (const fontId of listCandidateFonts(grapheme, font)) {
    const loadedFont = requestFont(fontId);
    if (loadedFont === 'loading') {
      return {
        text: '\u00A0',
        fontId: font,
        isMissing: false,
        advance: estimateAdvance(grapheme.charCodeAt(0)),
      };
    }
    const advances =
      loadedFont === 'failed' ? [null] : characters.map(loadedFont.getAdvance);
    if (!advances.includes(null)) {
      return {
        text: grapheme,
        fontId,
        isMissing: false,
        advance: (advances[0] ?? 0) * TYPEFACES[fontId].sizeScale,
      };
    }
  }
  const [baseCharacter, ...marks] = characters;
  return baseCharacter && marks.length > 0
    ? resolveGrapheme(baseCharacter, font, requestFont)
    : { text: MISSING_SUBSTITUTE, fontId: font, isMissing: true, advance: 0.6 };
}

/** Joins `graphemes` into one segment for each run of a font. */
export function segmentText(
  graphemes: Iterable<string>,
  resolve: (grapheme: string) => TextSegment,
): TextSegment[] {
  const segments: TextSegment[] = [];
  let segment: TextSegment | undefined;
  for (const grapheme of graphemes) {
    const resolved = resolve(grapheme);
    if (
      segment?.fontId === resolved.fontId &&
      segment.isMissing === resolved.isMissing
    ) {
      segment.text += resolved.text;
    } else {
      segment = { ...resolved };
      segments.push(segment);
    }
  }
  return segments;
}
