import { createEmitter } from '@shared/lib/createEmitter';

const pendingViews = new Set<object>();
const emitter = createEmitter();

/** Records whether `view` still waits for the pixels of its latest scene. */
export function setScenePending(view: object, isPending: boolean): void {
  if (isPending) {
    pendingViews.add(view);
  } else if (pendingViews.delete(view)) {
    emitter.emit();
  }
}

/** Calls `callback` in the next frame in which every view shows its latest scene. Returns the function that cancels it. */
export function requestDrawnFrame(callback: () => void): () => void {
  let frameId: number;
  const requestFrame = () => {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(() => {
      if (pendingViews.size === 0) {
        unsubscribe();
        callback();
      }
    });
  };
  const unsubscribe = emitter.subscribe(requestFrame);
  requestFrame();
  return () => {
    unsubscribe();
    cancelAnimationFrame(frameId);
  };
}
