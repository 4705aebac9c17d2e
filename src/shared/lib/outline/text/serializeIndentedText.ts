import { listSubtreeNodes, type TreeNode } from '@abstract/records/tree';

import { findListMarkers } from './findListMarkers';
import { isThematicBreak } from './textLines';
import { HEADING_PATTERN, TREE_PREFIX_PATTERN } from './textPatterns';

/**
 * Writes one tab-indented line per node. Every line gets a bullet when some
 * text is empty or resembles markup, so that parsing restores the same tree.
 */
export function serializeIndentedText(subtreeRoot: TreeNode): string {
  if (subtreeRoot.children.length === 0 && subtreeRoot.record.text) {
    return subtreeRoot.record.text;
  }
  const rows = listSubtreeNodes(subtreeRoot).map(({ depth, record }) => ({
    indent: '\t'.repeat(depth - subtreeRoot.depth),
    text: record.text.replace(/\n+/g, ' ').trim(),
  }));
  const needsBullets =
    findListMarkers(rows.map(row => row.text)).some(Boolean) ||
    rows.some(
      ({ text }) =>
        !text ||
        isThematicBreak(text) ||
        TREE_PREFIX_PATTERN.test(text) ||
        HEADING_PATTERN.test(text),
    );
  return rows
    .map(({ indent, text }) => `${indent}${needsBullets ? '• ' : ''}${text}`)
    .join('\n');
}
