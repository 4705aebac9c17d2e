import { useEffect, useSyncExternalStore } from 'react';

import { createEmitter } from '@shared/lib/createEmitter';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';

const HEADER_GAP = 6;

const headers = new Set<{ height: number }>();
const emitter = createEmitter();

/** Keeps toasts below the top `height` of the window while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const header = { height };
    headers.add(header);
    emitter.emit();
    return () => {
      headers.delete(header);
      emitter.emit();
    };
  }, [height, isScreenFocused]);
}

/** Returns the least offset from `minOffset` on that satisfies every `useToastClearance`. */
export function useToastOffset(minOffset: number): number {
  return useSyncExternalStore(emitter.subscribe, () =>
    Math.max(
      minOffset,
      ...Array.from(headers, ({ height }) => height + HEADER_GAP),
    ),
  );
}
