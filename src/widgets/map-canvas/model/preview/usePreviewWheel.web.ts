import { useEffect } from 'react';

import { subtractPoints } from '@entities/scene/lib/geometry/points';

import { applyWheelEvent } from '../applyWheelEvent.web';
import type { ViewportController } from '../createViewportController';

export function usePreviewWheel(
  controller: ViewportController,
  surfaceId: string,
): void {
  useEffect(() => {
    const surface = document.getElementById(surfaceId);
    const abortController = new AbortController();
    surface?.addEventListener(
      'wheel',
      event =>
        applyWheelEvent(
          controller,
          event,
          subtractPoints(event, surface.getBoundingClientRect()),
        ),
      { signal: abortController.signal, passive: false },
    );
    return () => abortController.abort();
  }, [controller, surfaceId]);
}
