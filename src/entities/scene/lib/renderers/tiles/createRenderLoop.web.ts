import { Dimensions } from 'react-native';

import type { Size } from '../../geometry/types';
import { MAX_MAIN_THREAD_PIXEL_COUNT } from '../blocks/rasterizeOnMainThread.web';
import { createRequestLoop } from './createRequestLoop.web';
import type { CompositorInput } from './createSourceCache';

const ZOOM_SETTLE_DELAY_MS = 90;

/** Shows `getInput()` in `container`, in the animation frame after a request. */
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
  let hasFlushed = false;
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
  const requestDraw = () => {
    frameRequestId ??= requestAnimationFrame(drawFrame);
  };
  requestDraw();

  return {
    requestDraw,
    /**
     * Starts a requested draw at once if it can need the worker, which then runs
     * while the browser lays out the page. Further edits wait for the frame.
     */
    flushDraw(): void {
      const canNeedWorker =
        lastZoom === undefined ||
        size.width * size.height * devicePixelRatio ** 2 >
          MAX_MAIN_THREAD_PIXEL_COUNT;
      if (frameRequestId !== undefined && canNeedWorker && !hasFlushed) {
        hasFlushed = true;
        requestAnimationFrame(() => (hasFlushed = false));
        drawFrame();
      }
    },
    dispose(): void {
      subscription.abort();
      resizeObserver.disconnect();
      requestLoop.dispose();
    },
  };
}
