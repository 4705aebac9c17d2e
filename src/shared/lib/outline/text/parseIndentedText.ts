import { convertSourceOutline } from '../convertSourceOutline';
import {
  assertSourceSize,
  createHierarchyBuilder,
  createSourceNode,
} from '../sourceNodes';
import type { ParsedOutline } from '../types';
import { computeLineDepths } from './computeLineDepths';
import { findListMarkers } from './findListMarkers';
import { isThematicBreak, measureIndent, splitLines } from './textLines';
import { TREE_PREFIX_PATTERN } from './textPatterns';

export function parseIndentedText(text: string): ParsedOutline {
  const { lines: allLines, title } = splitLines(text);
  const lines = allLines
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
  lines.forEach(({ content }, index) =>
    hierarchy.appendNode(
      createSourceNode(content.slice(markers[index]?.length)),
      depths[index] ?? 0,
    ),
  );
  return convertSourceOutline({ title, nodes: hierarchy.nodes });
}
