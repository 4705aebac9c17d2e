import { MAX_NODE_COUNT } from '@abstract/records/limits';

import { assertSourceSize } from '../sourceNodes';

/** An average that lets a very long document be refused without parsing it. */
const MAX_LINES_PER_NODE = 10;
const TAB_WIDTH = 4;
const IDEOGRAPHIC_SPACE = '\u3000';
const FRONT_MATTER_DELIMITER_PATTERN = /^(?:---|\+\+\+|\.\.\.)\s*$/;
const FRONT_MATTER_KEY_PATTERN = /^[^\s#*+:=-][^:=]*[:=]/;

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

/** Distinguishes front matter from content between two thematic breaks. */
function isFrontMatterLine(
  line: string,
  index: number,
  lines: string[],
): boolean {
  const previousLine = lines[index - 1];
  if (FRONT_MATTER_KEY_PATTERN.test(line)) {
    return true;
  }
  // A YAML sequence follows only a key that has no inline value.
  return (
    previousLine !== undefined &&
    (line.startsWith('-')
      ? /^[\s-]|:$/.test(previousLine.trimEnd())
      : /^[\s#[\]}]/.test(line))
  );
}

/** Splits `text` into lines, without a BOM and without YAML or TOML front matter. */
export function splitLines(text: string): { lines: string[]; title?: string } {
  const lines = text
    .replace(/^\uFEFF/, '')
    .split(/\r\n?|\n/, MAX_NODE_COUNT * MAX_LINES_PER_NODE + 1);
  assertSourceSize({ nodeCount: Math.ceil(lines.length / MAX_LINES_PER_NODE) });
  const isDelimiter = (line = '') => FRONT_MATTER_DELIMITER_PATTERN.test(line);
  const startIndex = lines.findIndex(line => line.trim());
  if (!isDelimiter(lines[startIndex])) {
    return { lines };
  }
  const endIndex = lines.findIndex(
    (line, index) => index > startIndex && isDelimiter(line),
  );
  const fields = lines
    .slice(startIndex + 1, endIndex)
    .filter(line => line.trim());
  if (endIndex < 0 || !fields.every(isFrontMatterLine)) {
    return { lines };
  }
  return {
    lines: lines.slice(endIndex + 1),
    title: /^title *[:=](.*)/m
      .exec(fields.join('\n'))?.[1]
      ?.trim()
      .replace(/^(["'])(.*)\1$/, '$2'),
  };
}
