import type { MapFont } from '@abstract/records/types';
import {
  FALLBACK_FONT_IDS,
  isInFallbackRange,
} from '@shared/lib/fonts/fallbackFonts';
import { type FontId, TYPEFACES } from '@shared/lib/fonts/typefaces';

import { hasEmojiPresentation, isEmoji } from './emoji';
import type { FontContext, FontState, LoadedFont } from './types';
import { listVisibleCharacters } from './unicode';

type FontMatch = { fontId: FontId; loadedFont: LoadedFont };

const JAPANESE_FONTS: MapFont[] = [
  'zenKurenaido',
  'yuseiMagic',
  'hachiMaruPop',
];
/** Tried when a font fails to load, since the browser may have cached them. */
const SUBSTITUTE_FONTS: Partial<Record<FontId, FontId[]>> = {
  playpenSans: ['caveat'],
  yomogi: JAPANESE_FONTS,
  notoSansDevanagari: ['kalam'],
};

/** The ranges of the fallback fonts are searched only when the typeface lacks the grapheme. */
function* generateCandidateFonts(
  grapheme: string,
  characters: string[],
  font: MapFont,
): Generator<FontId, undefined> {
  if (hasEmojiPresentation(grapheme)) {
    yield 'twemoji';
  }
  yield font;
  yield* FALLBACK_FONT_IDS.filter(fontId =>
    characters.some(character => isInFallbackRange(fontId, character)),
  );
}

/**
 * Finds the first font that has all of `grapheme`, and requests no font after it.
 * When a candidate is unavailable, any loaded font is accepted.
 */
export function selectFont(
  grapheme: string,
  { font, requestFont, getFontState }: FontContext,
): FontMatch | 'loading' | undefined {
  const characters = listVisibleCharacters(grapheme);
  const matchFont = (fontId: FontId, state: FontState | undefined) =>
    typeof state === 'object' &&
    (fontId !== 'twemoji' || isEmoji(grapheme)) &&
    characters.every(character => state.getAdvance(character) !== null)
      ? { fontId, loadedFont: state }
      : undefined;
  const matchLoadedFont = () =>
    (Object.keys(TYPEFACES) as FontId[])
      .map(fontId => matchFont(fontId, getFontState(fontId)))
      .find(Boolean);

  const candidates = generateCandidateFonts(grapheme, characters, font);
  const substitutes: FontId[] = [];
  const takeFont = () => substitutes.shift() ?? candidates.next().value;
  let hasFailure = false;
  for (let fontId = takeFont(); fontId; fontId = takeFont()) {
    const state = requestFont(fontId);
    if (state === 'delayed') {
      return matchLoadedFont();
    }
    if (state === 'failed') {
      hasFailure = true;
      substitutes.unshift(...(SUBSTITUTE_FONTS[fontId] ?? []));
    }
    const result = state === 'loading' ? state : matchFont(fontId, state);
    if (result) {
      return result;
    }
  }
  return hasFailure ? matchLoadedFont() : undefined;
}
