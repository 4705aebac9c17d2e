import type { MapFont } from '@abstract/records/types';

import type { FallbackFontId } from './fallbackFonts';

export type FontId = MapFont | FallbackFontId;

type Typeface = {
  name: string;
  /** Without the `.ttf` extension. */
  fileName: string;
  /** Multiplies the font size so that every face looks as large as Patrick Hand. */
  sizeScale: number;
  /** Width in em of an outline that brings a thin face to the common weight. */
  outlineWidth?: number;
  /** Multiplies the stroke of bold text, which would fill in dense glyphs. */
  boldScale?: number;
  hasJapanese?: boolean;
};

function createRegularTypeface(name: string, sizeScale: number): Typeface {
  return {
    name,
    fileName: `${name.replace(/ /g, '')}_400Regular`,
    sizeScale,
    boldScale: 0.65,
  };
}

export const TYPEFACES: Record<FontId, Typeface> = {
  patrickHand: {
    name: 'Patrick Hand',
    fileName: 'PatrickHand_400Regular',
    sizeScale: 1,
  },
  caveat: { name: 'Caveat', fileName: 'Caveat_500Medium', sizeScale: 1.18 },
  kalam: { name: 'Kalam', fileName: 'Kalam_400Regular', sizeScale: 0.92 },
  playpenSans: {
    name: 'Playpen Sans',
    fileName: 'PlaypenSans_400Regular',
    sizeScale: 0.83,
  },
  yomogi: {
    name: 'Yomogi',
    fileName: 'Yomogi_400Regular',
    hasJapanese: true,
    sizeScale: 0.92,
    outlineWidth: 0.044,
    boldScale: 0.35,
  },
  zenKurenaido: {
    name: 'Zen Kurenaido',
    fileName: 'ZenKurenaido_400Regular',
    hasJapanese: true,
    sizeScale: 0.98,
    outlineWidth: 0.03,
    boldScale: 0.45,
  },
  yuseiMagic: {
    name: 'Yusei Magic',
    fileName: 'YuseiMagic_400Regular',
    hasJapanese: true,
    sizeScale: 0.85,
    boldScale: 0.4,
  },
  hachiMaruPop: {
    name: 'Hachi Maru Pop',
    fileName: 'HachiMaruPop_400Regular',
    hasJapanese: true,
    sizeScale: 0.8,
    outlineWidth: 0.03,
    boldScale: 0.35,
  },
  twemoji: {
    name: 'Twemoji',
    fileName: 'Twemoji',
    // An emoji is 1 em wide. Strokes in format-1 maps are aligned with this advance.
    sizeScale: 1.091796875,
    boldScale: 0,
  },
  nanumPenScript: {
    name: 'Nanum Pen Script',
    fileName: 'NanumPenScript_400Regular',
    sizeScale: 1.2,
  },
  notoSansSc: createRegularTypeface('Noto Sans SC', 0.84),
  notoSansArabic: createRegularTypeface('Noto Sans Arabic', 0.86),
  notoSansHebrew: createRegularTypeface('Noto Sans Hebrew', 0.88),
  notoSansThai: createRegularTypeface('Noto Sans Thai', 0.86),
  notoSansDevanagari: createRegularTypeface('Noto Sans Devanagari', 0.86),
  notoSansBengali: createRegularTypeface('Noto Sans Bengali', 0.88),
  notoSansGurmukhi: createRegularTypeface('Noto Sans Gurmukhi', 0.86),
  notoSansGujarati: createRegularTypeface('Noto Sans Gujarati', 0.88),
  notoSansTamil: createRegularTypeface('Noto Sans Tamil', 0.8),
  notoSansTelugu: createRegularTypeface('Noto Sans Telugu', 0.84),
  notoSansKannada: createRegularTypeface('Noto Sans Kannada', 0.82),
  notoSansMalayalam: createRegularTypeface('Noto Sans Malayalam', 0.8),
  notoSansSinhala: createRegularTypeface('Noto Sans Sinhala', 0.82),
  notoSansLao: createRegularTypeface('Noto Sans Lao', 0.86),
  notoSansMyanmar: createRegularTypeface('Noto Sans Myanmar', 0.78),
  notoSansKhmer: createRegularTypeface('Noto Sans Khmer', 0.8),
  notoSansArmenian: createRegularTypeface('Noto Sans Armenian', 0.86),
  notoSansGeorgian: createRegularTypeface('Noto Sans Georgian', 0.86),
  notoSansEthiopic: createRegularTypeface('Noto Sans Ethiopic', 0.86),
  notoSans: createRegularTypeface('Noto Sans', 0.86),
  notoSansSymbols: createRegularTypeface('Noto Sans Symbols', 0.9),
  notoSansMath: createRegularTypeface('Noto Sans Math', 0.92),
  notoSansSymbols2: createRegularTypeface('Noto Sans Symbols 2', 0.86),
};
