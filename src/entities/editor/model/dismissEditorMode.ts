import type { AppThunk } from '@shared/lib/store/types';

import { editorActions } from './editorSlice';

/** Leaves the innermost active mode, and returns whether there was one. */
export function dismissEditorMode(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const {
      dialog,
      textEdit,
      tool,
      isFindOpen,
      revealedNodeIds,
      immersiveMode,
      isOutlineOpen,
    } = getState().editor;
    const action =
      (dialog && editorActions.closeDialog()) ||
      (textEdit && editorActions.closeTextEdit()) ||
      (tool.kind !== 'select' && editorActions.resetTool()) ||
      (isFindOpen && editorActions.setFindOpen(false)) ||
      (revealedNodeIds && editorActions.stopStudy()) ||
      (immersiveMode && editorActions.exitImmersiveMode()) ||
      (isOutlineOpen && editorActions.setOutlineOpen(false));
    if (action) {
      dispatch(action);
    }
    return Boolean(action);
  };
}
