import { useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  containsRect,
  getVisibleRect,
  inflateRect,
} from '../lib/geometry/rects';
import type { Rect, Size, Viewport } from '../lib/geometry/types';

// Margins are fractions of the longer side of the visible rectangle.
const RECORDED_MARGIN = 0.6;
const MIN_MARGIN = 0.25;
const MAX_MARGIN = 2;

/**
 * Returns a region of map space around the viewport. It changes only when the
 * viewport nears its edge or becomes much smaller than it.
 */
export function useRecordedRegion(
  viewport: DerivedValue<Viewport>,
  size: Size,
): Rect | null {
  const [region, setRegion] = useState<Rect | null>(null);
  const requestedRegion = useSharedValue<Rect | null>(null);

  useAnimatedReaction(
    () => getVisibleRect(viewport.get(), size),
    visibleRect => {
      const extent = Math.max(visibleRect.width, visibleRect.height);
      const current = requestedRegion.get();
      const isCurrent =
        current &&
        containsRect(current, inflateRect(visibleRect, extent * MIN_MARGIN)) &&
        containsRect(inflateRect(visibleRect, extent * MAX_MARGIN), current);
      if (extent > 0 && !isCurrent) {
        const nextRegion = inflateRect(visibleRect, extent * RECORDED_MARGIN);
        requestedRegion.set(nextRegion);
        scheduleOnRN(setRegion, nextRegion);
      }
    },
  );
  return region;
}
