import {
  createHierarchyBuilder,
  createSourceNode,
  moveAttachments,
} from '../sourceNodes';
import {
  resolveListNumbers,
  splitTaskPrefix,
  type ListNumber,
} from '../text/listItems';
import { HEADING_PATTERN } from '../text/textPatterns';
import type { SourceNode } from '../types';
import { attachQuotes, type Quote } from './attachQuotes';
import { readBlocks, readLinkDefinitions } from './readBlocks';
import { CAPTION_PATTERN, splitSegments } from './splitSegments';

/** Makes heading levels 1 to 6 negative, so that they rank above every indent. */
const HEADING_LEVEL_OFFSET = -7;
/** Ranks a paragraph above the list items of equal indentation. */
const PARAGRAPH_LEVEL_OFFSET = -0.5;
/** The number in `- 1. Text`. */
const INNER_NUMBER_PATTERN = /^(\d{1,9})\.(?: |$)/;

/**
 * Returns a document node. Headings nest by level and list items by indentation.
 * A quote under a label, and code under any text, are attached to that node.
 * Every other block is a child of the heading or list item that contains it. A
 * caption, such as `Pros:`, is the parent of the list below it.
 */
export function readMarkdown(lines: string[]): SourceNode {
  const { segments, linkDefinitions } = splitSegments(lines);
  const environment = readLinkDefinitions(linkDefinitions);
  const hierarchy = createHierarchyBuilder();
  const document = createSourceNode('', { children: hierarchy.nodes });
  const numbersByNode = new Map<SourceNode, ListNumber | undefined>();
  const hasHeading = lines.some(line => HEADING_PATTERN.test(line));
  const quotes: Quote[] = [];
  let lastNode = document;
  const appendNode = (node: SourceNode, level: number, isParent?: boolean) => {
    hierarchy.appendNode(node, level, isParent);
    lastNode = node;
  };

  for (const segment of segments) {
    const { isListItem, indent } = segment;
    const source = segment.lines.join('\n').trimEnd();
    const { text, taskState } = splitTaskPrefix(source);
    const innerNumber = segment.listNumber
      ? null
      : INNER_NUMBER_PATTERN.exec(text);
    const blocks = readBlocks(
      isListItem ? text.slice(innerNumber?.[0].length) : source,
      environment,
    );
    const precedingNode = lastNode;
    let labelNode: SourceNode | undefined;
    const endsWithCaption =
      !isListItem &&
      (CAPTION_PATTERN.test(source) ||
        (!hasHeading && Boolean(segment.lines.at(-1))));
    const captionNode = endsWithCaption && blocks.at(-1)?.node;
    if (isListItem) {
      const node = blocks.shift()?.node ?? createSourceNode();
      node.taskState = taskState;
      node.collapsed ||= segment.collapsed;
      numbersByNode.set(
        node,
        innerNumber
          ? {
              value: Number(innerNumber[1]),
              prefix: innerNumber[0],
              followsBullet: true,
            }
          : segment.listNumber,
      );
      appendNode(node, indent);
      labelNode = node;
    }
    for (const { node, headingLevel, quotedSource } of blocks) {
      if (quotedSource !== undefined && lastNode === labelNode) {
        quotes.push({ owner: lastNode, node, source: quotedSource });
      } else if (node.isCodeBlock && lastNode !== precedingNode) {
        quotes.push({ owner: lastNode, node, source: '' });
      } else if (headingLevel && !isListItem) {
        appendNode(node, headingLevel + HEADING_LEVEL_OFFSET);
        labelNode = node;
      } else if (
        node.text.trim() ||
        node.links.length + node.children.length > 0
      ) {
        appendNode(
          node,
          indent + (isListItem ? 1 : PARAGRAPH_LEVEL_OFFSET),
          node === captionNode,
        );
      } else {
        moveAttachments(node, lastNode);
      }
    }
  }
  resolveListNumbers(document, numbersByNode);
  attachQuotes(document, quotes);
  return document;
}
