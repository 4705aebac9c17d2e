/** In order of preference. */
export const FALLBACK_FONT_IDS = [
  'playpenSans',
  'yomogi',
  'notoEmoji',
  'nanumPenScript',
  'notoSansSc',
  'notoSansArabic',
  'notoSansHebrew',
  'notoSansThai',
  'notoSansDevanagari',
] as const;

export type FallbackFontId = (typeof FALLBACK_FONT_IDS)[number];

/**
 * CSS `unicode-range` of the code points for which each font is tried. A font
 * is loaded only for a code point in its range that the preceding fonts lack.
 */
export const FALLBACK_UNICODE_RANGES: Record<FallbackFontId, string> = {
  playpenSans: 'U+20-52F, U+1D00-218F, U+2200-22FF, U+2C60-2C7F, U+FB00-FB06',
  yomogi:
    'U+A0-4FF, U+1E00-27BF, U+3000-30FF, U+31F0-9FFF, U+F900-FAFF, U+FE10-FE6F, U+FF00-FFEF',
  notoEmoji:
    'U+23, U+2A, U+30-39, U+A9, U+AE, U+200D-2BFF, U+3030, U+303D, U+3297-3299, U+FE0F, U+1F000-1FAFF, U+E0020-E007F',
  nanumPenScript: 'U+1100-11FF, U+3130-318F, U+3200-327F, U+AC00-D7AF',
  notoSansSc:
    'U+2000-9FFF, U+F900-FAFF, U+FE10-FE6F, U+FF00-FFEF, U+1F100-1F2FF, U+20000-3134F',
  notoSansArabic:
    'U+600-6FF, U+750-77F, U+870-8FF, U+200C-200F, U+FB50-FDFF, U+FE70-FEFC',
  notoSansHebrew: 'U+590-5FF, U+FB1D-FB4F',
  notoSansThai: 'U+E00-E7F',
  notoSansDevanagari: 'U+900-97F, U+1CD0-1CFF, U+200C-200D, U+A8E0-A8FF',
};

export function isInFallbackRange(
  fontId: FallbackFontId,
  codePoint: number,
): boolean {
  return FALLBACK_UNICODE_RANGES[fontId].split(', ').some(range => {
    const [first = 0, last = first] = range
      .slice('U+'.length)
      .split('-')
      .map(digits => parseInt(digits, 16));
    return codePoint >= first && codePoint <= last;
  });
}
