import type { StrokeRecord, StrokeTool } from '@abstract/records/types';
import {
  selectSelectedDecorations,
  selectSelection,
} from '@entities/editor/model/selectionSelectors';
import { updateDecorations } from '@entities/map/model/commands/decorationBatches';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk, RootState } from '@shared/lib/store/types';

export function selectHasOnlyDrawingsSelected(state: RootState): boolean {
  const records = selectSelectedDecorations(state);
  return (
    records.length > 0 &&
    records.every(({ kind }) => kind === 'stroke') &&
    selectSelection(state).elements.every(({ kind }) => kind === 'decoration')
  );
}

export function selectSelectedStrokes(
  state: RootState,
  strokeTool: StrokeTool,
): StrokeRecord[] {
  return selectSelectedDecorations(state)
    .filter(record => record.kind === 'stroke')
    .filter(record => record.strokeTool === strokeTool);
}

/** Restyles the strokes of one tool, since writing would vanish in a highlight of its own colour. */
export function restyleSelectedStrokes(
  strokeTool: StrokeTool,
  style: Partial<Pick<StrokeRecord, 'color' | 'strokeWidth'>>,
): AppThunk {
  return (dispatch, getState) => {
    const ids = selectSelectedStrokes(getState(), strokeTool).map(
      ({ id }) => id,
    );
    dispatch(executeCommand(updateDecorations(ids, () => style)));
  };
}
