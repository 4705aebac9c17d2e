import { createCompositor, type CompositorInput } from './createCompositor.web';

/** Draws on `canvas` at most once per animation frame, and keeps its pixels the size of its parent. */
export function createRenderLoop(
  canvas: HTMLCanvasElement,
  getInput: () => CompositorInput,
) {
  const context = canvas.getContext('2d', { alpha: false });
  const container = canvas.parentElement;
  if (!context || !container) {
    throw new Error('canvas has no 2D context or no parent element');
  }
  let compositor = createCompositor(context);
  let frameRequestId: number | undefined;
  let needsDraw = true;

  const renderFrame = () => {
    frameRequestId = undefined;
    if (canvas.width === 0) {
      return;
    }
    const startTime = performance.now();
    needsDraw &&= !compositor.drawFrame(getInput(), startTime);
    if (needsDraw || !compositor.prefetchTiles(startTime)) {
      frameRequestId = requestAnimationFrame(renderFrame);
    }
  };
  const requestDraw = () => {
    needsDraw = true;
    frameRequestId ??= requestAnimationFrame(renderFrame);
  };
  const resizeCanvas = () => {
    const width = Math.ceil(container.clientWidth * devicePixelRatio);
    const height = Math.ceil(container.clientHeight * devicePixelRatio);
    Object.assign(canvas.style, {
      width: `${width / devicePixelRatio}px`,
      height: `${height / devicePixelRatio}px`,
    });
    Object.assign(canvas, { width, height });
    // Resizing clears the canvas, so it is drawn again before the browser paints.
    cancelAnimationFrame(frameRequestId ?? 0);
    needsDraw = true;
    renderFrame();
  };

  const subscription = new AbortController();
  const { signal } = subscription;
  const observePixelRatio = () =>
    matchMedia(`(resolution: ${devicePixelRatio}dppx)`).addEventListener(
      'change',
      () => {
        resizeCanvas();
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
      compositor = createCompositor(context);
      requestDraw();
    },
    { signal },
  );
  const resizeObserver = new ResizeObserver(resizeCanvas);
  resizeObserver.observe(container);

  return {
    requestDraw,
    dispose(): void {
      subscription.abort();
      resizeObserver.disconnect();
      cancelAnimationFrame(frameRequestId ?? 0);
      compositor.dispose();
      canvas.width = 0;
    },
  };
}
