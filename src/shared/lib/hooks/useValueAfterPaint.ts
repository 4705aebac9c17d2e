import { startTransition, useEffect, useState } from 'react';

/** Follows `value` after the next frame, so that its consumers never delay one. */
export function useValueAfterPaint<Value>(value: Value): Value | undefined {
  const [paintedValue, setPaintedValue] = useState<Value>();

  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setPaintedValue(value)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return paintedValue;
}
