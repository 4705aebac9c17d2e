import type { MapFont } from '@abstract/records/types';

import { FALLBACK_FONT_IDS, FALLBACK_UNICODE_RANGES } from './fallbackFonts';
import { FONT_SOURCES } from './fontSources.web';
import { TYPEFACES, type FontId } from './typefaces';

const registeredFamilies = new Set<string>();

/** The browser downloads a registered font when text first needs it. */
function registerFontFace(fontId: FontId, unicodeRange?: string): string {
  const family = `inksprig-${fontId}${unicodeRange ? '-fallback' : ''}`;
  if (!registeredFamilies.has(family)) {
    registeredFamilies.add(family);
    const descriptors = {
      display: 'swap',
      sizeAdjust: `${TYPEFACES[fontId].sizeScale * 100}%`,
      unicodeRange,
    } as const;
    document.fonts.add(
      new FontFace(family, `url("${FONT_SOURCES[fontId]}")`, descriptors),
    );
  }
  return family;
}

/** Returns the style in which `Text` and `TextInput` match text on the canvas. */
export function getMapFontStyle(
  font: MapFont,
  fontSize: number,
): { fontFamily: string; fontSize: number } {
  const families = [
    registerFontFace(font),
    ...FALLBACK_FONT_IDS.map(fontId =>
      registerFontFace(fontId, FALLBACK_UNICODE_RANGES[fontId]),
    ),
    'sans-serif',
  ];
  return { fontFamily: families.join(', '), fontSize };
}
