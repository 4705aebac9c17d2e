import {
  assertSourceSize,
  createHierarchyBuilder,
  createSourceNode,
} from '../sourceNodes';
import type { SourceNode } from '../types';
import { computeLineDepths } from './computeLineDepths';
import { findListMarkers } from './findListMarkers';
import {
  readListNumber,
  resolveListNumbers,
  splitTaskPrefix,
  type ListNumber,
} from './listItems';
import { splitStrikethrough } from './splitStrikethrough';
import { isThematicBreak, measureIndent } from './textLines';
import { TREE_PREFIX_PATTERN } from './textPatterns';

/** Returns a document node with one descendant per line. */
export function readIndentedText(sourceLines: string[]): SourceNode {
  const lines = sourceLines
    .map(line =>
      line.replace(TREE_PREFIX_PATTERN, prefix => ' '.repeat(prefix.length)),
    )
    .map(line => ({ indent: measureIndent(line), content: line.trim() }))
    .filter(({ content }) => content && !isThematicBreak(content));
  assertSourceSize({ nodeCount: lines.length });

  const markers = findListMarkers(lines.map(line => line.content));
  const depths = computeLineDepths(
    lines.map((line, index) => ({ ...line, marker: markers[index] })),
  );
  const hierarchy = createHierarchyBuilder();
  const numbersByNode = new Map<SourceNode, ListNumber | undefined>();
  lines.forEach(({ content }, index) => {
    const marker = markers[index];
    const { text, taskState } = splitTaskPrefix(content.slice(marker?.length));
    const node = createSourceNode('', {
      taskState,
      ...splitStrikethrough(text),
    });
    numbersByNode.set(node, readListNumber(content, marker));
    hierarchy.appendNode(node, depths[index] ?? 0);
  });
  const document = createSourceNode('', { children: hierarchy.nodes });
  resolveListNumbers(document, numbersByNode);
  return document;
}
