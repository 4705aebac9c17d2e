import { countWindowTiles } from './tileMetrics.web';

export type TileCanvas = {
  canvas: HTMLCanvasElement;
  context: ImageBitmapRenderingContext;
};

/**
 * Chromium keeps a canvas's shared memory for its next bitmap of the same size,
 * which then reaches the compositor in a quarter of the time.
 */
function createTilePool(isOpaque: boolean) {
  const idleTiles: TileCanvas[] = [];

  return {
    /** The canvas can still show its previous bitmap. */
    acquireTile(): TileCanvas {
      const idleTile = idleTiles.pop();
      if (idleTile) {
        return idleTile;
      }
      const canvas = document.createElement('canvas');
      // A canvas without a bitmap allocates a blank one of this size.
      canvas.width = canvas.height = 1;
      // Without a GPU, Chromium copies a 2D canvas again for every painted frame.
      const context = canvas.getContext('bitmaprenderer', { alpha: !isOpaque });
      if (!context) {
        throw new Error('canvas has no bitmaprenderer context');
      }
      return { canvas, context };
    },
    releaseTile({ canvas, context }: TileCanvas): void {
      canvas.remove();
      // An opening or a zoom needs one window of tiles at once.
      if (idleTiles.length < countWindowTiles()) {
        idleTiles.push({ canvas, context });
      } else {
        // This frees the pixels without waiting for garbage collection.
        context.transferFromImageBitmap(null);
      }
    },
  };
}

export const opaqueTilePool = createTilePool(true);
export const transparentTilePool = createTilePool(false);
