import { type PropsWithChildren, useState } from 'react';

import { DoubleTapInterceptor } from '../double-tap/DoubleTapInterceptor';
import { ToastHost } from '../ToastHost';
import { createOverlayQueue } from './createOverlayQueue';
import { OverlayOutlet } from './OverlayOutlet';
import { OverlayQueueContext } from './useQueuedVisibility';

/** Shows every dialog, sheet, menu, notice and toast above `children`. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [queue] = useState(createOverlayQueue);

  return (
    <OverlayQueueContext value={queue}>
      <OverlayOutlet>{children}</OverlayOutlet>
      <ToastHost />
      <DoubleTapInterceptor />
    </OverlayQueueContext>
  );
}
