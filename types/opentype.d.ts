/** The part of opentype.js that the app uses. Version 2 ships no types. */
declare module 'opentype.js' {
  /** TrueType outlines have no cubic segments. */
  export type OutlineCommand =
    | { type: 'M' | 'L'; x: number; y: number }
    | { type: 'Q'; x1: number; y1: number; x: number; y: number }
    | { type: 'Z' };

  export type Glyph = {
    advanceWidth: number;
    getPath(
      x: number,
      y: number,
      fontSize: number,
    ): { commands: OutlineCommand[] };
  };

  export type Font = {
    unitsPerEm: number;
    glyphs: { get(glyphId: number): Glyph };
    /** The COLR table. A glyph without colours has no layers. */
    layers: { get(glyphId: number): { glyph: Glyph; paletteIndex: number }[] };
    /** The CPAL table. */
    palettes: {
      getColor(
        colorIndex: number,
        paletteIndex: number,
        format: 'hexa',
      ): string;
    };
    charToGlyph(character: string): Glyph;
  };

  export function parse(
    buffer: ArrayBuffer,
    options?: { lowMemory: boolean },
  ): Font;
}
