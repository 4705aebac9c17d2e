import { convertSourceOutline } from '../convertSourceOutline';
import { createHierarchyBuilder, createSourceNode } from '../sourceNodes';
import { splitLines } from '../text/textLines';
import { HEADING_PATTERN } from '../text/textPatterns';
import type { ParsedOutline, SourceNode } from '../types';
import { readBlocks, readLinkDefinitions } from './readBlocks';
import { splitSegments } from './splitSegments';

/** Makes heading levels 1 to 6 negative, so that they rank above every indent. */
const HEADING_LEVEL_OFFSET = -7;
/** Ranks a paragraph above the list items of equal indentation. */
const PARAGRAPH_LEVEL_OFFSET = -0.5;
const CAPTION_PATTERN = /(?:[:：]|(?:^|\n)\*\*[^*]+\*\*)$/;

/**
 * Headings nest by level and list items by indentation. Every other block is a
 * child of the heading or list item that contains it. A caption, such as
 * `Pros:`, is the parent of the list below it.
 */
export function parseMarkdown(text: string): ParsedOutline {
  const { lines, title } = splitLines(text);
  const { segments, linkDefinitions } = splitSegments(lines);
  const environment = readLinkDefinitions(linkDefinitions);
  const hierarchy = createHierarchyBuilder();
  const emptyNodes: SourceNode[] = [];
  const hasHeading = lines.some(line => HEADING_PATTERN.test(line));

  for (const { isListItem, indent, lines: segmentLines } of segments) {
    const source = segmentLines.join('\n').trimEnd();
    const blocks = readBlocks(source, environment);
    const endsWithCaption =
      !isListItem &&
      (CAPTION_PATTERN.test(source) ||
        (!hasHeading && Boolean(segmentLines.at(-1)?.trim())));
    const captionNode = endsWithCaption && blocks.at(-1)?.node;
    if (isListItem) {
      hierarchy.appendNode(blocks.shift()?.node ?? createSourceNode(), indent);
    }
    for (const { node, headingLevel } of blocks) {
      if (headingLevel && !isListItem) {
        hierarchy.appendNode(node, headingLevel + HEADING_LEVEL_OFFSET);
      } else if (node.text.trim() || node.links.length > 0) {
        hierarchy.appendNode(
          node,
          indent + (isListItem ? 1 : PARAGRAPH_LEVEL_OFFSET),
          node === captionNode,
        );
      } else {
        emptyNodes.push(node);
      }
    }
  }
  const outline = convertSourceOutline({ title, nodes: hierarchy.nodes });
  return {
    ...outline,
    omissions: outline.omissions.concat(
      emptyNodes.flatMap(node => node.omissions),
    ),
  };
}
