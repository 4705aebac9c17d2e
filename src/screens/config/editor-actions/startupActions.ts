import { DIALOG_ACTIONS } from './dialogActions';
import { HISTORY_ACTIONS } from './historyActions';
import { NODE_ACTIONS } from './nodeActions';
import { POSITION_ACTIONS } from './positionActions';
import { SELECTION_ACTIONS } from './selectionActions';
import { TYPING_ACTIONS } from './typingActions';
import { VIEW_ACTIONS } from './viewActions';

/** The part of the table in the first bundle, so a map can be typed while the rest loads. */
export const STARTUP_ACTIONS = {
  ...NODE_ACTIONS,
  ...POSITION_ACTIONS,
  ...TYPING_ACTIONS,
  ...SELECTION_ACTIONS,
  ...HISTORY_ACTIONS,
  ...VIEW_ACTIONS,
  ...DIALOG_ACTIONS,
};
