import type { MapFont } from '@abstract/records/types';
import type { FontId } from '@shared/lib/fonts/typefaces';
import type { PathGlyph, SystemFont } from '@shared/lib/fonts/types';

import type { Point } from '../geometry/types';

export type TextAlign = 'left' | 'center' | 'right';

export type TextStyle = {
  fontSize: number;
  lineHeight: number;
  maxWidth: number;
  /** Width in em of a stroke that makes the glyphs bold. It changes no advance. */
  boldWidth?: number;
  /** In pixels. See `getLetterSpacing`. */
  letterSpacing?: number;
};

export type GlyphRun = {
  fontId: FontId;
  /** Includes the font's `sizeScale`. */
  fontSize: number;
  /** Width in em of a stroke around each glyph; 0 for none. */
  outlineWidth: number;
  glyphIds: number[];
  /** The x and y of each glyph, from the left end of the line's baseline. */
  coordinates: number[];
};

export type PositionedPathGlyph = Point &
  Pick<PathGlyph, 'getLayers'> & { fontSize: number };

export type ShapedLine = {
  /** Set by `shapeText`. */
  text?: string;
  width: number;
  runs: GlyphRun[];
  pathGlyphs: PositionedPathGlyph[];
};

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
  file: ArrayBuffer;
  baselineRatio: number;
  /** Returns the advance in em of one code point, or `null` if it has no glyph. */
  getAdvance: (character: string) => number | null;
};

/** Text that is drawn in one font. */
export type TextSegment = {
  text: string;
  fontId: FontId;
  /** Multiplies the nominal font size. */
  sizeScale: number;
  /** Before shaping, in em of the nominal font size. */
  advance: number;
  /** Downward, in em of the nominal font size. */
  baselineShift: number;
  outlineWidth: number;
  /** Drawn instead of `text`, for characters that no loaded font has. */
  pathGlyph?: PathGlyph;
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

/** A delayed font is still loading, but its text no longer waits for it. */
export type FontState = LoadedFont | 'loading' | 'delayed' | 'failed';

/** The fonts in which a map's text can be drawn. */
export type FontContext = {
  font: MapFont;
  /** Returns the state of the font, after starting to load it if necessary. */
  requestFont: (fontId: FontId) => FontState;
  getFontState: (fontId: FontId) => FontState | undefined;
  systemFont: SystemFont | null;
};

/** Loads the fonts that text needs. */
export type FontStore = {
  /** Returns the engine for `font`, or a substitute while `font` is not loaded. */
  getTextEngine: (font: MapFont) => TextEngine;
  isFontLoading: (font: MapFont) => boolean;
  /** `fontId` must be that of a shaped run. */
  getFontFile: (fontId: FontId) => ArrayBuffer;
  hasFailedFonts: () => boolean;
  retryFailedFonts: () => void;
  /** Calls `listener` when the loaded fonts change, and retries failed ones meanwhile. */
  subscribe: (listener: () => void) => () => void;
  /** Repeats `compute` until it needs no font that is still loading. */
  computeWithFonts: <Result>(compute: () => Result) => Promise<Result>;
};
