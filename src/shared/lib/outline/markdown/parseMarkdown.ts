import { convertSourceOutline } from '../convertSourceOutline';
import { createHierarchyBuilder, createSourceNode } from '../sourceNodes';
import { splitLines } from '../text/textLines';
import type { ParsedOutline, SourceNode } from '../types';
import { readBlocks, readLinkDefinitions } from './readBlocks';
import { splitSegments } from './splitSegments';

/** Makes heading levels 1 to 6 negative, so that they rank above every indent. */
const HEADING_LEVEL_OFFSET = -7;

/**
 * Headings nest by level and list items by indentation. Every other block is a
 * child of the heading or list item that contains it.
 */
export function parseMarkdown(text: string): ParsedOutline {
  const { lines, title } = splitLines(text);
  const { segments, linkDefinitions } = splitSegments(lines);
  const environment = readLinkDefinitions(linkDefinitions);
  const hierarchy = createHierarchyBuilder();
  const emptyNodes: SourceNode[] = [];

  for (const { isListItem, indent, lines: segmentLines } of segments) {
    const blocks = readBlocks(segmentLines.join('\n').trimEnd(), environment);
    if (isListItem) {
      hierarchy.appendNode(blocks.shift()?.node ?? createSourceNode(), indent);
    }
    for (const { node, headingLevel } of blocks) {
      if (headingLevel && !isListItem) {
        hierarchy.appendNode(node, headingLevel + HEADING_LEVEL_OFFSET);
      } else if (node.text.trim() || node.links.length > 0) {
        hierarchy.appendNode(node, indent + Number(isListItem), false);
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
