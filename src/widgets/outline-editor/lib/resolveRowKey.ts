import {
  formatKeyPress,
  type KeyPress,
} from '@shared/lib/keyboard/formatKeyPress';
import type { TextRange } from '@shared/lib/text/findInsertedRange';

export type RowAction =
  | 'split'
  | 'joinPrevious'
  | 'joinNext'
  | 'focusPrevious'
  | 'focusNext'
  | 'extendPrevious'
  | 'extendNext'
  | 'selectAll';

type CaretState = {
  selection: TextRange;
  textLength: number;
  isMultiline: boolean;
  hasSelectedRows: boolean;
};

/**
 * Returns the action for a key whose meaning depends on the caret, or
 * `undefined` when the text input handles it. The action table has the others.
 */
export function resolveRowKey(
  event: Partial<KeyPress>,
  {
    selection: { start, end },
    textLength,
    isMultiline,
    hasSelectedRows,
  }: CaretState,
): RowAction | undefined {
  const isAtStart = hasSelectedRows || start === 0;
  const isAtEnd = hasSelectedRows || end === textLength;
  const hasCaret = hasSelectedRows || start === end;
  const actionsByKey: Record<string, RowAction | false> = {
    Enter: 'split',
    Backspace: hasCaret && isAtStart && 'joinPrevious',
    Delete: hasCaret && isAtEnd && 'joinNext',
    ArrowUp: (!isMultiline || isAtStart) && 'focusPrevious',
    ArrowDown: (!isMultiline || isAtEnd) && 'focusNext',
    'Shift+ArrowUp': (!isMultiline || isAtStart) && 'extendPrevious',
    'Shift+ArrowDown': (!isMultiline || isAtEnd) && 'extendNext',
    // An empty row does not count as selected text, so Mod+A then typing is safe.
    'Mod+a': isAtStart && isAtEnd && textLength > 0 && 'selectAll',
  };
  return actionsByKey[formatKeyPress(event as KeyPress)] || undefined;
}
