import { selectTool } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/map/model/selectionSlice';
import { addVector, ORIGIN } from '@entities/scene/lib/geometry/points';
import type { RootState } from '@shared/lib/store/types';

import { computeAutoPanVelocity } from '../../lib/computeAutoPanVelocity';
import { type PointerInput, samplePointer } from './samplePointer';
import { startDragOperation } from './startDragOperation';
import type { DragOperation, PointerContext } from './types';

/** Bounds the auto-pan distance after a stalled frame. */
const MAX_FRAME_DURATION_MS = 50;

type Drag = {
  operation: DragOperation;
  input: PointerInput;
  unsubscribe: () => void;
};

/** A change of this value, as by Escape or a deletion, cancels a running drag. */
function selectDragKey(state: RootState): string {
  const { kind } = selectTool(state);
  return kind === 'stroke' ? kind : `${kind} ${selectSelection(state)?.id}`;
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

  const cancelDrag = () => {
    if (drag) {
      drag.unsubscribe();
      drag = null;
      context.setDraggedElement(null);
      context.setLiveOverlay({});
      context.setLiveStroke(null);
    }
  };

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
    /** Returns `false` when a drag from `input` edits nothing. */
    startDrag(input: PointerInput): boolean {
      const sample = samplePointer(context, input);
      const operation = sample && startDragOperation(context, sample);
      const dragKey = selectDragKey(store.getState());
      drag = operation && {
        operation,
        input,
        unsubscribe: store.subscribe(() => {
          if (selectDragKey(store.getState()) !== dragKey) {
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
      runOperation('commitDrag');
      cancelDrag();
    },
    cancelDrag,
  };
}
