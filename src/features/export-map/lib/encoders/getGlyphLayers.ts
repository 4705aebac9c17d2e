import { type Font, parse } from 'opentype.js';

import { serializeGlyph } from '@shared/lib/fonts/serializeGlyph';
import type { GlyphLayer } from '@shared/lib/fonts/types';

const fontsByFile = new WeakMap<ArrayBuffer, Font>();

/** Returns the outlines of a glyph from bottom to top. An emoji has one per colour. */
export function getGlyphLayers(
  fontFile: ArrayBuffer,
  glyphId: number,
): GlyphLayer[] {
  const font =
    fontsByFile.get(fontFile) ?? parse(fontFile, { lowMemory: true });
  fontsByFile.set(fontFile, font);

  const colorLayers = font.layers.get(glyphId);
  if (colorLayers.length === 0) {
    return [{ pathData: serializeGlyph(font.glyphs.get(glyphId)) }];
  }
  return colorLayers.map(({ glyph, paletteIndex }) => {
    const colorWithAlpha = font.palettes.getColor(paletteIndex, 0, 'hexa');
    return {
      pathData: serializeGlyph(glyph),
      color: colorWithAlpha.slice(0, -2),
      opacity: parseInt(colorWithAlpha.slice(-2), 16) / 0xff,
    };
  });
}
