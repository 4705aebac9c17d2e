import type { TextStyle } from 'react-native';

import { isInFallbackRange } from './fallbackFonts';
import { TYPEFACES } from './typefaces';
import type { OutlineOptions } from './types';

function isMostlyJapanese(text: string): boolean {
  const japaneseCharacters = [...text].filter(character =>
    isInFallbackRange('yomogi', character),
  );
  return 2 * japaneseCharacters.length > text.length;
}

/** Returns the glyph stroke that the canvas gives most of `text`. An input has only one. */
export function getOutlineStyle({
  font,
  text,
  fontSize,
  boldWidth = 0,
}: OutlineOptions): TextStyle {
  const usesFallback = !TYPEFACES[font].hasJapanese && isMostlyJapanese(text);
  const {
    sizeScale,
    outlineWidth = 0,
    boldScale = 1,
  } = TYPEFACES[usesFallback ? 'yomogi' : font];
  const width = (outlineWidth + boldWidth * boldScale) * sizeScale * fontSize;
  // A stroke would show through a translucent placeholder.
  return { WebkitTextStrokeWidth: `${text ? width : 0}px` } as TextStyle;
}
