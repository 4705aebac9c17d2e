import { useLayoutEffect } from 'react';

import { handleKeyPress } from '@entities/editor/model/actions/handleKeyPress';
import type { ActionTable } from '@entities/editor/model/actions/types';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { formatKeyPress } from '@shared/lib/keyboard/formatKeyPress';
import { hasAppleKeyboard } from '@shared/lib/keyboard/hasAppleKeyboard';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';
import { useAppDispatch } from '@shared/lib/store/hooks';

import {
  focusSearchField,
  getFocusScope,
  isModalOpen,
} from '../lib/focusScope.web';
import { useCanvasFocus } from './useCanvasFocus.web';

/** In Apple's text fields, Control with a letter moves the caret or deletes. */
function isAppleEditingKey({ ctrlKey, target }: KeyboardEvent): boolean {
  return (
    ctrlKey &&
    hasAppleKeyboard() &&
    target instanceof HTMLTextAreaElement &&
    target.value !== ''
  );
}

/** Runs the actions of the keys that are pressed on the canvas and in the text view. */
export function useCanvasKeyboard(
  actionTable: ActionTable,
  hasMap: boolean,
  canTakeFocus: boolean,
): void {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenFocused() && hasMap;
  useCanvasFocus(isActive, canTakeFocus);

  useLayoutEffect(() => {
    if (!isActive) {
      return;
    }
    const handleKeyDown = (event: KeyboardEvent) => {
      if (
        !isComposingKey(event) &&
        !isAppleEditingKey(event) &&
        !isModalOpen() &&
        dispatch(
          handleKeyPress(actionTable, event, getFocusScope(event.target)),
        )
      ) {
        event.preventDefault();
        event.stopPropagation();
        // Mod+F returns to a find bar that is already open.
        if (formatKeyPress(event) === 'Mod+f') {
          focusSearchField();
        }
      }
    };
    // TextInput stops the propagation of key events.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [actionTable, dispatch, isActive]);
}
