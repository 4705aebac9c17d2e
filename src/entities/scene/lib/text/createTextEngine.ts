import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NODE_COUNT } from '@abstract/records/limits';
import { createCache, type Cache } from '@shared/lib/createCache';

import type { Size } from '../geometry/types';
import { assignLineTexts } from './assignLineTexts';
import { createLineShaper, WORD_FONT_SIZE } from './createLineShaper';
import { createPathGlyphShaper } from './createPathGlyphShaper';
import { estimatedTextEngine, getTextSize } from './estimatedTextEngine';
import { applyLetterSpacing } from './letterSpacing';
import { resolveGrapheme } from './resolveGrapheme';
import { segmentText } from './segmentText';
import {
  type FontContext,
  type ShapedLine,
  type TextEngine,
  type TextSegment,
  type TextShaper,
  type TextStyle,
  WORD_TERMINATOR,
} from './types';
import { isRightToLeft, isSimpleText, normalizeDisplayText } from './unicode';
import { measureSingleLine, wrapText } from './wrapText';

type Options = FontContext & { key: string; fontShaper: TextShaper };

const GRAPHEME_CACHE_CAPACITY = 8_000;
const SHAPE_CACHE_CAPACITY = 1_000;

/** Results depend on the loaded fonts, so each loaded font needs a new engine. */
export function createTextEngine({
  key,
  fontShaper,
  ...context
}: Options): TextEngine {
  const { font } = context;
  const typeface = context.getFontState(font);
  const isTypefaceLoaded = typeof typeface === 'object';
  const { baselineRatio } = isTypefaceLoaded ? typeface : estimatedTextEngine;
  const graphemeCache = createCache<TextSegment>(GRAPHEME_CACHE_CAPACITY);
  const advances = new Float32Array(0x10000);
  const cachesByStyle = new Map<
    TextStyle,
    { sizes: Cache<Size>; lines: Cache<ShapedLine[]> }
  >();

  const getCaches = (style: TextStyle) => {
    let caches = cachesByStyle.get(style);
    if (!caches) {
      caches = {
        sizes: createCache(MAX_NODE_COUNT),
        lines: createCache(SHAPE_CACHE_CAPACITY),
      };
      cachesByStyle.set(style, caches);
    }
    return caches;
  };
  const getResolvedGrapheme = (grapheme: string) =>
    graphemeCache.getOrCreate(grapheme, () =>
      resolveGrapheme(grapheme, context),
    );
  const getAdvance = (charCode: number) =>
    (advances[charCode] ||= Math.fround(
      getResolvedGrapheme(String.fromCharCode(charCode)).advance,
    ));
  const wrapSimpleText = (text: string, style: TextStyle) => {
    const { maxWidth, fontSize, letterSpacing = 0 } = style;
    return wrapText(
      text,
      maxWidth,
      charCode => getAdvance(charCode) * fontSize + letterSpacing,
    );
  };

  const textShaper = isTypefaceLoaded
    ? fontShaper
    : createPathGlyphShaper(getResolvedGrapheme);
  const shapeParagraph = (text: string, fontSize: number, maxWidth: number) =>
    textShaper.shapeParagraph(
      segmentText(splitGraphemes(text), getResolvedGrapheme),
      {
        fontSize,
        maxWidth,
        isRightToLeft: isRightToLeft(text),
      },
    );
  const { cacheWords, shapeLine } = createLineShaper(
    words =>
      textShaper.shapeWords(
        segmentText(
          words.join(WORD_TERMINATOR) + WORD_TERMINATOR,
          getResolvedGrapheme,
        ),
        WORD_FONT_SIZE,
      ),
    getAdvance,
  );

  const shapeText = (text: string, style: TextStyle) => {
    const { fontSize, maxWidth } = style;
    if (!isSimpleText(text)) {
      return getCaches(style).lines.getOrCreate(text, () => {
        const displayText = normalizeDisplayText(text);
        return assignLineTexts(
          shapeParagraph(displayText, fontSize, maxWidth),
          displayText,
          grapheme => getResolvedGrapheme(grapheme).advance,
        );
      });
    }
    return wrapSimpleText(text, style).map(line => {
      const { width, runs, pathGlyphs } = applyLetterSpacing(
        shapeLine(line.text, fontSize),
        style.letterSpacing ?? 0,
      );
      return { text: line.text, width, runs, pathGlyphs };
    });
  };
  const prepareTexts = (texts: string[]) =>
    cacheWords(texts.filter(isSimpleText).join('\n'));

  const measureWrappedText = (text: string, style: TextStyle) =>
    getCaches(style).sizes.getOrCreate(text, () =>
      getTextSize(
        isSimpleText(text)
          ? wrapSimpleText(text, style)
          : shapeText(text, style),
        style,
      ),
    );

  const measureText = (text: string, style: TextStyle): Size => {
    // `advances` holds only characters of simple text, and no line feed.
    const width = measureSingleLine(text, style, advances);
    return width !== null
      ? { width: Math.ceil(width), height: style.lineHeight }
      : measureWrappedText(text, style);
  };

  return { key, font, baselineRatio, measureText, shapeText, prepareTexts };
}
