import { MAX_NODE_COUNT } from '@abstract/records/limits';
import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import { captureSelection } from '@features/copy-node/model/copyThunks';
import { handlePasteEvent } from '@features/copy-node/model/pasteThunks';
import {
  addChildToSelection,
  addSiblingToEditedParent,
} from '@features/edit-node/model/addNodeThunks';
import { collapseMapToDepth } from '@features/edit-node/model/collapseThunks';
import {
  deleteSelection,
  unwrapSelection,
} from '@features/edit-node/model/deletionThunks';
import { selectInputText } from '@features/edit-node/model/textEditThunks';
import { replaceText } from '@features/search-maps/model/replaceText';
import { revealSearchMatch } from '@widgets/map-canvas/model/revealSearchMatch';
import { createTypingHarness } from '@widgets/map-canvas/testing/createTypingHarness';

jest.mock('@shared/ui/showToast');

it.each([
  ['<Enter>pols<Mod+z>polls', 'R(A(B polls C))'],
  ['<Enter>pols<Mod+z><Mod+Shift+z>!', 'R(A(B pols! C))'],
  ['<Enter>pols<Mod+z><Mod+z>', 'R(A(B C))'],
  ['<Enter>pols<Mod+z><Mod+z><Mod+y><Mod+y>', 'R(A(B pols C))'],
  [
    '<Enter>po<Mod+b>ls<Mod+z><Mod+z><Mod+z><Mod+y><Mod+y><Mod+y>',
    'R(A(B pols C))',
  ],
  ['<Enter>pols<Mod+z><Mod+z>polls', 'R(A(B polls C))'],
  ['<Enter>pols<Enter><Mod+z>polls', 'R(A(B polls C))'],
  ['<Enter>pols<Enter><Mod+z><Enter>polls', 'R(A(B polls C))'],
  ['<Enter>pols<Mod+z>polls<Enter><Mod+z>', 'R(A(B C))'],
  ['<Tab>x<Tab>y<Enter><Mod+z><Mod+z>z', 'R(A(B(z) C))'],
  ['<Enter>x<Enter><Enter>y<Enter><Mod+z><Mod+z>z', 'R(A(B z C))'],
  ['<F2>xx<Mod+z>2', 'R(A(B2 C))'],
  ['x<Mod+z>2', 'R(A(B2 C))'],
  ['<Shift+Enter>x', 'R(A(x B C))'],
  ['<Alt+Enter>', 'R(A(B C))'],
  ['<Tab>x<Shift+Tab>y', 'R(A(B xy C))'],
])('types %s on B', async (sequence, expectedNotation) => {
  const editor = await createTypingHarness('R(A(B C))', 'B');
  editor.typeKeys(sequence);
  expect(editor.getNotation()).toBe(expectedNotation);
});

it('changes nothing for the keys that follow a rejected add', async () => {
  const editor = await createTypingHarness('R(A B)', 'A');
  const nodes = Array(MAX_NODE_COUNT - 4).fill({ text: 'x', children: [] });
  editor.runCommand(
    insertOutline({
      parentId: editor.getId('B'),
      outline: { nodes, relations: [] },
    }),
  );
  editor.typeKeys('<Tab>last');
  const expectedDocument = editor.getDocument();

  editor.typeKeys('<Tab>one mox<Backspace>re<Enter><Enter>next');
  expect(editor.getDocument()).toBe(expectedDocument);
  expect(editor.getState().editor.dialog).toBeNull();

  editor.typeKeys('<F2>!');
  expect(editor.getSelectedText()).toBe('last!');
});

it('selects the node that Add opens, and keeps its parent as the target', async () => {
  const editor = await createTypingHarness('R(A)', 'A');
  editor.dispatch(addChildToSelection());
  editor.typeKeys('a');
  expect(editor.getSelectedText()).toBe('a');

  editor.dispatch(addChildToSelection());
  editor.typeKeys('b<Enter>');
  editor.dispatch(addChildToSelection());
  editor.typeKeys('c<Enter><Enter>d');
  expect(editor.getNotation()).toBe('R(A(a b c d))');
});

it('moves an empty node up a level instead of adding another', async () => {
  const editor = await createTypingHarness('R(A(B) C)', 'B');
  editor.typeKeys('<Tab>x');
  editor.dispatch(addSiblingToEditedParent());
  editor.dispatch(addSiblingToEditedParent());
  editor.typeKeys('y');
  editor.dispatch(addChildToSelection());
  editor.typeKeys('z<Enter>');
  expect(editor.getNotation()).toBe('R(A(B(x)) y C z)');

  editor.typeKeys('<Mod+z><Mod+z>');
  expect(editor.getNotation()).toBe('R(A(B(x)) C)');
});

describe.each(['paste event', 'text change'])('a %s', source => {
  async function pasteText(editor, text) {
    const fieldText = selectInputText(editor.getState());
    const field = { text: fieldText, remainingText: fieldText };
    if (
      source === 'text change' ||
      !editor.dispatch(handlePasteEvent({ text }, field))
    ) {
      editor.insertText(text);
    }
    await new Promise(setImmediate);
  }

  it.each([
    ['R(A(a b) B)', 'R(B(A![note](a b) next))'],
    ['R(Leaf B)', 'R(B(Leaf![note] next))'],
  ])(
    'replaces an empty new node with the cut in %s, and typing continues',
    async (notation, expectedNotation) => {
      const cutText = /\((\w+)/.exec(notation)[1];
      const editor = await createTypingHarness(notation, cutText);
      editor.addNote(cutText, 'note');
      const { text } = editor.dispatch(captureSelection('cut'));
      editor.selectNode('B');
      editor.typeKeys('<Tab>');
      await pasteText(editor, text);
      editor.typeKeys('!<Enter><Enter>next');
      expect(editor.getNotation()).toBe(expectedNotation);
    },
  );

  it.each([
    [
      'Physics\n- Waves\n  - Light\n- Forces\n',
      'Physics(Waves(Light) Forces)',
      'Physics',
    ],
    ['Waves\nForces', '(Waves Forces)', ''],
  ])(
    'makes %j the map in an empty root',
    async (text, expectedNotation, expectedTitle) => {
      const editor = await createTypingHarness('R', 'R');
      editor.setText('R', '');
      editor.typeKeys('<F2>');
      await pasteText(editor, text);
      expect(editor.getNotation()).toBe(expectedNotation);
      expect(editor.getDocument().map.title).toBe(expectedTitle);

      editor.typeKeys('<Mod+z>');
      expect(editor.getNotation()).toBe('');
    },
  );

  it('stays text in a label that has text, within the length limit', async () => {
    const editor = await createTypingHarness('R(A)', 'A');
    editor.typeKeys('<F2>');
    await pasteText(editor, 'one\ntwo\n');
    await pasteText(editor, 'x'.repeat(1_000_000));
    const expectedText = 'Aone\ntwo'.padEnd(
      source === 'text change' ? 500 : 0,
      'x',
    );
    expect(editor.getNotation()).toBe(`R(${expectedText})`);
    expect(selectInputText(editor.getState())).toBe(expectedText);
  });

  it('keeps a long line in the details of an empty node', async () => {
    const editor = await createTypingHarness('R', 'R');
    const text = `${'word '.repeat(300)}end`;
    editor.typeKeys('<Tab>');
    await pasteText(editor, text);
    expect(editor.getTree().nodes.map(({ record }) => record.details)).toEqual([
      undefined,
      text,
    ]);
  });
});

it('continues typing from the result of a replacement in the open label', async () => {
  const editor = await createTypingHarness('R(Lamp)', 'Lamp');
  const element = { kind: 'node', id: editor.getId('Lamp') };
  editor.typeKeys('<F2>s');
  editor.dispatch(replaceText([element], 'Lamp', 'Light'));
  editor.typeKeys('!');
  expect(editor.getNotation()).toBe('R(Lights!)');
});

it.each([
  ['decoration', 'note', ''],
  ['decoration', 'note', '<F2>'],
  ['relation', 'B-C', ''],
  ['relation', 'B-C', '<F2>'],
])(
  'edits no %s that an undo folds away (%s, after "%s")',
  async (kind, id, sequence) => {
    const editor = await createTypingHarness('R(A(B C))');
    editor.addNote('B', 'note');
    editor.addArrow('B', 'C', 'label');
    editor.runCommand(collapseNode(editor.getId('A'), true));
    editor.dispatch(revealSearchMatch({ kind, id }));
    editor.typeKeys(`${sequence}<Mod+z>`);
    const document = editor.getDocument();

    editor.typeKeys('x<Delete>');
    expect(editor.getDocument()).toBe(document);
  },
);

it('replaces no label that a command has folded away', async () => {
  const editor = await createTypingHarness('R(A(B))', 'B');
  editor.runCommand(collapseNode(editor.getId('A'), true));
  editor.typeKeys('x');
  expect(editor.getNotation()).toBe('R(A(B))');
});

it.each([
  ['a cut', captureSelection('cut'), 'R(A(B x D))'],
  ['a deletion', deleteSelection(), 'R(A(B x D))'],
  ['an unwrap', unwrapSelection(), 'R(A(B x E D))'],
  ['a fold to level 1', collapseMapToDepth(1), 'R(A(B C(E) D x))'],
])(
  'types a new node, not over the one that %s selects',
  async (_name, thunk, expectedNotation) => {
    const editor = await createTypingHarness('R(A(B C(E) D))', 'C');
    editor.dispatch(thunk);
    editor.typeKeys('x');
    expect(editor.getNotation()).toBe(expectedNotation);
  },
);
