import { isWebKit } from '@shared/lib/isWebKit';

import { ORIGIN } from '../../geometry/points';
import type { Point, Viewport } from '../../geometry/types';
import { getGridKey } from './gridRects';

const SCREEN_PIXEL_COUNT = screen.width * screen.height * devicePixelRatio ** 2;

/** Each tile is a compositor layer, whose cost per frame is the same at any size. */
export const TILE_SIZE =
  256 +
  128 *
    [2.5e6, 5e6].filter(pixelCount => SCREEN_PIXEL_COUNT > pixelCount).length;

/**
 * An unscaled tile is composited faster without filtering. WebKit scales every
 * tile, because its `devicePixelRatio` omits the browser's zoom.
 */
const UNSCALED_IMAGE_RENDERING = isWebKit() ? 'auto' : 'pixelated';

/**
 * An element with one canvas for each tile of `scale` device pixels per map
 * pixel. The browser's compositor moves and scales them.
 */
export function createTileView(scale: number, isOpaque: boolean) {
  const element = document.createElement('div');
  element.style.cssText =
    'position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform';
  const contexts = new Map<number, ImageBitmapRenderingContext>();
  /** Positions are relative to the first tile, since CSS lengths have single precision. */
  let origin = ORIGIN;

  const createContext = (tile: Point, { width, height }: ImageBitmap) => {
    if (contexts.size === 0) {
      origin = tile;
    }
    const column = tile.x - origin.x;
    const row = tile.y - origin.y;
    const canvas = document.createElement('canvas');
    // Each tile covers the overlap of those to its left and above it.
    canvas.style.cssText = `position:absolute;left:${column * TILE_SIZE}px;top:${row * TILE_SIZE}px;width:${width}px;height:${height}px;z-index:${column + row}`;
    // Without a GPU, Chromium copies a 2D canvas again for every painted frame.
    const context = canvas.getContext('bitmaprenderer', { alpha: !isOpaque });
    if (!context) {
      throw new Error('canvas has no bitmaprenderer context');
    }
    element.append(canvas);
    contexts.set(getGridKey(tile), context);
    return context;
  };
  const removeContext = (context: ImageBitmapRenderingContext, key: number) => {
    (context.canvas as HTMLCanvasElement).remove();
    // This frees the pixels without waiting for garbage collection.
    context.transferFromImageBitmap(null);
    contexts.delete(key);
  };

  return {
    element,
    setTile: (tile: Point, bitmap: ImageBitmap): void =>
      (
        contexts.get(getGridKey(tile)) ?? createContext(tile, bitmap)
      ).transferFromImageBitmap(bitmap),
    removeTile: (tile: Point): void => {
      const key = getGridKey(tile);
      const context = contexts.get(key);
      if (context) {
        removeContext(context, key);
      }
    },
    /** `point` is in map space. */
    hasTileAt: ({ x, y }: Point): boolean =>
      contexts.has(
        getGridKey({
          x: Math.floor((x * scale) / TILE_SIZE),
          y: Math.floor((y * scale) / TILE_SIZE),
        }),
      ),
    /** `transform` maps to device pixels. */
    setTransform({ x, y, zoom }: Viewport): void {
      const tileZoom = zoom / scale;
      const matrix = [
        tileZoom,
        0,
        0,
        tileZoom,
        x + origin.x * TILE_SIZE * tileZoom,
        y + origin.y * TILE_SIZE * tileZoom,
      ].map(value => value / devicePixelRatio);
      element.style.transform = `matrix(${matrix.join()})`;
      element.style.imageRendering = tileZoom === 1 ? UNSCALED_IMAGE_RENDERING : 'auto';
    },
    dispose(): void {
      element.remove();
      contexts.forEach(removeContext);
    },
  };
}
