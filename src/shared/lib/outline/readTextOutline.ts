import { readDiagram } from './diagrams/readDiagram';
import { readMarkdown } from './markdown/readMarkdown';
import { moveAttachments } from './sourceNodes';
import { readIndentedText } from './text/readIndentedText';
import { readCopiedCells } from './text/readSpreadsheet';
import { splitFrontMatter } from './text/splitFrontMatter';
import { splitLines } from './text/textLines';
import { HEADING_PATTERN } from './text/textPatterns';
import type { SourceOutline } from './types';

const LIST_ITEM_PATTERN = /^\s*(?:[-*+]|\d{1,9}[.)])(?:\s|$)/;
/** Bold text, a web link or a wiki link. */
const INLINE_MARKUP_PATTERN =
  /(?:^|\W)\*\*[^*\s][^*]*\*\*|\]\(https?:|\[\[[^[\]]+\]\]/;
const FENCE_PATTERN = /^(?:```|~~~)[\w ]*$/;

/** A single `#` directly below text is a number sign or a code comment. */
function isHeadingLine(line: string, index: number, lines: string[]): boolean {
  return (
    HEADING_PATTERN.test(line) &&
    (line.startsWith('##') || !lines[index - 1]?.trim())
  );
}

/**
 * Text with a heading, a fenced block or a formatted list is Markdown under any
 * name, and a Markdown file structured by indentation alone is indented text.
 */
function isMarkdown(lines: string[], hasMarkdownExtension: boolean): boolean {
  const hasLine = (pattern: RegExp) => lines.some(line => pattern.test(line));
  if (
    lines.some(isHeadingLine) ||
    lines.filter(line => FENCE_PATTERN.test(line)).length > 1
  ) {
    return true;
  }
  return hasLine(LIST_ITEM_PATTERN)
    ? hasMarkdownExtension || hasLine(INLINE_MARKUP_PATTERN)
    : hasMarkdownExtension && (!hasLine(/^\s+\S/) || hasLine(/^\s*[•・]/));
}

/** Reads a mind map diagram, spreadsheet cells, Markdown or indented text. */
export function readTextOutline(
  text: string,
  hasMarkdownExtension = false,
): SourceOutline {
  const { bodyLines: lines, frontMatter } = splitFrontMatter(splitLines(text));
  const document =
    readDiagram(lines) ??
    (hasMarkdownExtension ? undefined : readCopiedCells(lines)) ??
    (isMarkdown(lines, hasMarkdownExtension)
      ? readMarkdown(lines)
      : readIndentedText(lines));
  if (frontMatter) {
    document.text ||= frontMatter.text;
    moveAttachments(frontMatter, document);
  }
  return { document };
}
