import { useScheduledValue } from './useScheduledValue';

function requestNextFrame(callback: () => void): () => void {
  const frameId = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frameId);
}

/** Follows `value` after the next frame, so that its consumers never delay one. */
export function useValueAfterPaint<Value>(value: Value): Value | undefined {
  return useScheduledValue(value, requestNextFrame);
}
