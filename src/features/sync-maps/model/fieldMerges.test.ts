import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import {
  setMapStyle,
  setMapTitle,
} from '@entities/map/model/commands/mapCommands';
import { moveNode } from '@entities/map/model/commands/moveCommands';
import {
  deleteNode,
  setMarkerColor,
} from '@entities/map/model/commands/nodeCommands';
import { createUpdate } from '@entities/map/model/commands/recordChanges';
import {
  addRelation,
  setRelationLabel,
} from '@entities/map/model/commands/relationCommands';

import { createMemorySpace } from '../testing/createMemorySpace';
import { createSyncedPair } from '../testing/createSyncedPair';
import { waitForSync } from '../testing/createTestDevice';

const updateNode = (id, patch) => context =>
  createUpdate(context, 'nodes', context.document.nodes.get(id), patch);
const createArrow = (id, fromNodeId, toNodeId, label) =>
  addRelation({ id, fromNodeId, toNodeId, label });

/** Each case: two concurrent commands, the notation, and values of X and of the Map record. */
const CASES = [
  [
    'a rename and a move',
    ({ X, Y }) => [
      updateNode(X, { text: 'New' }),
      moveNode({ nodeId: X, parentId: Y }),
    ],
    'Root(Y(New(X1)))',
  ],
  [
    'a colour and a drag',
    ({ X }) => [setMarkerColor(X, 'teal'), updateNode(X, { offsetX: 40 })],
    'Root(X(X1) Y)',
    { node: { markerColor: 'teal', offsetX: 40 } },
  ],
  [
    'a colour and a fold',
    ({ X }) => [setMarkerColor(X, 'teal'), collapseNode(X, true)],
    'Root(X(X1) Y)',
    { node: { markerColor: 'teal', collapsed: true } },
  ],
  [
    'a layout and a title',
    () => [setMapStyle({ layout: 'down' }), setMapTitle('Title')],
    'Root(X(X1) Y)',
    { map: { layout: 'down', title: 'Title' } },
  ],
  [
    'a deletion and a colour',
    ({ X }) => [deleteNode(X), setMarkerColor(X, 'teal')],
    'Root(Y)',
  ],
  [
    'a label and the deletion of an end of its arrow',
    ({ X }) => [setRelationLabel('arrow', 'needs'), deleteNode(X)],
    'Root(Y[needs])',
  ],
  [
    'a new arrow and the deletion of its end',
    ({ X, X1, Y }) => [createArrow('new', Y, X1, 'needs'), deleteNode(X)],
    'Root(Y[needs])',
  ],
].map(([name, createCommands, notation, values = {}]) => ({
  name,
  createCommands,
  notation,
  values,
}));

/** Unlinks `devices[0]`, which starts a new pairing after the edits. */
async function editUnlinked(edits, devices) {
  await devices[0].leaveSpace();
  for (const runEdit of edits) {
    runEdit();
    await waitForSync();
  }
  const space = createMemorySpace();
  for (const device of devices) {
    device.joinSpace(space);
    await waitForSync();
  }
}

describe.each(['offline', 'unlinked'])('of edits made while %s', state => {
  it.each(CASES)(
    'merges $name, in any order',
    async ({ createCommands, notation, values }) => {
      for (const [earlierIndex, uploadIndex] of [
        [0, 0],
        [0, 1],
        [1, 0],
        [1, 1],
      ]) {
        const { first, second, editOffline, getNotations } =
          await createSyncedPair('Root(X(X1) Y)');
        const devices = [first, second];
        const [X, X1, Y] = ['X', 'X1', 'Y'].map(first.getId);
        first.runCommand(createArrow('arrow', X1, Y, 'old'));
        await waitForSync();
        const commands = createCommands({ X, X1, Y });
        await (state === 'offline' ? editOffline : editUnlinked)(
          [earlierIndex, 1 - earlierIndex].map(
            index => () => devices[index].runCommand(commands[index]),
          ),
          [devices[uploadIndex], devices[1 - uploadIndex]],
        );

        expect(getNotations()).toEqual([notation, notation]);
        expect(second.getRecords()).toEqual(first.getRecords());
        const { map, nodes } = first.getDocument();
        expect({ map, node: nodes.get(X) }).toMatchObject(values);
      }
    },
  );
});

it('makes a note only of text typed on both sides when the unlinked device starts the pairing', async () => {
  const { first, second, getNotations } = await createSyncedPair('Root');
  ['A', 'B', 'C', 'D'].forEach(text => second.addNode('Root', text));
  await waitForSync();
  await editUnlinked(
    [
      () => second.setText('C', 'Unlinked'),
      () => ['A', 'B', 'C'].forEach(text => first.setText(text, `${text}2`)),
      () => second.runCommand(setMarkerColor(second.getId('B'), 'teal')),
      () => second.setText('D', 'D2'),
    ],
    [second, first],
  );

  const expectedNotation = 'Root(A2 B2 C2[Unlinked] D2)';
  expect(getNotations()).toEqual([expectedNotation, expectedNotation]);
});
