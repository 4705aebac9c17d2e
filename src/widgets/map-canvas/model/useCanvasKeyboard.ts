import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { dismissEditorMode } from '@entities/editor/model/dismissEditorMode';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import { useAppDispatch } from '@shared/lib/store/hooks';

/** Android's Back key leaves the active mode before it leaves the screen. */
export function useCanvasKeyboard(): void {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => isScreenFocused && dispatch(dismissEditorMode()),
    );
    return () => subscription.remove();
  }, [dispatch, isScreenFocused]);
}
