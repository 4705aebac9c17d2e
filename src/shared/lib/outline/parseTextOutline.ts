import { parseMarkdown } from './markdown/parseMarkdown';
import { parseIndentedText } from './text/parseIndentedText';
import { splitLines } from './text/textLines';
import { HEADING_PATTERN } from './text/textPatterns';
import type { ParsedOutline } from './types';

const LIST_ITEM_PATTERN = /^\s*(?:[-*+]|\d{1,9}[.)])(?:\s|$)/;
/** Bold text, a web link or a wiki link. */
const INLINE_MARKUP_PATTERN =
  /(?:^|\W)\*\*[^*\s][^*]*\*\*|\]\(https?:|\[\[[^[\]]+\]\]/;

/** A single `#` directly below text is a number sign or a code comment. */
function isHeadingLine(line: string, index: number, lines: string[]): boolean {
  return (
    HEADING_PATTERN.test(line) &&
    (line.startsWith('##') || !lines[index - 1]?.trim())
  );
}

/**
 * Parses Markdown or indented text. Text with a heading or a formatted list is
 * Markdown under any name, and a Markdown file structured by indentation alone
 * is indented text.
 */
export function parseTextOutline(
  text: string,
  hasMarkdownExtension = false,
): ParsedOutline {
  const { lines } = splitLines(text);
  const hasLine = (pattern: RegExp) => lines.some(line => pattern.test(line));
  const hasList = hasLine(LIST_ITEM_PATTERN);
  const hasMarkup =
    lines.some(isHeadingLine) || (hasList && hasLine(INLINE_MARKUP_PATTERN));
  const hasOnlyIndentation =
    hasLine(/^\s+\S/) && !hasList && !hasLine(/^(?:##|```|~~~|\s*[•・])/);
  return (hasMarkup || hasMarkdownExtension) && !hasOnlyIndentation
    ? parseMarkdown(text)
    : parseIndentedText(text);
}
