import Graphemer from 'graphemer';

import { MAX_NODE_COUNT } from '@abstract/records/limits';
import type { MapFont } from '@abstract/records/types';

import type { Size } from '../../model/types';
import { createCache, type Cache } from '../createCache';
import { createLineShaper, WORD_FONT_SIZE } from './createLineShaper';
import { getTextSize } from './estimatedTextEngine';
import {
  resolveGrapheme,
  segmentText,
  type ResolvedGrapheme,
} from './segmentText';
import {
  type FontRequester,
  type ShapedLine,
  type TextEngine,
  type TextShaper,
  type TextStyle,
  WORD_TERMINATOR,
} from './types';
import { isRightToLeft, isSimpleText, normalizeDisplayText } from './unicode';
import { measureSingleLine, wrapText } from './wrapText';

type Options = {
  key: string;
  font: MapFont;
  baselineRatio: number;
  requestFont: FontRequester;
  textShaper: TextShaper;
};

const GRAPHEME_CACHE_CAPACITY = 8_000;
const SHAPE_CACHE_CAPACITY = 1_000;

/** Results depend on the loaded fonts, so each loaded font needs a new engine. */
export function createTextEngine({
  key,
  font,
  baselineRatio,
  requestFont,
  textShaper,
}: Options): TextEngine {
  const graphemeCache = createCache<ResolvedGrapheme>(GRAPHEME_CACHE_CAPACITY);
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
      resolveGrapheme(grapheme, font, requestFont),
    );
  const getAdvance = (charCode: number) =>
    (advances[charCode] ||= Math.fround(
      getResolvedGrapheme(String.fromCharCode(charCode)).advance,
    ));
  const wrapSimpleText = (text: string, { maxWidth, fontSize }: TextStyle) =>
    wrapText(text, maxWidth, charCode => getAdvance(charCode) * fontSize);

  const shapeParagraph = (text: string, fontSize: number, maxWidth: number) =>
    textShaper.shapeParagraph(
      segmentText(new Graphemer().splitGraphemes(text), getResolvedGrapheme),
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
      return getCaches(style).lines.getOrCreate(text, () =>
        shapeParagraph(normalizeDisplayText(text), fontSize, maxWidth),
      );
    }
    return wrapSimpleText(text, style).map(line =>
      shapeLine(line.text, fontSize),
    );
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
