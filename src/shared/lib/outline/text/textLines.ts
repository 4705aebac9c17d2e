import { MAX_NODE_COUNT } from '@abstract/records/limits';

import { assertSourceSize } from '../sourceNodes';

/** An average that lets a very long document be refused without parsing it. */
const MAX_LINES_PER_NODE = 10;
const TAB_WIDTH = 4;
const IDEOGRAPHIC_SPACE = '\u3000';

/** Returns the width of the leading white space of `line`, in columns. */
export function measureIndent(line: string): number {
  let width = 0;
  for (const character of /^\s*/.exec(line)?.[0] ?? '') {
    if (character === '\t') {
      width += TAB_WIDTH - (width % TAB_WIDTH);
    } else {
      width += character === IDEOGRAPHIC_SPACE ? 2 : 1;
    }
  }
  return width;
}

export function isThematicBreak(line: string): boolean {
  return /^(?:---+|\*\*\*+|___+)$/.test(line.replace(/\s+/g, ''));
}

/** Splits `text` into lines, without a BOM. */
export function splitLines(text: string): string[] {
  const lines = text
    .replace(/^\uFEFF/, '')
    .split(/\r\n?|\n/, MAX_NODE_COUNT * MAX_LINES_PER_NODE + 1);
  assertSourceSize({ nodeCount: Math.ceil(lines.length / MAX_LINES_PER_NODE) });
  return lines;
}
