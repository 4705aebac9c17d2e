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
} from '../testing/outlineHelpers';
import { serializeMarkdown } from './serializeMarkdown';

function serializeRoot(root) {
  return serializeMarkdown(
    buildTree(
      createDocument({ time: 0, deviceId: 'device', createId }, { root }),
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
