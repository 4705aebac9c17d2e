import { editorActions } from '@entities/editor/model/editorSlice';
import { selectAllElements } from '@entities/editor/model/selectionThunks';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import { deleteSelection } from '@features/edit-node/model/deletionThunks';
import { writeInputText } from '@features/edit-node/model/textEditThunks';
import { createEditorHarness } from '@widgets/map-canvas/testing/createEditorHarness';

const NOTATION = 'R(A(A1 A2 A3) B(B1) C(C1))';

async function createKeyboard(selectedText) {
  const editor = await createEditorHarness(NOTATION);
  editor.selectNode(selectedText);
  return editor;
}

describe('the keys of the action table', () => {
  it.each([
    ['balanced', 'R', 'ArrowLeft', 'B'],
    ['balanced', 'B', 'ArrowLeft', 'B1'],
    ['balanced', 'B', 'ArrowRight', 'R'],
    ['balanced', 'A', 'ArrowRight', 'A2'],
    ['balanced', 'A', 'ArrowDown', 'C'],
    ['balanced', 'A3', 'ArrowDown', 'C1'],
    ['balanced', 'A1', 'ArrowUp', 'A1'],
    ['right', 'A', 'ArrowDown', 'B'],
    ['left', 'A1', 'ArrowRight', 'A'],
    ['down', 'A', 'ArrowRight', 'B'],
    ['down', 'B', 'ArrowDown', 'B1'],
    ['down', 'B', 'ArrowUp', 'R'],
  ])(
    'in the %s layout moves from %s with %s to %s',
    async (layout, text, key, expectedText) => {
      const editor = await createKeyboard(text);
      editor.runCommand(setMapStyle({ layout }));

      editor.pressKey(key);

      expect(editor.getSelectedText()).toBe(expectedText);
    },
  );

  it('reorders a root child among those on its side', async () => {
    const editor = await createKeyboard('A');

    editor.pressKey('ArrowDown', { altKey: true });

    expect(editor.getNotation()).toBe('R(B(B1) C(C1) A(A1 A2 A3))');
  });

  it('undoes a new node with its text, and selects its parent', async () => {
    const editor = await createKeyboard('B1');
    editor.pressKey('Enter');
    editor.dispatch(writeInputText('x'));
    editor.dispatch(writeInputText('xy'));
    expect(editor.getNotation()).toContain('B(B1 xy)');
    editor.pressKey('Enter');

    editor.pressKey('z', { metaKey: true });

    expect(editor.getNotation()).toBe(NOTATION);
    expect(editor.getSelectedText()).toBe('B');
  });

  it('moves the selection out of a subtree that undo collapses', async () => {
    const editor = await createKeyboard('A');
    editor.pressKey('/', { ctrlKey: true });
    editor.pressKey('/', { ctrlKey: true });
    editor.selectNode('A1');

    editor.pressKey('z', { ctrlKey: true });

    expect(editor.getSelectedText()).toBe('A');
  });

  it('reveals a subtree that undo restores, and its parent on redo', async () => {
    const editor = await createKeyboard('B');
    const getRevealedId = () =>
      editor.getState().editor.viewportRequest.element.id;
    editor.selectNode('A');
    editor.dispatch(deleteSelection());

    editor.pressKey('z', { ctrlKey: true });
    expect(getRevealedId()).toBe(editor.getId('A'));
    editor.pressKey('y', { ctrlKey: true });
    expect(getRevealedId()).toBe(editor.getId('R'));
  });

  it('opens the export sheet with Mod+E', async () => {
    const editor = await createKeyboard('A');

    editor.pressKey('e', { ctrlKey: true });

    expect(editor.getState().editor.dialog).toEqual({ kind: 'export' });
  });

  it.each([
    ['a letter', 'q', {}],
    ['an AltGr character', '@', { ctrlKey: true, altKey: true }],
  ])(
    'opens the editor for %s and leaves the key to it',
    async (_name, key, modifiers) => {
      const editor = await createKeyboard('A');

      expect(editor.pressKey(key, modifiers)).toBe(false);

      expect(editor.getState().editor.textEdit.draftText).toBe('');
      expect(editor.getNotation()).toBe(NOTATION);
    },
  );

  it('recognizes a shortcut on a Cyrillic layout', async () => {
    const editor = await createKeyboard('A');

    editor.pressKey('а', { code: 'KeyF', ctrlKey: true });

    expect(editor.getState().editor.isFindOpen).toBe(true);
  });

  it('folds on a layout on which the slash needs Shift', async () => {
    const editor = await createKeyboard('A');

    editor.pressKey('/', { ctrlKey: true, shiftKey: true });

    expect(editor.getScene().nodesById.has(editor.getId('A1'))).toBe(false);
  });

  it.each(['control', 'field'])(
    'leaves editing keys to a focused %s',
    async focusScope => {
      const editor = await createKeyboard('A');

      for (const key of ['Tab', 'Enter', ' ', 'Delete', 'ArrowDown', 'q']) {
        expect(editor.pressKey(key, {}, focusScope)).toBe(false);
      }
      expect(editor.getState().editor.textEdit).toBeNull();
    },
  );

  it.each(['map', 'control'])(
    'leaves the row selection, Find and the text view in turn, in scope %s',
    async focusScope => {
      const editor = await createKeyboard('A');
      editor.dispatch(editorActions.setOutlineOpen(true));
      editor.dispatch(editorActions.setFindOpen(true));
      editor.dispatch(selectAllElements());

      const states = [1, 2, 3].map(() => {
        editor.pressKey('Escape', {}, focusScope);
        const { selection, editor: state } = editor.getState();
        return [
          selection.elements.length,
          state.isFindOpen,
          state.isOutlineOpen,
        ];
      });
      expect(states).toEqual([
        [1, true, true],
        [1, false, true],
        [1, false, false],
      ]);
    },
  );

  it('leaves the tool, then clears the selection, then releases Tab', async () => {
    const editor = await createKeyboard('A');
    editor.setTool({ kind: 'note' });

    editor.pressKey('Escape');
    expect(editor.getState().editor.tool.kind).toBe('select');
    expect(editor.getSelectedText()).toBe('A');
    editor.pressKey('Escape');

    expect(editor.pressKey('Tab')).toBe(false);
  });
});
