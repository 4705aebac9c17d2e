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

function listCandidateFonts(
  grapheme: string,
  characters: string[],
  font: MapFont,
): FontId[] {
  const fontIds = [
    font,
    ...FALLBACK_FONT_IDS.filter(fontId =>
      characters.some(character => isInFallbackRange(fontId, character)),
    ),
  ];
  return hasEmojiPresentation(grapheme) ? ['twemoji', ...fontIds] : fontIds;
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

  const queue = listCandidateFonts(grapheme, characters, font);
  let hasFailure = false;
  for (let fontId = queue.shift(); fontId; fontId = queue.shift()) {
    const state = requestFont(fontId);
    if (state === 'delayed') {
      return matchLoadedFont();
    }
    if (state === 'failed') {
      hasFailure = true;
      queue.unshift(...(SUBSTITUTE_FONTS[fontId] ?? []));
    }
    const result = state === 'loading' ? state : matchFont(fontId, state);
    if (result) {
      return result;
    }
  }
  return hasFailure ? matchLoadedFont() : undefined;
}
