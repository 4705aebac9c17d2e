import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import type { OutlineNode } from '@abstract/records/outline';

import { formatTaskPrefix } from '../text/listItems';

/** One string per node, prefixed with one `>` per level. */
export function listRows(nodes: OutlineNode[], depth = 0): string[] {
  return nodes.flatMap(node => [
    '>'.repeat(depth) + formatTaskPrefix(node) + node.text,
    ...listRows(node.children, depth + 1),
  ]);
}

export function listDetails(node: OutlineNode): string[] {
  return node.details?.split('\n\n') ?? [];
}

export function createNode(
  text: string,
  ...children: OutlineNode[]
): OutlineNode {
  return { text, children };
}

export function createZip(entries: Record<string, string>, level: 0 | 6 = 6) {
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, text]) => [name, strToU8(text)]),
    ),
    { level, mtime: '2027-01-01' },
  );
}

const MARKUP_FRAGMENTS = [
  ...'#-+*_`~[]()<>!&\\|=:.$"\' \t\n\u3000\u00A0\u2028\uFEFF•・a1計',
  ...[
    '1. ',
    '2)',
    '---',
    '```',
    '<br>',
    '<b>',
    '<!--',
    '-->',
    '&amp;',
    '&#32;',
  ],
  ...['[a]: http://b', '$\\pi*', 'http://a.b', '👩🏽‍🔬', 'خطة'],
];

/** Node text that is dense in markup, or arbitrary code points. */
export const textArbitrary = fc
  .oneof(
    fc.string({ unit: fc.constantFrom(...MARKUP_FRAGMENTS) }),
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'binary' }),
  )
  .map(text => text.replace(/[\0\v\r]/g, ''));

export const outlineNodeArbitrary = fc.letrec<{ node: OutlineNode }>(tie => ({
  node: fc.record({
    text: textArbitrary,
    children: fc.oneof(
      { maxDepth: 4 },
      fc.constant([]),
      fc.array(tie('node'), { maxLength: 4 }),
    ),
  }),
})).node;
