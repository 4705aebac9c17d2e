import { listSubtreeNodes, type TreeNode } from '@abstract/records/tree';

import { isThematicBreak } from './textLines';
import { BULLET_PATTERN, HEADING_PATTERN } from './textPatterns';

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
  const needsBullets = rows.some(
    ({ text }) =>
      !text ||
      isThematicBreak(text) ||
      BULLET_PATTERN.test(text) ||
      HEADING_PATTERN.test(text),
  );
  return rows
    .map(({ indent, text }) => `${indent}${needsBullets ? '• ' : ''}${text}`)
    .join('\n');
}
