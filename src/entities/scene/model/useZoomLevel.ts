import { useState } from 'react';
import {
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '../lib/geometry/types';
import { getZoomLevel } from '../lib/layout/queries/listEnlargedLabels';

export function useZoomLevel(viewport: DerivedValue<Viewport>): number {
  const [zoomLevel, setZoomLevel] = useState(() => getZoomLevel(1));

  useAnimatedReaction(
    () => getZoomLevel(viewport.get().zoom),
    (level, previousLevel) => {
      if (level !== previousLevel) {
        scheduleOnRN(setZoomLevel, level);
      }
    },
  );
  return zoomLevel;
}
