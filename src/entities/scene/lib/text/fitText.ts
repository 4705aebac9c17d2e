import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { TextEngine, TextStyle } from './types';
import { canBreakBefore } from './wrapText';

export type TextFit = readonly [fontSize: number, maxLineCount: number];

const LINE_HEIGHT_RATIO = 1.02;
/** Bounds the work for a long text; no fit shows more. */
const MAX_GRAPHEME_COUNT = 80;

/** The narrowest width that needs no further line balances the lines. */
const WIDTH_RATIOS = [0.62, 0.8, 1];

const styles: Record<string, TextStyle> = {};

/** An engine keeps a cache for every style object. */
const getSharedStyle = (style: TextStyle) =>
  (styles[JSON.stringify(style)] ??= style);

/** Joins `graphemes` into the runs between line break opportunities. */
function listWords(graphemes: string[]): string[] {
  const words: string[] = [];
  for (const grapheme of graphemes) {
    const word = words.at(-1);
    if (word && !canBreakBefore(word + grapheme, word.length)) {
      words[words.length - 1] = word + grapheme;
    } else {
      words.push(grapheme);
    }
  }
  return words.map(word => word.trimEnd());
}

/**
 * Returns `text` in the first of `fits` that holds it without splitting a word,
 * or else in the last one, shortened with an ellipsis.
 */
export function fitText(
  inputText: string,
  textEngine: TextEngine,
  fits: readonly [TextFit, ...TextFit[]],
  { maxWidth, boldWidth }: Pick<TextStyle, 'maxWidth' | 'boldWidth'>,
) {
  const measureFit = (
    text: string,
    [fontSize, maxLineCount]: TextFit,
    widthRatio = 1,
  ) => {
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
    const style = getSharedStyle({
      fontSize,
      lineHeight,
      maxWidth: widthRatio * maxWidth,
      boldWidth,
    });
    const size = textEngine.measureText(text, style);
    const isContained = size.height <= maxLineCount * lineHeight;
    return { text, style, ...size, isContained };
  };

  const graphemes = [
    ...splitGraphemes(inputText.replace(/\s+/g, ' ').trim()),
  ].slice(0, MAX_GRAPHEME_COUNT);
  const wholeText = graphemes.join('');
  const words = listWords(graphemes);
  const keepsWords = ([fontSize]: TextFit, widthRatio?: number) =>
    words.every(
      word => measureFit(word, [fontSize, 1], widthRatio).isContained,
    );

  for (const fit of fits) {
    for (const widthRatio of WIDTH_RATIOS) {
      const result = measureFit(wholeText, fit, widthRatio);
      if (
        result.isContained &&
        result.height === measureFit(wholeText, fit).height &&
        keepsWords(fit, widthRatio)
      ) {
        return result;
      }
    }
  }
  const lastFit = fits.at(-1) ?? fits[0];
  const fit: TextFit = keepsWords(lastFit) ? lastFit : [lastFit[0], 1];
  let result = measureFit(wholeText, fit);
  while (!result.isContained && graphemes.pop()) {
    result = measureFit(`${graphemes.join('').trimEnd()}…`, fit);
  }
  return result;
}
