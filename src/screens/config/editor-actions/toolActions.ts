import { defineActions } from '@entities/editor/model/actions/defineActions';
import type { ActionDefinition } from '@entities/editor/model/actions/types';
import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import type { EditorTool } from '@entities/editor/model/types';
import type { RootState } from '@shared/lib/store/types';

function defineToolToggle(
  label: ActionDefinition['label'],
  icon: ActionDefinition['icon'],
  tool: EditorTool,
): ActionDefinition {
  const isChecked = (state: RootState) => selectTool(state).kind === tool.kind;
  return {
    label,
    icon,
    modes: ['canvas', 'typing'],
    isChecked,
    thunk: (dispatch, getState) =>
      dispatch(
        isChecked(getState())
          ? editorActions.resetTool()
          : editorActions.setTool(tool),
      ),
  };
}

export const TOOL_ACTIONS = defineActions('canvas:shortcuts.groups.tools', {
  markerTool: defineToolToggle('canvas:tools.marker', 'droplet', {
    kind: 'marker',
  }),
  stickerTool: defineToolToggle('canvas:tools.sticker', 'smile', {
    kind: 'sticker',
    stickerId: null,
  }),
  noteTool: defineToolToggle('canvas:tools.note', 'file', { kind: 'note' }),
  highlighterTool: defineToolToggle(
    'canvas:strokeModes.highlighter',
    'edit-3',
    { kind: 'highlighter' },
  ),
  penTool: defineToolToggle('canvas:strokeModes.pen', 'pen-tool', {
    kind: 'pen',
  }),
  eraserTool: defineToolToggle('canvas:strokeModes.eraser', 'delete', {
    kind: 'eraser',
  }),
  relationTool: defineToolToggle('canvas:tools.relation', 'arrow-up-right', {
    kind: 'relation',
    fromNodeId: null,
  }),
});
