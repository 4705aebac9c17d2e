import { listSubtreeNodes, type TreeNode } from '@abstract/records/tree';

import { findListMarkers } from './findListMarkers';
import { formatTaskPrefix } from './listItems';
import { isThematicBreak } from './textLines';
import { HEADING_PATTERN, TREE_PREFIX_PATTERN } from './textPatterns';

/**
 * Writes one tab-indented line per node. Every line gets a bullet when some
 * text is empty or resembles markup, so that parsing restores the same tree.
 */
export function serializeIndentedText(
  subtreeRoots: readonly TreeNode[],
): string {
  const [firstRoot, secondRoot] = subtreeRoots;
  if (
    !secondRoot &&
    firstRoot?.descendantCount === 0 &&
    firstRoot.record.text
  ) {
    return firstRoot.record.text;
  }
  const rows = subtreeRoots.flatMap(subtreeRoot =>
    listSubtreeNodes(subtreeRoot).map(({ depth, record }) => ({
      indent: '\t'.repeat(depth - subtreeRoot.depth),
      text: formatTaskPrefix(record) + record.text.replace(/\n+/g, ' ').trim(),
    })),
  );
  const needsBullets =
    findListMarkers(rows.map(row => row.text)).some(Boolean) ||
    rows.some(
      ({ text }) =>
        !text ||
        text.includes('\t') ||
        isThematicBreak(text) ||
        TREE_PREFIX_PATTERN.test(text) ||
        HEADING_PATTERN.test(text),
    );
  return rows
    .map(({ indent, text }) => `${indent}${needsBullets ? '• ' : ''}${text}`)
    .join('\n');
}
