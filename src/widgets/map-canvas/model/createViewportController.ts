import { addVector, subtractPoints } from '@entities/scene/lib/geometry/points';
import type { Point, Rect, Viewport } from '@entities/scene/lib/geometry/types';

const TRANSITION_DURATION_MS = 220;
const INERTIA_DURATION_MS = 700;
/** In pixels per second. */
const MIN_INERTIA_SPEED = 200;
const MAX_INERTIA_SPEED = 5000;
const EASING_EXPONENT = 3;

export type ViewportController = ReturnType<typeof createViewportController>;

/** Holds the viewport outside React, so that pan and zoom cause no render. */
export function createViewportController() {
  let viewport: Viewport = { x: 0, y: 0, zoom: 1 };
  let area: Rect = { x: 0, y: 0, width: 1, height: 1 };
  let isMotionReduced = false;
  let transition: { start: Viewport; end: Viewport } | null = null;
  const listeners = new Set<() => void>();

  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const publishViewport = (nextViewport: Viewport) => {
    viewport = nextViewport;
    listeners.forEach(listener => listener());
  };
  const setViewport = (nextViewport: Viewport) => {
    transition = null;
    publishViewport(nextViewport);
  };
  const translateViewport = (source: Viewport, offset: Point, factor = 1) => ({
    ...addVector(source, offset, factor),
    zoom: source.zoom,
  });

  const animateViewport = (
    target: Viewport,
    { durationMs = TRANSITION_DURATION_MS, hasSlowStart = false } = {},
  ) => {
    if (
      Math.abs(target.x - viewport.x) + Math.abs(target.y - viewport.y) < 0.5 &&
      target.zoom === viewport.zoom
    ) {
      transition = null;
      return;
    }
    if (isMotionReduced) {
      setViewport(target);
      return;
    }
    const ownTransition = { start: viewport, end: target };
    const startTime = Date.now();
    const drawFrame = () => {
      if (transition !== ownTransition) {
        return;
      }
      const { start, end } = ownTransition;
      const remainingRatio = 1 - (Date.now() - startTime) / durationMs;
      if (remainingRatio <= 0) {
        setViewport(end);
        return;
      }
      const timeRatio =
        Math.max(0, 1 - remainingRatio) ** (hasSlowStart ? EASING_EXPONENT : 1);
      const progress = 1 - (1 - timeRatio) ** EASING_EXPONENT;
      publishViewport({
        ...addVector(start, subtractPoints(end, start), progress),
        zoom: start.zoom + (end.zoom - start.zoom) * progress,
      });
      requestAnimationFrame(drawFrame);
    };
    transition = ownTransition;
    requestAnimationFrame(drawFrame);
  };

  return {
    getViewport: () => viewport,
    /** Returns the viewport at the end of the running transition, if any. */
    getTargetViewport: () => transition?.end ?? viewport,
    setViewport,
    animateViewport,
    panViewport: (offset: Point) =>
      setViewport(translateViewport(viewport, offset)),
    /** Cancels out a movement of the content, also during a transition. */
    compensateMovement(mapOffset: Point) {
      const shiftViewport = (source: Viewport) =>
        translateViewport(source, mapOffset, -source.zoom);
      if (transition) {
        transition.start = shiftViewport(transition.start);
        transition.end = shiftViewport(transition.end);
      }
      publishViewport(shiftViewport(viewport));
    },
    /** `velocity` is in pixels per second, and is the transition's initial one. */
    startInertia(velocity: Point) {
      const speed = Math.hypot(velocity.x, velocity.y);
      if (speed >= MIN_INERTIA_SPEED && !isMotionReduced) {
        const factor =
          (Math.min(1, MAX_INERTIA_SPEED / speed) * INERTIA_DURATION_MS) /
          (1000 * EASING_EXPONENT);
        animateViewport(translateViewport(viewport, velocity, factor), {
          durationMs: INERTIA_DURATION_MS,
        });
      }
    },
    stopTransition() {
      transition = null;
    },
    /** Returns the part of the screen that no bar, sheet or keyboard covers. */
    getArea: () => area,
    setEnvironment(environment: { area: Rect; isMotionReduced: boolean }) {
      ({ area, isMotionReduced } = environment);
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
