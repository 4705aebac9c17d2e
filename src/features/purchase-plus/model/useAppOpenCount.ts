import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@shared/lib/store/hooks';

/** A shorter absence is a share sheet, a store sheet or a tab switch. */
const MIN_BACKGROUND_MS = 60_000;

/** Counts returns from the background, starting at 0 for the launch. */
export function useAppOpenCount(): number {
  const { clock } = useServices();
  const [openCount, setOpenCount] = useState(0);

  useEffect(() => {
    let backgroundTime = Infinity;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        backgroundTime = clock.getTime();
      } else if (appState === 'active') {
        if (clock.getTime() - backgroundTime >= MIN_BACKGROUND_MS) {
          setOpenCount(count => count + 1);
        }
        backgroundTime = Infinity;
      }
    });
    return () => subscription.remove();
  }, [clock]);

  return openCount;
}
