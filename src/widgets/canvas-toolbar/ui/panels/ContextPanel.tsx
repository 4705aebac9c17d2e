import { useTranslation } from 'react-i18next';

import { selectTool } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { selectHasOnlyDrawingsSelected } from '@features/decorate-node/model/drawingStyleThunks';
import { selectSelectedNote } from '@features/decorate-node/model/placementThunks';
import { selectIsPickingTarget } from '@features/link-nodes/model/relationThunks';
import { useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

import { LassoPanel } from './LassoPanel';
import { MarkerPanel } from './MarkerPanel';
import { NotePanel } from './NotePanel';
import { SelectedDrawingPanel } from './SelectedDrawingPanel';
import { SelectedNotePanel } from './SelectedNotePanel';
import { StickerPanel } from './StickerPanel';
import { StrokePanel } from './StrokePanel';
import { ToolHint } from './ToolHint';
import { ToolPanel } from './ToolPanel';

export function selectHasContextPanel(state: RootState): boolean {
  return (
    selectTool(state).kind !== 'select' ||
    selectHasOnlyDrawingsSelected(state) ||
    (selectSelection(state).elements.length === 1 &&
      selectSelectedNote(state) !== null)
  );
}

/** The options of the active tool, or else those of the selected element. */
export function ContextPanel() {
  const { t } = useTranslation('canvas');
  const tool = useAppSelector(selectTool);
  const isDrawing = useAppSelector(selectHasOnlyDrawingsSelected);
  const isPickingTarget = useAppSelector(selectIsPickingTarget);

  switch (tool.kind) {
    case 'select':
      return isDrawing ? <SelectedDrawingPanel /> : <SelectedNotePanel />;
    case 'lasso':
      return <LassoPanel />;
    case 'marker':
      return <MarkerPanel />;
    case 'sticker':
      return <StickerPanel selectedStickerId={tool.stickerId} />;
    case 'note':
      return <NotePanel />;
    case 'highlighter':
    case 'pen':
    case 'eraser':
      return <StrokePanel strokeMode={tool.kind} />;
    case 'relation': {
      const hint = t(
        isPickingTarget ? 'hints.relationTarget' : 'hints.relationSource',
      );
      return <ToolPanel header={<ToolHint>{hint}</ToolHint>} />;
    }
  }
}
