import { useLayoutEffect, useRef } from 'react';

import { createRenderLoop } from '../lib/tiles/createRenderLoop.web';
import type { SceneViewProps } from './types';

/** Reanimated's own listeners have positive ids. */
let nextListenerId = -1;

export function SceneSurface({
  scene,
  overlay,
  viewport,
  liveOverlay,
  liveStroke,
}: SceneViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const contentRef = useRef({ scene, overlay });
  const requestDrawRef = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    contentRef.current = { scene, overlay };
    requestDrawRef.current?.();
  }, [scene, overlay]);

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const renderLoop = createRenderLoop(containerRef.current, () => ({
      ...contentRef.current,
      viewport: viewport.get(),
      liveOverlay: liveOverlay.get(),
      liveStroke: liveStroke.get(),
    }));
    const sharedValues = [viewport, liveOverlay, liveStroke];
    const listenerId = nextListenerId--;
    sharedValues.forEach(value =>
      value.addListener(listenerId, renderLoop.requestDraw),
    );
    requestDrawRef.current = renderLoop.requestDraw;
    return () => {
      sharedValues.forEach(value => value.removeListener(listenerId));
      requestDrawRef.current = undefined;
      renderLoop.dispose();
    };
  }, [viewport, liveOverlay, liveStroke]);

  return (
    <div
      ref={containerRef}
      data-testid="scene-view"
      aria-hidden
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
