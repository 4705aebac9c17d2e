import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';

import type { OverlayQueue } from './createOverlayQueue';

export const OverlayQueueContext = createContext<OverlayQueue | null>(null);

/** Keeps the caller in the overlay queue, and returns whether it is shown. */
export function useQueuedVisibility(isNotice: boolean): boolean {
  const id = useId();
  const queue = use(OverlayQueueContext);
  if (!queue) {
    throw new Error('An Overlay must be a descendant of OverlayHost');
  }

  useLayoutEffect(
    () => queue.addEntry({ id, isNotice }),
    [id, isNotice, queue],
  );

  return useSyncExternalStore(
    queue.subscribe,
    () => !isNotice || queue.getVisibleNoticeId() === id,
  );
}
