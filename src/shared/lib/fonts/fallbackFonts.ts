/**
 * The CSS `unicode-range` for which each font is tried, in order of preference.
 * A font is downloaded for any character in its range that the preceding fonts
 * lack, so the ranges of large fonts leave out the symbols that they lack.
 */
export const FALLBACK_UNICODE_RANGES = {
  playpenSans:
    'U+20-4FF, U+1E00-1EFF, U+2009-2044, U+20A6-20BF, U+2116, U+2122, U+2126, U+2202, U+2205-2206, U+220F, U+2211-2212, U+2215, U+2219-221A, U+221E, U+222B, U+2248, U+2260, U+2264-2265, U+2C60-2C7F, U+FB00-FB06',
  yomogi:
    'U+2015-2016, U+2025, U+203B, U+2103, U+2160-2169, U+2170-2179, U+2190-2193, U+21D2, U+21D4, U+2460-2490, U+249C-24B5, U+25A0-25A1, U+25B2-25B3, U+25BC-25BD, U+25C6-25C7, U+25CB, U+25CE-25CF, U+25EF, U+2605-2606, U+2640, U+2642, U+2661, U+266A, U+266D, U+266F, U+3000-30FF, U+31F0-9FFF, U+F900-FAFF, U+FE10-FE1F, U+FE30-FE6F, U+FF00-FFEF',
  twemoji:
    'U+23, U+2A, U+30-39, U+200D, U+20E3, U+231A-231B, U+23E9-23F3, U+23F8-23FA, U+25FD-25FE, U+2600-2604, U+260E, U+2614-2615, U+2618, U+261D, U+2620, U+2622-2623, U+2639-263A, U+2648-2653, U+2668, U+267B, U+267F, U+2692-2694, U+2696-2697, U+2699, U+269C, U+26A0-26A1, U+26AA-26AB, U+26B0-26B1, U+26BD-26BE, U+26C4-26C5, U+26C8, U+26CE-26CF, U+26D1, U+26D3-26D4, U+26E9-26EA, U+26F0-26F5, U+26F7-26FA, U+26FD, U+2702, U+2705, U+2708-270D, U+270F, U+2712, U+2728, U+2744, U+274C, U+274E, U+2753-2755, U+2757, U+2763-2764, U+2795-2797, U+27B0, U+27BF, U+2B1B-2B1C, U+2B50, U+2B55, U+FE0F, U+1F004, U+1F0CF, U+1F170-1F251, U+1F300-1F64F, U+1F680-1F6FF, U+1F7E0-1F7F0, U+1F90C-1F9FF, U+1FA70-1FAFF, U+E0020-E007F',
  nanumPenScript: 'U+1100-11FF, U+3130-318F, U+3200-327F, U+AC00-D7AF',
  notoSansArabic:
    'U+600-6FF, U+750-77F, U+870-8FF, U+200C-200F, U+FB50-FDFF, U+FE70-FEFC',
  notoSansHebrew: 'U+590-5FF, U+FB1D-FB4F',
  notoSansThai: 'U+E00-E7F',
  notoSansDevanagari:
    'U+900-97F, U+1CD0-1CFF, U+200C-200D, U+A830-A839, U+A8E0-A8FF',
  notoSansBengali: 'U+980-9FF, U+200C-200D',
  notoSansGurmukhi: 'U+A00-A7F, U+200C-200D',
  notoSansGujarati: 'U+A80-AFF, U+200C-200D',
  notoSansTamil: 'U+B80-BFF, U+200C-200D',
  notoSansTelugu: 'U+C00-C7F, U+200C-200D',
  notoSansKannada: 'U+C80-CFF, U+200C-200D',
  notoSansMalayalam: 'U+D00-D7F, U+200C-200D',
  notoSansSinhala: 'U+D80-DFF, U+200C-200D, U+111E0-111FF',
  notoSansLao: 'U+E80-EFF',
  notoSansMyanmar: 'U+1000-109F, U+A9E0-A9FF, U+AA60-AA7F',
  notoSansKhmer: 'U+1780-17FF, U+19E0-19FF, U+200C-200D',
  notoSansArmenian: 'U+530-58F, U+FB13-FB17',
  notoSansGeorgian: 'U+10A0-10FF, U+1C90-1CBF, U+2D00-2D2F',
  notoSansEthiopic: 'U+1200-139F, U+2D80-2DDF, U+AB00-AB2F, U+1E7E0-1E7FF',
  notoSans:
    'U+A0-52F, U+1AB0-1AFF, U+1C80-1C8F, U+1D00-20CF, U+2100-215F, U+2184, U+2189, U+2C60-2C7F, U+2DE0-2E5F, U+A640-A69F, U+A700-A7FF, U+AB30-AB6F, U+FB00-FB06, U+FE20-FE2F, U+FFFD',
  notoSansSymbols:
    'U+20DD-20E4, U+2160-2199, U+2300-2335, U+237C-239A, U+23AF, U+23BE-23E8, U+2460-24FF, U+260A-260D, U+2613, U+2624-2653, U+2669-267E, U+2690-26BC, U+26E2-26FF, U+271D-2721, U+2776-2793, U+1F100-1F1AC, U+1F546-1F54F, U+1F700-1F773',
  notoSansMath:
    'U+20D0-20F0, U+2190-23E1, U+25A0-25FF, U+27C0-27FF, U+2900-2B54, U+1D400-1D7FF, U+1EE00-1EEFF',
  notoSansSymbols2:
    'U+2300-245F, U+25A0-27BF, U+2800-28FF, U+2B00-2BFF, U+4DC0-4DFF, U+10140-101FF, U+1D2C0-1D37F, U+1F000-1FBFF',
  notoSansSc:
    'U+2500-259F, U+2E80-9FFF, U+F900-FAFF, U+FE10-FE6F, U+FF00-FFEF, U+1F100-1F2FF, U+20000-3134F',
};

export type FallbackFontId = keyof typeof FALLBACK_UNICODE_RANGES;

export const FALLBACK_FONT_IDS = Object.keys(
  FALLBACK_UNICODE_RANGES,
) as FallbackFontId[];

function parseRange(range: string): number[] {
  return range
    .slice('U+'.length)
    .split('-')
    .map(digits => parseInt(digits, 16));
}

const rangesByFontId = new Map(
  FALLBACK_FONT_IDS.map(fontId => [
    fontId,
    FALLBACK_UNICODE_RANGES[fontId].split(', ').map(parseRange),
  ]),
);

export function isInFallbackRange(
  fontId: FallbackFontId,
  character: string,
): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return (rangesByFontId.get(fontId) ?? []).some(
    ([first = 0, last = first]) => codePoint >= first && codePoint <= last,
  );
}
