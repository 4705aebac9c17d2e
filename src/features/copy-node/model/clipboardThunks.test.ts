import { MAX_NODE_DEPTH } from '@abstract/records/limits';
import {
  editorActions,
  editorReducer,
} from '@entities/editor/model/editorSlice';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import { setLapsedEntitlement } from '@entities/entitlement/testing/setLapsedEntitlement';
import { documentActions, selectTree } from '@entities/map/model/documentSlice';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { createMap } from '@entities/map/model/openMapThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { createNode } from '@shared/lib/outline/testing/outlineHelpers';
import { createMemoryClipboardService } from '@shared/services/clipboard/testing/createMemoryClipboardService';
import { showToast } from '@shared/ui/showToast';

import { copySelection, cutSelection } from './copyThunks';
import { pasteIntoSelection } from './pasteThunks';

jest.mock('@shared/ui/showToast');

const NOTE = { kind: 'note', text: 'Buy', color: 'pink', dx: 5, dy: 60 };
const STROKE = {
  kind: 'stroke',
  points: [0, 0, 9, 9],
  strokeTool: 'pen',
  color: 'ink',
  dx: 1,
  dy: 2,
};
const PLUS_STICKER = {
  kind: 'sticker',
  stickerId: 'cat',
  color: 'ink',
  dx: 0,
  dy: 0,
};

function createContent(decorations = [NOTE]) {
  const rice = {
    ...createNode('Rice', {
      ...createNode('Brown'),
      key: 'brown',
      decorations: [STROKE],
    }),
    decorations,
  };
  const food = {
    ...createNode('Food', rice, {
      ...createNode('Tea'),
      key: 'tea',
      markerColor: 'lime',
    }),
    markerColor: 'teal',
  };
  return {
    root: createNode('Trip', food, { ...createNode('Gear'), key: 'gear' }),
    relations: [
      { fromKey: 'brown', toKey: 'tea', label: 'inner' },
      { fromKey: 'tea', toKey: 'gear', label: 'outer' },
    ],
  };
}

async function createHarness(content = createContent()) {
  const clipboard = createMemoryClipboardService();
  const { store } = await createTestStore({
    reducers: { editor: editorReducer, entitlement: entitlementReducer },
    services: { clipboard },
    dependencies: { canAddPlusContent: () => false },
  });
  store.dispatch(createMap(content));
  const getTree = () => selectTree(store.getState());
  const findNodes = text =>
    getTree().nodes.filter(node => node.record.text === text);
  return {
    store,
    clipboard,
    getTree,
    findNodes,
    runThunk: (thunk, text) => {
      store.dispatch(selectionActions.setNode(findNodes(text)[0].id));
      return store.dispatch(thunk());
    },
    listRows: () =>
      getTree().nodes.map(node => '>'.repeat(node.depth) + node.record.text),
  };
}

it('gives other applications indented text', async () => {
  const { clipboard, runThunk } = await createHarness();
  await runThunk(copySelection, 'Food');
  expect(await clipboard.readText()).toBe('Food\n\tRice\n\t\tBrown\n\tTea');
});

it('moves a subtree to another map with its colours, decorations and inner relations', async () => {
  const { store, clipboard, runThunk, listRows, getTree, findNodes } =
    await createHarness();
  const originalId = findNodes('Rice')[0].id;
  await runThunk(cutSelection, 'Food');
  expect(listRows()).toEqual(['Trip', '>Gear']);

  // Windows returns the text with CRLF.
  await clipboard.writeText(
    (await clipboard.readText()).replaceAll('\n', '\r\n'),
  );
  const mapId = store.dispatch(createMap({ root: createNode('Menu') }));
  await runThunk(pasteIntoSelection, 'Menu');

  const [, food, rice, brown, tea] = getTree().nodes;
  expect(listRows()).toEqual(['Menu', '>Food', '>>Rice', '>>>Brown', '>>Tea']);
  expect([food, brown, tea].map(node => node.markerColor)).toEqual([
    'teal',
    'teal',
    'lime',
  ]);
  expect(rice.id).not.toBe(originalId);
  expect(rice.decorations).toMatchObject([{ ...NOTE, mapId, nodeId: rice.id }]);
  expect(brown.decorations).toMatchObject([STROKE]);
  expect(getTree().relations).toMatchObject([
    { fromNodeId: brown.id, toNodeId: tea.id, label: 'inner' },
  ]);
});

it.each([
  ['Rice', null],
  ['Food', null],
  ['Tea', 'lime'],
])('colours a pasted %s as a dragged one', async (text, expectedColor) => {
  const { runThunk, findNodes } = await createHarness();
  await runThunk(cutSelection, text);
  await runThunk(pasteIntoSelection, 'Gear');
  expect(findNodes(text)[0].record.markerColor).toBe(expectedColor);
});

it('names what a cut removes, and keeps the label of an arrow to the new parent', async () => {
  const { store, runThunk, findNodes, getTree } = await createHarness();
  store.dispatch(editorActions.setOutlineOpen(true));
  await runThunk(cutSelection, 'Tea');
  expect(jest.mocked(showToast).mock.lastCall[0]).toMatchObject({
    message: 'Branch cut: “Tea”, 2 arrows',
    action: { label: 'Undo' },
  });
  await runThunk(pasteIntoSelection, 'Gear');
  expect(getTree().relations).toMatchObject([{ label: 'inner' }]);
  expect(findNodes('Tea')[0].decorations).toMatchObject([{ text: 'outer' }]);
});

it('pastes newer external text instead of the last copy, as one undo step', async () => {
  const { store, clipboard, runThunk, listRows } = await createHarness({
    root: createNode('Trip'),
  });
  await runThunk(copySelection, 'Trip');
  await clipboard.writeText('Food\n\tRice\n\t\tBrown\nGear');
  await runThunk(pasteIntoSelection, 'Trip');
  expect(listRows()).toEqual(['Trip', '>Food', '>>Rice', '>>>Brown', '>Gear']);

  store.dispatch(undoEdit());
  expect(listRows()).toEqual(['Trip']);
});

it.each([
  [[], ['Trip', '>Food', '>>Rice', '>Tea', '>Gear']],
  [[NOTE], ['Trip', '>', '>>Food', '>>>Rice', '>>Tea', '>Gear']],
])(
  'replaces an empty leaf unless it has decorations: %j',
  async (decorations, expectedRows) => {
    const { store, clipboard, runThunk, listRows } = await createHarness({
      root: createNode(
        'Trip',
        { ...createNode(''), decorations },
        createNode('Gear'),
      ),
    });
    await clipboard.writeText('Food\n\tRice\nTea');
    await runThunk(pasteIntoSelection, '');
    expect(listRows()).toEqual(expectedRows);

    store.dispatch(undoEdit());
    expect(listRows()).toEqual(['Trip', '>', '>Gear']);
  },
);

it.each(['- 5°C', '2. Act', '', '---', '--', '■予算', '└ a', '**a**'])(
  'round-trips node text %j through plain text',
  async text => {
    const source = await createHarness({
      root: createNode('List', createNode(text)),
    });
    const target = await createHarness({ root: createNode('Target') });
    await source.runThunk(copySelection, 'List');
    await target.clipboard.writeText(await source.clipboard.readText());
    await target.runThunk(pasteIntoSelection, 'Target');
    expect(target.listRows()).toEqual(['Target', '>List', `>>${text}`]);
  },
);

it('leaves the clipboard and the map unchanged when the root is cut', async () => {
  const { clipboard, runThunk, listRows } = await createHarness();
  await runThunk(cutSelection, 'Trip');
  expect(await clipboard.readText()).toBe('');
  expect(listRows()).toHaveLength(6);
});

it.each([MAX_NODE_DEPTH, MAX_NODE_DEPTH + 1, 10_000])(
  'keeps every node of a merged subtree of %d levels after a cut and a paste',
  async levelCount => {
    const { store, runThunk, getTree, findNodes } = await createHarness();
    const [{ record }] = findNodes('Gear');
    const entries = Array.from({ length: levelCount - 1 }, (_, index) => ({
      collection: 'nodes',
      record: {
        ...record,
        id: `n${index}`,
        parentId: index === 0 ? record.id : `n${index - 1}`,
      },
    }));
    store.dispatch(
      documentActions.writeEntries({ mapId: record.mapId, entries }),
    );
    const expectedCount = getTree().root.descendantCount;

    await runThunk(cutSelection, 'Gear');
    await runThunk(pasteIntoSelection, 'Trip');
    expect(getTree().root.descendantCount).toBe(expectedCount);
  },
);

it('cuts and pastes when the system clipboard rejects access', async () => {
  const { clipboard, runThunk, findNodes } = await createHarness();
  clipboard.readText = clipboard.writeText = () =>
    Promise.reject(new Error('NotAllowedError'));
  await runThunk(cutSelection, 'Tea');
  await runThunk(pasteIntoSelection, 'Gear');
  expect(findNodes('Tea').map(node => node.parent.record.text)).toEqual([
    'Gear',
  ]);
});

it('substitutes a Plus sticker only after a user who never had Plus confirms', async () => {
  const { runThunk, findNodes } = await createHarness(
    createContent([PLUS_STICKER]),
  );
  await runThunk(copySelection, 'Rice');
  await runThunk(pasteIntoSelection, 'Gear');
  expect(findNodes('Rice')).toHaveLength(1);

  jest.mocked(showToast).mock.lastCall[0].action.onPress();
  expect(findNodes('Rice').map(node => node.decorations[0].stickerId)).toEqual([
    'cat',
    'star',
  ]);
});

it('keeps a Plus sticker for a lapsed subscriber', async () => {
  const { store, runThunk, findNodes } = await createHarness(
    createContent([PLUS_STICKER]),
  );
  store.dispatch(setLapsedEntitlement());
  await runThunk(cutSelection, 'Rice');
  await runThunk(pasteIntoSelection, 'Gear');
  expect(findNodes('Rice')[0].decorations).toMatchObject([PLUS_STICKER]);
});

it('counts what a paste cannot carry over', async () => {
  const { clipboard, runThunk } = await createHarness();
  await clipboard.writeText('# Cell\n- Wall ![](wall.png)');
  await runThunk(pasteIntoSelection, 'Gear');
  expect(showToast).toHaveBeenLastCalledWith({
    message: 'Not carried over: 1 image.',
  });
});
