import { shallowEqual } from 'react-redux';

import { isWebKit } from '@shared/lib/isWebKit';

import { ORIGIN } from '../../geometry/points';
import type { Point, Rect, Viewport } from '../../geometry/types';
import { getGridKey } from './gridRects';
import { TILE_SIZE } from './tileMetrics.web';
import {
  opaqueTilePool,
  type TileCanvas,
  transparentTilePool,
} from './tilePool.web';

type Tile = TileCanvas & { pixelRect?: Rect };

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
  const pool = isOpaque ? opaqueTilePool : transparentTilePool;
  const tiles = new Map<number, Tile>();
  /** Positions are relative to the first tile, since CSS lengths have single precision. */
  let origin = ORIGIN;

  const createTile = (point: Point): Tile => {
    if (tiles.size === 0) {
      origin = point;
    }
    const tile = pool.acquireTile();
    element.append(tile.canvas);
    tiles.set(getGridKey(point), tile);
    return tile;
  };
  const deleteTile = (tile: Tile, key: number) => {
    pool.releaseTile(tile);
    tiles.delete(key);
  };

  return {
    element,
    /** `pixelRect` is the part of the tile at `point` that `bitmap` fills. */
    setTile(point: Point, pixelRect: Rect, bitmap: ImageBitmap): void {
      const tile = tiles.get(getGridKey(point)) ?? createTile(point);
      if (!shallowEqual(tile.pixelRect, pixelRect)) {
        tile.pixelRect = pixelRect;
        const { x, y, width, height } = pixelRect;
        // Each tile covers the overlap of those to its left and above it.
        const zIndex = point.x - origin.x + point.y - origin.y;
        tile.canvas.style.cssText = `position:absolute;left:${x - origin.x * TILE_SIZE}px;top:${y - origin.y * TILE_SIZE}px;width:${width}px;height:${height}px;z-index:${zIndex}`;
      }
      tile.context.transferFromImageBitmap(bitmap);
    },
    removeTile: (point: Point): void => {
      const key = getGridKey(point);
      const tile = tiles.get(key);
      if (tile) {
        deleteTile(tile, key);
      }
    },
    /** `point` is in map space. */
    hasTileAt: ({ x, y }: Point): boolean =>
      tiles.has(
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
      element.style.imageRendering =
        tileZoom === 1 ? UNSCALED_IMAGE_RENDERING : 'auto';
    },
    dispose(): void {
      element.remove();
      tiles.forEach(deleteTile);
    },
  };
}
