import { MAX_NODE_DEPTH } from '@abstract/records/limits';
import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import { setLapsedEntitlement } from '@entities/entitlement/testing/setLapsedEntitlement';
import { documentActions, selectTree } from '@entities/map/model/documentSlice';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { createMap } from '@entities/map/model/openMapThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { createNode } from '@shared/lib/outline/testing/outlineHelpers';
import { createMemoryClipboardService } from '@shared/services/clipboard/testing/createMemoryClipboardService';
import { showToast } from '@shared/ui/showToast';

import { copyNode, cutNode, pasteIntoNode } from './clipboardThunks';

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
    reducers: { entitlement: entitlementReducer },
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
    runThunk: (thunk, text) => store.dispatch(thunk(findNodes(text)[0].id)),
    listRows: () =>
      getTree().nodes.map(node => '>'.repeat(node.depth) + node.record.text),
  };
}

it('gives other applications indented text', async () => {
  const { clipboard, runThunk } = await createHarness();
  await runThunk(copyNode, 'Food');
  expect(await clipboard.readText()).toBe('Food\n\tRice\n\t\tBrown\n\tTea');
});

it('moves a subtree to another map with its colours, decorations and inner relations', async () => {
  const { store, clipboard, runThunk, listRows, getTree, findNodes } =
    await createHarness();
  const originalId = findNodes('Rice')[0].id;
  await runThunk(cutNode, 'Food');
  expect(listRows()).toEqual(['Trip', '>Gear']);

  // Windows returns the text with CRLF.
  await clipboard.writeText(
    (await clipboard.readText()).replaceAll('\n', '\r\n'),
  );
  const mapId = store.dispatch(createMap({ root: createNode('Menu') }));
  await runThunk(pasteIntoNode, 'Menu');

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

it('stores an inherited colour only when it differs from that of the new parent', async () => {
  const { runThunk, findNodes } = await createHarness();
  await runThunk(copyNode, 'Brown');
  await runThunk(pasteIntoNode, 'Food');
  await runThunk(pasteIntoNode, 'Gear');
  expect(findNodes('Brown').map(node => node.record.markerColor)).toEqual([
    null,
    null,
    'teal',
  ]);
});

it('pastes newer external text instead of the last copy, as one undo step', async () => {
  const { store, clipboard, runThunk, listRows } = await createHarness({
    root: createNode('Trip'),
  });
  await runThunk(copyNode, 'Trip');
  await clipboard.writeText('Food\n\tRice\n\t\tBrown\nGear');
  await runThunk(pasteIntoNode, 'Trip');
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
    await runThunk(pasteIntoNode, '');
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
    await source.runThunk(copyNode, 'List');
    await target.clipboard.writeText(await source.clipboard.readText());
    await target.runThunk(pasteIntoNode, 'Target');
    expect(target.listRows()).toEqual(['Target', '>List', `>>${text}`]);
  },
);

it('leaves the clipboard and the map unchanged when the root is cut', async () => {
  const { clipboard, runThunk, listRows } = await createHarness();
  await runThunk(cutNode, 'Trip');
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

    await runThunk(cutNode, 'Gear');
    await runThunk(pasteIntoNode, 'Trip');
    expect(getTree().root.descendantCount).toBe(expectedCount);
  },
);

it('cuts and pastes when the system clipboard rejects access', async () => {
  const { clipboard, runThunk, findNodes } = await createHarness();
  clipboard.readText = clipboard.writeText = () =>
    Promise.reject(new Error('NotAllowedError'));
  await runThunk(cutNode, 'Tea');
  await runThunk(pasteIntoNode, 'Gear');
  expect(findNodes('Tea').map(node => node.parent.record.text)).toEqual([
    'Gear',
  ]);
});

it('substitutes a Plus sticker only after a user who never had Plus confirms', async () => {
  const { runThunk, findNodes } = await createHarness(
    createContent([PLUS_STICKER]),
  );
  await runThunk(copyNode, 'Rice');
  await runThunk(pasteIntoNode, 'Gear');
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
  await runThunk(cutNode, 'Rice');
  await runThunk(pasteIntoNode, 'Gear');
  expect(findNodes('Rice')[0].decorations).toMatchObject([PLUS_STICKER]);
});
