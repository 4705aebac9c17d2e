import { getLinkUrl } from '@abstract/records/links';
import type { MapTree, TreeNode } from '@abstract/records/tree';

import { escapeXml } from '../encoders/escaping';

/**
 * OPML text may contain HTML. Only what HTML would interpret is escaped, so
 * that `A & B` and `x < 1` also survive a reader that expects plain text.
 */
function escapeHtml(text: string): string {
  return text
    .replace(/&(?=#|[a-z][a-z\d])/gi, '&amp;')
    .replace(/<(?=[a-z/!?])/gi, '&lt;');
}

/** The specification has no notes, tasks or folds. These are the attributes of Workflowy, Dynalist and OmniOutliner. */
function serializeAttributes({ record, descendantCount }: TreeNode): string {
  const { text, details, taskState, collapsed } = record;
  const url = getLinkUrl(record);
  const isDone = taskState === 'done';
  return Object.entries({
    text: escapeHtml(text),
    _note: details && escapeHtml(details),
    type: url && 'link',
    url,
    checkbox: taskState && 'true',
    _status: taskState && (isDone ? 'checked' : 'unchecked'),
    _complete: isDone && 'true',
    complete: isDone && 'true',
    collapsed: collapsed && descendantCount > 0 && 'true',
  })
    .map(([name, value]) =>
      typeof value === 'string' ? ` ${name}="${escapeXml(value)}"` : '',
    )
    .join('');
}

/** Returns an OPML 2.0 document whose only top-level outline is the root. */
export function serializeOpml({ map, nodes }: MapTree): string {
  const lines: string[] = [];
  const appendLine = (depth: number, markup: string) =>
    lines.push('  '.repeat(depth + 2) + markup);
  nodes.forEach((node, index) => {
    const nextDepth = nodes[index + 1]?.depth ?? 0;
    const tagEnd = nextDepth > node.depth ? '>' : '/>';
    appendLine(node.depth, `<outline${serializeAttributes(node)}${tagEnd}`);
    for (let depth = node.depth - 1; depth >= nextDepth; depth--) {
      appendLine(depth, '</outline>');
    }
  });
  const expandedIndices = nodes
    .filter(node => node.visibleIndex >= 0 && node.subtree.visibleNodeCount > 1)
    .map(node => node.visibleIndex);
  return `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <head>
    <title>${escapeXml(map.title)}</title>
    <expansionState>${expandedIndices.join()}</expansionState>
  </head>
  <body>
${lines.join('\n')}
  </body>
</opml>
`;
}
