import { editorActions } from '@entities/editor/model/editorSlice';
import { describeTextChange } from '@shared/lib/text/describeTextChange';
import { showToast } from '@shared/ui/showToast';
import { createTypingHarness } from '@widgets/map-canvas/testing/createTypingHarness';

import { resolveRowKey } from '../lib/resolveRowKey';
import { performRowAction } from './performRowAction';
import { changeRowText } from './rowInputThunks';

jest.mock('@shared/ui/showToast');

async function openTextView(notation) {
  const editor = await createTypingHarness(notation);
  editor.dispatch(editorActions.setOutlineOpen(true));
  const pressRowKey = (text, key, start, end = start) => {
    const selection = { start, end };
    const action = resolveRowKey(
      { key },
      { selection, textLength: text.length },
    );
    return editor.dispatch(
      performRowAction(action, editor.getId(text), selection),
    );
  };
  return { ...editor, pressRowKey };
}

it.each([
  ['R(AB(C))', 'AB', 'Enter', [1], 'R(A(C) B)'],
  ['R(AB(C))', 'AB', 'Enter', [2], 'R(AB(C) )'],
  ['R(AB(C))', 'AB', 'Enter', [0], 'R( AB(C))'],
  ['Root(A)', 'Root', 'Enter', [2], 'Ro(ot A)'],
  ['Root(A)', 'Root', 'Enter', [0], 'Root( A)'],
  ['R(ABC)', 'ABC', 'Enter', [1, 2], 'R(A C)'],
  ['R(ABC)', 'ABC', 'Enter', [0, 2], 'R( C)'],
  ['R(A B)', 'B', 'Backspace', [0], 'R(AB)'],
  ['R(A B(C))', 'B', 'Backspace', [0], 'R(AB(C))'],
  ['R(A(B(C) D))', 'B', 'Backspace', [0], 'R(AB(C D))'],
  ['R(A(C) B(D))', 'B', 'Backspace', [0], 'R(A(CB(D)))'],
  ['R(A B(C))', 'A', 'Delete', [1], 'R(AB(C))'],
  ['R(A(B C))', 'A', 'Delete', [1], 'R(AB(C))'],
  ['R(A)', 'A', 'Delete', [1], 'R(A)'],
  ['R(A)', 'R', 'Backspace', [0], 'R(A)'],
])(
  'in %s, row %s takes %s at %j',
  async (notation, text, key, selection, expectedNotation) => {
    const editor = await openTextView(notation);
    editor.pressRowKey(text, key, ...selection);
    expect(editor.getNotation()).toBe(expectedNotation);
    editor.typeKeys('<Mod+z>');
    expect(editor.getNotation()).toBe(notation);
  },
);

it.each([
  ['B', 'Backspace', 0],
  ['A', 'Delete', 1],
])(
  'rejoins a split row across its children from %s with %s',
  async (text, key, caretIndex) => {
    const editor = await openTextView('R(AB(C))');
    editor.pressRowKey('AB', 'Enter', 1);
    const caret = editor.pressRowKey(text, key, caretIndex);
    expect(editor.getNotation()).toBe('R(AB(C))');
    expect(caret).toEqual({ nodeId: editor.getId('AB'), caretIndex: 1 });
  },
);

it('rejects a join over the length limit', async () => {
  const notation = `R(${'a'.repeat(500)} B)`;
  const editor = await openTextView(notation);
  editor.pressRowKey('B', 'Backspace', 0);
  expect(editor.getNotation()).toBe(notation);
});

it('keeps the notes, arrows and labels of joined rows', async () => {
  const editor = await openTextView('R(A B(C) D)');
  editor.addNote('B', 'note');
  editor.addArrow('A', 'B', 'self');
  editor.addArrow('A', 'C', 'child');
  editor.addArrow('B', 'D', 'kept');
  editor.pressRowKey('B', 'Backspace', 0);
  expect(editor.getNotation()).toMatch(
    /^R\(AB(\[note\]|\[self\]){2}\(C\[child\]\) D\)$/,
  );
  expect(editor.getTree().relations).toMatchObject([
    { fromNodeId: editor.getId('AB'), label: 'kept' },
  ]);
});

it('keeps the children and notes of an empty row, and offers to undo the loss of its arrows', async () => {
  const editor = await openTextView('R(A B(C D) E)');
  editor.addNote('B', 'note');
  editor.addArrow('B', 'E', 'why');
  editor.setText('B', '');
  editor.pressRowKey('', 'Backspace', 0);
  expect(editor.getNotation()).toBe('R[note](A C D E)');

  const [toast] = jest.mocked(showToast).mock.lastCall;
  expect(toast.message).toBe('Removed 1 arrow.');
  toast.action.onPress();
  expect(editor.getTree().relations).toMatchObject([{ label: 'why' }]);
});

it.each([
  [0, 3, 'R(one(two))'],
  [1, 3, 'R(O(one(two)))'],
])(
  'replaces the text from %i to %i with pasted rows',
  async (start, end, expectedNotation) => {
    const editor = await openTextView('R(Old)');
    const change = describeTextChange(
      'Old',
      `${'Old'.slice(0, start)}one\n\ttwo`,
      500,
      { start, end },
    );
    editor.dispatch(changeRowText(editor.getId('Old'), change));
    await new Promise(setImmediate);
    expect(editor.getNotation()).toBe(expectedNotation);
    editor.typeKeys('<Mod+z>');
    expect(editor.getNotation()).toBe('R(Old)');
  },
);
