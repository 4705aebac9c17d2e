import type { Scene } from '../../model/types';
import { createCompositor } from './createCompositor.web';
import type { CompositorInput } from './createSourceCache';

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
  let compositor = createCompositor();
  let frameRequestId: number | undefined;
  let needsDraw = true;
  let drawnScene: Scene | undefined;

  const renderFrame = () => {
    frameRequestId = undefined;
    if (canvas.width === 0) {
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
      compositor = createCompositor();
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
