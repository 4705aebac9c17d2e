import { reduceViewport } from './reduceViewport';
import type { ViewportAction, ViewportState, ViewportStore } from './types';

/** Holds the state and runs its transitions, on the thread that creates it. */
export function createViewportStore(
  initialState: ViewportState,
  onDispatch: (state: ViewportState, previousState: ViewportState) => void,
): ViewportStore {
  'worklet';
  let state = initialState;
  let isFrameRequested = false;

  const dispatch = (action: ViewportAction) => {
    const previousState = state;
    state = reduceViewport(state, action, Date.now());
    if (state.transition && !isFrameRequested) {
      isFrameRequested = true;
      requestAnimationFrame(() => {
        isFrameRequested = false;
        dispatch({ kind: 'advanceTransition' });
      });
    }
    onDispatch(state, previousState);
  };

  return { getState: () => state, dispatch };
}
