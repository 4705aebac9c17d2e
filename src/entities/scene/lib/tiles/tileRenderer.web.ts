import type { Rect } from '../../model/types';
import type { LayerContent } from '../shapes/types';
import { createPainter } from '../skia/createPainter';
import { createRasterizer } from '../skia/createRasterizer.web';
import { recordRegion } from '../skia/recordPicture';

export type TileBitmap = OffscreenCanvasRenderingContext2D;

const MAX_POOL_SIZE = 32;

/** Rasterizes square tiles of `tileSize` device pixels into pooled 2D canvases. */
function createTileRenderer(tileSize: number) {
  const size = { width: tileSize, height: tileSize };
  const painter = createPainter();
  const opaqueRasterizer = createRasterizer(size, false);
  const transparentRasterizer = createRasterizer(size, true);
  const bitmapPool: TileBitmap[] = [];

  // Resizing releases the pixels without waiting for garbage collection.
  const freeBitmap = (bitmap: TileBitmap) => (bitmap.canvas.width = 0);

  return {
    tileSize,
    renderTile(
      region: Rect,
      scale: number,
      { paper, drawables }: LayerContent,
    ): TileBitmap | null {
      if (!paper && drawables.length === 0) {
        return null;
      }
      const picture = recordRegion(region, scale, canvas =>
        painter.drawContent(canvas, region, { paper, drawables }),
      );
      const rasterizer = paper ? opaqueRasterizer : transparentRasterizer;
      const bitmap =
        bitmapPool.pop() ??
        new OffscreenCanvas(tileSize, tileSize).getContext('2d');
      bitmap?.putImageData(rasterizer.rasterizePicture(picture), 0, 0);
      picture.dispose();
      return bitmap;
    },
    releaseBitmap(bitmap: TileBitmap | null | undefined): void {
      if (bitmap) {
        bitmapPool.push(bitmap);
        bitmapPool.splice(MAX_POOL_SIZE).forEach(freeBitmap);
      }
    },
  };
}

/** Shared, so that its bitmaps and pictures are ready when a map opens. */
export const tileRenderer = createTileRenderer(
  devicePixelRatio > 1.5 ? 384 : 256,
);
