import { Dimensions } from 'react-native';

import type { Size } from '../../geometry/types';
import { createRequestLoop } from './createRequestLoop.web';
import type { CompositorInput } from './createSourceCache';

const ZOOM_SETTLE_DELAY_MS = 90;

/** Shows `getInput()` in `container`, at most once per animation frame. */
export function createRenderLoop(
  container: HTMLElement,
  getInput: () => CompositorInput,
) {
  const requestLoop = createRequestLoop(container);
  const subscription = new AbortController();
  const { signal } = subscription;
  // Measuring `container` would force a layout before the first request.
  let size: Size = Dimensions.get('window');
  let lastZoom: number | undefined;
  let frameRequestId: number | undefined;
  let zoomTimeoutId: number | undefined;

  const drawFrame = () => {
    cancelAnimationFrame(frameRequestId ?? 0);
    frameRequestId = undefined;
    if (signal.aborted || size.width === 0 || size.height === 0) {
      return;
    }
    const input = getInput();
    if (lastZoom && lastZoom !== input.viewport.zoom) {
      clearTimeout(zoomTimeoutId);
      zoomTimeoutId = window.setTimeout(() => {
        zoomTimeoutId = undefined;
        drawFrame();
      }, ZOOM_SETTLE_DELAY_MS);
    }
    lastZoom = input.viewport.zoom;
    requestLoop.setFrame({ input, size, isZooming: !!zoomTimeoutId });
  };

  const observePixelRatio = () =>
    matchMedia(`(resolution: ${devicePixelRatio}dppx)`).addEventListener(
      'change',
      () => {
        drawFrame();
        observePixelRatio();
      },
      { once: true, signal },
    );
  observePixelRatio();
  const resizeObserver = new ResizeObserver(([entry]) => {
    size = entry?.contentRect ?? size;
    drawFrame();
  });
  resizeObserver.observe(container);
  // The worker starts before the browser lays out the screen.
  queueMicrotask(drawFrame);

  return {
    requestDraw: () => {
      frameRequestId ??= requestAnimationFrame(drawFrame);
    },
    dispose(): void {
      subscription.abort();
      resizeObserver.disconnect();
      requestLoop.dispose();
    },
  };
}
