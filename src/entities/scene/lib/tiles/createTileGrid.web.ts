import type { Rect, Viewport } from '../../model/types';
import {
  getDistanceToRect,
  getRectCenter,
  inflateRect,
  rectsIntersect,
} from '../geometry/rects';
import type { LayerContent } from '../shapes/types';
import { type TileBitmap, tileRenderer } from './tileRenderer.web';

/** Returns the content of a region. Changed content needs a new function. */
export type TileSource = (region: Rect) => LayerContent;
export type TileGrid = ReturnType<typeof createTileGrid>;

type Tile = {
  region: Rect;
  /** The last source against which `signature` was checked. */
  source: TileSource;
  signature: string;
  bitmap: TileBitmap | null;
};

function computeSignature({ paper, drawables }: LayerContent): string {
  return (
    JSON.stringify(paper) +
    drawables
      .map(({ key, position }) => `\0${position.x} ${position.y} ${key}`)
      .join('')
  );
}

/**
 * Caches one layer as tiles at `scale` device pixels per map pixel. A tile is
 * rasterized again only when the drawables in it have changed or moved.
 */
export function createTileGrid(scale: number) {
  const extent = tileRenderer.tileSize / scale;
  const tiles = new Map<string, Tile>();

  const listStaleCells = (area: Rect, source: TileSource) => {
    const cells = [];
    const firstRow = Math.floor(area.y / extent);
    const firstColumn = Math.floor(area.x / extent);
    const rowCount = (area.y + area.height) / extent - firstRow;
    const columnCount = (area.x + area.width) / extent - firstColumn;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
        const row = firstRow + rowIndex;
        const column = firstColumn + columnIndex;
        const key = `${column} ${row}`;
        if (tiles.get(key)?.source !== source) {
          cells.push({
            key,
            region: {
              x: column * extent,
              y: row * extent,
              width: extent,
              height: extent,
            },
          });
        }
      }
    }
    const center = getRectCenter(area);
    return cells.sort(
      (first, second) =>
        getDistanceToRect(center, first.region) -
        getDistanceToRect(center, second.region),
    );
  };

  const removeTiles = (shouldRemove: (tile: Tile) => boolean) => {
    for (const [key, tile] of tiles) {
      if (shouldRemove(tile)) {
        tileRenderer.releaseBitmap(tile.bitmap);
        tiles.delete(key);
      }
    }
  };

  return {
    scale,
    /** The side of a tile in map space. */
    extent,
    /** Updates the tiles in `area` from its centre. Returns false if `deadline` passed first. */
    updateTiles(area: Rect, source: TileSource, deadline = Infinity): boolean {
      return listStaleCells(area, source).every(({ key, region }) => {
        if (performance.now() > deadline) {
          return false;
        }
        const content = source(region);
        const signature = computeSignature(content);
        const tile = tiles.get(key);
        if (tile?.signature === signature) {
          tile.source = source;
        } else {
          tileRenderer.releaseBitmap(tile?.bitmap);
          tiles.set(key, {
            region,
            source,
            signature,
            bitmap: tileRenderer.renderTile(region, scale, content),
          });
        }
        return true;
      });
    },
    /** `transform` maps to device pixels. Edges are rounded, which leaves no seams. */
    drawTiles(
      context: CanvasRenderingContext2D,
      area: Rect,
      transform: Viewport,
    ): void {
      const getX = (x: number) => Math.round(x * transform.zoom) + transform.x;
      const getY = (y: number) => Math.round(y * transform.zoom) + transform.y;
      for (const { region, bitmap } of tiles.values()) {
        if (bitmap && rectsIntersect(region, area)) {
          const left = getX(region.x);
          const top = getY(region.y);
          context.drawImage(
            bitmap.canvas,
            left,
            top,
            getX(region.x + extent) - left,
            getY(region.y + extent) - top,
          );
        }
      }
      const retainedArea = inflateRect(area, extent);
      removeTiles(tile => !rectsIntersect(tile.region, retainedArea));
    },
    dispose: () => removeTiles(() => true),
  };
}
