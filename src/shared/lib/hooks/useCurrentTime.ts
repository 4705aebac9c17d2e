import { useEffect, useReducer } from 'react';

import { useServices } from '../store/hooks';

/** Returns the clock's time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return clock.getTime();
}
