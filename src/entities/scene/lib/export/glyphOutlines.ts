import { type Font, parse } from 'opentype.js';

import { readFontFile } from '@shared/lib/fonts/readFontFile';
import { serializeGlyph } from '@shared/lib/fonts/serializeGlyph';
import type { FontId } from '@shared/lib/fonts/typefaces';

import type { GlyphElementIds } from './createShapeSerializer';

/** Only one font is kept, because its file has up to 10 MB. */
let preloadedFont: { fontId: FontId; font: Font } | undefined;

async function loadFont(fontId: FontId): Promise<Font> {
  return preloadedFont?.fontId === fontId
    ? preloadedFont.font
    : parse(await readFontFile(fontId), { lowMemory: true });
}

export async function preloadGlyphOutlines(fontId: FontId): Promise<void> {
  preloadedFont = { fontId, font: await loadFont(fontId) };
}

export async function serializeGlyphOutlines(
  glyphElementIds: GlyphElementIds,
): Promise<string> {
  const definitions = await Promise.all(
    [...glyphElementIds].map(async ([fontId, elementIds]) => {
      const font = await loadFont(fontId);
      return [...elementIds].map(
        ([glyphId, id]) =>
          `<path id="${id}" d="${serializeGlyph(font.glyphs.get(glyphId))}"/>`,
      );
    }),
  );
  return `<defs>${definitions.flat().join('')}</defs>`;
}
