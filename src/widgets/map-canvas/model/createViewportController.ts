import type { Point, Rect, Viewport } from '@entities/scene/lib/geometry/types';

import { createViewportStore } from './viewport/createViewportStore';
import type {
  ViewportAction,
  ViewportState,
  ViewportStore,
} from './viewport/types';

const TRANSITION_DURATION_MS = 220;

export type ViewportController = ReturnType<typeof createViewportController>;

/** Holds the viewport outside React, so that pan and zoom cause no render. */
export function createViewportController() {
  const initialState: ViewportState = {
    viewport: { x: 0, y: 0, zoom: 1 },
    transition: null,
    checkpoint: null,
    isMotionReduced: false,
  };
  let area: Rect = { x: 0, y: 0, width: 1, height: 1 };
  const listeners = new Set<() => void>();

  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const notifyListeners = () => listeners.forEach(listener => listener());
  let store = createViewportStore(initialState, (state, previousState) => {
    if (state.viewport !== previousState.viewport) {
      notifyListeners();
    }
  });
  const getState = () => store.getState();
  const dispatch = (action: ViewportAction) => store.dispatch(action);

  return {
    getState,
    dispatch,
    /** `nextStore` must call `notifyListeners` when its viewport has changed. */
    replaceStore(nextStore: ViewportStore) {
      store = nextStore;
    },
    notifyListeners,
    getViewport: () => getState().viewport,
    /** Returns the viewport at the end of the running transition, if any. */
    getTargetViewport: () => getState().transition?.end ?? getState().viewport,
    setViewport: (viewport: Viewport) => dispatch({ kind: 'set', viewport }),
    animateViewport: (
      target: Viewport,
      { durationMs = TRANSITION_DURATION_MS, hasSlowStart = false } = {},
    ) =>
      dispatch({
        kind: 'animate',
        target,
        options: { durationMs, hasSlowStart },
      }),
    panViewport: (offset: Point) => dispatch({ kind: 'pan', offset }),
    /** Cancels out a movement of the content, also during a transition. */
    compensateMovement: (mapOffset: Point) =>
      dispatch({ kind: 'compensateMovement', mapOffset }),
    /** Returns the part of the screen that no bar, sheet or keyboard covers. */
    getArea: () => area,
    setEnvironment(environment: { area: Rect; isMotionReduced: boolean }) {
      const { isMotionReduced } = environment;
      area = environment.area;
      dispatch({ kind: 'setMotionReduced', isMotionReduced });
    },
    subscribe,
    /** Calls `listener` once the viewport has not changed for `delayMs`. */
    subscribeDebounced(listener: () => void, delayMs: number) {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = subscribe(() => {
        clearTimeout(timeout);
        timeout = setTimeout(listener, delayMs);
      });
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
  };
}
