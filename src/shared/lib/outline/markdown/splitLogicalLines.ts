import { findListMarkers } from '../text/findListMarkers';
import { readListNumber, type ListNumber } from '../text/listItems';
import { isThematicBreak, measureIndent } from '../text/textLines';

/** A line without its indentation and list marker. A fenced block is one line. */
export type LogicalLine = {
  content: string;
  indent: number;
  isListItem: boolean;
  listNumber?: ListNumber;
};

const QUOTED_LIST_PREFIX_PATTERN = /^(?:> ?){1,9}(?=\s*(?:[-*+]|\d+[.)])\s)/;
const COMMENT_END_PATTERN = /-->/;

/** Returns the end pattern of the code fence, formula or comment that `content` opens. */
function findVerbatimEnd(content: string): RegExp | null {
  const fence = /^(?:`{3,}(?=[^`]*$)|~{3,}|\$\$(?=\s*$))/.exec(content)?.[0];
  if (fence) {
    const start = fence === '$$' ? '' : '^\\s*';
    return new RegExp(`${start}[${fence.charAt(0)}]{${fence.length},}\\s*$`);
  }
  if (content.trimEnd() === '\\[') {
    return /\\\]/;
  }
  return content.startsWith('<!--') && !COMMENT_END_PATTERN.test(content)
    ? COMMENT_END_PATTERN
    : null;
}

export function splitLogicalLines(sourceLines: string[]): LogicalLine[] {
  const lines = sourceLines.map(line =>
    line.replace(QUOTED_LIST_PREFIX_PATTERN, ''),
  );
  const markers = findListMarkers(lines.map(line => line.trimStart()));
  const logicalLines: LogicalLine[] = [];
  const unclosedPatterns = new Set<string>();

  /** An unclosed block is text, so its last line is its first. */
  const findEndIndex = (pattern: RegExp | null, startIndex: number) => {
    if (pattern && !unclosedPatterns.has(pattern.source)) {
      for (let index = startIndex + 1; index < lines.length; index++) {
        if (pattern.test(sourceLines[index] ?? '')) {
          return index;
        }
      }
      unclosedPatterns.add(pattern.source);
    }
    return startIndex;
  };

  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const marker = isThematicBreak(line) ? undefined : markers[index];
    const content = line.trimStart().slice(marker?.length);
    const offset = line.length - content.length;
    const isFormula = /^[$\\]/.test(content);
    // As the whole text of a list item, a formula delimiter opens nothing.
    const endIndex =
      marker && isFormula
        ? index
        : findEndIndex(findVerbatimEnd(content), index);
    const verbatimLines = sourceLines
      .slice(index + 1, endIndex + 1)
      .map(text =>
        text.slice(Math.min(text.length - text.trimStart().length, offset)),
      );
    const text = [content, ...verbatimLines].join('\n');
    logicalLines.push({
      // A fence keeps a formula's lines, such as a lone `=`, from being Markdown.
      content: (isFormula && endIndex > index ? `~~~math\n${text}\n~~~` : text)
        .replace(/^<!--(?!\s*markmap)[^]*?-->/, '<!-- -->')
        // A Japanese keyboard types U+3000 after the heading marker.
        .replace(/^(#+)[\u00A0\u3000]/, '$1 '),
      indent: measureIndent(line),
      isListItem: Boolean(marker),
      listNumber: readListNumber(line.trimStart(), marker),
    });
    index = endIndex;
  }
  return logicalLines;
}
