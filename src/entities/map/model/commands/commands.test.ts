import { MAX_NODE_COUNT, MAX_NODE_DEPTH } from '@abstract/records/limits';

import { createCommandHarness } from '../../testing/createCommandHarness';
import {
  collapseNode,
  collapseToDepth,
  expandAncestors,
} from './collapseCommands';
import { addDecoration, moveDecoration } from './decorationCommands';
import { addChildNode, insertOutline } from './insertNodes';
import { setMapStyle, setMapTitle } from './mapCommands';
import { moveNode, resetNodeOffsets, translateNode } from './moveCommands';
import { deleteNode, setMarkerColor, setNodeText } from './nodeCommands';
import { addRelation } from './relationCommands';

const createSticker = (nodeId, stickerId) =>
  addDecoration({
    id: stickerId,
    kind: 'sticker',
    stickerId,
    color: 'ink',
    nodeId,
    dx: 0,
    dy: 0,
  });

describe('node commands', () => {
  it('gives a new root child the side with fewer children, R on a tie, and an unused colour', () => {
    const { execute, getId, getTree } = createCommandHarness('Root(A B C D)');
    execute(deleteNode(getId('B')));
    execute(addChildNode({ parentId: getId('Root'), nodeId: 'e' }));
    execute(addChildNode({ parentId: getId('Root'), nodeId: 'f' }));
    const { children } = getTree().root;
    expect(children.map(node => node.side).join('')).toBe('RRLLR');
    expect(new Set(children.map(node => node.markerColor)).size).toBe(5);
  });

  it('inherits the markerColor of the nearest coloured ancestor', () => {
    const { execute, getId, getNode } =
      createCommandHarness('Root(A(B(C) D) E)');
    execute(setMarkerColor(getId('B'), 'teal'));
    execute(moveNode({ nodeId: getId('E'), parentId: getId('D') }));
    expect(
      ['Root', 'C', 'D', 'E'].map(text => getNode(text).markerColor),
    ).toEqual([null, 'teal', 'red', 'red']);
  });

  it('rejects colouring, deleting and re-parenting the root node', () => {
    const { execute, getId, saveChanges } = createCommandHarness('Root(A)');
    const nodeId = getId('Root');
    for (const command of [
      setMarkerColor(nodeId, 'red'),
      deleteNode(nodeId),
      moveNode({ nodeId, parentId: getId('A') }),
    ]) {
      expect(execute(command).reason).toBe('rootNode');
    }
    expect(saveChanges).not.toHaveBeenCalled();
  });

  it('rejects a parentId that is a descendant of nodeId', () => {
    const { execute, getId } = createCommandHarness('Root(A(B(C)))');
    expect(
      execute(moveNode({ nodeId: getId('A'), parentId: getId('C') })).reason,
    ).toBe('parentInSubtree');
  });

  it('keeps sibling order when float precision runs out', () => {
    const { execute, getId, getTree } = createCommandHarness('Root(A B C)');
    const texts = Array.from({ length: 150 }, (_, index) => `n${index}`);
    texts.forEach(text =>
      execute(
        addChildNode({ parentId: getId('Root'), index: 2, nodeId: text, text }),
      ),
    );
    expect(getTree().root.children.map(node => node.record.text)).toEqual([
      'A',
      'B',
      ...texts.reverse(),
      'C',
    ]);
  });

  it('copies the root text to the title only while the two are equal', () => {
    const { execute, getId, getDocument } = createCommandHarness('Trip');
    execute(setNodeText(getId('Trip'), 'Kyoto'));
    expect(getDocument().map.title).toBe('Kyoto');
    execute(setMapTitle('Spring'));
    execute(setNodeText(getId('Kyoto'), 'Nara'));
    expect(getDocument().map).toMatchObject({ title: 'Spring', rev: 3 });
  });

  it('advances updatedAt by 1 ms for an incidental write and for a clock in the past', () => {
    const { execute, getId, getNode, setTime } =
      createCommandHarness('Root(A(B))');
    const getUpdateTime = () => Date.parse(getNode('A').record.updatedAt);
    const initialTime = getUpdateTime();
    execute(collapseNode(getId('A'), true));
    setTime(0);
    execute(setMarkerColor(getId('A'), 'blue'));
    expect(getUpdateTime()).toBe(initialTime + 2);
  });

  it('collapses to a depth and expands the ancestors of a node', () => {
    const { execute, getId, getTree } = createCommandHarness(
      'Root(A(B(C)) D(E(F)) G)',
    );
    const listCollapsedTexts = () =>
      getTree()
        .nodes.filter(node => node.record.collapsed)
        .map(node => node.record.text);
    execute(collapseToDepth(2));
    expect(listCollapsedTexts()).toEqual(['B', 'E']);
    execute(expandAncestors(getId('F')));
    expect(listCollapsedTexts()).toEqual(['B']);
    execute(collapseToDepth(Infinity));
    expect(listCollapsedTexts()).toEqual([]);
  });

  it('keeps offsets across layout changes, until they are reset', () => {
    const { execute, getId, getNode } = createCommandHarness('Root(A)');
    execute(translateNode(getId('A'), 200, -5));
    execute(setMapStyle({ layout: 'down' }));
    execute(setMapStyle({ layout: 'balanced' }));
    expect(getNode('A').record).toMatchObject({ offsetX: 200, offsetY: -5 });
    execute(resetNodeOffsets());
    expect(getNode('A').record).toMatchObject({ offsetX: 0, offsetY: 0 });
  });

  it('deletes a subtree with its decorations and relations in one undo step', () => {
    const { execute, getId, getNode, getNotation, getTree, undoEdit } =
      createCommandHarness('Root(A(B) C)');
    execute(createSticker(getId('B'), 'star'));
    execute(
      addRelation({
        id: 'relation',
        fromNodeId: getId('C'),
        toNodeId: getId('B'),
      }),
    );
    expect(
      execute(deleteNode(getId('A'))).changes.filter(
        change => change.after.deletedAt,
      ),
    ).toHaveLength(4);
    expect(getNotation()).toBe('Root(C)');
    undoEdit();
    expect(getNotation()).toBe('Root(A(B) C)');
    expect(getNode('B').decorations).toHaveLength(1);
    expect(getTree().relations).toHaveLength(1);
  });
});

describe('limits', () => {
  it('accepts MAX_NODE_COUNT nodes and rejects one more', () => {
    const { execute, getId } = createCommandHarness('Root');
    const parentId = getId('Root');
    const nodes = Array(MAX_NODE_COUNT - 1).fill({ text: 'x', children: [] });
    expect(
      execute(insertOutline({ parentId, outline: { nodes, relations: [] } }))
        .isApplied,
    ).toBe(true);
    expect(execute(addChildNode({ parentId, nodeId: 'extra' })).reason).toBe(
      'nodeCountLimit',
    );
  });

  it('rejects an insert or a move past MAX_NODE_DEPTH', () => {
    const chain = Array.from(
      { length: MAX_NODE_DEPTH },
      (_, index) => `d${index + 1}`,
    ).join('(');
    const { execute, getId } = createCommandHarness(`Root(A(B) ${chain}`);
    expect(
      execute(addChildNode({ parentId: getId('d200'), nodeId: 'extra' }))
        .reason,
    ).toBe('nodeDepthLimit');
    expect(
      execute(moveNode({ nodeId: getId('A'), parentId: getId('d199') })).reason,
    ).toBe('nodeDepthLimit');
    expect(
      execute(moveNode({ nodeId: getId('A'), parentId: getId('d198') }))
        .isApplied,
    ).toBe(true);
  });

  it('rejects oversized text and replaces a lone surrogate', () => {
    const { execute, getTree } = createCommandHarness('Root');
    const rootId = getTree().root.id;
    expect(execute(setNodeText(rootId, 'x'.repeat(501))).reason).toBe(
      'textLengthLimit',
    );
    execute(setNodeText(rootId, 'a\r\n😀\uD83D'));
    expect(getTree().root.record.text).toBe('a\n😀\uFFFD');
  });
});

it.each([
  ['A', 'A', 'relationToSelf'],
  ['B', 'A', 'relationToParent'],
  ['A', 'B', 'relationToParent'],
  ['B', 'C', 'duplicateRelation'],
])(
  'rejects a relation from %s to %s with %s',
  (fromText, toText, expectedReason) => {
    const { execute, getId } = createCommandHarness('Root(A(B) C)');
    execute(
      addRelation({
        id: 'first',
        fromNodeId: getId('B'),
        toNodeId: getId('C'),
      }),
    );
    expect(
      execute(
        addRelation({
          id: 'second',
          fromNodeId: getId(fromText),
          toNodeId: getId(toText),
        }),
      ).reason,
    ).toBe(expectedReason);
  },
);

it('requires Plus to place Plus content, and not to edit a map that has some', () => {
  const { entitlement, execute, getId } = createCommandHarness('Root(A)', {
    hasPlus: true,
  });
  execute(createSticker(getId('A'), 'cat'));
  execute(setMapStyle({ paperType: 'dot' }));
  entitlement.hasPlus = false;
  expect(execute(createSticker(getId('A'), 'crown')).reason).toBe(
    'plusRequired',
  );
  expect(execute(setMapStyle({ paperColor: 'mint' })).reason).toBe(
    'plusRequired',
  );
  for (const command of [
    moveDecoration('cat', { nodeId: getId('Root'), dx: 1, dy: 1 }),
    setMapStyle({ wobble: 0 }),
    setMapStyle({ paperType: 'grid' }),
  ]) {
    expect(execute(command).changes).toHaveLength(1);
  }
});
