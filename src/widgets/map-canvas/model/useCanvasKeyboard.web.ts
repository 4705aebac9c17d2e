import { useLayoutEffect } from 'react';

import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { isComposingKey } from '@shared/lib/keyboard/isComposingKey';
import { useAppDispatch } from '@shared/lib/store/hooks';

import {
  focusSearchField,
  getFocusScope,
  isModalOpen,
} from '../lib/focusScope.web';
import { handleKeyPress } from './handleKeyPress';
import { useCanvasFocus } from './useCanvasFocus.web';

export function useCanvasKeyboard(isPainted: boolean): void {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsScreenFocused();
  useCanvasFocus(isScreenFocused && isPainted);

  useLayoutEffect(() => {
    if (!isScreenFocused) {
      return;
    }
    const handleKeyDown = (event: KeyboardEvent) => {
      if (
        !isComposingKey(event) &&
        !isModalOpen() &&
        dispatch(handleKeyPress(event, getFocusScope(event.target)))
      ) {
        event.preventDefault();
        // Mod+F returns to a find bar that is already open.
        if (event.key.toLowerCase() === 'f') {
          focusSearchField();
        }
      }
    };
    // TextInput stops the propagation of key events.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [dispatch, isScreenFocused]);
}
