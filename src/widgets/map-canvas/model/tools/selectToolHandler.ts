import {
  selectIsStudying,
  selectTool,
} from '@entities/editor/model/editorSlice';
import type { EditorTool } from '@entities/editor/model/types';
import { selectIsPresenting } from '@features/present-map/model/presentationSlice';
import { selectIsReviewing } from '@features/review-map/model/roundSelectors';
import type { RootState } from '@shared/lib/store/types';

import { eraserTool } from './eraser/eraserTool';
import { lassoTool } from './lasso/lassoTool';
import { placementTool } from './placement/placementTool';
import { stickerTool } from './placement/stickerTool';
import { presentationTool } from './presentation/presentationTool';
import { relationTool } from './relation/relationTool';
import { reviewTool } from './review/reviewTool';
import { selectionTool } from './select/selectionTool';
import { strokeTool } from './stroke/strokeTool';
import { studyTool } from './study/studyTool';
import type { ToolHandler } from './types';

const TOOL_HANDLERS: Record<EditorTool['kind'], ToolHandler> = {
  select: selectionTool,
  lasso: lassoTool,
  marker: selectionTool,
  sticker: stickerTool,
  note: placementTool,
  highlighter: strokeTool,
  pen: strokeTool,
  eraser: eraserTool,
  relation: relationTool,
};

export function selectToolHandler(state: RootState): ToolHandler {
  if (selectIsStudying(state)) {
    return studyTool;
  }
  if (selectIsReviewing(state)) {
    return reviewTool;
  }
  if (selectIsPresenting(state)) {
    return presentationTool;
  }
  const tool = selectTool(state);
  const isPickerOpen = tool.kind === 'sticker' && !tool.stickerId;
  return isPickerOpen ? selectionTool : TOOL_HANDLERS[tool.kind];
}
