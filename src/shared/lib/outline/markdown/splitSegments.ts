import { assertSourceSize } from '../sourceNodes';
import { isThematicBreak } from '../text/textLines';
import { splitLogicalLines, type LogicalLine } from './splitLogicalLines';

/** Logseq's internal block properties. */
const BLOCK_PROPERTY_PATTERN = /^(?:id|collapsed|logseq\.[\w-]+):: \S+$/;
const LINK_DEFINITION_PATTERN =
  /^\[[^\]^][^\]]*\]: *<?(?=\w+:|[#/]|[\w.-]*[./]\w)\S*(?: +["'(].*)?\s*$/;
const BLOCK_START_PATTERN = /^(?:#{1,6}(?:\s|$)|```|~~~|[>|<])/;
const MULTILINE_BLOCK_PATTERN = /^(?:[>|<]|===|---)/;
/** The tag of an HTML element that encloses Markdown blocks. */
const CONTAINER_TAG_PATTERN =
  /^<\/?(aside|details|div|center|blockquote)\b[^<>]*>\s*(?!.*<\/\1>)/;

export const CAPTION_PATTERN = /(?:[:：]|(?:^|\n)\*\*[^*]+\*\*)$/;

/** One list item without its nested items, or the blocks between lists. */
type Segment = Omit<LogicalLine, 'content'> & {
  lines: string[];
  collapsed?: boolean;
};

function isParagraphLine(content = ''): boolean {
  return (
    Boolean(content) &&
    !BLOCK_START_PATTERN.test(content) &&
    !isThematicBreak(content)
  );
}

function removeContainerTags(lines: LogicalLine[]): void {
  const blockLines = lines.filter(line => !line.isListItem);
  const closedNames = new Set(
    blockLines.map(line => /^<\/(\w+)>/.exec(line.content)?.[1]),
  );
  for (const line of blockLines) {
    line.content = line.content.replace(
      CONTAINER_TAG_PATTERN,
      (tag, name: string) => (closedNames.has(name) ? '' : tag),
    );
  }
}

/** Indentation without any list marker makes each line of text an item. */
function markIndentedItems(lines: LogicalLine[]): void {
  if (
    lines.some(line => line.indent > 0 && line.content) &&
    !lines.some(
      line => line.isListItem || MULTILINE_BLOCK_PATTERN.test(line.content),
    )
  ) {
    lines.forEach(line => (line.isListItem = isParagraphLine(line.content)));
  }
}

/**
 * Splits a document at its list items. markdown-it is not used for nesting,
 * because CommonMark flattens a narrow indent and reads a wide one as code.
 */
export function splitSegments(sourceLines: string[]) {
  const lines = splitLogicalLines(sourceLines);
  markIndentedItems(lines);
  removeContainerTags(lines);
  const segments: Segment[] = [];
  const linkDefinitions: string[] = [];
  let listItemCount = 0;
  // Where a line of text directly precedes a list, the next such line starts another.
  let hasLeadingText = false;

  for (const { content, ...line } of lines) {
    const segment = segments.at(-1);
    const previousContent = segment?.lines.at(-1);
    if (!line.isListItem && LINK_DEFINITION_PATTERN.test(content)) {
      linkDefinitions.push(content);
      continue;
    }
    if (!line.isListItem && segment && BLOCK_PROPERTY_PATTERN.test(content)) {
      segment.collapsed ||= content === 'collapsed:: true';
      continue;
    }
    if (line.isListItem) {
      assertSourceSize({ nodeCount: ++listItemCount });
    }
    if (!segment?.isListItem) {
      hasLeadingText =
        isParagraphLine(previousContent) &&
        !CAPTION_PATTERN.test(previousContent?.trimEnd() ?? '');
    }
    const isLazyContinuation =
      segment?.isListItem &&
      !hasLeadingText &&
      isParagraphLine(previousContent) &&
      isParagraphLine(content) &&
      !CAPTION_PATTERN.test(content.trimEnd());
    if (
      segment &&
      !line.isListItem &&
      (!content ||
        isLazyContinuation ||
        line.indent >= segment.indent + Number(segment.isListItem))
    ) {
      segment.lines.push(content);
    } else {
      segments.push({ ...line, lines: [content] });
    }
  }
  return { segments, linkDefinitions };
}
