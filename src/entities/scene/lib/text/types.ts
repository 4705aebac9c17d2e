import type { MapFont } from '@abstract/records/types';
import type { FontId } from '@shared/lib/fonts/typefaces';

export type TextAlign = 'left' | 'center' | 'right';

export type TextStyle = {
  fontSize: number;
  lineHeight: number;
  maxWidth: number;
};

export type GlyphRun = {
  fontId: FontId;
  /** Includes the font's `sizeScale`. */
  fontSize: number;
  glyphIds: number[];
  /** The x and y of each glyph, from the left end of the line's baseline. */
  coordinates: number[];
};

export type ShapedLine = { width: number; runs: GlyphRun[] };

/** Measures and shapes text in one map typeface and its fallbacks. */
export type TextEngine = {
  /** Differs between two engines that can give different results. */
  key: string;
  /** `null` when sizes are estimates. */
  font: MapFont | null;
  /** Distance from the middle of a line to its baseline, per unit of font size. */
  baselineRatio: number;
  /** Results are cached by the identity of `style`. */
  measureText: (
    text: string,
    style: TextStyle,
  ) => { width: number; height: number };
  shapeText: (text: string, style: TextStyle) => ShapedLine[];
  /** Makes the following `shapeText` calls for `texts` faster. */
  prepareTexts?: (texts: string[]) => void;
};

export type LoadedFont = {
  baselineRatio: number;
  /** Returns the advance in em of one code point, or `null` if it has no glyph. */
  getAdvance: (character: string) => number | null;
};

/** Text that is drawn in one font. */
export type TextSegment = {
  text: string;
  fontId: FontId;
  /** True when `text` substitutes for characters that no font has. */
  isMissing: boolean;
};

export type ParagraphOptions = {
  fontSize: number;
  maxWidth: number;
  isRightToLeft: boolean;
};

/** A control character, which no kerning or substitution rule spans. */
export const WORD_TERMINATOR = '\u0001';

/** Shapes text whose fonts are loaded. */
export type TextShaper = {
  /** Also breaks and reorders the text. */
  shapeParagraph: (
    segments: TextSegment[],
    options: ParagraphOptions,
  ) => ShapedLine[];
  /** Returns one line for each left-to-right word that ends in `WORD_TERMINATOR`. */
  shapeWords: (segments: TextSegment[], fontSize: number) => ShapedLine[];
};

/** Returns the font, after starting to load it if necessary. */
export type FontRequester = (
  fontId: FontId,
) => LoadedFont | 'loading' | 'failed';
