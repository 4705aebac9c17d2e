import {
  formatKeyPress,
  isTypedCharacter,
  type KeyPress,
} from '@shared/lib/keyboard/formatKeyPress';
import type { AppThunk } from '@shared/lib/store/types';

import { selectHandledKeys, selectIsActionAvailable } from './actionSelectors';
import type { ActionTable, EditorAction } from './types';

/** Matches any key that types a character, which the focused input still receives. */
export const CHARACTER_KEY = 'Character';

/** `control` and `field` are buttons and text fields outside the map. */
export type FocusScope = 'map' | 'control' | 'field';

function isInScope(action: EditorAction, key: string, scope: FocusScope) {
  return (
    scope === 'map' ||
    action.hasGlobalKeys ||
    (scope === 'control' && (key.startsWith('Mod+') || key === 'Escape'))
  );
}

/** Runs the action of a key. Returns whether its default behaviour must be prevented. */
export function handleKeyPress(
  table: ActionTable,
  keyPress: KeyPress,
  focusScope: FocusScope,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const runAction = (key: string) => {
      const action = Object.values(table).find(
        candidate =>
          selectHandledKeys(state, candidate).includes(key) &&
          isInScope(candidate, key, focusScope) &&
          selectIsActionAvailable(state, candidate),
      );
      if (action) {
        dispatch(action.thunk);
      }
      return action !== undefined;
    };

    const isHandled = runAction(formatKeyPress(keyPress));
    if (!isHandled && isTypedCharacter(keyPress)) {
      runAction(CHARACTER_KEY);
    }
    return isHandled;
  };
}
