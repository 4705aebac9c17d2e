import { NOTE_COLORS } from '@abstract/records/constants';
import type { MarkerColor } from '@abstract/records/types';
import {
  selectSelectedDecorations,
  selectSelectedNodes,
} from '@entities/editor/model/selectionSelectors';
import { mergeCommands } from '@entities/map/model/commands/combineCommands';
import { setMarkerColor } from '@entities/map/model/commands/nodeCommands';
import {
  createUpdate,
  getLiveRecord,
} from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk, RootState } from '@shared/lib/store/types';

/** A sticker has no colour, and a note only some of the marker's. */
function colorDecoration(
  decorationId: string,
  color: MarkerColor | null,
): MapCommand {
  return context => {
    const record = getLiveRecord(context, 'decorations', decorationId);
    const acceptsColor =
      record.kind === 'stroke' ||
      (record.kind === 'note' &&
        NOTE_COLORS.some(noteColor => noteColor === color));
    return color && acceptsColor
      ? createUpdate(context, 'decorations', record, { color })
      : [];
  };
}

export const selectCanColorSelection = (state: RootState) =>
  selectSelectedNodes(state).some(({ depth }) => depth > 0) ||
  selectSelectedDecorations(state).some(({ kind }) => kind !== 'sticker');

/** A node whose parent is coloured with it inherits, so it follows later changes. */
export function colorSelection(color: MarkerColor | null): AppThunk {
  return (dispatch, getState) => {
    const nodes = new Set(
      selectSelectedNodes(getState()).filter(({ depth }) => depth > 0),
    );
    const commands = [
      ...[...nodes].map(({ id, parent }) =>
        setMarkerColor(id, parent && nodes.has(parent) ? null : color),
      ),
      ...selectSelectedDecorations(getState()).map(({ id }) =>
        colorDecoration(id, color),
      ),
    ];
    dispatch(executeCommand(mergeCommands(commands)));
  };
}
