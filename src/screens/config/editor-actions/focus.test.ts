import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedNodes } from '@entities/editor/model/selectionSelectors';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { translateNode } from '@entities/map/model/commands/moveCommands';
import {
  documentActions,
  selectWholeTree,
} from '@entities/map/model/documentSlice';
import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { getConnector } from '@entities/scene/lib/layout/connectors';
import { listSceneNodes } from '@entities/scene/lib/layout/queries/findNodes';
import { collapseMapToDepth } from '@features/edit-node/model/collapseThunks';
import { findDropPosition } from '@features/edit-outline/lib/findDropPosition';
import { createExportTree } from '@features/export-map/lib/createExportTree';
import { dropNode } from '@features/move-node/model/moveThunks';
import { selectQuestion } from '@features/review-map/model/roundSelectors';
import { listSearchEntries } from '@features/search-maps/lib/searchEntries';
import { revealSearchMatch } from '@widgets/map-canvas/model/revealSearchMatch';
import { createTypingHarness } from '@widgets/map-canvas/testing/createTypingHarness';
import { performRowAction } from '@widgets/outline-editor/model/performRowAction';

import { ACTION_TABLE } from './actionTable';

jest.mock('@shared/ui/showToast');

const NOTATION = 'R(B(e) A(a F(x(p q) y) c))';

async function createHarness() {
  const editor = await createTypingHarness(NOTATION);
  return {
    ...editor,
    focusNode(text) {
      editor.selectNode(text);
      editor.typeKeys('<Mod+.>');
    },
    /** `operation` is a key sequence or the id of an action. */
    runOperation: operation =>
      ACTION_TABLE[operation]
        ? editor.dispatch(ACTION_TABLE[operation].thunk)
        : editor.typeKeys(operation),
  };
}

it('shows a collapsed subtree, finds and exports in it, and changes no record', async () => {
  const editor = await createHarness();
  editor.addArrow('p', 'y', 'inner');
  editor.addArrow('p', 'e', 'outer');
  editor.addNote('e', 'note');
  editor.runCommand(collapseNode(editor.getId('F'), true));
  const document = editor.getDocument();

  editor.focusNode('F');
  editor.dispatch(revealSearchMatch({ kind: 'node', id: editor.getId('p') }));
  editor.typeKeys('<Mod+a>');

  const tree = editor.getTree();
  expect(editor.getScene().nodes).toHaveLength(5);
  expect(selectSelectedNodes(editor.getState())).toHaveLength(5);
  expect(
    listSearchEntries(tree)
      .map(({ text }) => text)
      .join(' '),
  ).toBe('F x p q y inner');
  expect(createExportTree(tree, tree.root, 'keep')).toMatchObject({
    map: { title: 'F' },
    decorations: [],
    relations: [{ label: 'inner' }],
  });
  editor.typeKeys('<Escape>');
  expect(editor.getNotation()).toBe('F(x(p q) y)');
  editor.typeKeys('<Escape>');
  expect(editor.getTree().root.record.text).toBe('R');
  expect(editor.getDocument()).toBe(document);
});

it.each([
  ['balanced', 'marker'],
  ['down', 'marker'],
  ['left', 'pen'],
])(
  'keeps colours and relative positions in layout %s, style %s',
  async (layout, branchStyle) => {
    const editor = await createHarness();
    editor.runCommand(setMapStyle({ layout, branchStyle }));
    editor.addNote('F', 'note');
    const describeLayout = () => {
      const root = editor.getScene().nodesById.get(editor.getId('F'));
      return JSON.stringify(
        listSceneNodes(root).map(node => [
          subtractPoints(node, root),
          node.treeNode.markerColor,
          node.metrics.decorations,
          node === root || getConnector(node.parent, node),
        ]),
        (_key, value) =>
          typeof value === 'number' ? Math.round(value * 100) : value,
      );
    };
    const expectedLayout = describeLayout();

    editor.focusNode('F');

    expect(describeLayout()).toBe(expectedLayout);
  },
);

it.each([
  ['', 'add', 'F(x(p q) y )'],
  ['F', '<Enter>n<Enter>', 'F(x(p q) y n)'],
  ['p', 'promote', 'F(x(q) p y)'],
])(
  'with "%s" selected, %s edits inside the focus',
  async (text, operation, expectedNotation) => {
    const editor = await createHarness();
    editor.focusNode('F');
    editor.selectTexts(...text);

    editor.runOperation(operation);

    expect(editor.getNotation()).toBe(expectedNotation);
  },
);

it.each([
  ['x', 'promote'],
  ['F', 'promote'],
  ['F', 'demote'],
  ['F', 'moveForward'],
  ['F', 'delete'],
  ['F', 'cut'],
  ['F', 'unwrap'],
  ['F', 'duplicate'],
  ['F', 'insertParent'],
  ['F', 'toggleCollapse'],
])('with %s selected, %s changes nothing', async (text, operation) => {
  const editor = await createHarness();
  const document = editor.getDocument();
  editor.focusNode('F');
  editor.selectNode(text);

  await editor.runOperation(operation);

  expect(editor.getDocument()).toBe(document);
  expect(editor.getNotation()).toBe('F(x(p q) y)');
});

it('splits and drops rows relative to the focus root', async () => {
  const editor = await createHarness();
  editor.dispatch(editorActions.setOutlineOpen(true));
  editor.focusNode('F');

  expect(
    findDropPosition(editor.getTree().root, editor.getNode('p'), 5, 0),
  ).toMatchObject({ parentId: editor.getId('F'), index: 2 });
  editor.dispatch(performRowAction('split', editor.getId('F')));
  expect(editor.getNotation()).toBe('F( x(p q) y)');
});

it('drags, tidies and collapses only the focused subtree', async () => {
  const editor = await createHarness();
  editor.runCommand(translateNode(editor.getId('e'), 9, 9));
  const { record } = editor.getNode('e');
  editor.focusNode('F');
  const expectedPoint = editor.getPoint('y', 0, 200);

  editor.dispatch(dropNode(editor.getId('y'), null, { x: 0, y: 200 }));
  expect(Math.abs(editor.getPoint('y').y - expectedPoint.y)).toBeLessThan(1);
  editor.runOperation('resetOffsets');
  editor.dispatch(collapseMapToDepth(1));

  expect(editor.getNode('y').record.offsetY).toBe(0);
  expect(editor.getScene().nodes).toHaveLength(3);
  expect(editor.getRecords()[record.id]).toBe(record);
});

it('measures only the edited path, and creates no node outside the focus', async () => {
  const editor = await createHarness();
  editor.addArrow('p', 'e', 'outer');
  const getMetrics = () =>
    editor.getScene().nodesById.get(editor.getId('x')).metrics;
  const expectedMetrics = getMetrics();
  editor.focusNode('F');

  editor.setText('y', 'edited');

  expect(getMetrics()).toBe(expectedMetrics);
  expect(
    selectWholeTree(editor.getState()).root.children[0].childNodes,
  ).toBeNull();
});

it('shows the whole map when an undo reaches outside the focus', async () => {
  const editor = await createHarness();
  editor.setText('e', 'outer');
  editor.focusNode('F');
  editor.setText('y', 'inner');

  editor.typeKeys('<Mod+z>');
  expect(editor.getNotation()).toBe('F(x(p q) y)');
  editor.typeKeys('<Mod+z>');
  expect(editor.getNotation()).toBe(NOTATION);
});

it('ends the focus for good when an undo or a merge deletes its root', async () => {
  const editor = await createHarness();
  editor.addNode('e', 'n');
  editor.focusNode('n');
  editor.typeKeys('<Mod+z><Mod+Shift+z>');
  expect(editor.getNotation()).toMatch(/^R\(B\(e\(n/);

  const document = editor.getDocument();
  const record = {
    ...editor.getNode('F').record,
    deletedAt: document.map.updatedAt,
  };
  editor.focusNode('F');
  editor.dispatch(documentActions.setDocument(document));
  expect(editor.getNotation()).toBe('F(x(p q) y)');
  editor.dispatch(
    documentActions.setDocument(
      applyRecordEntries(document, [{ collection: 'nodes', record }]),
    ),
  );
  editor.dispatch(documentActions.setDocument(document));
  expect(editor.getTree().root.record.text).toBe('R');
});

it('presents and reviews the focused subtree, and returns to it', async () => {
  const editor = await createHarness();
  editor.runCommand(collapseNode(editor.getId('x'), true));
  editor.focusNode('F');

  editor.runOperation('startPresentation');
  expect(editor.getScene().nodes).toHaveLength(5);
  editor.typeKeys('<Escape>');
  editor.runOperation('startReview');
  expect(selectQuestion(editor.getState()).node.depth).toBeGreaterThan(1);
  expect(editor.getScene().root.treeNode.depth).toBe(0);
  editor.typeKeys(' 2<Escape>');
  expect(editor.getScene().nodes).toHaveLength(3);
});
