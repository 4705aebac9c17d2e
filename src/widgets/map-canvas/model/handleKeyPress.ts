import {
  editorActions,
  selectIsEditingText,
  selectIsOutlineOpen,
  selectIsStudying,
} from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import {
  type FocusScope,
  type KeyContext,
  type KeyPress,
  resolveKeyAction,
} from '../lib/resolveKeyAction';
import { KEY_ACTION_THUNKS } from './keyActionThunks';
import { navigateSelection } from './navigationThunks';

function selectKeyMode(state: RootState): KeyContext['mode'] {
  if (selectIsOutlineOpen(state)) {
    return 'outline';
  }
  if (selectIsStudying(state)) {
    return 'study';
  }
  return selectIsEditingText(state) ? 'editing' : 'idle';
}

/** Returns whether the default behaviour of the key must be prevented. */
export function handleKeyPress(
  keyPress: KeyPress,
  focusScope: FocusScope,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const action = resolveKeyAction(keyPress, {
      mode: selectKeyMode(getState()),
      focusScope,
      hasSelection: selectSelection(getState()) !== null,
    });
    if (typeof action === 'string') {
      dispatch(KEY_ACTION_THUNKS[action]);
    } else if (action?.kind === 'navigate') {
      dispatch(navigateSelection(action.direction));
    } else if (action) {
      dispatch(editorActions.requestViewport({ ...action }));
    }
    // The input that `replaceText` opens receives the typed character.
    return action !== null && action !== 'replaceText';
  };
}
