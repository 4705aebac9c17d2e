import { rectsIntersect, scaleRect } from '../../geometry/rects';
import type { Point, Rect, Viewport } from '../../geometry/types';
import { getGridKey, getGridRect, listGridPoints } from './gridRects';

type TileBitmap = OffscreenCanvasRenderingContext2D;
type Tile = { rect: Rect; bitmap: TileBitmap };

export const TILE_SIZE = devicePixelRatio > 1.5 ? 384 : 256;

const MAX_POOL_SIZE = 32;

/** Shared, so that bitmaps are ready when a map opens. */
const bitmapPool: TileBitmap[] = [];

function acquireBitmap(): TileBitmap {
  const bitmap =
    bitmapPool.pop() ??
    new OffscreenCanvas(TILE_SIZE, TILE_SIZE).getContext('2d');
  if (!bitmap) {
    throw new Error(`Cannot allocate a canvas of TILE_SIZE ${TILE_SIZE}`);
  }
  bitmap.clearRect(0, 0, TILE_SIZE, TILE_SIZE);
  return bitmap;
}

function releaseBitmap(bitmap: TileBitmap): void {
  if (bitmapPool.length < MAX_POOL_SIZE) {
    bitmapPool.push(bitmap);
  } else {
    // Resizing releases the pixels without waiting for garbage collection.
    bitmap.canvas.width = 0;
  }
}

/** An unbounded transparent image, of which only the written parts take memory. */
export function createTileStore() {
  const tiles = new Map<number, Tile>();

  const removeTiles = (shouldRemove: (tile: Tile) => boolean) =>
    tiles.forEach((tile, key) => {
      if (shouldRemove(tile)) {
        releaseBitmap(tile.bitmap);
        tiles.delete(key);
      }
    });

  return {
    writePixels(pixels: ImageData, { x, y }: Point): void {
      const { width, height } = pixels;
      for (const point of listGridPoints(
        getGridRect({ x, y, width, height }, TILE_SIZE),
      )) {
        const key = getGridKey(point);
        const tile = tiles.get(key) ?? {
          rect: scaleRect({ ...point, width: 1, height: 1 }, TILE_SIZE),
          bitmap: acquireBitmap(),
        };
        tiles.set(key, tile);
        tile.bitmap.putImageData(pixels, x - tile.rect.x, y - tile.rect.y);
      }
    },
    /** Draws the tiles that touch `area`. Edges are rounded, which leaves no seams. */
    drawTiles(
      context: CanvasRenderingContext2D,
      area: Rect,
      transform: Viewport,
    ): void {
      const getX = (x: number) => Math.round(x * transform.zoom) + transform.x;
      const getY = (y: number) => Math.round(y * transform.zoom) + transform.y;
      context.imageSmoothingEnabled = transform.zoom !== 1;
      for (const { rect, bitmap } of tiles.values()) {
        if (rectsIntersect(rect, area)) {
          const left = getX(rect.x);
          const top = getY(rect.y);
          context.drawImage(
            bitmap.canvas,
            left,
            top,
            getX(rect.x + TILE_SIZE) - left,
            getY(rect.y + TILE_SIZE) - top,
          );
        }
      }
    },
    retainTiles: (area: Rect) =>
      removeTiles(({ rect }) => !rectsIntersect(rect, area)),
    dispose: () => removeTiles(() => true),
  };
}
