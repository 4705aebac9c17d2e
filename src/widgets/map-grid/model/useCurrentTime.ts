import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@shared/lib/store/hooks';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time, refreshed periodically while the screen is focused. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);

  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setTime(clock.getTime());
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      refreshTime();
      return () => clearInterval(intervalId);
    }, [clock]),
  );

  return time;
}
