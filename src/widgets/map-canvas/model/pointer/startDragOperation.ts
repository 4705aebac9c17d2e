import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import {
  selectionActions,
  selectSelection,
} from '@entities/map/model/selectionSlice';
import { findDecoration } from '@entities/scene/lib/queries/findElements';
import { findNodeAt, hitTest } from '@entities/scene/lib/queries/hitTest';
import { selectPlacedContent } from '@features/decorate-node/model/placementThunks';
import { selectStrokeStyle } from '@features/decorate-node/model/strokeThunks';
import { setRelationSource } from '@features/link-nodes/model/relationThunks';

import { computeHoverOverlay } from './computeHoverOverlay';
import { createDecorationDrag, createNodeDrag } from './elementDrags';
import { applyToolAt, selectIsPointerSelecting } from './tapThunks';
import { createEraserDrag, createStrokeDrag } from './toolDrags';
import type { DragOperation, PointerContext, PointerSample } from './types';

/** In map pixels. Smaller than for a tap, so that a dense map can be panned. */
const DRAG_TOLERANCE = 2;

function startElementDrag(
  context: PointerContext,
  { scene, point, tolerance }: PointerSample,
): DragOperation | null {
  const { store, setDraggedElement } = context;
  const selection = selectSelection(store.getState());
  const isOnSelection = hitTest(scene, point, tolerance)?.id === selection?.id;
  const element = isOnSelection
    ? selection
    : hitTest(scene, point, DRAG_TOLERANCE);
  // The whole map follows the root, which is what a pan does.
  if (!element || element.kind === 'relation' || element.id === scene.root.id) {
    return null;
  }
  const decoration = findDecoration(scene, element.id);
  if (decoration?.record.kind === 'stroke' && !isOnSelection) {
    return null;
  }
  store.dispatch(editorActions.closeTextEdit());
  store.dispatch(selectionActions.setSelection(element));
  setDraggedElement(element);
  return decoration
    ? createDecorationDrag(context, decoration, point)
    : createNodeDrag(context, element.id, point);
}

/** Returns the operation of a drag that starts at `sample`, or `null` for a pan. */
export function startDragOperation(
  context: PointerContext,
  sample: PointerSample,
): DragOperation | null {
  const { store, setLiveOverlay } = context;
  const { scene, point, tolerance } = sample;
  const state = store.getState();
  const { kind } = selectTool(state);
  if (selectIsPointerSelecting(state)) {
    return startElementDrag(context, sample);
  }
  if (kind === 'stroke') {
    const style = selectStrokeStyle(state);
    return style
      ? createStrokeDrag(context, style, point)
      : createEraserDrag(context, point);
  }
  const sourceNode = kind === 'relation' && findNodeAt(scene, point, tolerance);
  if (sourceNode) {
    store.dispatch(setRelationSource(sourceNode.id));
  } else if (!selectPlacedContent(state)) {
    return null;
  }
  return {
    hasAutoPan: true,
    updateDrag: nextSample =>
      setLiveOverlay(computeHoverOverlay(store.getState(), nextSample)),
    commitDrag: lastSample => store.dispatch(applyToolAt(lastSample)),
  };
}
