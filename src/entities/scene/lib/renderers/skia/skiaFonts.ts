import {
  FontEdging,
  FontHinting,
  Skia,
  type SkFont,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { createCache } from '@shared/lib/createCache';
import type { FontId } from '@shared/lib/fonts/typefaces';

import type { LoadedFont } from '../../text/types';

const METRICS_FONT_SIZE = 100;

export const fontProvider = Skia.TypefaceFontProvider.Make();

/** The files of the registered fonts. */
export const fontFiles = new Map<FontId, ArrayBuffer>();

const typefaces = new Map<FontId, SkTypeface>();
const fontCache = createCache<SkFont>(200, font => font.dispose());

/** Glyphs are unhinted, so that every zoom level and export has the same outlines. */
export function getSkiaFont(fontId: FontId, fontSize: number): SkFont {
  return fontCache.getOrCreate(`${fontId} ${fontSize}`, () => {
    const font = Skia.Font(typefaces.get(fontId), fontSize);
    font.setHinting(FontHinting.None);
    font.setEdging(FontEdging.AntiAlias);
    font.setLinearMetrics(true);
    font.setSubpixel(true);
    return font;
  });
}

export function registerFont(fontId: FontId, file: ArrayBuffer): LoadedFont {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(new Uint8Array(file)),
  );
  if (!typeface) {
    throw new Error(`The file of fontId ${fontId} is not a valid font`);
  }
  fontFiles.set(fontId, file);
  typefaces.set(fontId, typeface);
  fontProvider.registerFont(typeface, fontId);

  const font = getSkiaFont(fontId, METRICS_FONT_SIZE);
  const { ascent, descent } = font.getMetrics();
  return {
    file,
    baselineRatio: -(ascent + descent) / 2 / METRICS_FONT_SIZE,
    getAdvance(character) {
      const [glyphId] = font.getGlyphIDs(character);
      return glyphId
        ? (font.getGlyphWidths([glyphId])[0] ?? 0) / METRICS_FONT_SIZE
        : null;
    },
  };
}
