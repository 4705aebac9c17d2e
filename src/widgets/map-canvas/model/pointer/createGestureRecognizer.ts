import { getDistance } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';

import { getEventTime } from '../../lib/getEventTime';
import { isPalm } from './isPalm';
import type {
  ModifierKeys,
  PointerInput,
  PointerPosition,
  RecognizerOptions,
} from './types';

// In screen pixels.
const DRAG_THRESHOLDS = { touch: 9, mouse: 5 };
const PALM_SLOP = 24;
const LONG_PRESS_TIMEOUT_MS = 500;

type Pointer = PointerPosition & { id: number };
type GesturePhase =
  | 'idle'
  /** The touches may be a palm: they do nothing until one moves far enough to pan. */
  | 'rest'
  | 'press'
  /** `dragStart` has no answer yet, and the map stands still. */
  | 'pendingDrag'
  /** The answer is overdue, and the map follows the pointer until it comes. */
  | 'provisionalPan'
  | 'drag'
  | 'pan'
  | 'pinch';

/**
 * Pans and zooms the viewport, and emits the other gestures as events. It reads
 * neither the scene nor the Redux store, so that it can run on the UI thread.
 */
export function createGestureRecognizer({
  viewportStore,
  getPolicy,
  emitEvent,
}: RecognizerOptions) {
  'worklet';
  const { dispatch } = viewportStore;
  const pointers = new Map<number, Point>();
  let phase: GesturePhase = 'idle';
  let start: PointerInput = { x: 0, y: 0, isTouch: false };
  let latestInput = start;
  let modifierKeys: ModifierKeys = {};
  let startTime = 0;
  let dragId = 0;
  let releaseVelocity: Point | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const isUnresolved = () =>
    phase === 'pendingDrag' || phase === 'provisionalPan';
  const isPanning = () => phase === 'pan' || phase === 'provisionalPan';
  const getDragThreshold = () =>
    getPolicy().dragThreshold ??
    DRAG_THRESHOLDS[start.isTouch ? 'touch' : 'mouse'];
  const followPoints = (previousPoints: Point[], nextPoints: Point[]) =>
    dispatch({ kind: 'followPointers', previousPoints, nextPoints });
  const startInertia = () => {
    if (releaseVelocity && start.isTouch && isPanning()) {
      dispatch({ kind: 'startInertia', velocity: releaseVelocity });
    }
  };
  /** Applies what the pointer did while the drag was pending. */
  const startPan = (nextPhase: GesturePhase) => {
    phase = nextPhase;
    followPoints([start], [latestInput]);
    startInertia();
  };
  const startDrag = () => {
    const { panTimeoutMs } = getPolicy();
    clearTimeout(timeout);
    if (panTimeoutMs === 0) {
      startPan('pan');
      return;
    }
    phase = 'pendingDrag';
    dragId += 1;
    if (panTimeoutMs !== null) {
      timeout = setTimeout(() => {
        dispatch({ kind: 'saveCheckpoint', dragId });
        startPan('provisionalPan');
      }, panTimeoutMs);
    }
    emitEvent({ kind: 'dragStart', input: start, dragId });
  };
  const cancelGesture = () => {
    phase = 'idle';
    pointers.clear();
    clearTimeout(timeout);
    emitEvent({ kind: 'cancel' });
  };

  return {
    setModifierKeys: (keys: ModifierKeys) => {
      modifierKeys = keys;
    },
    pressPointer: ({ id, x, y, pressure }: Pointer, isTouch: boolean) => {
      pointers.set(id, { x, y });
      start = { x, y, pressure, isTouch, ...modifierKeys };
      startTime = getEventTime();
      releaseVelocity = null;
      clearTimeout(timeout);
      dispatch({ kind: 'stop' });
      emitEvent({ kind: 'cancel' });
      if (isPalm(start, getPolicy())) {
        phase = 'rest';
      } else {
        phase = pointers.size > 1 ? 'pinch' : 'press';
      }
      if (phase === 'press' && isTouch) {
        timeout = setTimeout(
          () => emitEvent({ kind: 'longPress', input: start }),
          LONG_PRESS_TIMEOUT_MS,
        );
      }
    },
    movePointer: ({ id, x, y, pressure }: Pointer) => {
      const input = { ...start, x, y, pressure };
      const previous = pointers.get(id);
      if (
        !previous ||
        (phase === 'rest' && getDistance(previous, input) < PALM_SLOP) ||
        (phase === 'press' && getDistance(start, input) < getDragThreshold())
      ) {
        return;
      }
      const previousPoints = Array.from(pointers.values());
      pointers.set(id, input);
      latestInput = input;
      if (phase === 'rest') {
        phase = pointers.size > 1 ? 'pinch' : 'pan';
      }
      if (phase === 'press') {
        startDrag();
      } else if (phase === 'pinch' || isPanning()) {
        followPoints(previousPoints, Array.from(pointers.values()));
      }
      if (phase === 'drag' || isUnresolved()) {
        emitEvent({ kind: 'dragMove', input });
      }
    },
    releasePointer: ({ id }: Pointer) => {
      if (!pointers.delete(id)) {
        return;
      }
      if (phase === 'press') {
        const time = getEventTime();
        const isLong = time - startTime >= LONG_PRESS_TIMEOUT_MS;
        clearTimeout(timeout);
        emitEvent({ kind: 'tap', input: start, time, isLong });
      } else if (phase === 'drag' || isUnresolved()) {
        emitEvent({ kind: 'dragEnd' });
      }
    },
    /** `velocity` is that of the released pointer, in pixels per second. */
    continuePan: (velocity: Point) => {
      releaseVelocity = velocity;
      startInertia();
    },
    /** Can be called after the release. It is ignored once the next gesture has started. */
    resolveDrag: (resolvedDragId: number, isEdit: boolean) => {
      if (resolvedDragId !== dragId || !isUnresolved()) {
        return;
      }
      clearTimeout(timeout);
      if (phase === 'pendingDrag' && !isEdit) {
        startPan('pan');
      } else {
        phase = isEdit ? 'drag' : 'pan';
      }
    },
    cancelGesture,
    hoverPointer: (point: Point | null) => {
      if (pointers.size === 0) {
        const input = point && { ...point, isTouch: false };
        emitEvent({ kind: 'hover', input });
      }
    },
    openContextMenu: (point: Point) => {
      if (pointers.size === 0 || !start.isTouch) {
        cancelGesture();
        emitEvent({ kind: 'contextMenu', input: { ...point, isTouch: false } });
      }
    },
  };
}
