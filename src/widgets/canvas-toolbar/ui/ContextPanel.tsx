import { useTranslation } from 'react-i18next';

import { selectTool } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import { useAppSelector } from '@shared/lib/store/hooks';

import { DoubleTapGuard } from './DoubleTapGuard';
import { MarkerPanel } from './MarkerPanel';
import { NotePanel } from './NotePanel';
import { SelectionBar } from './SelectionBar';
import { StickerPanel } from './StickerPanel';
import { StrokePanel } from './StrokePanel';
import { ToolHint } from './ToolHint';
import { ToolPanel } from './ToolPanel';

/** The options of the active tool, or else the actions of the selection. */
export function ContextPanel() {
  const { t } = useTranslation('canvas');
  const tool = useAppSelector(selectTool);
  const hasSelection = useAppSelector(state => selectSelection(state) !== null);

  switch (tool.kind) {
    case 'select':
      return (
        <DoubleTapGuard isVisible={hasSelection}>
          <SelectionBar />
        </DoubleTapGuard>
      );
    case 'marker':
      return <MarkerPanel />;
    case 'sticker':
      return <StickerPanel selectedStickerId={tool.stickerId} />;
    case 'note':
      return <NotePanel />;
    case 'stroke':
      return <StrokePanel />;
    case 'relation': {
      const hint = t(
        tool.fromNodeId ? 'hints.relationTarget' : 'hints.relationSource',
      );
      return <ToolPanel header={<ToolHint>{hint}</ToolHint>} />;
    }
  }
}
