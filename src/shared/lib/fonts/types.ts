import type { MapFont } from '@abstract/records/types';

/** One filled outline of a glyph, in `GLYPH_UNITS_PER_EM` with the baseline at y = 0. */
export type GlyphLayer = {
  /** SVG path data. */
  pathData: string;
  /** Absent for the colour of the text. */
  color?: string;
  opacity?: number;
};

/** Outlines of `text` that come from no font file of the app. */
export type PathGlyph = {
  text: string;
  /** In em. */
  advance: number;
  /** From bottom to top. Computed on the first call. */
  getLayers: () => GlyphLayer[];
};

export type SystemFont = { createGlyph: (text: string) => PathGlyph };

export type OutlineOptions = {
  font: MapFont;
  text: string;
  fontSize: number;
  color: string;
  /** Width in em of the stroke of bold text. */
  boldWidth?: number;
};
