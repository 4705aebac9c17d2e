import { moveNode } from '@entities/map/model/commands/moveCommands';
import { createCommandHarness } from '@entities/map/testing/createCommandHarness';

import { findDropPosition } from './findDropPosition';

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
