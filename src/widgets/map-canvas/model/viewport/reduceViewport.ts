import { addVector, subtractPoints } from '@entities/scene/lib/geometry/points';
import type { Point, Viewport } from '@entities/scene/lib/geometry/types';

import { followPointers } from '../../lib/viewportMath';
import type { TransitionOptions, ViewportAction, ViewportState } from './types';

const INERTIA_DURATION_MS = 700;
/** In pixels per second. */
const MIN_INERTIA_SPEED = 200;
const MAX_INERTIA_SPEED = 5000;
const EASING_EXPONENT = 3;

// A worklet is not hoisted, so each must follow the worklets that it calls.

function translateViewport(
  viewport: Viewport,
  offset: Point,
  factor: number,
): Viewport {
  'worklet';
  return { ...addVector(viewport, offset, factor), zoom: viewport.zoom };
}

function setViewport(state: ViewportState, viewport: Viewport): ViewportState {
  'worklet';
  return { ...state, viewport, transition: null };
}

function startTransition(
  state: ViewportState,
  end: Viewport,
  options: TransitionOptions,
  startTime: number,
): ViewportState {
  'worklet';
  const start = state.viewport;
  if (
    Math.abs(end.x - start.x) + Math.abs(end.y - start.y) < 0.5 &&
    end.zoom === start.zoom
  ) {
    return setViewport(state, start);
  }
  return state.isMotionReduced
    ? setViewport(state, end)
    : { ...state, transition: { ...options, start, end, startTime } };
}

function advanceTransition(state: ViewportState, time: number): ViewportState {
  'worklet';
  if (!state.transition) {
    return state;
  }
  const { start, end, startTime, durationMs, hasSlowStart } = state.transition;
  const elapsedRatio = Math.max(0, (time - startTime) / durationMs);
  if (elapsedRatio >= 1) {
    return setViewport(state, end);
  }
  const timeRatio = elapsedRatio ** (hasSlowStart ? EASING_EXPONENT : 1);
  const progress = 1 - (1 - timeRatio) ** EASING_EXPONENT;
  return {
    ...state,
    viewport: {
      ...addVector(start, subtractPoints(end, start), progress),
      zoom: start.zoom + (end.zoom - start.zoom) * progress,
    },
  };
}

function startInertia(
  state: ViewportState,
  velocity: Point,
  time: number,
): ViewportState {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  const factor =
    (Math.min(1, MAX_INERTIA_SPEED / speed) * INERTIA_DURATION_MS) /
    (1000 * EASING_EXPONENT);
  return speed >= MIN_INERTIA_SPEED && !state.isMotionReduced
    ? startTransition(
        state,
        translateViewport(state.viewport, velocity, factor),
        { durationMs: INERTIA_DURATION_MS, hasSlowStart: false },
        time,
      )
    : state;
}

function compensateMovement(
  state: ViewportState,
  mapOffset: Point,
): ViewportState {
  'worklet';
  const { viewport, transition, checkpoint } = state;
  const shiftViewport = (source: Viewport) =>
    translateViewport(source, mapOffset, -source.zoom);
  return {
    ...state,
    viewport: shiftViewport(viewport),
    transition: transition && {
      ...transition,
      start: shiftViewport(transition.start),
      end: shiftViewport(transition.end),
    },
    checkpoint: checkpoint && {
      ...checkpoint,
      viewport: shiftViewport(checkpoint.viewport),
    },
  };
}

/** Returns the state after `action`, which happens at `time` in milliseconds. */
export function reduceViewport(
  state: ViewportState,
  action: ViewportAction,
  time: number,
): ViewportState {
  'worklet';
  const { viewport, checkpoint } = state;
  switch (action.kind) {
    case 'set':
      return setViewport({ ...state, checkpoint: null }, action.viewport);
    case 'pan':
      return setViewport(state, translateViewport(viewport, action.offset, 1));
    case 'followPointers':
      return setViewport(
        state,
        followPointers(viewport, action.previousPoints, action.nextPoints),
      );
    case 'compensateMovement':
      return compensateMovement(state, action.mapOffset);
    case 'animate':
      return startTransition(state, action.target, action.options, time);
    case 'startInertia':
      return startInertia(state, action.velocity, time);
    case 'advanceTransition':
      return advanceTransition(state, time);
    case 'stop':
      return { ...state, transition: null, checkpoint: null };
    case 'saveCheckpoint':
      return { ...state, checkpoint: { dragId: action.dragId, viewport } };
    case 'restoreCheckpoint':
      return checkpoint?.dragId === action.dragId
        ? setViewport({ ...state, checkpoint: null }, checkpoint.viewport)
        : state;
    case 'setMotionReduced':
      return { ...state, isMotionReduced: action.isMotionReduced };
  }
}
