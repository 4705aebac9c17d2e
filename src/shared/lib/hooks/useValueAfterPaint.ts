import { startTransition, useEffect, useState } from 'react';

function requestNextFrame(callback: () => void): () => void {
  const frameId = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frameId);
}

/**
 * Follows `value` after the frame of `requestFrame`, so that its consumers never
 * delay that frame. `requestFrame` returns the function that cancels it.
 */
export function useValueAfterPaint<Value>(
  value: Value,
  requestFrame = requestNextFrame,
): Value | undefined {
  const [paintedValue, setPaintedValue] = useState<Value>();

  useEffect(
    () => requestFrame(() => startTransition(() => setPaintedValue(value))),
    [requestFrame, value],
  );

  return paintedValue;
}
