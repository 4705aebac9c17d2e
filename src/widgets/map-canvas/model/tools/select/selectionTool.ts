import { editorActions } from '@entities/editor/model/editorSlice';
import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { focusElement } from '@entities/editor/model/selectionThunks';
import { editSelection } from '@features/edit-node/model/textEditThunks';

import { MIN_LEGIBLE_ZOOM, zoomAtPoint } from '../../../lib/viewportMath';
import type {
  PointerContext,
  PointerInput,
  PointerSample,
} from '../../pointer/types';
import { getNodeHoverOverlay } from '../getNodeHoverOverlay';
import { findHandleAt } from '../handles/findHandleAt';
import { startHandleDrag } from '../handles/startHandleDrag';
import type { ToolHandler } from '../types';
import { applyControlTap } from './applyControlTap';
import { applySelectionTap } from './applySelectionTap';
import { createMarqueeDrag } from './createMarqueeDrag';
import { findSelectedElementAt, listElementsAt } from './pointerTargets';
import { startElementDrag } from './startElementDrag';

function toggleOverview(
  { store, controller }: PointerContext,
  input: PointerInput,
): void {
  const viewport = controller.getViewport();
  if (viewport.zoom < MIN_LEGIBLE_ZOOM) {
    controller.animateViewport(zoomAtPoint(viewport, input, 1));
  } else {
    store.dispatch(editorActions.requestViewport({ kind: 'fit' }));
  }
}

/** A tap on a handle over empty paper keeps the selection. */
function applyTap(
  context: PointerContext,
  sample: PointerSample,
  isDoubleTap = false,
): void {
  if (!findHandleAt(context, sample) || listElementsAt(sample).length > 0) {
    context.store.dispatch(applySelectionTap(sample, isDoubleTap));
  }
}

export const selectionTool: ToolHandler = {
  cursor: 'default',
  pansOnPaper: true,
  handlePress(context, sample) {
    const element =
      findSelectedElementAt(context, sample) ?? listElementsAt(sample)[0];
    if (element) {
      context.store.dispatch(focusElement(element));
    }
    return element !== undefined;
  },
  startDrag: (context, sample) =>
    startHandleDrag(context, sample) ??
    startElementDrag(context, sample) ??
    (sample.input.hasShift ? createMarqueeDrag(context, sample) : null),
  handleTap(context, sample) {
    if (!context.store.dispatch(applyControlTap(sample))) {
      applyTap(context, sample);
    }
  },
  /** The first tap has acted already, so selecting has no delay. */
  handleDoubleTap(context, sample) {
    const { store } = context;
    const { input } = sample;
    if (store.dispatch(applyControlTap(sample, true))) {
      return;
    }
    const previousElement = selectPrimaryElement(store.getState());
    applyTap(context, sample, true);
    const element = selectPrimaryElement(store.getState());
    const hasSameTarget =
      element?.id === previousElement?.id ||
      listElementsAt(sample).some(({ id }) => id === previousElement?.id);
    if (!hasSameTarget || input.hasMod || input.hasShift) {
      return;
    }
    if (element) {
      store.dispatch(editSelection());
    } else {
      toggleOverview(context, input);
    }
  },
  getHoverOverlay: getNodeHoverOverlay,
};
