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
};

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
    sizeScale: 0.92,
    outlineWidth: 0.026,
  },
  zenKurenaido: {
    name: 'Zen Kurenaido',
    fileName: 'ZenKurenaido_400Regular',
    sizeScale: 0.98,
    outlineWidth: 0.016,
  },
  yuseiMagic: {
    name: 'Yusei Magic',
    fileName: 'YuseiMagic_400Regular',
    sizeScale: 0.85,
  },
  hachiMaruPop: {
    name: 'Hachi Maru Pop',
    fileName: 'HachiMaruPop_400Regular',
    sizeScale: 0.8,
    outlineWidth: 0.016,
  },
  notoEmoji: {
    name: 'Noto Emoji',
    fileName: 'NotoEmoji_500Medium',
    sizeScale: 0.86,
  },
  nanumPenScript: {
    name: 'Nanum Pen Script',
    fileName: 'NanumPenScript_400Regular',
    sizeScale: 1.2,
  },
  notoSansSc: {
    name: 'Noto Sans SC',
    fileName: 'NotoSansSC_400Regular',
    sizeScale: 0.84,
  },
  notoSansArabic: {
    name: 'Noto Sans Arabic',
    fileName: 'NotoSansArabic_400Regular',
    sizeScale: 0.86,
  },
  notoSansHebrew: {
    name: 'Noto Sans Hebrew',
    fileName: 'NotoSansHebrew_400Regular',
    sizeScale: 0.88,
  },
  notoSansThai: {
    name: 'Noto Sans Thai',
    fileName: 'NotoSansThai_400Regular',
    sizeScale: 0.86,
  },
  notoSansDevanagari: {
    name: 'Noto Sans Devanagari',
    fileName: 'NotoSansDevanagari_400Regular',
    sizeScale: 0.86,
  },
};
