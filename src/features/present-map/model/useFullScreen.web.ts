import { useEffect, useEffectEvent } from 'react';

/**
 * Fills the screen while the component is mounted. The browser consumes the
 * Escape that ends full screen, so `onExit` reports it.
 */
export function useFullScreen(onExit: () => void): void {
  const handleChange = useEffectEvent(() => {
    if (!document.fullscreenElement) {
      onExit();
    }
  });

  useEffect(() => {
    if (!document.fullscreenEnabled) {
      return;
    }
    const subscription = new AbortController();
    const { signal } = subscription;
    const request = document.documentElement.requestFullscreen().then(
      () =>
        document.addEventListener('fullscreenchange', () => handleChange(), {
          signal,
        }),
      // After a refusal, the presentation still fills the window.
      () => {},
    );
    return () => {
      subscription.abort();
      void request.then(
        () => document.fullscreenElement && document.exitFullscreen(),
      );
    };
  }, []);
}
