import fc from 'fast-check';

import { MAP_LAYOUTS, MARKER_COLORS } from '@abstract/records/constants';
import { schemaByCollection } from '@abstract/records/schemas';

import { listRecordEntries } from '../../lib/mapDocument';
import {
  createCommandHarness,
  parseNotation,
} from '../../testing/createCommandHarness';
import { collapseToDepth } from '../commands/collapseCommands';
import { addDecoration } from '../commands/decorationCommands';
import { addChildNode, insertOutline } from '../commands/insertNodes';
import { setMapStyle } from '../commands/mapCommands';
import { moveNode, translateNode } from '../commands/moveCommands';
import {
  deleteNode,
  setMarkerColor,
  setNodeText,
} from '../commands/nodeCommands';
import { addRelation } from '../commands/relationCommands';

const commandFactories = [
  ({ nodeId, newId, number }) =>
    addChildNode({ parentId: nodeId, nodeId: newId, index: number % 3 }),
  ({ nodeId }) =>
    insertOutline({
      parentId: nodeId,
      outline: {
        nodes: [parseNotation('P(Q R)')],
        relations: [{ fromKey: 'Q', toKey: 'R' }],
      },
    }),
  ({ nodeId, text }) => setNodeText(nodeId, text),
  ({ nodeId, number }) =>
    setMarkerColor(nodeId, MARKER_COLORS[number % 13] ?? null),
  ({ nodeId }) => deleteNode(nodeId),
  ({ nodeId, otherNodeId, number }) =>
    moveNode({ nodeId, parentId: otherNodeId, index: number % 3 }),
  ({ nodeId, number }) => translateNode(nodeId, number, 1),
  ({ number }) => collapseToDepth(number % 4),
  ({ number }) =>
    setMapStyle({ layout: MAP_LAYOUTS[number % 4], wobble: number }),
  ({ nodeId, newId, text }) =>
    addDecoration({
      id: newId,
      kind: 'note',
      text,
      color: 'pink',
      nodeId,
      dx: 1,
      dy: 2,
    }),
  ({ nodeId, otherNodeId, newId }) =>
    addRelation({ id: newId, fromNodeId: nodeId, toNodeId: otherNodeId }),
];

function getLiveContent(document) {
  return listRecordEntries(document)
    .filter(({ record }) => record.deletedAt === null)
    .map(({ record: { updatedAt, updatedBy, rev, ...content } }) => content);
}

it('restores every prior state on undo and every later state on redo', () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...commandFactories),
    fc.nat(99),
    fc.nat(99),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 50 }),
      steps => {
        const { execute, getDocument, getTree, undoEdit, redoEdit } =
          createCommandHarness('Root(A(B C) D)');
        const states = [getLiveContent(getDocument())];
        steps.forEach(([createCommand, nodeIndex, number, text], stepIndex) => {
          const { nodes } = getTree();
          const command = createCommand({
            nodeId: nodes[nodeIndex % nodes.length].id,
            otherNodeId: nodes[number % nodes.length].id,
            newId: `new-${stepIndex}`,
            number,
            text,
          });
          if (execute(command).changes?.length) {
            states.push(getLiveContent(getDocument()));
          }
        });
        for (const expectedState of states.slice(0, -1).reverse()) {
          undoEdit();
          expect(getLiveContent(getDocument())).toEqual(expectedState);
        }
        for (const expectedState of states.slice(1)) {
          redoEdit();
          expect(getLiveContent(getDocument())).toEqual(expectedState);
        }
        for (const { collection, record } of listRecordEntries(getDocument())) {
          expect(schemaByCollection[collection].parse(record)).toStrictEqual(
            record,
          );
        }
      },
    ),
    { seed: 2027, numRuns: 100 },
  );
});

it('keeps the last 50 steps', () => {
  const { execute, getId, getNotation, undoEdit } =
    createCommandHarness('Root');
  const rootId = getId('Root');
  for (let index = 1; index <= 60; index++) {
    execute(setNodeText(rootId, `v${index}`));
  }
  Array.from({ length: 60 }, undoEdit);
  expect(getNotation()).toBe('v10');
});

it('merges consecutive commands that share a historyKey', () => {
  const { execute, getId, getNotation, undoEdit } =
    createCommandHarness('Root(A)');
  const nodeId = getId('A');
  ['V', 'Vi', 'Visa'].forEach(text =>
    execute(setNodeText(nodeId, text), 'edit'),
  );
  undoEdit();
  expect(getNotation()).toBe('Root(A)');
});

it('reverts only the fields that no other device has changed', () => {
  const { execute, executeRemotely, getId, getNode, undoEdit } =
    createCommandHarness('Root(A)');
  const nodeId = getId('A');
  execute(setMarkerColor(nodeId, 'teal'));
  execute(setNodeText(nodeId, 'Local'));
  executeRemotely(setNodeText(nodeId, 'Remote'));
  undoEdit();
  expect(getNode('Remote').markerColor).toBe('red');
});

it('does not delete an inserted record that another device has edited', () => {
  const { execute, executeRemotely, getId, getNotation, undoEdit } =
    createCommandHarness('Root');
  execute(addChildNode({ parentId: getId('Root'), nodeId: 'new' }));
  executeRemotely(setNodeText('new', 'Remote'));
  undoEdit();
  expect(getNotation()).toBe('Root(Remote)');
});
