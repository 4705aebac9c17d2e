import { Linking } from 'react-native';

import { MAX_DETAILS_LENGTH } from '@abstract/records/limits';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { readDocument } from '@entities/map/model/libraryThunks';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { listControlParts } from '@entities/scene/lib/layout/queries/findPartAt';
import { pasteContent } from '@features/copy-node/model/pasteContent';
import { writeInputText } from '@features/edit-node/model/textEditThunks';
import {
  joinNodes,
  splitNode,
} from '@features/edit-outline/model/outlineCommands';
import { listSearchEntries } from '@features/search-maps/lib/searchEntries';
import { replaceText } from '@features/search-maps/model/replaceText';
import { createCanvasHarness } from '@widgets/map-canvas/testing/createCanvasHarness';

import { ACTION_TABLE } from './actionTable';

/** The map is `R(A(A1 A2 A3) B(B1) C(C1))`. */
async function createHarness(patchesByText = {}) {
  const editor = await createCanvasHarness();
  for (const [text, patch] of Object.entries(patchesByText)) {
    editor.runCommand(updateNode(editor.getId(text), patch));
  }
  return {
    ...editor,
    getRecord: text => editor.getDocument().nodes.get(editor.getId(text)),
    runAction: id => editor.dispatch(ACTION_TABLE[id].thunk),
    tapControl(text) {
      const node = editor.getScene().nodesById.get(editor.getId(text));
      editor.performGesture(getRectCenter(listControlParts(node)[0].rect));
    },
  };
}

it.each([
  ['[] ', 'open'],
  ['[ ] ', 'open'],
  ['[x] ', 'done'],
  ['［］\u3000', 'open'],
])(
  'converts the typed prefix %j, and gives the next sibling a checkbox',
  async (prefix, expectedState) => {
    const editor = await createHarness();
    editor.selectNode('A1');
    editor.dispatch(writeInputText(prefix));
    editor.dispatch(writeInputText('Tent'));
    editor.pressKey('Enter');
    editor.pressKey('Enter');
    editor.dispatch(writeInputText('Pegs'));
    editor.pressKey('Tab');
    editor.dispatch(writeInputText('Steel'));

    expect(
      ['Tent', 'Pegs', 'Steel'].map(text => editor.getRecord(text).taskState),
    ).toEqual([expectedState, 'open', undefined]);
  },
);

it('ticks two checkboxes in quick succession, without selecting', async () => {
  const editor = await createHarness({
    A1: { taskState: 'open' },
    A2: { taskState: 'open' },
    A3: { taskState: 'open' },
  });
  editor.tapControl('A1');
  editor.tapControl('A2');

  expect(
    editor.getScene().nodesById.get(editor.getId('A')).metrics.box.parts,
  ).toMatchObject([{ text: '2/3' }]);
  expect(editor.getSelectedText()).toBeUndefined();
});

it('toggles a multiple selection as one undo step', async () => {
  const editor = await createHarness({ A: { textStyles: ['bold', 'box'] } });
  const listStyles = () =>
    ['A', 'B1'].map(text => editor.getRecord(text).textStyles);
  editor.pressKey('a', { ctrlKey: true });

  editor.pressKey('b', { ctrlKey: true });
  editor.pressKey('b', { ctrlKey: true });
  expect(listStyles()).toEqual([['box'], undefined]);
  editor.pressKey('z', { ctrlKey: true });
  expect(listStyles()).toEqual([['bold', 'box'], ['bold']]);
});

it('attaches a pasted URL, and opens only http, https and mailto', async () => {
  const editor = await createHarness({ C: { linkUrl: 'tel:123' } });
  const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(true);
  await editor.dispatch(
    pasteContent(
      { nodeId: editor.getId('B') },
      { text: 'HTTPS://a.example/X\n' },
    ),
  );
  editor.tapControl('B');
  editor.selectNode('C');
  editor.runAction('openLink');

  expect(openUrl.mock.calls).toEqual([['https://a.example/X']]);
  expect(editor.getNotation()).toContain('B(B1)');
});

it('shows a URL label as a chip, except while it is edited', async () => {
  const text = 'https://a.example/page';
  const editor = await createHarness({ A1: { text } });
  const listParts = () =>
    listControlParts(editor.getScene().nodesById.get(editor.getId(text)));

  expect(listParts()).toMatchObject([{ kind: 'link' }]);
  editor.selectNode(text);
  editor.pressKey('F2');
  expect(listParts()).toEqual([]);
});

it('keeps the details of an empty node that receives a paste', async () => {
  const editor = await createHarness({ A1: { text: '', details: 'Kept' } });
  await editor.dispatch(
    pasteContent({ nodeId: editor.getId('') }, { text: 'Tent' }),
  );
  expect(editor.getRecord('Tent').details).toBe('Kept');
});

it('keeps details and URLs through a join, a split and an unwrap', async () => {
  const editor = await createHarness({
    A1: { details: 'One', linkUrl: 'https://a.example' },
    A2: { details: 'Two', linkUrl: 'https://b.example' },
  });
  editor.runCommand(joinNodes(editor.getId('A1'), editor.getId('A2')));
  editor.runCommand(
    splitNode(editor.getId('A1A2'), { start: 2, end: 2 }, 'new'),
  );
  editor.selectNode('A1');
  editor.runAction('unwrap');

  expect(editor.getRecord('A').details).toBe(
    'A1\nhttps://a.example\nOne\n\nTwo\n\nhttps://b.example',
  );
});

it('rejects a join whose details exceed MAX_DETAILS_LENGTH', async () => {
  const editor = await createHarness({
    A1: { details: 'a'.repeat(MAX_DETAILS_LENGTH) },
    A2: { details: 'b' },
  });
  expect(
    editor.runCommand(joinNodes(editor.getId('A1'), editor.getId('A2'))).reason,
  ).toBe('detailsLengthLimit');
});

it('replaces in the label and the details of one node, but not in its URL', async () => {
  const linkUrl = 'https://a.example/A1';
  const editor = await createHarness({ A1: { details: 'See a1', linkUrl } });
  const elements = listSearchEntries(editor.getTree()).map(
    entry => entry.element,
  );
  editor.dispatch(replaceText(elements, 'A1', 'Z'));
  expect(editor.getRecord('Z')).toMatchObject({ details: 'See Z', linkUrl });
});

it('links a node to the map that is created from it', async () => {
  const editor = await createHarness();
  const { id, mapId } = editor.getRecord('B');
  editor.selectNode('B');
  jest.useRealTimers();
  editor.runAction('createMapFromNode');

  const origin = await editor.dispatch(readDocument(mapId));
  expect(origin.nodes.get(id).linkedMapId).toBe(editor.getTree().map.id);
  expect(editor.getRecord('B').linkedMapId).toBeUndefined();
});
