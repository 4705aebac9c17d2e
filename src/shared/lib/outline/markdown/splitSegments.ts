import { assertSourceSize } from '../sourceNodes';
import { findListMarkers } from '../text/findListMarkers';
import { isThematicBreak, measureIndent } from '../text/textLines';

const QUOTED_LIST_PREFIX_PATTERN = /^(?:> ?){1,9}(?=\s*(?:[-*+]|\d+[.)])\s)/;
/** Logseq's internal block properties. */
const BLOCK_PROPERTY_PATTERN = /^(?:id|collapsed|logseq\.[\w-]+):: \S+$/;
const LINK_DEFINITION_PATTERN =
  /^ {0,3}\[[^\]^][^\]]*\]: *<?(?=\w+:|[#/]|[\w.-]*[./]\w)\S*(?: +["'(].*)?\s*$/;
const COMMENT_END_PATTERN = /^.*?-->\s*/;

/** One list item without its nested items, or the blocks between lists. */
type Segment = { isListItem: boolean; indent: number; lines: string[] };

/** Returns the end pattern of the code fence or comment that `content` opens. */
function findVerbatimEnd(content: string): RegExp | null {
  const fence = /^(?:`{3,}(?=[^`]*$)|~{3,})/.exec(content)?.[0];
  if (fence) {
    return new RegExp(`^\\s*${fence.charAt(0)}{${fence.length},}\\s*$`);
  }
  return content.startsWith('<!--') && !COMMENT_END_PATTERN.test(content)
    ? COMMENT_END_PATTERN
    : null;
}

/**
 * Splits a document at its list items. markdown-it is not used for nesting,
 * because CommonMark flattens a narrow indent and reads a wide one as code.
 */
export function splitSegments(lines: string[]) {
  const segments: Segment[] = [];
  const linkDefinitions: string[] = [];
  let listItemCount = 0;
  let segment: Segment | undefined;
  let verbatimEnd: RegExp | null = null;
  let verbatimOffset = 0;
  let verbatimStartIndex = 0;
  const markers = findListMarkers(
    lines.map(line => line.replace(QUOTED_LIST_PREFIX_PATTERN, '').trimStart()),
  );

  for (const [index, sourceLine] of lines.entries()) {
    const line: string = verbatimEnd
      ? sourceLine
      : sourceLine.replace(QUOTED_LIST_PREFIX_PATTERN, '');
    let content = line.trimStart();
    if (verbatimEnd || !content) {
      const indentLength = line.length - content.length;
      segment?.lines.push(line.slice(Math.min(indentLength, verbatimOffset)));
      if (verbatimEnd?.test(line)) {
        if (verbatimEnd === COMMENT_END_PATTERN) {
          segment?.lines.splice(
            verbatimStartIndex,
            Infinity,
            line.replace(verbatimEnd, ''),
          );
        }
        verbatimEnd = null;
      }
      continue;
    }
    if (LINK_DEFINITION_PATTERN.test(line)) {
      linkDefinitions.push(line);
      continue;
    }
    if (BLOCK_PROPERTY_PATTERN.test(content)) {
      continue;
    }
    const indent = measureIndent(line);
    const marker = !isThematicBreak(line) && markers[index];
    if (marker) {
      assertSourceSize({ nodeCount: ++listItemCount });
      content = content.slice(marker.length);
    }
    if (
      marker ||
      !segment ||
      indent < segment.indent + Number(segment.isListItem)
    ) {
      segment = { isListItem: Boolean(marker), indent, lines: [] };
      segments.push(segment);
    }
    verbatimStartIndex = segment.lines.length;
    // A Japanese keyboard types U+3000 after the heading marker.
    segment.lines.push(content.replace(/^(#+)[\u00A0\u3000]/, '$1 '));
    verbatimEnd = findVerbatimEnd(content);
    verbatimOffset = line.length - content.length;
  }
  return { segments, linkDefinitions };
}
