import { DOUBLE_TAP_TIMEOUT_MS } from '@entities/editor/config/timing';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import { getDistance } from '@entities/scene/lib/geometry/points';
import { editSelection } from '@features/edit-node/model/textEditThunks';

import { getEventTime } from '../../lib/getEventTime';
import { MIN_LEGIBLE_ZOOM, zoomAtPoint } from '../../lib/viewportMath';
import { computeHoverOverlay } from './computeHoverOverlay';
import { type PointerInput, samplePointer } from './samplePointer';
import {
  applySelectionTap,
  applyToolAt,
  selectElementAt,
  selectIsPointerSelecting,
} from './tapThunks';
import type { PointerContext } from './types';

const DOUBLE_TAP_DISTANCE = 24;

/** Handles pointers that do not drag: taps, long presses and hovering. */
export function createPressHandlers(context: PointerContext) {
  const { store, controller, setLiveOverlay } = context;
  let previousTap: { input: PointerInput; time: number } | null = null;

  const selectElement = (input: PointerInput) => {
    const sample = samplePointer(context, input);
    return (
      sample !== null &&
      selectIsPointerSelecting(store.getState()) &&
      store.dispatch(selectElementAt(sample))
    );
  };

  const toggleOverview = (input: PointerInput) => {
    const viewport = controller.getViewport();
    if (viewport.zoom < MIN_LEGIBLE_ZOOM) {
      controller.animateViewport(zoomAtPoint(viewport, input, 1));
    } else {
      store.dispatch(editorActions.requestViewport({ kind: 'fit' }));
    }
  };

  return {
    selectElement,
    /** The first tap of a double tap acts at once, so selecting has no delay. */
    handleTap(input: PointerInput) {
      const sample = samplePointer(context, input);
      if (!sample) {
        return;
      }
      setLiveOverlay({});
      if (!selectIsPointerSelecting(store.getState())) {
        previousTap = null;
        store.dispatch(applyToolAt(sample));
        return;
      }
      const previousSelection = selectSelection(store.getState());
      store.dispatch(applySelectionTap(sample));
      const selection = selectSelection(store.getState());
      const isDoubleTap =
        previousTap !== null &&
        selection?.id === previousSelection?.id &&
        getEventTime() - previousTap.time < DOUBLE_TAP_TIMEOUT_MS &&
        getDistance(input, previousTap.input) < DOUBLE_TAP_DISTANCE;
      previousTap = isDoubleTap ? null : { input, time: getEventTime() };
      if (isDoubleTap && selection) {
        store.dispatch(editSelection());
      } else if (isDoubleTap) {
        toggleOverview(input);
      }
    },
    openContextMenu(input: PointerInput) {
      if (selectElement(input)) {
        const anchor = { x: input.x, y: input.y };
        store.dispatch(
          editorActions.openDialog({ kind: 'contextMenu', anchor }),
        );
      }
    },
    handleHover(input: PointerInput | null) {
      const sample = input && samplePointer(context, input);
      setLiveOverlay(
        sample ? computeHoverOverlay(store.getState(), sample) : {},
      );
    },
  };
}
