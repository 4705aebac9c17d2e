import { useTranslation } from 'react-i18next';

import { selectTool } from '@entities/editor/model/editorSlice';
import { useAppSelector } from '@shared/lib/store/hooks';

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

  switch (tool.kind) {
    case 'select':
      return <SelectionBar />;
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
