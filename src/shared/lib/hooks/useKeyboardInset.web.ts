import { useSyncExternalStore } from 'react';

function subscribeToViewport(listener: () => void): () => void {
  window.visualViewport?.addEventListener('resize', listener);
  return () => window.visualViewport?.removeEventListener('resize', listener);
}

function measureKeyboardInset(): number {
  const viewport = window.visualViewport;
  if (!viewport) {
    return 0;
  }
  const visibleHeight = viewport.height * viewport.scale;
  return Math.max(0, Math.floor(window.innerHeight - visibleHeight));
}

// Measuring forces a layout, so it is not done during a render.
let keyboardInset = measureKeyboardInset();
subscribeToViewport(() => (keyboardInset = measureKeyboardInset()));

/** Returns the height of the window area that the soft keyboard covers. */
export function useKeyboardInset(): number {
  return useSyncExternalStore(subscribeToViewport, () => keyboardInset);
}
