import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { focusElement } from '@entities/editor/model/selectionThunks';
import { findDecoration } from '@entities/scene/lib/layout/queries/findElements';
import { hitTest } from '@entities/scene/lib/layout/queries/hitTest';
import { MIN_DETAIL_ZOOM } from '@entities/scene/lib/shapes/drawables/listCanvasDrawables';

import type { PointerContext, PointerSample } from '../../pointer/types';
import type { DragOperation } from '../types';
import {
  createDecorationDrag,
  createNodeDrag,
  createTranslationDrag,
} from './elementDrags';
import { findSelectedElementAt } from './pointerTargets';

/** In map pixels. Smaller than for a tap, so that a dense map can be panned. */
const DRAG_TOLERANCE = 2;

/** Drags the element at the pointer, with the selection if it is a part of it. */
export function startElementDrag(
  context: PointerContext,
  sample: PointerSample,
): DragOperation | null {
  const { store, controller, setDraggingSelection } = context;
  if (controller.getViewport().zoom < MIN_DETAIL_ZOOM) {
    return null;
  }
  const { scene, point } = sample;
  const selectedElement = findSelectedElementAt(context, sample);
  const element =
    selectedElement ?? hitTest(scene, point, DRAG_TOLERANCE, sample.zoom);
  // The whole map follows the root, which is what a pan does.
  if (!element || element.kind === 'relation' || element.id === scene.root.id) {
    return null;
  }
  const decoration = findDecoration(scene, element.id);
  if (decoration?.record.kind === 'stroke' && !selectedElement) {
    return null;
  }
  store.dispatch(focusElement(element));
  setDraggingSelection(true);
  if (!decoration) {
    return createNodeDrag(context, element.id, point);
  }
  return selectSelection(store.getState()).elements.length > 1
    ? createTranslationDrag(context, point)
    : createDecorationDrag(context, decoration, point);
}
