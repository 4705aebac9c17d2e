import type { RootState } from '@shared/lib/store/types';

import {
  selectImmersiveMode,
  selectIsEditingText,
  selectIsOutlineOpen,
  selectIsStudying,
  selectIsVersionDialogOpen,
} from './editorSlice';
import type { EditorMode } from './types';

export const EDITING_MODES: EditorMode[] = ['canvas', 'typing', 'outline'];
/** The modes that show the canvas. */
export const CANVAS_MODES: EditorMode[] = [
  'canvas',
  'typing',
  'study',
  'review',
];
export const ALL_MODES: EditorMode[] = [...CANVAS_MODES, 'outline'];

export const selectIsEditable = (state: RootState) =>
  EDITING_MODES.includes(selectEditorMode(state));

/** Whether a pasted or dropped file may be added. The preview of a version covers the map. */
export const selectAcceptsFiles = (state: RootState) =>
  selectIsEditable(state) && !selectIsVersionDialogOpen(state);

export function selectEditorMode(state: RootState): EditorMode {
  if (selectIsOutlineOpen(state)) {
    return 'outline';
  }
  if (selectIsStudying(state)) {
    return 'study';
  }
  return (
    selectImmersiveMode(state) ??
    (selectIsEditingText(state) ? 'typing' : 'canvas')
  );
}
