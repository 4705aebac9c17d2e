import type { TextStyle } from './types';

export type WrappedLine = { text: string; width: number };

const FIRST_CJK_CODE = 0x3000;
const SPACE_CHARACTERS = ' \u3000';
const BREAK_AFTER_CHARACTERS = ' \u3000-‐–—';
const NO_LINE_START_CHARACTERS =
  '、。，．・：；？！）」』】〕〉》］｝〜々ゝゞヽヾ…!),.:;?]}' +
  'ーぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ';
const NO_LINE_END_CHARACTERS = '（「『【〔〈《［｛([{';

export function canBreakBefore(text: string, index: number): boolean {
  const previous = text.charAt(index - 1);
  return (
    BREAK_AFTER_CHARACTERS.includes(previous) ||
    (Math.max(text.charCodeAt(index - 1), text.charCodeAt(index)) >=
      FIRST_CJK_CODE &&
      !NO_LINE_START_CHARACTERS.includes(text.charAt(index)) &&
      !NO_LINE_END_CHARACTERS.includes(previous))
  );
}

/** Returns the last break opportunity after `startIndex`, else `overflowIndex`. */
function findBreakIndex(
  text: string,
  startIndex: number,
  overflowIndex: number,
): number {
  for (let index = overflowIndex; index > startIndex; index--) {
    if (canBreakBefore(text, index)) {
      return index;
    }
  }
  return overflowIndex;
}

/**
 * Wraps simple text (see `isSimpleText`) by summing advances, which is over ten
 * times faster than shaping it. Trailing spaces may extend past `maxWidth`.
 */
export function wrapText(
  text: string,
  maxWidth: number,
  getAdvance: (charCode: number) => number,
): WrappedLine[] {
  const lines: WrappedLine[] = [];
  for (const paragraph of text.split('\n')) {
    let startIndex = 0;
    let width = 0;
    for (let index = 0, { length } = paragraph; index < length; index++) {
      const advance = getAdvance(paragraph.charCodeAt(index));
      if (
        width + advance <= maxWidth ||
        index === startIndex ||
        SPACE_CHARACTERS.includes(paragraph.charAt(index))
      ) {
        width += advance;
        continue;
      }
      const breakIndex = findBreakIndex(paragraph, startIndex, index);
      const lineText = paragraph.slice(startIndex, breakIndex).trimEnd();
      while (index > startIndex + lineText.length) {
        width -= getAdvance(paragraph.charCodeAt(--index));
      }
      lines.push({ text: lineText, width });
      startIndex = breakIndex;
      index = breakIndex - 1;
      width = 0;
    }
    lines.push({ text: paragraph.slice(startIndex), width });
  }
  return lines;
}

/**
 * Returns the width of the only line of `wrapText`, without a call per character.
 * `advances` is in em by char code. Returns `null` when `text` is wider than
 * `maxWidth` or has a character whose entry is 0.
 */
export function measureSingleLine(
  text: string,
  { fontSize, maxWidth, letterSpacing = 0 }: TextStyle,
  advances: Float32Array,
): number | null {
  let width = 0;
  for (let index = 0, { length } = text; index < length; index++) {
    width +=
      (advances[text.charCodeAt(index)] || Infinity) * fontSize + letterSpacing;
    if (width > maxWidth) {
      return null;
    }
  }
  return width;
}
