import { editorActions } from '@entities/editor/model/editorSlice';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { captureSelection } from '@features/copy-node/model/copyThunks';
import { handlePasteEvent } from '@features/copy-node/model/pasteThunks';
import {
  colorSelection,
  selectCanColorSelection,
} from '@features/edit-node/model/colorSelection';
import { deleteSelection } from '@features/edit-node/model/deletionThunks';
import { sortNodes } from '@features/move-node/lib/sortNodes';
import { dropNode } from '@features/move-node/model/moveThunks';
import { listSearchEntries } from '@features/search-maps/lib/searchEntries';
import { replaceAllText } from '@features/search-maps/model/replaceText';
import { showToast } from '@shared/ui/showToast';
import { createTypingHarness } from '@widgets/map-canvas/testing/createTypingHarness';

import { ACTION_TABLE } from './actionTable';

jest.mock('@shared/ui/showToast');

const NOTATION = 'R(A(a b(x) c d) B(e) C)';

/** `operation` is a key sequence or the id of an action. */
function runOperation(editor, operation) {
  return ACTION_TABLE[operation]
    ? editor.dispatch(ACTION_TABLE[operation].thunk)
    : editor.typeKeys(operation);
}

it.each([
  ['right', 'e c x b', '<Mod+Enter>P<Enter>', 'R(A(a P(b(x) c e) d) B C)'],
  ['right', 'a c d', '<Alt+ArrowLeft>', 'R(A(b(x)) a c d B(e) C)'],
  ['right', 'x d', '<Alt+ArrowLeft>', 'R(A(a b x c) d B(e) C)'],
  ['right', 'b x d', '<Alt+ArrowRight>', 'R(A(a(b(x)) c(d)) B(e) C)'],
  ['right', 'b d', '<Alt+ArrowUp>', 'R(A(b(x) a d c) B(e) C)'],
  ['right', 'a c', '<Alt+ArrowDown>', 'R(A(b(x) a d c) B(e) C)'],
  ['right', 'a c e', '<Alt+ArrowLeft>', 'R(A(b(x) d) a c B e C)'],
  ['left', 'x', '<Alt+ArrowRight>', 'R(A(a b x c d) B(e) C)'],
  ['balanced', 'e', '<Alt+ArrowRight>', 'R(A(a b(x) c d) B e C)'],
  ['balanced', 'C', '<Alt+ArrowRight>', 'R(A(a b(x) c d C) B(e))'],
  ['down', 'x', '<Alt+ArrowUp>', 'R(A(a b x c d) B(e) C)'],
  ['down', 'c', '<Alt+ArrowDown>', 'R(A(a b(x c) d) B(e) C)'],
  ['down', 'd', '<Alt+ArrowLeft>', 'R(A(a b(x) d c) B(e) C)'],
  ['rows', 'B C', '<Tab>', 'R(A(a b(x) c d B(e) C))'],
  ['rows', 'b x c', '<Shift+Tab>', 'R(A(a d) b(x) c B(e) C)'],
  ['rows', 'e', '<Alt+ArrowUp>', 'R(A(a b(x) c d e) B C)'],
  ['rows', 'c d', '<Alt+ArrowDown>', 'R(A(a b(x)) B(c d e) C)'],
  ['rows', 'c d', '<Mod+Enter>', 'R(A(a b(x) (c d)) B(e) C)'],
  ['right', 'x b a B', '<Mod+d>', 'R(A(a b(x) a b(x) c d) B(e) B(e) C)'],
  ['right', 'b', 'unwrap', 'R(A(a x c d) B(e) C)'],
  ['right', 'A b R', 'unwrap', 'R(a x c d B(e) C)'],
])(
  'in %s with %s selected, %s is one undo step',
  async (view, selectedTexts, operation, expectedNotation) => {
    const editor = await createTypingHarness(
      NOTATION,
      ...selectedTexts.split(' '),
    );
    if (view === 'rows') {
      editor.dispatch(editorActions.setOutlineOpen(true));
    } else {
      editor.runCommand(setMapStyle({ layout: view }));
    }

    runOperation(editor, operation);
    expect(editor.getNotation()).toBe(expectedNotation);
    editor.pressKey('я', { code: 'KeyZ', ctrlKey: true });
    expect(editor.getNotation()).toBe(NOTATION);
  },
);

it.each([
  ['<Alt+ArrowRight>', 'R(A(a(p(q))) B(b(x(y))))'],
  ['<Alt+ArrowLeft>', 'R(A(a(p) q) B(b(x) y))'],
  ['<Alt+ArrowUp>', 'R(A(a(q p)) B(b(y x)))'],
])(
  'applies %s to nodes of unrelated parents',
  async (keys, expectedNotation) => {
    const editor = await createTypingHarness(
      'R(A(a(p q)) B(b(x y)))',
      'q',
      'y',
    );
    editor.runCommand(setMapStyle({ layout: 'right' }));
    editor.typeKeys(keys);
    expect(editor.getNotation()).toBe(expectedNotation);
  },
);

it.each([
  '<Mod+/>',
  '<Mod+b>',
  '<Mod+Shift+Enter>',
  '<Mod+Enter>',
  '<Alt+ArrowRight>',
])('applies %s to the nodes of a selection that ends in a note', async keys => {
  const readResult = async (...selectedTexts) => {
    const editor = await createTypingHarness(NOTATION);
    editor.addNote('C', 'memo');
    editor.selectTexts(...selectedTexts);
    editor.typeKeys(keys);
    const { collapsed, textStyles, taskState } = editor.getNode('b').record;
    return [editor.getNotation(), collapsed, textStyles, taskState];
  };
  const result = await readResult('b', 'memo');
  expect(result).toEqual(await readResult('b'));
  expect(result).not.toEqual(await readResult());
});

it('offers the marker for a selection without a colourable node', async () => {
  const editor = await createTypingHarness(NOTATION, 'R');
  expect(selectCanColorSelection(editor.getState())).toBe(false);

  editor.addNote('C', 'memo');
  editor.selectTexts('R', 'memo');
  expect(selectCanColorSelection(editor.getState())).toBe(true);
});

it.each([
  ['x C', 'promote'],
  ['a d', 'demote'],
  ['R', 'insertParent'],
  ['R', 'duplicate'],
  ['R', 'unwrap'],
  ['b', 'sort'],
])('with %s selected, rejects %s whole', async (selectedTexts, operation) => {
  const editor = await createTypingHarness(
    NOTATION,
    ...selectedTexts.split(' '),
  );
  const expectedDocument = editor.getDocument();
  runOperation(editor, operation);
  expect(editor.getDocument()).toBe(expectedDocument);
});

it('gives a root child its colour and side back after Indent and Outdent', async () => {
  const editor = await createTypingHarness('R(A B C)', 'C');
  editor.dispatch(editorActions.setOutlineOpen(true));
  editor.dispatch(colorSelection('brown'));
  editor.typeKeys('<Tab>');
  expect(editor.getNode('C')).toMatchObject({ markerColor: 'sky', side: 'L' });
  editor.typeKeys('<Shift+Tab>');
  expect(editor.getNode('C')).toMatchObject({
    markerColor: 'brown',
    side: 'R',
  });
});

it.each([
  ['a', 'b', 'b', 'demote', 'R(A(a(b[why](x)) c d) B(e) C)'],
  ['x', 'A', 'x', 'promote', 'R(A(a b x[why] c d) B(e) C)'],
  ['A', 'x', 'b', 'unwrap', 'R(A(a x[why] c d) B(e) C)'],
])(
  'turns the arrow from %s to %s into a note when %s runs %s',
  async (fromText, toText, text, operation, expectedNotation) => {
    const editor = await createTypingHarness(NOTATION, text);
    editor.addArrow(fromText, toText, 'why');
    runOperation(editor, operation);
    expect([editor.getNotation(), editor.getTree().relations]).toEqual([
      expectedNotation,
      [],
    ]);

    // The toast undoes its own step, and keeps a later one.
    editor.setText('C', 'D');
    jest.mocked(showToast).mock.lastCall[0].action.onPress();
    expect(editor.getNotation()).toBe(NOTATION.replace('C', 'D'));
    expect(editor.getTree().relations).toMatchObject([{ label: 'why' }]);
  },
);

it.each([
  ['en', 'R', 'R(ärm Item2 item10 zoo)'],
  ['sv', 'R', 'R(Item2 item10 zoo ärm)'],
  ['en', 'zoo ärm', 'R(ärm item10 zoo Item2)'],
])(
  'sorts in locale %s with %s selected',
  async (locale, texts, expectedNotation) => {
    const editor = await createTypingHarness('R(zoo item10 ärm Item2)');
    editor.runCommand(sortNodes(texts.split(' ').map(editor.getId), locale));
    expect(editor.getNotation()).toBe(expectedNotation);
  },
);

describe('a selection of a node, its descendant, its note and another note', () => {
  const DECORATED_NOTATION = 'R(A(a b[own](x) c d) B(e) C[other])';
  let editor;
  beforeEach(async () => {
    editor = await createTypingHarness(NOTATION);
    editor.addNote('b', 'own');
    editor.addNote('C', 'other');
    editor.selectTexts('e', 'own', 'other', 'b', 'x');
  });
  const getNote = id => editor.getDocument().decorations.get(id);

  it('is dropped at the marked index', () => {
    editor.dispatch(
      dropNode(editor.getId('e'), { parentId: editor.getId('A'), index: 3 }),
    );
    expect(editor.getNotation()).toBe('R(A(a c b[own](x) e d) B C[other])');
  });

  it('is displaced once', () => {
    editor.dispatch(dropNode(editor.getId('x'), null, { x: 30, y: 0 }));
    expect(
      ['b', 'x', 'e'].map(text => editor.getNode(text).record.offsetX),
    ).toEqual([30, 0, 30]);
    expect([getNote('own').dx, getNote('other').dx]).toEqual([0, 30]);
  });

  it('takes a marker colour', () => {
    editor.dispatch(colorSelection('green'));
    expect(
      ['b', 'x', 'e', 'c'].map(text => editor.getNode(text).markerColor),
    ).toEqual(['green', 'green', 'green', 'red']);
    expect(getNote('other').color).toBe('green');
  });

  it('folds, and unfolds again', () => {
    editor.typeKeys('<Mod+/>');
    expect([
      editor.getNode('x').visibleIndex,
      editor.getSelectedText(),
    ]).toEqual([-1, 'b']);
    editor.typeKeys('<Mod+/>');
    expect(editor.getNode('b').record.collapsed).toBe(false);
  });

  it('is duplicated, and the copies are selected', () => {
    editor.typeKeys('<Mod+d>');
    expect(editor.getNotation()).toBe(
      'R(A(a b[own](x) b[own](x) c d) B(e e) C[other][other])',
    );
    editor.dispatch(deleteSelection());
    expect(editor.getNotation()).toBe(DECORATED_NOTATION);
    expect(getNote('other').deletedAt).toBeNull();
  });

  it('is cut and pasted with its arrows', async () => {
    editor.addArrow('x', 'd', 'why');
    editor.setText('e', '<e>&');
    const content = editor.dispatch(captureSelection('cut'));
    expect(content).toMatchObject({
      text: 'b\n\tx\n<e>&\nother',
      html: '<ul><li>b<ul><li>x</li></ul></li><li>&lt;e&gt;&amp;</li></ul>',
    });
    expect(editor.getNotation()).toBe('R(A(a c d) B C)');

    editor.selectNode('a');
    await editor.dispatch(
      handlePasteEvent(content, { text: '', remainingText: '' }),
    );
    expect(editor.getNotation()).toBe('R(A(a[other](b[own](x) <e>&) c d) B C)');
    expect(editor.getTree().relations).toMatchObject([
      {
        fromNodeId: editor.getId('x'),
        toNodeId: editor.getId('d'),
        label: 'why',
      },
    ]);
  });
});

it('opens a copy of a subtree as a new map in the same style', async () => {
  const editor = await createTypingHarness(NOTATION, 'A');
  editor.addNote('A', 'note');
  editor.addArrow('a', 'x', 'why');
  editor.runCommand(setMapStyle({ layout: 'down' }));
  const sourceId = editor.getDocument().map.id;

  runOperation(editor, 'createMapFromNode');
  const { map, root, relations } = editor.getTree();
  expect(editor.getNotation()).toBe('A[note](a b(x) c d)');
  expect(map).toMatchObject({
    id: editor.getState().editor.requestedMapId,
    title: 'A',
    layout: 'down',
  });
  expect(new Set(root.children.map(node => node.markerColor)).size).toBe(4);
  expect(relations).toHaveLength(1);
  await editor.openMap(sourceId);
  expect(editor.getNotation()).toBe('R(A[note](a b(x) c d) B(e) C)');
});

it('replaces in nodes, notes and labels at once, or nowhere when one gets too long', async () => {
  const editor = await createTypingHarness('Cell(cells B)');
  editor.addNote('B', 'cell');
  editor.addArrow('B', 'cells', 'a cell');
  const elements = listSearchEntries(editor.getTree()).map(
    ({ element }) => element,
  );

  editor.dispatch(replaceAllText(elements, 'cell', 'x'.repeat(40)));
  editor.dispatch(replaceAllText(elements, 'cell', 'atom'));
  expect(editor.getNotation()).toBe('atom(atoms B[atom])');
  expect(editor.getTree().relations).toMatchObject([{ label: 'a atom' }]);
  editor.typeKeys('<Mod+z>');
  expect(editor.getNotation()).toBe('Cell(cells B[cell])');
});
