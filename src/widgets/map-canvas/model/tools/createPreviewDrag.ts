import type { PointerContext } from '../pointer/types';
import type { DragOperation, ToolHandler } from './types';

/** Shows the hover preview of `handler` during the drag, and taps where it ends. */
export function createPreviewDrag(
  context: PointerContext,
  { getHoverOverlay, handleTap }: ToolHandler,
): DragOperation {
  const { store, setLiveOverlay } = context;
  return {
    hasAutoPan: true,
    updateDrag: sample =>
      setLiveOverlay(getHoverOverlay?.(store.getState(), sample) ?? {}),
    commitDrag: sample => handleTap(context, sample),
  };
}
