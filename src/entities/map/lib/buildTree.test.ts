import fc from 'fast-check';

import { setMapStyle } from '../model/commands/mapCommands';
import { setNodeText } from '../model/commands/nodeCommands';
import { createDeletion, createUpdate } from '../model/commands/recordChanges';
import { createCommandHarness } from '../testing/createCommandHarness';
import { buildTree } from './buildTree';
import { DEFAULT_NODE_FIELDS } from './defaultNodeFields';
import { assembleDocument } from './mapDocument';

it('reaches every live node once, in any record order, for arbitrary parentIds', () => {
  const { map } = createCommandHarness('Root').getDocument();
  const listLinks = entries =>
    buildTree(assembleDocument(map, entries)).nodes.map(node => [
      node.id,
      node.parent?.id,
    ]);
  const nodeArbitrary = fc.tuple(fc.option(fc.nat(14)), fc.nat(2), fc.nat(3));
  fc.assert(
    fc.property(
      fc.array(nodeArbitrary, { maxLength: 14, size: 'max' }),
      nodes => {
        const entries = nodes.map(([parentIndex, order, time], index) => {
          const updatedAt = new Date(time).toISOString();
          const parentId = parentIndex === null ? null : `n${parentIndex}`;
          return {
            collection: 'nodes',
            record: {
              ...DEFAULT_NODE_FIELDS,
              id: `n${index}`,
              parentId,
              order,
              updatedAt,
              updatedBy: 'device',
              deletedAt: time === 0 ? updatedAt : null,
            },
          };
        });
        const links = listLinks(entries);
        const expectedIds = entries
          .filter(({ record }) => !record.deletedAt)
          .map(({ record }) => record.id);
        expect(
          links
            .map(([id]) => id)
            .filter(id => id !== map.id)
            .sort(),
        ).toEqual(expectedIds.sort());
        expect(listLinks(entries.reverse())).toEqual(links);
      },
    ),
    { seed: 2027, numRuns: 1000 },
  );
});

it('attaches the child of a deleted node to the nearest live ancestor', () => {
  const { executeRemotely, getNode, getNotation } =
    createCommandHarness('Root(A(B(C)))');
  executeRemotely(context =>
    createDeletion(context, 'nodes', getNode('B').record),
  );
  expect(getNotation()).toBe('Root(A(C))');
});

it('cuts a cycle at its newest node, and keeps that cut through later edits', () => {
  const { execute, executeRemotely, getId, getNode, getNotation } =
    createCommandHarness('Root(X Y)');
  executeRemotely(context =>
    createUpdate(context, 'nodes', getNode('X').record, {
      parentId: getId('Y'),
    }),
  );
  executeRemotely(context =>
    createUpdate(context, 'nodes', getNode('Y').record, {
      parentId: getId('X'),
    }),
  );
  expect(getNotation()).toBe('Root(Y(X))');
  execute(setNodeText(getId('X'), 'Z'));
  expect(getNotation()).toBe('Root(Y(Z))');
});

it('keeps the nodes of a tree across a style change, but not across an edit', () => {
  const { execute, getTree, getId } = createCommandHarness('Root(A)');
  const { root } = getTree();
  execute(setMapStyle({ wobble: 7 }));
  expect(getTree().map.wobble).toBe(7);
  expect(getTree().root).toBe(root);
  execute(setNodeText(getId('A'), 'B'));
  expect(getTree().root.children[0].record.text).toBe('B');
});
