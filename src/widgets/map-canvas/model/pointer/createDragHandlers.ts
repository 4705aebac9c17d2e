import { shallowEqual } from 'react-redux';

import { selectTool } from '@entities/editor/model/editorSlice';
import { selectStoredSelection } from '@entities/editor/model/selectionSelectors';
import { addVector, ORIGIN } from '@entities/scene/lib/geometry/points';
import type { RootState } from '@shared/lib/store/types';

import { computeAutoPanVelocity } from '../../lib/computeAutoPanVelocity';
import { selectToolHandler } from '../tools/selectToolHandler';
import type { DragOperation } from '../tools/types';
import { samplePointer } from './samplePointer';
import type { PointerContext, PointerInput } from './types';

/** Bounds the auto-pan distance after a stalled frame. */
const MAX_FRAME_DURATION_MS = 50;

type Drag = {
  operation: DragOperation;
  input: PointerInput;
  unsubscribe: () => void;
};

/** A change of one of these, as by Escape or a deletion, cancels a running drag. */
function selectDragDependencies(state: RootState) {
  return [selectTool(state).kind, selectStoredSelection(state)];
}

/** Runs the edit operation of a drag, with its preview and auto-pan. */
export function createDragHandlers(context: PointerContext) {
  const { store, controller } = context;
  let drag: Drag | null = null;

  const runOperation = (method: 'updateDrag' | 'commitDrag') => {
    const sample = drag && samplePointer(context, drag.input);
    if (sample) {
      drag?.operation[method](sample);
    }
  };

  /** Returns the drag that was running. */
  const stopDrag = () => {
    const stoppedDrag = drag;
    drag = null;
    if (stoppedDrag) {
      stoppedDrag.unsubscribe();
      context.setDraggingSelection(false);
      context.setLiveOverlay({});
      context.setLiveStroke(null);
      context.setPreviewTree(null);
    }
    return stoppedDrag;
  };
  const cancelDrag = () => stopDrag()?.operation.cancelDrag?.();

  const scheduleAutoPan = (ownDrag: Drag, startTime: number) =>
    requestAnimationFrame(() => {
      if (drag !== ownDrag) {
        return;
      }
      const time = Date.now();
      const velocity = computeAutoPanVelocity(drag.input, controller.getArea());
      if (velocity.x !== 0 || velocity.y !== 0) {
        const durationMs = Math.min(time - startTime, MAX_FRAME_DURATION_MS);
        controller.panViewport(addVector(ORIGIN, velocity, durationMs));
        runOperation('updateDrag');
      }
      scheduleAutoPan(ownDrag, time);
    });

  return {
    isDragging: () => drag !== null,
    /** Returns `false` when a drag from `input` edits nothing. */
    startDrag(input: PointerInput): boolean {
      const sample = samplePointer(context, input);
      const { startDrag } = selectToolHandler(store.getState());
      const operation = (sample && startDrag?.(context, sample)) ?? null;
      const dependencies = selectDragDependencies(store.getState());
      drag = operation && {
        operation,
        input,
        unsubscribe: store.subscribe(() => {
          if (
            !shallowEqual(
              selectDragDependencies(store.getState()),
              dependencies,
            )
          ) {
            cancelDrag();
          }
        }),
      };
      if (drag?.operation.hasAutoPan) {
        scheduleAutoPan(drag, Date.now());
      }
      return drag !== null;
    },
    moveDrag(input: PointerInput) {
      if (drag) {
        drag.input = input;
        runOperation('updateDrag');
      }
    },
    endDrag() {
      drag?.unsubscribe();
      runOperation('commitDrag');
      stopDrag();
    },
    cancelDrag,
  };
}
