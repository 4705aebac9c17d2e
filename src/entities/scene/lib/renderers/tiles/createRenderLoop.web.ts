import type { Scene } from '../../layout/types';
import { acquireContext, releaseContext, resizeCanvas } from './canvasPool.web';
import { createCompositor } from './createCompositor.web';
import type { CompositorInput } from './createSourceCache';

/** Exceeds the interval between keystrokes in fast typing. */
const PREFETCH_DELAY_MS = 150;

/** Fills `container` with a canvas, and draws at most once per animation frame. */
export function createRenderLoop(
  container: HTMLElement,
  getInput: () => CompositorInput,
) {
  const context = acquireContext();
  const { canvas } = context;
  container.append(canvas);
  let hasSize = false;
  let compositor = createCompositor();
  let frameRequestId: number | undefined;
  let prefetchTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let needsDraw = true;
  let drawnScene: Scene | undefined;

  const requestFrame = () => {
    frameRequestId ??= requestAnimationFrame(renderFrame);
  };
  const renderFrame = () => {
    frameRequestId = undefined;
    clearTimeout(prefetchTimeoutId);
    if (!hasSize) {
      return;
    }
    const startTime = performance.now();
    const input = getInput();
    const isEdit = input.scene !== drawnScene;
    drawnScene = input.scene;
    needsDraw &&= !compositor.drawFrame(context, input, startTime);
    if (isEdit && !needsDraw) {
      // Prefetching would delay the bars, and the next edit discards its tiles.
      prefetchTimeoutId = setTimeout(requestFrame, PREFETCH_DELAY_MS);
    } else if (needsDraw || !compositor.prefetchTiles(startTime)) {
      requestFrame();
    }
  };
  const requestDraw = () => {
    needsDraw = true;
    requestFrame();
  };
  const handleResize = () => {
    const { clientWidth: width, clientHeight: height } = container;
    hasSize = width > 0 && height > 0;
    resizeCanvas(canvas, { width, height });
    // Resizing clears the canvas, so it is drawn again before the browser paints.
    cancelAnimationFrame(frameRequestId ?? 0);
    compositor.invalidateCanvas();
    needsDraw = true;
    renderFrame();
  };

  const subscription = new AbortController();
  const { signal } = subscription;
  const observePixelRatio = () =>
    matchMedia(`(resolution: ${devicePixelRatio}dppx)`).addEventListener(
      'change',
      () => {
        handleResize();
        observePixelRatio();
      },
      { once: true, signal },
    );
  observePixelRatio();
  // The tiles lose their pixels together with the canvas.
  canvas.addEventListener(
    'contextrestored',
    () => {
      compositor.dispose();
      compositor = createCompositor();
      requestDraw();
    },
    { signal },
  );
  const resizeObserver = new ResizeObserver(handleResize);
  resizeObserver.observe(container);

  return {
    requestDraw,
    dispose(): void {
      subscription.abort();
      resizeObserver.disconnect();
      cancelAnimationFrame(frameRequestId ?? 0);
      clearTimeout(prefetchTimeoutId);
      compositor.dispose();
      releaseContext(context);
    },
  };
}
