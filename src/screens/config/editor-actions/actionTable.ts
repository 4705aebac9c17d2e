import { CLIPBOARD_ACTIONS } from './clipboardActions';
import { CONFLICT_ACTIONS } from './conflictActions';
import { CONTENT_ACTIONS } from './contentActions';
import { FOCUS_ACTIONS } from './focusActions';
import { IMAGE_ACTIONS } from './imageActions';
import { LAYOUT_ACTIONS } from './layoutActions';
import { PRESENTATION_ACTIONS } from './presentationActions';
import { RELATION_ACTIONS } from './relationActions';
import { REVIEW_ACTIONS } from './reviewActions';
import { STARTUP_ACTIONS } from './startupActions';
import { STICKER_ACTIONS } from './stickerActions';
import { STRUCTURE_ACTIONS } from './structureActions';
import { STUDY_ACTIONS } from './studyActions';
import { TOOL_ACTIONS } from './toolActions';
import { VERSION_ACTIONS } from './versionActions';

/** Every action of the editor, in the order of the menus and the shortcut list. */
export const ACTION_TABLE = {
  ...STARTUP_ACTIONS,
  ...CLIPBOARD_ACTIONS,
  ...CONTENT_ACTIONS,
  ...IMAGE_ACTIONS,
  ...FOCUS_ACTIONS,
  ...STRUCTURE_ACTIONS,
  ...TOOL_ACTIONS,
  ...STICKER_ACTIONS,
  ...RELATION_ACTIONS,
  ...LAYOUT_ACTIONS,
  ...PRESENTATION_ACTIONS,
  ...REVIEW_ACTIONS,
  ...STUDY_ACTIONS,
  ...VERSION_ACTIONS,
  ...CONFLICT_ACTIONS,
};
