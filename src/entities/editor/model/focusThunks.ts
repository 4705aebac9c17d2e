import { documentActions, selectFocusRootId } from '@entities/map/@x/editor';
import type { AppThunk } from '@shared/lib/store/types';

import { editorActions } from './editorSlice';
import { selectionActions } from './selectionSlice';

/** Shows only the subtree of `nodeId`, or without it the whole map. */
export function changeFocusRoot(nodeId?: string): AppThunk {
  return dispatch => {
    dispatch(editorActions.setTool({ kind: 'select' }));
    dispatch(editorActions.setSearchMatch(null));
    dispatch(selectionActions.setElement(null));
    dispatch(documentActions.setFocusRoot(nodeId));
  };
}

/** Returns whether a subtree was focused. */
export function exitFocus(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isFocused = selectFocusRootId(getState()) !== undefined;
    if (isFocused) {
      dispatch(changeFocusRoot());
    }
    return isFocused;
  };
}
