import type { Scene } from '../../model/types';
import { acquireContext, releaseContext, resizeCanvas } from './canvasPool.web';
import { createCompositor } from './createCompositor.web';
import type { CompositorInput } from './createSourceCache';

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
  let needsDraw = true;
  let drawnScene: Scene | undefined;

  const renderFrame = () => {
    frameRequestId = undefined;
    if (!hasSize) {
      return;
    }
    const startTime = performance.now();
    const input = getInput();
    // Prefetching would delay the frame that shows an edit.
    const isEdit = input.scene !== drawnScene;
    drawnScene = input.scene;
    needsDraw &&= !compositor.drawFrame(context, input, startTime);
    if (needsDraw || isEdit || !compositor.prefetchTiles(startTime)) {
      frameRequestId = requestAnimationFrame(renderFrame);
    }
  };
  const requestDraw = () => {
    needsDraw = true;
    frameRequestId ??= requestAnimationFrame(renderFrame);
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
      compositor.dispose();
      releaseContext(context);
    },
  };
}
