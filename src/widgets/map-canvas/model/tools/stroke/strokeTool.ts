import { selectStrokeStyle } from '@features/decorate-node/model/strokeThunks';

import type { PointerContext, PointerSample } from '../../pointer/types';
import type { ToolHandler } from '../types';
import { createStrokeDrag } from './createStrokeDrag';

function startDrag(context: PointerContext, sample: PointerSample) {
  const style = selectStrokeStyle(context.store.getState());
  return style && createStrokeDrag(context, style, sample);
}

/** Draws with the highlighter or the pen. */
export const strokeTool: ToolHandler = {
  cursor: 'crosshair',
  dragThreshold: 2,
  hasPalmRejection: true,
  startDrag,
  handleTap: (context, sample) =>
    startDrag(context, sample)?.commitDrag(sample),
};
