import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import type { ActionTable } from '@entities/editor/model/actions/types';
import { dismissEditorMode } from '@entities/editor/model/dismissEditorMode';
import { editorActions } from '@entities/editor/model/editorSlice';
import { exitFocus } from '@entities/editor/model/focusThunks';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { isWindowFocused } from '../lib/isWindowFocused';

/** Android's Back key leaves the active mode before it leaves the screen. */
export function useCanvasKeyboard(
  _actionTable: ActionTable,
  _hasMap: boolean,
  _canTakeFocus: boolean,
): void {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () =>
        isScreenFocused &&
        (dispatch(dismissEditorMode()) || dispatch(exitFocus())),
    );
    return () => subscription.remove();
  }, [dispatch, isScreenFocused]);

  // An open soft keyboard consumes the key, and the input keeps the focus.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if (Platform.OS === 'android' && isWindowFocused()) {
        dispatch(editorActions.closeTextEdit());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
