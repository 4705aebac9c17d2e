import type { MoveDirection } from '@features/edit-outline/lib/findMovePosition';
import type { KeyDownEvent } from '@shared/lib/keyboard/createKeyDownProps';
import type { TextRange } from '@shared/lib/text/findInsertedRange';

export type RowAction =
  | MoveDirection
  | 'split'
  | 'join'
  | 'remove'
  | 'focusPrevious'
  | 'focusNext'
  | 'toggleCollapsed'
  | 'undo'
  | 'redo'
  | 'close';

type CaretState = {
  selection: TextRange;
  textLength: number;
  isMultiline: boolean;
};

/** Returns the action for a key, or `undefined` when the text input handles it. */
export function resolveRowKey(
  event: Partial<KeyDownEvent>,
  { selection, textLength, isMultiline }: CaretState,
): RowAction | undefined {
  const { key = '', altKey, shiftKey } = event;
  if (event.ctrlKey || event.metaKey) {
    const actionsByKey: Record<string, RowAction> = {
      z: shiftKey ? 'redo' : 'undo',
      y: 'redo',
      '/': 'toggleCollapsed',
    };
    // Windows reports AltGr, which types characters, as Ctrl+Alt.
    return altKey ? undefined : actionsByKey[key.toLowerCase()];
  }
  const leavesRowAt = (edgeIndex: number) =>
    !shiftKey && (!isMultiline || selection.start === edgeIndex);
  switch (key) {
    case 'Enter':
      return shiftKey ? undefined : 'split';
    case 'Backspace':
      if (textLength === 0) {
        return 'remove';
      }
      return selection.end === 0 ? 'join' : undefined;
    case 'Tab':
      return shiftKey ? 'outdent' : 'indent';
    case 'Escape':
      return 'close';
    case 'ArrowUp':
      if (altKey) {
        return 'up';
      }
      return leavesRowAt(0) ? 'focusPrevious' : undefined;
    case 'ArrowDown':
      if (altKey) {
        return 'down';
      }
      return leavesRowAt(textLength) ? 'focusNext' : undefined;
    default:
      return undefined;
  }
}
