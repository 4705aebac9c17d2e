import type { StickerId, StickerRecord } from '@abstract/records/types';
import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import {
  selectSelectedDecorations,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import { mergeCommands } from '@entities/map/model/commands/combineCommands';
import { updateDecorations } from '@entities/map/model/commands/decorationBatches';
import type { MapCommand } from '@entities/map/model/commands/types';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk, RootState } from '@shared/lib/store/types';

function selectSelectedStickers(state: RootState): StickerRecord[] {
  return selectSelectedDecorations(state).filter(
    record => record.kind === 'sticker',
  );
}

export function selectHasOnlyStickersSelected(state: RootState): boolean {
  const { length } = selectSelectedStickers(state);
  return length > 0 && length === selectSelection(state).elements.length;
}

export function applyToSelectedStickers(
  createCommand: (sticker: StickerRecord) => MapCommand,
): AppThunk {
  return (dispatch, getState) => {
    const commands = selectSelectedStickers(getState()).map(createCommand);
    dispatch(executeCommand(mergeCommands(commands)));
  };
}

/** Changes the selected stickers if the picker was opened for them, else starts stamping. */
export function pickSticker(stickerId: StickerId): AppThunk {
  return (dispatch, getState) => {
    const tool = selectTool(getState());
    if (
      tool.kind === 'sticker' &&
      tool.isReplacing &&
      selectHasOnlyStickersSelected(getState())
    ) {
      dispatch(editorActions.resetTool());
      dispatch(
        applyToSelectedStickers(({ id }) =>
          updateDecorations([id], () => ({ stickerId })),
        ),
      );
    } else {
      dispatch(editorActions.setTool({ kind: 'sticker', stickerId }));
    }
  };
}
