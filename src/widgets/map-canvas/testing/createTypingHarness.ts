import { selectionActions } from '@entities/editor/model/selectionSlice';
import { addDecoration } from '@entities/map/model/commands/decorationCommands';
import { addRelation } from '@entities/map/model/commands/relationCommands';
import { selectInputText } from '@features/edit-node/model/textEditThunks';

import { handleInputChange } from '../model/handleInputChange';
import { createEditorHarness } from './createEditorHarness';

/** Adds a keyboard and the canvas's text input to the editor harness. */
export async function createTypingHarness(notation, ...selectedTexts) {
  const editor = await createEditorHarness(notation);
  const insertText = text =>
    editor.dispatch(
      handleInputChange(selectInputText(editor.getState()) + text),
    );

  /** `sequence` is text with keys in angle brackets, such as `a<Tab>b<Mod+z>`. */
  const typeKeys = sequence => {
    for (const [token, combination] of sequence.matchAll(/<(.+?)>|./g)) {
      const parts = combination?.split('+') ?? [token];
      const key = parts.at(-1);
      const isPrevented = editor.pressKey(key, {
        ctrlKey: parts.includes('Mod'),
        altKey: parts.includes('Alt'),
        shiftKey: parts.includes('Shift'),
      });
      if (!isPrevented && (!combination || key === 'Enter')) {
        insertText(combination ? '\n' : key);
      }
    }
  };

  /** Selects nodes and notes by their texts. */
  const selectTexts = (...texts) =>
    editor.dispatch(
      selectionActions.setElements(
        texts.map(text => {
          const note = editor
            .getTree()
            .decorations.find(({ record }) => record.text === text);
          return note
            ? { kind: 'decoration', id: note.record.id }
            : { kind: 'node', id: editor.getId(text) };
        }),
      ),
    );
  selectTexts(...selectedTexts);

  return {
    ...editor,
    insertText,
    typeKeys,
    selectTexts,
    getNode: text => editor.getTree().nodesById.get(editor.getId(text)),
    addNote: (nodeText, text) =>
      editor.runCommand(
        addDecoration({
          id: text,
          kind: 'note',
          text,
          color: 'pink',
          nodeId: editor.getId(nodeText),
          dx: 0,
          dy: 60,
        }),
      ),
    addArrow: (fromText, toText, label) =>
      editor.runCommand(
        addRelation({
          id: `${fromText}-${toText}`,
          fromNodeId: editor.getId(fromText),
          toNodeId: editor.getId(toText),
          label,
        }),
      ),
  };
}
