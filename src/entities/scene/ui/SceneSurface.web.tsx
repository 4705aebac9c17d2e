import { useEffect, useLayoutEffect, useRef } from 'react';

import { createPrintCanvas } from '../lib/renderers/page/createPrintCanvas.web';
import { replacePrintContent } from '../lib/renderers/page/replacePrintContent.web';
import { createRenderLoop } from '../lib/renderers/tiles/createRenderLoop.web';
import { useTextures } from '../model/useTextures';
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
  const textures = useTextures({ scene, viewport });
  const contentRef = useRef({ scene, overlay, textures });
  const requestDrawRef = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    contentRef.current = { scene, overlay, textures };
    requestDrawRef.current?.();
  }, [scene, overlay, textures]);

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

  useEffect(
    () =>
      replacePrintContent(() => {
        const content = contentRef.current;
        // A screen under another one stays mounted.
        return containerRef.current?.parentElement?.closest(
          '[aria-hidden="true"]',
        )
          ? null
          : createPrintCanvas(content.scene, content.textures);
      }),
    [],
  );

  return (
    <div
      ref={containerRef}
      data-testid="scene-view"
      aria-hidden
      style={{ position: 'absolute', inset: 0, contain: 'strict' }}
    />
  );
}
