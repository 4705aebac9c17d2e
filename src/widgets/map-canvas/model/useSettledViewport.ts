import { startTransition, useEffect, useState } from 'react';

import type { Viewport } from '@entities/scene/lib/geometry/types';

import type { ViewportController } from './createViewportController';

const SETTLE_DELAY_MS = 150;

/** Returns the viewport, updated only after it has stopped changing. */
export function useSettledViewport(controller: ViewportController): Viewport {
  const [viewport, setViewport] = useState(controller.getViewport);

  useEffect(() => {
    const updateViewport = () =>
      startTransition(() => setViewport(controller.getViewport()));
    const timeout = setTimeout(updateViewport, 0);
    const unsubscribe = controller.subscribeDebounced(
      updateViewport,
      SETTLE_DELAY_MS,
    );
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [controller]);

  return viewport;
}
