import { getVisibleRect, inflateRect } from '../../geometry/rects';
import type { Rect, Size, Viewport } from '../../geometry/types';
import type { LayerSource } from './createDamageTracker';
import { createTileGrid, type TileGrid } from './createTileGrid.web';

export type Frame = {
  /** In device pixels. */
  size: Size;
  /** From map space to device pixels, with a whole-pixel translation. */
  transform: Viewport;
  isZooming: boolean;
  /** The source differs so little from the previous one that old tiles may show meanwhile. */
  allowsStaleTiles: boolean;
  /** The `performance.now()` value at which optional work stops. */
  deadline: number;
};

/** During a zoom, tiles are scaled within this range before they are rasterized again. */
const MIN_SCALE_RATIO = 0.75;
const MAX_SCALE_RATIO = 1.6;
const PREFETCH_MARGIN_IN_TILES = 0.6;

/** Draws a source at any zoom. Tiles of the previous scale show until new ones exist. */
export function createTileLayer() {
  let grid: TileGrid | undefined;
  let previousGrid: TileGrid | undefined;
  let previousSource: LayerSource | undefined;

  const disposePreviousGrid = () => {
    previousGrid?.dispose();
    previousGrid = undefined;
  };

  return {
    /** Returns true when the visible tiles are up to date at full resolution. */
    updateTiles(
      { size, transform, isZooming, allowsStaleTiles, deadline }: Frame,
      source: LayerSource,
    ): boolean {
      const area = getVisibleRect(transform, size);
      const scaleRatio = transform.zoom / (grid?.scale ?? NaN);
      const keepsScale = isZooming
        ? scaleRatio > MIN_SCALE_RATIO && scaleRatio < MAX_SCALE_RATIO
        : scaleRatio === 1;
      if (!grid || !keepsScale) {
        // An incomplete grid is dropped in favour of the complete one before it.
        if (previousGrid) {
          grid?.dispose();
        }
        previousGrid ??= grid;
        grid = createTileGrid(transform.zoom);
      }
      if (source !== previousSource) {
        previousSource = source;
        disposePreviousGrid();
      }
      const isUpToDate = grid.updateTiles(
        area,
        source,
        previousGrid || allowsStaleTiles ? deadline : Infinity,
      );
      if (isUpToDate) {
        disposePreviousGrid();
      }
      grid.evictTiles(area);
      return isUpToDate && grid.scale === transform.zoom;
    },
    takeDamage: () => grid?.takeDamage(),
    drawTiles(
      context: CanvasRenderingContext2D,
      area: Rect,
      transform: Viewport,
    ): void {
      previousGrid?.drawTiles(context, area, transform);
      grid?.drawTiles(context, area, transform);
    },
    /** Returns true when the tiles around the viewport are up to date. */
    prefetchTiles(
      { size, transform, deadline }: Frame,
      source: LayerSource,
    ): boolean {
      const area = getVisibleRect(transform, size);
      const isUpToDate = grid?.updateTiles(
        inflateRect(area, grid.extent * PREFETCH_MARGIN_IN_TILES),
        source,
        deadline,
      );
      // This damage is off screen.
      grid?.takeDamage();
      return isUpToDate ?? true;
    },
    clear(): void {
      disposePreviousGrid();
      grid?.dispose();
      grid = previousSource = undefined;
    },
  };
}
