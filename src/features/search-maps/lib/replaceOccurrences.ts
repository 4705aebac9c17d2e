import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { TextRange } from '@shared/lib/text/findInsertedRange';

import { foldText } from './foldText';

/** Finds `query` as Find compares it. Part of a grapheme is no occurrence. */
export function listOccurrences(text: string, query: string): TextRange[] {
  const foldedQuery = foldText(query);
  const textIndexByOffset = new Map([[0, 0]]);
  let foldedText = '';
  let textIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    foldedText += foldText(grapheme);
    textIndex += grapheme.length;
    textIndexByOffset.set(foldedText.length, textIndex);
  }

  const ranges: TextRange[] = [];
  let offset = foldedQuery ? foldedText.indexOf(foldedQuery) : -1;
  while (offset !== -1) {
    const startIndex = textIndexByOffset.get(offset);
    const endIndex = textIndexByOffset.get(offset + foldedQuery.length);
    const isOccurrence = startIndex !== undefined && endIndex !== undefined;
    if (isOccurrence) {
      ranges.push({ start: startIndex, end: endIndex });
    }
    offset = foldedText.indexOf(
      foldedQuery,
      offset + (isOccurrence ? foldedQuery.length : 1),
    );
  }
  return ranges;
}

/** `replacement` is literal text. */
export function replaceOccurrences(
  text: string,
  query: string,
  replacement: string,
): string {
  let result = '';
  let copiedIndex = 0;
  for (const { start, end } of listOccurrences(text, query)) {
    result += text.slice(copiedIndex, start) + replacement;
    copiedIndex = end;
  }
  return result + text.slice(copiedIndex);
}
