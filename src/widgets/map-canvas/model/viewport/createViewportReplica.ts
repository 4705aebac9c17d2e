import { shallowEqual } from 'react-redux';

import type { Viewport } from '@entities/scene/lib/geometry/types';

import { reduceViewport } from './reduceViewport';
import type { ViewportAction, ViewportSnapshot, ViewportState } from './types';

/** Callers compare viewports by identity, which a copy between threads loses. */
function reuseViewports(
  state: ViewportState,
  previousState: ViewportState,
): ViewportState {
  const reuseViewport = (viewport: Viewport) =>
    [previousState.transition?.end, previousState.viewport].find(candidate =>
      shallowEqual(candidate, viewport),
    ) ?? viewport;
  const { viewport, transition } = state;
  return {
    ...state,
    viewport: reuseViewport(viewport),
    transition: transition && {
      ...transition,
      end: reuseViewport(transition.end),
    },
  };
}

/**
 * Mirrors a store on another thread. An action applies here at once, and again
 * on top of each snapshot that was taken before the store received it.
 */
export function createViewportReplica(
  initialState: ViewportState,
  sendAction: (action: ViewportAction, actionIndex: number) => void,
  onMove: () => void,
) {
  let state = initialState;
  let pendingEntries: { action: ViewportAction; index: number }[] = [];
  let nextActionIndex = 0;
  let isFrameRequested = false;

  return {
    getState: () => state,
    dispatch: (action: ViewportAction) => {
      const { viewport } = state;
      const index = nextActionIndex++;
      pendingEntries.push({ action, index });
      sendAction(action, index);
      state = reduceViewport(state, action, Date.now());
      if (state.viewport !== viewport) {
        onMove();
      }
    },
    applySnapshot: (snapshot: ViewportSnapshot) => {
      const { viewport } = state;
      pendingEntries = pendingEntries.filter(
        ({ index }) => index > snapshot.actionIndex,
      );
      state = reuseViewports(
        pendingEntries.reduce(
          (result, { action }) => reduceViewport(result, action, Date.now()),
          snapshot.state,
        ),
        state,
      );
      // The snapshots that queue behind a long task cause one render, not one each.
      if (state.viewport !== viewport && !isFrameRequested) {
        isFrameRequested = true;
        requestAnimationFrame(() => {
          isFrameRequested = false;
          onMove();
        });
      }
    },
  };
}
