import { selectToolOptions } from '@entities/editor/model/editorSlice';
import { getDistance, ORIGIN } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';

import { getEventTime } from '../../lib/getEventTime';
import { followPointers } from '../../lib/viewportMath';
import { selectToolHandler } from '../tools/selectToolHandler';
import { createDragHandlers } from './createDragHandlers';
import { createPressHandlers } from './createPressHandlers';
import type {
  ModifierKeys,
  PointerContext,
  PointerInput,
  PointerPosition,
} from './types';

// In screen pixels.
const DRAG_THRESHOLDS = { touch: 9, mouse: 5 };
const PALM_SLOP = 24;
const LONG_PRESS_TIMEOUT_MS = 500;

type Pointer = PointerPosition & { id: number };
/** In `rest`, the touches may be a palm: they do nothing until one moves far enough to pan. */
type GesturePhase =
  'idle' | 'rest' | 'press' | 'longPress' | 'drag' | 'pan' | 'pinch';

/** Decides from the tool and the hit element what a pointer sequence does. */
export function createGestureRecognizer(context: PointerContext) {
  const { store, controller } = context;
  const dragHandlers = createDragHandlers(context);
  const pressHandlers = createPressHandlers(context);
  const pointers = new Map<number, Point>();
  let phase: GesturePhase = 'idle';
  let start: PointerInput = { ...ORIGIN, isTouch: false };
  let modifierKeys: ModifierKeys = {};
  let startTime = 0;
  let longPressTimeout: ReturnType<typeof setTimeout> | undefined;

  const isPressed = () => phase === 'press' || phase === 'longPress';
  const getDragThreshold = () =>
    selectToolHandler(store.getState()).dragThreshold ??
    DRAG_THRESHOLDS[start.isTouch ? 'touch' : 'mouse'];
  const rejectsPalm = () =>
    selectToolHandler(store.getState()).hasPalmRejection &&
    selectToolOptions(store.getState()).touchMode === 'pan';
  const startLongPress = () => {
    if (
      phase === 'press' &&
      start.isTouch &&
      pressHandlers.handlePress(start)
    ) {
      phase = 'longPress';
    }
  };

  return {
    /** Gesture events carry no keys, so they are reported before each press. */
    setModifierKeys(keys: ModifierKeys) {
      modifierKeys = keys;
    },
    pressPointer({ id, x, y, pressure }: Pointer, isTouch: boolean) {
      pointers.set(id, { x, y });
      controller.stopTransition();
      clearTimeout(longPressTimeout);
      dragHandlers.cancelDrag();
      if (isTouch && pressure === undefined && rejectsPalm()) {
        phase = 'rest';
      } else {
        phase = pointers.size > 1 ? 'pinch' : 'press';
      }
      start = { x, y, pressure, isTouch, ...modifierKeys };
      startTime = getEventTime();
      longPressTimeout = setTimeout(startLongPress, LONG_PRESS_TIMEOUT_MS);
    },
    movePointer({ id, x, y, pressure }: Pointer) {
      const input = { ...start, x, y, pressure };
      const previous = pointers.get(id);
      if (
        !previous ||
        (phase === 'rest' && getDistance(previous, input) < PALM_SLOP) ||
        (isPressed() && getDistance(start, input) < getDragThreshold())
      ) {
        return;
      }
      if (phase === 'rest') {
        phase = pointers.size > 1 ? 'pinch' : 'pan';
      } else if (isPressed()) {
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
