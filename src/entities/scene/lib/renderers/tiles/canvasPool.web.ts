import { isWebKit } from '@shared/lib/isWebKit';

import type { Size } from '../../geometry/types';

/** Allocating the pixels of a window takes as long as drawing a small map. */
let spareContext: CanvasRenderingContext2D | undefined;

function createContext(): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.style.position = 'absolute';
  // An unscaled canvas is composited faster without filtering. WebKit scales it,
  // because its `devicePixelRatio` omits the browser's zoom.
  canvas.style.imageRendering = isWebKit() ? 'auto' : 'pixelated';
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) {
    throw new Error('canvas has no 2D context');
  }
  return context;
}

/** The canvas may have any size and content. */
export function acquireContext(): CanvasRenderingContext2D {
  const context = spareContext ?? createContext();
  spareContext = undefined;
  return context;
}

export function releaseContext(context: CanvasRenderingContext2D): void {
  context.canvas.remove();
  spareContext = context;
}

/** Gives `canvas` one pixel for each device pixel of `cssSize`. */
export function resizeCanvas(canvas: HTMLCanvasElement, cssSize: Size): void {
  const width = Math.ceil(cssSize.width * devicePixelRatio);
  const height = Math.ceil(cssSize.height * devicePixelRatio);
  canvas.style.width = `${width / devicePixelRatio}px`;
  canvas.style.height = `${height / devicePixelRatio}px`;
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
  }
}

export function preallocateCanvas(cssSize: Size): void {
  const context = acquireContext();
  resizeCanvas(context.canvas, cssSize);
  // A canvas allocates its pixels when they are first written.
  context.putImageData(new ImageData(1, 1), 0, 0);
  releaseContext(context);
}
