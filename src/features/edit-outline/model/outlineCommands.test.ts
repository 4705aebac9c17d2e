import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { moveNode } from '@entities/map/model/commands/moveCommands';
import { createCommandHarness } from '@entities/map/testing/createCommandHarness';

import { findDropPosition } from '../lib/findDropPosition';
import { findJoinTarget } from '../lib/findJoinTarget';
import {
  joinNodes,
  moveOutlineNode,
  splitNode,
  unwrapNode,
} from './outlineCommands';

it.each([
  ['AB', 1, 'Root(A(C) B)'],
  ['AB', 2, 'Root(AB(C) _)'],
  ['AB', 0, 'Root(_ AB(C))'],
  ['Root', 2, 'Ro(ot AB(C))'],
  ['Root', 0, 'Root(_ AB(C))'],
])('splits %s at index %i', (text, caretIndex, expectedNotation) => {
  const { execute, getId, getNotation, undoEdit } =
    createCommandHarness('Root(AB(C))');
  execute(splitNode(getId(text), caretIndex, 'new'));
  expect(getNotation()).toBe(expectedNotation);
  undoEdit();
  expect(getNotation()).toBe('Root(AB(C))');
});

it.each([
  ['Root(A B)', 'Root(AB)'],
  ['Root(A(B C))', 'Root(AB(C))'],
  ['Root(A B(C))', 'Root(AB(C))'],
])('joins B with the row above in %s', (notation, expectedNotation) => {
  const { execute, getNode, getNotation, getTree } =
    createCommandHarness(notation);
  const node = getNode('B');
  execute(joinNodes(findJoinTarget(getTree(), node).id, node.id));
  expect(getNotation()).toBe(expectedNotation);
});

it.each([
  ['a deeper row above', 'Root(A(C) B)'],
  ['children on both rows', 'Root(A(B(C)))'],
  ['text over the limit', `Root(${'a'.repeat(500)} B)`],
])('finds no join target with %s', (_description, notation) => {
  const { getNode, getTree } = createCommandHarness(notation);
  expect(findJoinTarget(getTree(), getNode('B'))).toBeUndefined();
});

it('keeps the children and notes of an unwrapped node', () => {
  const { execute, getId, getNode, getNotation } =
    createCommandHarness('Root(A B(C D) E)');
  execute(
    addDecoration({
      id: 'note',
      kind: 'note',
      text: 'Visa',
      color: 'pink',
      nodeId: getId('B'),
      dx: 0,
      dy: 0,
    }),
  );
  execute(unwrapNode(getId('B')));
  expect(getNotation()).toBe('Root(A C D E)');
  expect(getNode('Root').decorations).toMatchObject([
    { text: 'Visa', nodeId: getId('Root') },
  ]);
});

it.each([
  ['D', 'indent', 'Root(A(B C D(E)))'],
  ['A', 'indent', 'Root(A(B C) D(E))'],
  ['B', 'outdent', 'Root(A(C) B D(E))'],
  ['A', 'outdent', 'Root(A(B C) D(E))'],
  ['D', 'up', 'Root(D(E) A(B C))'],
  ['E', 'up', 'Root(A(B C E) D)'],
  ['B', 'down', 'Root(A(C B) D(E))'],
  ['C', 'down', 'Root(A(B) D(C E))'],
  ['Root', 'down', 'Root(A(B C) D(E))'],
])(
  'moves %s in direction %s and keeps its id',
  (text, direction, expectedNotation) => {
    const { execute, getId, getNotation } =
      createCommandHarness('Root(A(B C) D(E))');
    const nodeId = getId(text);
    execute(moveOutlineNode(nodeId, direction));
    expect([getNotation(), getId(text)]).toEqual([expectedNotation, nodeId]);
  },
);

it.each([
  ['D', 0, 5, 'Root(D(E) A(B C))'],
  ['D', 3, 0, 'Root(A(B D(E) C))'],
  ['D', 3, 9, 'Root(A(B(D(E)) C))'],
  ['D', 5, 2, 'Root(A(B C D(E)))'],
  ['A', 3, 3, 'Root(A(B C) D(E))'],
  ['A', 99, 0, 'Root(D(E) A(B C))'],
])(
  'drops %s above row %i near depth %i',
  (text, rowIndex, depth, expectedNotation) => {
    const { execute, getNode, getNotation, getTree } =
      createCommandHarness('Root(A(B C) D(E))');
    const node = getNode(text);
    execute(
      moveNode({
        nodeId: node.id,
        ...findDropPosition(getTree().root, node, rowIndex, depth),
      }),
    );
    expect(getNotation()).toBe(expectedNotation);
  },
);
