import { editorActions } from '@entities/editor/model/editorSlice';
import { selectionActions } from '@entities/editor/model/selectionSlice';

import type { PointerContext, PointerSample } from '../../pointer/types';
import { createAreaDrag } from '../createAreaDrag';
import type { DragOperation } from '../types';

/** Selects what a rectangle touches. With Mod, it adds to the selection. */
export function createMarqueeDrag(
  context: PointerContext,
  { input, point: start }: PointerSample,
): DragOperation {
  context.store.dispatch(editorActions.closeTextEdit());
  if (!input.hasMod) {
    context.store.dispatch(selectionActions.setElement(null));
  }
  return createAreaDrag(
    context,
    end => [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }],
    () => true,
  );
}
