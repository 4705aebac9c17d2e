import { selectTool } from '@entities/editor/model/editorSlice';
import { getDistance, ORIGIN } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/model/types';

import { getEventTime } from '../../lib/getEventTime';
import { followPointers } from '../../lib/viewportMath';
import { createDragHandlers } from './createDragHandlers';
import { createPressHandlers } from './createPressHandlers';
import type { PointerInput } from './samplePointer';
import type { PointerContext } from './types';

// In screen pixels.
const DRAG_THRESHOLDS = { touch: 9, mouse: 5, stroke: 2 };
const LONG_PRESS_TIMEOUT_MS = 500;

type Pointer = Point & { id: number };
type GesturePhase = 'idle' | 'press' | 'longPress' | 'drag' | 'pan' | 'pinch';

export type GestureTracker = ReturnType<typeof createGestureTracker>;

/** Decides from the tool and the hit element what a pointer sequence does. */
export function createGestureTracker(context: PointerContext) {
  const { store, controller } = context;
  const dragHandlers = createDragHandlers(context);
  const pressHandlers = createPressHandlers(context);
  const pointers = new Map<number, Point>();
  let phase: GesturePhase = 'idle';
  let start: PointerInput = { ...ORIGIN, isTouch: false };
  let startTime = 0;
  let longPressTimeout: ReturnType<typeof setTimeout> | undefined;

  const isPressed = () => phase === 'press' || phase === 'longPress';
  const getDragThreshold = () =>
    selectTool(store.getState()).kind === 'stroke'
      ? DRAG_THRESHOLDS.stroke
      : DRAG_THRESHOLDS[start.isTouch ? 'touch' : 'mouse'];
  const startLongPress = () => {
    if (
      phase === 'press' &&
      start.isTouch &&
      pressHandlers.selectElement(start)
    ) {
      phase = 'longPress';
    }
  };

  return {
    pressPointer({ id, x, y }: Pointer, isTouch: boolean) {
      pointers.set(id, { x, y });
      controller.stopTransition();
      clearTimeout(longPressTimeout);
      dragHandlers.cancelDrag();
      phase = pointers.size > 1 ? 'pinch' : 'press';
      start = { x, y, isTouch };
      startTime = getEventTime();
      longPressTimeout = setTimeout(startLongPress, LONG_PRESS_TIMEOUT_MS);
    },
    movePointer({ id, x, y }: Pointer) {
      const input = { x, y, isTouch: start.isTouch };
      if (
        !pointers.has(id) ||
        (isPressed() && getDistance(start, input) < getDragThreshold())
      ) {
        return;
      }
      if (isPressed()) {
        phase = dragHandlers.startDrag(start) ? 'drag' : 'pan';
      }
      const previousPoints = [...pointers.values()];
      pointers.set(id, input);
      if (phase === 'drag') {
        dragHandlers.moveDrag(input);
      } else {
        controller.setViewport(
          followPointers(controller.getViewport(), previousPoints, [
            ...pointers.values(),
          ]),
        );
      }
    },
    releasePointer({ id }: Pointer) {
      if (!pointers.delete(id)) {
        return;
      }
      clearTimeout(longPressTimeout);
      // On a busy thread the timeout can fire before a short tap's release.
      if (
        phase === 'longPress' &&
        getEventTime() - startTime >= LONG_PRESS_TIMEOUT_MS
      ) {
        pressHandlers.openContextMenu(start);
      } else if (isPressed()) {
        pressHandlers.handleTap(start);
      } else if (phase === 'drag') {
        dragHandlers.endDrag();
      }
    },
    /** `velocity` is that of the released pointer, in pixels per second. */
    continuePan(velocity: Point) {
      if (phase === 'pan' && start.isTouch) {
        controller.startInertia(velocity);
      }
    },
    cancelGesture() {
      phase = 'idle';
      pointers.clear();
      clearTimeout(longPressTimeout);
      dragHandlers.cancelDrag();
    },
    hoverPointer(point: Point | null) {
      if (pointers.size === 0) {
        pressHandlers.handleHover(point && { ...point, isTouch: false });
      }
    },
    openContextMenu(point: Point) {
      if (pointers.size === 0 || !start.isTouch) {
        phase = 'idle';
        pointers.clear();
        pressHandlers.openContextMenu({ ...point, isTouch: false });
      }
    },
  };
}
