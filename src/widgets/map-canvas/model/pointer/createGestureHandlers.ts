import {
  editorActions,
  selectToolOptions,
} from '@entities/editor/model/editorSlice';

import { createDragHandlers } from './createDragHandlers';
import { createPressHandlers } from './createPressHandlers';
import { isPalm } from './isPalm';
import { selectGesturePolicy } from './selectGesturePolicy';
import type { GestureListener, PointerContext, PointerInput } from './types';

/** Passes the recognizer's events to the active tool, on the JavaScript thread. */
export function createGestureHandlers(context: PointerContext) {
  const { store, controller } = context;
  const dragHandlers = createDragHandlers(context);
  const pressHandlers = createPressHandlers(context);
  let isLongPressHandled = false;

  // On the UI thread, the recognizer's policy can be older than the store's.
  const isAccepted = (input: PointerInput) =>
    !isPalm(input, selectGesturePolicy(store.getState()));

  const handleGesture: GestureListener = (event, resolveDrag) => {
    switch (event.kind) {
      case 'cancel':
        isLongPressHandled = false;
        dragHandlers.cancelDrag();
        break;
      case 'stylusDown':
        if (selectToolOptions(store.getState()).touchMode === 'auto') {
          store.dispatch(editorActions.setToolOptions({ touchMode: 'pan' }));
        }
        break;
      case 'longPress':
        isLongPressHandled = pressHandlers.handlePress(event.input);
        break;
      case 'tap':
        // In a busy browser the timeout can fire before a short tap's release.
        if (isLongPressHandled && event.isLong) {
          pressHandlers.openContextMenu(event.input);
        } else if (isAccepted(event.input)) {
          pressHandlers.handleTap(event.input, event.time);
        }
        break;
      case 'contextMenu':
        pressHandlers.openContextMenu(event.input);
        break;
      case 'hover':
        pressHandlers.handleHover(event.input);
        break;
      case 'dragStart': {
        const { input, dragId } = event;
        const isEdit = isAccepted(input) && dragHandlers.startDrag(input);
        if (isEdit) {
          controller.dispatch({ kind: 'restoreCheckpoint', dragId });
        }
        resolveDrag(dragId, isEdit);
        break;
      }
      case 'dragMove':
        dragHandlers.moveDrag(event.input);
        break;
      case 'dragEnd':
        dragHandlers.endDrag();
        break;
    }
  };

  return {
    handleGesture,
    clearHover: () => {
      if (!dragHandlers.isDragging()) {
        pressHandlers.handleHover(null);
      }
    },
  };
}
