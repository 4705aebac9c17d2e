import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';

import { useServices } from '../store/hooks';

/** Returns the time, and renders again every `intervalMs` while the screen is focused. */
export function useCurrentTime(intervalMs = 30_000): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useFocusEffect(
    useCallback(() => {
      const intervalId = setInterval(requestRender, intervalMs);
      requestRender();
      return () => clearInterval(intervalId);
    }, [intervalMs]),
  );

  return clock.getTime();
}
