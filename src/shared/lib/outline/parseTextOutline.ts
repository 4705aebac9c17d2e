import { parseMarkdown } from './markdown/parseMarkdown';
import { LIST_MARKER_PATTERN } from './markdown/splitSegments';
import { parseIndentedText } from './text/parseIndentedText';
import { splitLines } from './text/textLines';
import { HEADING_PATTERN } from './text/textPatterns';
import type { ParsedOutline } from './types';

/**
 * Parses Markdown or indented text. Text with a heading is Markdown under any
 * name, and a Markdown file structured by indentation alone is indented text.
 */
export function parseTextOutline(
  text: string,
  hasMarkdownExtension = false,
): ParsedOutline {
  const { lines } = splitLines(text);
  const hasLine = (pattern: RegExp) => lines.some(line => pattern.test(line));
  const hasHeading = hasLine(HEADING_PATTERN);
  const hasOnlyIndentation =
    hasLine(/^\s+\S/) &&
    !hasLine(LIST_MARKER_PATTERN) &&
    !hasLine(/^(?:##|```|~~~)/);
  return (hasHeading || hasMarkdownExtension) && !hasOnlyIndentation
    ? parseMarkdown(text)
    : parseIndentedText(text);
}
