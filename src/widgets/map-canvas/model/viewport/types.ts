import type { Point, Viewport } from '@entities/scene/lib/geometry/types';

export type TransitionOptions = { durationMs: number; hasSlowStart: boolean };

type Transition = TransitionOptions & {
  start: Viewport;
  end: Viewport;
  startTime: number;
};

/** Plain data, since it is copied between threads. */
export type ViewportState = {
  viewport: Viewport;
  transition: Transition | null;
  /** The viewport before the provisional pan of the drag with `dragId`. */
  checkpoint: { dragId: number; viewport: Viewport } | null;
  isMotionReduced: boolean;
};

export type ViewportAction =
  | { kind: 'set'; viewport: Viewport }
  | { kind: 'pan'; offset: Point }
  | { kind: 'followPointers'; previousPoints: Point[]; nextPoints: Point[] }
  | { kind: 'compensateMovement'; mapOffset: Point }
  | { kind: 'animate'; target: Viewport; options: TransitionOptions }
  /** `velocity` is in pixels per second, and is the transition's initial one. */
  | { kind: 'startInertia'; velocity: Point }
  | { kind: 'advanceTransition' }
  /** Keeps the viewport where it is: drops the transition and the checkpoint. */
  | { kind: 'stop' }
  | { kind: 'saveCheckpoint' | 'restoreCheckpoint'; dragId: number }
  | { kind: 'setMotionReduced'; isMotionReduced: boolean };

export type ViewportStore = {
  getState: () => ViewportState;
  dispatch: (action: ViewportAction) => void;
};

/** A state of the UI thread, which includes the JavaScript thread's actions up to `actionIndex`. */
export type ViewportSnapshot = { state: ViewportState; actionIndex: number };
