import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { MAX_NODE_DEPTH } from '@abstract/records/limits';
import { buildTree } from '@entities/map/lib/buildTree';
import { createDocument } from '@entities/map/model/commands/createDocument';
import { createId } from '@shared/lib/createId';

import { parseTextOutline } from '../parseTextOutline';
import {
  createNode,
  listRows,
  outlineNodeArbitrary,
  textArbitrary,
} from '../testing/outlineHelpers';
import { serializeMarkdown } from './serializeMarkdown';

function serializeRoot(root, relations) {
  return serializeMarkdown(
    buildTree(
      createDocument(
        { time: 0, deviceId: 'device', createId },
        { root, relations },
      ),
    ),
  );
}

function expectRoundTrip(root) {
  const { nodes } = parseTextOutline(serializeRoot(root), true);
  expect(listRows(nodes)).toEqual(listRows([root]));
}

it('writes one heading and nested lists, including collapsed nodes', () => {
  const root = createNode(
    'Trip',
    { ...createNode('Food', createNode('Rice')), collapsed: true },
    createNode('A & B'),
  );
  expect(serializeRoot(root)).toBe('# Trip\n\n- Food\n  - Rice\n- A & B\n');
});

it('keeps text that resembles markup as text, in CommonMark too', () => {
  const texts = [
    '# 1',
    '- 5°C',
    '2. Act',
    'a*b*c',
    '<script>',
    'A & B',
    '[x](y)',
    '&lt;',
  ];
  const root = createNode('C #', ...texts.map(text => createNode(text)));
  const renderer = new MarkdownIt({ html: true });

  expectRoundTrip(root);
  expect(renderer.render(serializeRoot(root)).trim().split('\n')).toEqual([
    '<h1>C #</h1>',
    '<ul>',
    ...texts.map(text => `<li>${renderer.utils.escapeHtml(text)}</li>`),
    '</ul>',
  ]);
});

it('round-trips a tree of MAX_NODE_DEPTH', () => {
  let root = createNode('Leaf');
  for (let depth = 0; depth < MAX_NODE_DEPTH; depth++) {
    root = createNode(`Level ${depth}`, root);
  }
  expectRoundTrip(root);
});

it('round-trips arbitrary trees and text', () => {
  fc.assert(fc.property(outlineNodeArbitrary, expectRoundTrip), {
    seed: 4,
    numRuns: 2000,
  });
});

it('writes content as list items with block quotes', () => {
  const root = {
    ...createNode(
      'Trip',
      {
        ...createNode('Tent'),
        key: 'tent',
        taskState: 'done',
        textStyles: ['bold'],
        details: 'Two poles\nSix pegs\n\n# Dry it',
      },
      {
        ...createNode('Site'),
        key: 'site',
        linkUrl: 'https://a.example/(1)',
        decorations: [
          { kind: 'note', text: 'Call', color: 'sky', dx: 0, dy: 0 },
        ],
      },
    ),
    details: 'In July',
    hasNumberedChildren: true,
  };
  expect(
    serializeRoot(root, [
      { fromKey: 'site', toKey: 'tent', label: 'needs' },
    ]).split('\n'),
  ).toEqual([
    '# Trip',
    '',
    '> In July',
    '',
    '- [x] 1. **Tent**',
    '  > Two poles  ',
    '  > Six pegs',
    '  >',
    '  > \\# Dry it',
    '- 2. [Site](https://a.example/\\(1\\))',
    '  > 📌 Call',
    '  >',
    '  > → Tent: needs',
    '',
  ]);
});

it('round-trips arbitrary content', () => {
  const visibleText = fc
    .tuple(fc.constantFrom('', '', '→ ', '📌 ', '[x] '), textArbitrary)
    .map(parts => parts.join('').trim())
    .filter(Boolean);
  const content = fc.record(
    {
      text: visibleText,
      details: fc
        .array(visibleText, { minLength: 1, maxLength: 3 })
        .map(lines => lines.join('\n')),
      taskState: fc.constantFrom('open', 'done'),
      linkUrl: visibleText.map(
        text => `https://a.example/${text.replace(/[\s\p{Cc}]/gu, '')}`,
      ),
      textStyles: fc.subarray(['bold', 'box', 'strikethrough'], {
        minLength: 1,
      }),
      decorations: visibleText.map(text => [
        { kind: 'note', text, color: 'yellow', dx: 0, dy: 64 },
      ]),
    },
    { requiredKeys: ['text'], noNullPrototype: true },
  );
  const relationLabel = visibleText.filter(text => text.length <= 40);

  fc.assert(
    fc.property(
      content,
      content,
      relationLabel,
      fc.boolean(),
      (parent, child, label, isNumbered) => {
        const numbering = isNumbered ? { hasNumberedChildren: true } : {};
        const children = ['from', 'to'].map(key => ({
          ...child,
          key,
          children: [],
        }));
        const { nodes, relations } = parseTextOutline(
          serializeRoot({ ...parent, ...numbering, children }, [
            { fromKey: 'from', toKey: 'to', label },
          ]),
          true,
        );
        expect(nodes).toMatchObject([
          { ...parent, ...numbering, children: [child, child] },
        ]);
        const [from, to] = nodes[0].children;
        expect(relations).toEqual([
          { fromKey: from.key, toKey: to.key, label },
        ]);
      },
    ),
    { seed: 4, numRuns: 400 },
  );
});
