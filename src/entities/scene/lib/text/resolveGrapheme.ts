import { TYPEFACES } from '@shared/lib/fonts/typefaces';

import { createPathGlyph } from './createPathGlyph';
import { qualifyEmoji } from './emoji';
import { estimateAdvance } from './estimatedTextEngine';
import { selectFont } from './selectFont';
import type { FontContext, TextSegment } from './types';
import { decomposeScript, listVisibleCharacters } from './unicode';

const SCRIPT_SCALE = 0.68;
/** Restores most of the stroke weight that `SCRIPT_SCALE` removes. In em. */
const SCRIPT_OUTLINE_WIDTH = 0.022;
const BASELINE_SHIFTS = { superscript: -0.32, subscript: 0.15 };
/** Reserves the width of a path glyph. It has no direction, and every typeface has it. */
const PLACEHOLDER = '@';

function resolveUnshiftedGrapheme(
  grapheme: string,
  context: FontContext,
): TextSegment {
  const typeface = context.getFontState(context.font);
  const isTypefaceLoaded = typeof typeface === 'object';
  const match = isTypefaceLoaded && selectFont(grapheme, context);
  const defaults = {
    fontId: context.font,
    sizeScale: 1,
    baselineShift: 0,
    outlineWidth: 0,
  };
  if (match === 'loading') {
    const advance = estimateAdvance(grapheme.charCodeAt(0));
    return { ...defaults, text: '\u00A0', advance };
  }
  if (!match) {
    const pathGlyph = createPathGlyph(grapheme, context.systemFont);
    const { advance } = pathGlyph;
    const sizeScale =
      advance / ((isTypefaceLoaded && typeface.getAdvance(PLACEHOLDER)) || 1);
    return { ...defaults, text: PLACEHOLDER, advance, sizeScale, pathGlyph };
  }
  const { fontId, loadedFont } = match;
  const { sizeScale, outlineWidth = 0 } = TYPEFACES[fontId];
  const [character] = listVisibleCharacters(grapheme);
  const advance =
    ((character && loadedFont.getAdvance(character)) || 0) * sizeScale;
  return {
    ...defaults,
    text: fontId === 'twemoji' ? qualifyEmoji(grapheme) : grapheme,
    fontId,
    advance,
    sizeScale,
    outlineWidth,
  };
}

/**
 * Decides how `grapheme` is drawn. A subscript or superscript is its base
 * character, scaled and shifted, so that all of them match the handwriting.
 */
export function resolveGrapheme(
  grapheme: string,
  context: FontContext,
): TextSegment {
  const script = decomposeScript(grapheme);
  const segment = resolveUnshiftedGrapheme(script?.base ?? grapheme, context);
  return script
    ? {
        ...segment,
        advance: segment.advance * SCRIPT_SCALE,
        sizeScale: segment.sizeScale * SCRIPT_SCALE,
        outlineWidth: segment.outlineWidth + SCRIPT_OUTLINE_WIDTH,
        baselineShift: BASELINE_SHIFTS[script.position],
      }
    : segment;
}
