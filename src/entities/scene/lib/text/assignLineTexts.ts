import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { ShapedLine } from './types';

/** White space, a hyphen, a CJK character or an emoji. */
const BREAK_AFTER_PATTERN = /^[\s\u3000-\uFFFF-]/;

/**
 * Sets the `text` of shaped `lines`. The shaper gets substituted characters, so
 * its offsets do not apply to `text`: each word goes to the line that the
 * advances put its middle on.
 */
export function assignLineTexts(
  lines: ShapedLine[],
  text: string,
  getAdvance: (grapheme: string) => number,
): ShapedLine[] {
  if (lines.length <= 1) {
    return lines.map(line => ({ ...line, text }));
  }
  let word = { text: '', start: 0, end: 0 };
  const words = [word];
  for (const grapheme of splitGraphemes(text)) {
    word.text += grapheme;
    word.end += grapheme === '\n' ? 0 : getAdvance(grapheme);
    if (BREAK_AFTER_PATTERN.test(grapheme)) {
      word = { text: '', start: word.end, end: word.end };
      words.push(word);
    }
  }
  const scale = lines.reduce((sum, line) => sum + line.width, 0) / word.end;
  let lineEnd = 0;
  return lines.map((line, index) => {
    lineEnd += index < lines.length - 1 ? line.width : Infinity;
    const count = words.findIndex(
      ({ start, end }) => ((start + end) / 2) * scale > lineEnd,
    );
    const lineWords = words.splice(0, count < 0 ? words.length : count);
    return { ...line, text: lineWords.map(item => item.text).join('') };
  });
}
